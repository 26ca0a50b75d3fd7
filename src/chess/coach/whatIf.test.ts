import { Chess } from 'chess.js';
import { deviationsAt, finish, puzzlesWhere, seededPick } from '../../../test/coach/deviations';
import { mateLength, THEMES } from '../../catalogue/puzzle';
import { formatFen, INITIAL_FEN } from '../fen';
import { parseLine } from '../line';
import { MateSearch } from '../mateSearch';
import { formatUci } from '../uci';
import { whatIf } from './whatIf';

test.each(THEMES.slice(1))('in %s any other defence meets the shortest mate, resisted longest', (theme) => {
  const pick = seededPick(1);
  const search = new MateSearch();
  const puzzles = puzzlesWhere((puzzle) => puzzle.theme === theme && mateLength(puzzle) <= 6);
  const defences = Array.from({ length: 80 }, () => pick(puzzles))
    .flatMap((puzzle) =>
      puzzle.moves.map((_, index) => (index > 0 && index % 2 === 0 ? deviationsAt(puzzle, index) : [])),
    )
    .filter((others) => others.length > 0)
    .map(pick);
  expect(defences.length).toBeGreaterThan(5);

  for (const { ply, movesLeft } of defences) {
    const { line } = finish(whatIf(ply, movesLeft));
    const game = new Chess(formatFen(ply.after));
    for (const { move } of line) game.move(formatUci(move));
    expect(game.isCheckmate()).toBe(true);
    const attacks = line.filter((_, index) => index % 2 === 0);
    expect(attacks.map(({ before }) => search.shortestMate(before, movesLeft))).toEqual(
      attacks.map((_, index) => attacks.length - index),
    );
  }
});

test('it tells a defence that holds from one that it had no time for', () => {
  const [defence] = parseLine(INITIAL_FEN, ['e2e4']);
  expect(finish(whatIf(defence, 3))).toEqual({ kind: 'holds' });
  expect(finish(whatIf(defence, 3, 50))).toEqual({ kind: 'outOfBudget' });
});
