import { parseFen } from '../../../../src/chess/fen';
import { formatUci, parseUci } from '../../../../src/chess/uci';
import { MATES } from '../../../../test/difficulty/mates';
import { choicesAt } from './choices';
import { netAfter } from './net';
import { sequelOf } from './sequel';
import { withWhiteSolving } from './whiteSolver';

function sequel(fen, uci, budget = 60) {
  const position = parseFen(fen);
  return sequelOf(position, parseUci(position, uci), budget);
}

const firstChoices = (line) =>
  Object.fromEntries(
    choicesAt(withWhiteSolving(line), 1).map(({ move, isRight }) => [formatUci(move), isRight]),
  );

test('a quiet solution is a choice beside the moves that catch the eye', () => {
  expect(firstChoices(MATES.quietMove)).toEqual({ f6g6: true, b1b8: false, b1h1: false });
});

test('any mate is right at the last turn', () => {
  const twoRooks = { fen: '6k1/p4ppp/8/8/8/8/8/2RR2K1 b - - 0 1', moves: ['a7a6', 'd1d8'] };
  expect(firstChoices(twoRooks)).toEqual({ d1d8: true, c1c8: true });
});

describe('sequelOf', () => {
  const BISHOP_BLOCKS = '6k1/5ppp/8/8/8/b7/8/3R3K w - - 0 1';
  const ROOK_DELAYS = '6k1/5ppp/4r3/8/8/8/8/3R3K w - - 0 1';

  test('a check that only a block answers may seem to mate', () => {
    expect(sequel(BISHOP_BLOCKS, 'd1d8')).toMatchObject({ replies: 1, seemsMate: 40 });
  });

  test('sees through a useless block, if it has the budget', () => {
    expect(sequel(ROOK_DELAYS, 'd1d8').seemsMateInTwo).toBe(100);
    expect(sequel(ROOK_DELAYS, 'd1d8', 0).seemsMateInTwo).toBe(40);
  });

  test('counts what a fork wins', () => {
    expect(sequel('2q3k1/5ppp/8/3N4/8/8/8/7K w - - 0 1', 'd5e7').sureGain).toBe(9);
  });
});

test('netAfter notices a pinned defender and a distant helper', () => {
  const plies = withWhiteSolving({ fen: '7k/p5p1/7p/8/8/4Q3/BB6/7K b - - 0 1', moves: ['a7a6', 'e3h6'] });
  const [holders] = netAfter(plies[1], plies[0].after);
  expect(holders).toMatchObject({ phantomCaptures: 1, heldByBishop: 1, farthestHelper: 6 });
});
