import { Chess } from 'chess.js';
import { puzzlesWhere, seededPick } from '../../../test/coach/deviations';
import { formatFen, parseFen } from '../fen';
import { distanceBetween } from '../geometry';
import { parseLine } from '../line';
import { squareName, SQUARES } from '../square';
import { explainMate } from './whyMate';

const names = (pieces) => pieces.map(({ square }) => squareName(square)).sort();

test('chess.js agrees on what holds each square round the king, and on which captures a pin stops', () => {
  const pick = seededPick(1);
  const puzzles = puzzlesWhere(() => true);
  for (let round = 0; round < 400; round++) {
    const { fen, moves } = pick(puzzles);
    const mate = parseLine(fen, moves).at(-1).after;
    const { king, checkers, flights, pins } = explainMate(mate);
    const game = new Chess(formatFen(mate));
    const [loser, winner] = game.turn() === 'w' ? 'wb' : 'bw';
    expect(names(checkers)).toEqual(game.attackers(squareName(king), winner).sort());
    const takers = checkers.length === 1 ? game.attackers(names(checkers)[0], loser) : [];

    game.remove(squareName(king));
    const ring = SQUARES.filter((square) => distanceBetween(square, king) === 1).map(squareName);
    const expected = ring.map((name) => [
      name,
      game.get(name)?.color === loser ? 'own' : game.attackers(name, winner).sort(),
    ]);
    const marked = flights.map(({ square, blocker, coveredBy }) => [
      squareName(square),
      blocker ? 'own' : names(coveredBy),
    ]);
    expect(Object.fromEntries(marked)).toEqual(Object.fromEntries(expected));

    const heldBack = pins.filter(({ target }) => target === checkers[0].square);
    expect(names(heldBack.map(({ piece }) => piece))).toEqual(
      takers.filter((name) => name !== squareName(king)).sort(),
    );
  }
});

test.each([
  ['a capture', '6rk/6pp/6N1/8/8/8/8/6KR b - - 0 1', ['h1 pins h7: no capture on g6']],
  ['a block', 'R6k/6rp/8/8/8/8/1B6/7K b - - 0 1', ['b2 pins g7: no block on g8']],
  ['a pawn push', '6rr/R5pk/7p/8/8/3B4/8/6K1 b - - 0 1', ['a7 pins g7: no block on g6']],
  ['en passant', '8/8/6pp/7k/5KPp/8/8/7R b - g3 0 1', ['h1 pins h4: no capture on g3']],
  ['nothing', 'R6k/6pp/8/8/8/8/1B6/7K b - - 0 1', []],
])('shows the pins where one stops %s', (_, fen, expected) => {
  const shown = explainMate(parseFen(fen)).pins.map(
    ({ pinner, piece, answer, target }) =>
      `${names([pinner])} pins ${names([piece])}: no ${answer} on ${squareName(target)}`,
  );
  expect(shown).toEqual(expected);
});

test.each([
  ['3qkb2/3p1p2/5N2/8/8/8/8/4R1K1 b - - 0 1', true],
  ['R6k/5N2/6K1/8/8/8/8/8 b - - 0 1', false],
  ['6rk/6pp/6N1/8/8/8/8/6KR b - - 0 1', false],
])('in %s a double check is what stops the defence: %s', (fen, expected) => {
  expect(explainMate(parseFen(fen)).needsDoubleCheck).toBe(expected);
});
