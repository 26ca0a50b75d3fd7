import { Chess } from 'chess.js';
import { deviationsAt, finish, puzzlesWhere, seededPick } from '../../../test/coach/deviations';
import { chessJsMates, plainlyMates } from '../../../test/coach/referees';
import { mateLength, THEMES } from '../../catalogue/puzzle';
import { formatFen, parseFen } from '../fen';
import { parseLine } from '../line';
import { MateSearch } from '../mateSearch';
import { ROLE_LETTERS } from '../piece';
import { squareName } from '../square';
import { formatUci } from '../uci';
import { refute } from './refutation';

const WRONG_MOVES_PER_THEME = 250;
/** chess.js takes a tenth of a second over each mate in 2, so it judges only the first of each kind. */
const SLOW_VERDICTS_PER_KIND = 2;
const search = new MateSearch();

function mates(fen, moves, isThorough) {
  if (moves <= (isThorough ? 2 : 1)) return chessJsMates(new Chess(fen), moves);
  return moves <= (isThorough ? 3 : 2)
    ? plainlyMates(parseFen(fen), moves)
    : search.canMate(parseFen(fen), moves);
}

function afterPass(fen) {
  const [pieces, turn, castling] = fen.split(' ');
  return `${pieces} ${turn === 'w' ? 'b' : 'w'} ${castling} - 0 1`;
}

function checkersOf(game, color) {
  return game.attackers(game.findPiece({ type: 'k', color })[0], color === 'w' ? 'b' : 'w');
}

function without(fen, square) {
  const game = new Chess(fen);
  game.remove(square);
  return game;
}

function piecesNamed({ parry, played, defence }) {
  return new Chess(defence.after).findPiece({
    type: ROLE_LETTERS[parry.role].toLowerCase(),
    color: played.color,
  });
}

const isCheck = (move) => /[+#]/.test(move.san);
const checkersBefore = (move) => checkersOf(new Chess(move.before), move.color);
const guardsOf = (fen, square, color) => new Chess(fen).attackers(squareName(square), color);

/** What each sentence says, in terms of chess.js's moves. */
const PARRY_CLAIMS = {
  takes: ({ parry, defence }) => defence.captured === ROLE_LETTERS[parry.role].toLowerCase(),
  kingLeaves: ({ defence }) => defence.piece === 'k',
  pins: ({ defence, played, parry }) =>
    piecesNamed({ parry, played, defence }).some((square) =>
      checkersOf(without(defence.after, square), played.color).includes(defence.to),
    ),
  cutsOff: ({ defence, played, parry }) =>
    piecesNamed({ parry, played, defence }).some(
      (square) =>
        square[0] === defence.to[0] || new Chess(defence.after).attackers(defence.to).includes(square),
    ),
  guards: ({ parry, defence: { before, after, color } }) =>
    guardsOf(after, parry.square, color).some(
      (guard) => !guardsOf(before, parry.square, color).includes(guard),
    ),
  makesRoom: ({ parry, defence, last }) =>
    defence.from === squareName(parry.square) && last.piece === 'k' && last.to === defence.from,
  preparesBlock: ({ last }) => checkersBefore(last).length === 1 && last.piece !== 'k' && !last.captured,
  // Says no more than that the threat is stopped, which is checked for every defence.
  other: ({ defence }) => !isCheck(defence),
};

const CLAIMS = {
  kingEscapes: ({ played, defence }) =>
    isCheck(played) && defence.piece === 'k' && !checkersBefore(defence).includes(defence.to),
  checkerTaken: ({ played, defence }) =>
    checkersBefore(defence).includes(defence.isEnPassant() ? played.to : defence.to),
  checkBlocked: ({ played, defence }) => isCheck(played) && defence.piece !== 'k' && !defence.captured,
  notCheck: ({ played, movesLeft }) => !isCheck(played) && movesLeft === 0,
  noThreat: ({ played, movesLeft, isThorough }) =>
    !isCheck(played) && !mates(afterPass(played.after), movesLeft, isThorough),
  threatParried: (facts) =>
    facts.threatLength <= facts.movesLeft &&
    mates(afterPass(facts.played.after), facts.threatLength, facts.isThorough) &&
    search.isLost(
      parseFen(new Chess(afterPass(facts.played.after)).move(formatUci(facts.threat.move)).after),
      facts.threatLength - 1,
    ) &&
    PARRY_CLAIMS[facts.parry.how](facts),
  defenderChecks: ({ defence }) => defence.san.endsWith('+'),
  defenderMates: ({ defence }) => defence.san.endsWith('#'),
  defended: ({ played }) => !isCheck(played),
  tooSlow: ({ played, defence, last, movesLeft }) =>
    (last === defence || last.san.endsWith('#')) && search.isLost(parseFen(played.after), movesLeft + 2),
  stalemate: ({ played }) => new Chess(played.after).isStalemate(),
};

function faultOf(refutation, isThorough) {
  const game = new Chess(formatFen(refutation.played.before));
  // chess.js throws on an illegal move.
  const line = refutation.line.map(({ move }) => game.move(formatUci(move)));
  const [played, defence] = line;
  const facts = { ...refutation, played, defence, last: line.at(-1), isThorough };
  const story = `${refutation.kind} in ${played.before}: ${line.map(({ san }) => san).join(' ')}`;
  if (refutation.defence !== refutation.line[1]) return `the line skips the defence, ${story}`;
  if (defence && mates(defence.after, refutation.movesLeft, isThorough)) return `it is still mate, ${story}`;
  return CLAIMS[refutation.kind]?.(facts) ? undefined : `false claim, ${story}`;
}

/** Half are checks, where there is one, as players' mistakes mostly are. */
function wrongMoves(theme, count) {
  const pick = seededPick(THEMES.indexOf(theme) + 1);
  const puzzles = puzzlesWhere((puzzle) => puzzle.theme === theme && mateLength(puzzle) <= 6);
  return Array.from({ length: count }).flatMap((_, round) => {
    const puzzle = pick(puzzles);
    const all = deviationsAt(puzzle, pick([...puzzle.moves.keys()].filter((index) => index % 2 === 1)));
    const checks = all.filter(({ ply }) => ply.after.isCheck());
    const choices = round % 2 === 0 && checks.length > 0 ? checks : all;
    return choices.length > 0 ? [pick(choices)] : [];
  });
}

test.each(THEMES)('in %s every defence is legal and stops the mate, and every claim is true', (theme) => {
  const seen = {};
  const faults = wrongMoves(theme, WRONG_MOVES_PER_THEME).flatMap(({ ply, solution }) => {
    const refutation = finish(refute(ply, solution));
    seen[refutation.kind] = (seen[refutation.kind] ?? 0) + 1;
    return faultOf(refutation, seen[refutation.kind] <= SLOW_VERDICTS_PER_KIND) ?? [];
  });
  expect(faults).toEqual([]);
  expect(Object.keys(seen)).toEqual(expect.arrayContaining(['kingEscapes', 'checkerTaken', 'notCheck']));
});

function refutationOf(fen, solution, wrong) {
  return finish(refute(parseLine(fen, [wrong])[0], parseLine(fen, solution.split(' '))));
}

test.each([
  ['cutsOff', '5Nk1/4P3/8/3bprpp/p6P/P7/1P1Nn2K/2R5 b - - 0 1', 'f5f2 h2h3 g5g4', 'f5f4'],
  ['defenderChecks', '4q3/7p/7p/7k/5P2/8/6PK/1Q6 w - - 0 1', 'b1f5 h5h4 g2g3', 'g2g3'],
  ['defenderMates', '7k/R7/6Q1/1pp2p1B/5b1P/7K/3r4/7N b - - 0 1', 'd2h2', 'b5b4'],
  ['guards', '3Qqk2/2R5/8/p1p5/2P1P3/3P2K1/8/8 w - - 0 1', 'd8f6 e8f7 f6f7', 'd8g5'],
  ['kingLeaves', '6b1/p5p1/P1p2k2/3P1P1K/RPp5/8/8/3r4 b - - 0 1', 'd1d4 d5c6 g8f7', 'f6f5'],
  ['makesRoom', '5k2/p1p5/1p6/P3pBpp/1P2Pb2/4q3/6K1/1R4R1 b - - 0 1', 'e3e2 g2h3 e2h2', 'g5g4'],
  ['other', '5k2/1p1P2b1/5rp1/p4n1p/1P2p2r/7N/P4NRR/4K3 w - - 0 1', 'd7d8q f8f7 h3g5', 'h3g5'],
  ['pins', '1r1k2r1/pbNpppbp/6p1/1pq5/2PN1Bn1/3Q2P1/PP3P1P/1K1R1B1R w - - 0 1', 'd4e6 f7e6 d3d7', 'd4f3'],
  ['preparesBlock', '3k4/7R/R7/6p1/5bPp/3p1K1P/3r1P2/8 w - - 0 1', 'a6a8 f4b8 a8b8', 'a6g6'],
  ['takes', '7R/2kP4/6rp/1P6/5P2/P6K/8/8 w - - 0 1', 'd7d8q c7b7 d8b8', 'h8b8'],
  ['stalemate', '7k/8/6K1/8/8/8/8/5Q2 w - - 0 1', 'f1f8', 'f1f7'],
  ['tooSlow', '7k/8/6K1/8/8/8/8/5Q2 w - - 0 1', 'f1f8', 'f1h1'],
])('the rarer explanations are true too: %s', (expected, fen, solution, wrong) => {
  const refutation = refutationOf(fen, solution, wrong);
  expect([refutation.parry?.how ?? refutation.kind, faultOf(refutation, true)]).toEqual([
    expected,
    undefined,
  ]);
});

test('a sound defence is preferred to a spite check that only delays the mate', () => {
  const { defence } = refutationOf(
    '2kr3r/pp1nbppp/2p1p1b1/8/5B2/2P2QNP/PPq1BPP1/R4RK1 w - - 0 1',
    'f3c6 b7c6 e2a6',
    'e2a6',
  );
  expect(defence.after.isCheck()).toBe(false);
  expect(search.canMate(defence.after, 4)).toBe(false);
});

describe('a long search', () => {
  const { ply, solution } = wrongMoves('M5P', 200).find(
    (wrong) => wrong.movesLeft >= 4 && [...refute(wrong.ply, wrong.solution)].length > 30,
  );

  test('leaves the positions on screen as they are at every pause', () => {
    const fen = formatFen(ply.after);
    const fens = Array.from(refute(ply, solution), () => formatFen(ply.after));
    expect(new Set(fens)).toEqual(new Set([fen]));
  });

  test('claims no defence when its budget runs out', () => {
    const refutation = finish(refute(ply, solution, 200));
    expect([refutation.kind, refutation.defence, refutation.line]).toEqual(['unproved', undefined, [ply]]);
  });

  test('is not disturbed by another that runs between its slices', () => {
    const [first, second] = [refute(ply, solution), refute(ply, solution)];
    for (let slice = 0; slice < 10; slice++) [first, second, second].forEach((work) => work.next());
    const movesOf = (work) => finish(work).line.map(({ move }) => move);
    expect(movesOf(first)).toEqual(movesOf(refute(ply, solution)));
  });
});
