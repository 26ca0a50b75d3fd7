import { Chess } from 'chess.js';
import { deviationsAt, finish, puzzlesWhere, seededPick } from '../../../test/coach/deviations';
import { plainlyMates } from '../../../test/coach/referees';
import { refutationsOf } from '../../../test/coach/refutations';
import { formatFen } from '../fen';
import { MateSearch } from '../mateSearch';
import { ROLE_LETTERS } from '../piece';
import { squareName } from '../square';
import { formatUci } from '../uci';
import { searchWrongMove } from './wrongMove';

/** chess.js is slow, so it judges only the first few of each kind. */
const JUDGED_PER_KIND = 25;
const refutations = refutationsOf(120, 6);

const isCheck = (move) => /[+#]/.test(move.san);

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

/** The answers to each check that the solver has after the defence. */
function answersToChecks({ defence }) {
  return new Chess(defence.after)
    .moves({ verbose: true })
    .filter(isCheck)
    .flatMap(({ after }) => new Chess(after).moves({ verbose: true }));
}

/** What each sentence says, in terms of chess.js's moves. */
const CLAIMS = {
  escape: ({ played, defence }) => isCheck(played) && defence.piece === 'k' && defence.to !== played.to,
  block: ({ played, defence }) => isCheck(played) && defence.piece !== 'k' && !defence.captured,
  capture: ({ defence }) => defence.captured !== undefined,
  counterattack: ({ defence }) => isCheck(defence),
  noThreat: ({ played, after, missedMate }) =>
    !isCheck(played) && (missedMate === 1 || !plainlyMates(after.afterPass(), 1)),
  parry: ({ after, missedMate }) =>
    new MateSearch({ tableBits: 10 }).canMate(after.afterPass(), missedMate - 1),
  kingLeaves: ({ defence }) => defence.piece === 'k',
  checksFirst: ({ defence }) => isCheck(defence),
  pins: (facts) =>
    piecesNamed(facts).some((square) =>
      checkersOf(without(facts.defence.after, square), facts.played.color).includes(facts.defence.to),
    ),
  cutsOff: (facts) =>
    piecesNamed(facts).some((square) =>
      new Chess(facts.defence.after).attackers(facts.defence.to).includes(square),
    ),
  guards: (facts) =>
    answersToChecks(facts).some(({ to, captured }) => captured && to === squareName(facts.parry.square)),
  makesRoom: (facts) =>
    facts.defence.from === squareName(facts.parry.square) &&
    answersToChecks(facts).some(({ piece, to }) => piece === 'k' && to === facts.defence.from),
  preparesBlock: (facts) => answersToChecks(facts).some(({ piece, captured }) => piece !== 'k' && !captured),
  other: ({ after }) => plainlyMates(after.afterPass(), 1),
};

test.each(Object.keys(CLAIMS))('what is said of a defence is true of the board: %s', (kind) => {
  const cases = refutations.filter(({ parry, oversight }) => (parry?.how ?? oversight) === kind);
  expect(cases.length).toBeGreaterThan(0);
  const untrue = cases.slice(0, JUDGED_PER_KIND).flatMap((refutation) => {
    const game = new Chess(formatFen(refutation.played.before));
    const [played, defence] = [refutation.played, refutation.defence].map(({ move }) =>
      game.move(formatUci(move)),
    );
    const isTrue = CLAIMS[kind]({ ...refutation, played, defence, after: refutation.played.after });
    return isTrue ? [] : `${played.before}: ${played.san} ${defence.san}`;
  });
  expect(untrue).toEqual([]);
});

test('a stored defence stops mate in the moves left', () => {
  const search = new MateSearch();
  const stillMated = refutations
    .filter(({ defence, missedMate }, index) => defence && (missedMate <= 3 || index % 8 === 0))
    .filter(({ defence, missedMate }) => search.canMate(defence.after, missedMate - 1));
  expect(stillMated.map(({ defence }) => formatFen(defence.after))).toEqual([]);
});

test('with no stored answer, the search finds a defence that stops the mate too', () => {
  const pick = seededPick(2);
  const puzzles = puzzlesWhere(({ mateIn }) => mateIn === 3);
  for (let round = 0; round < 5; round++) {
    const { ply, solution } = pick(deviationsAt(pick(puzzles), 1));
    expect(plainlyMates(finish(searchWrongMove(ply, solution)).defence.after, 2)).toBe(false);
  }
});
