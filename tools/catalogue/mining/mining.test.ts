import { INITIAL_FEN, parseFen } from '../../../src/chess/fen';
import { parseLine } from '../../../src/chess/line';
import { Color } from '../../../src/chess/piece';
import { checkingMoves, isCheckmate, legalMoves } from '../../../src/chess/rules';
import { formatUci, parseUci } from '../../../src/chess/uci';
import { SHORT_GAME } from '../../../test/catalogue/shortGame';
import { seededRandom } from '../../seededRandom';
import { GROUPS } from '../groups';
import { flawOf } from '../proof/prove';
import { Demand } from './demand';
import { explore } from './explore';
import { progressTable } from './progress';
import { sensibleMove } from './sensibleMoves';
import { varied, walksOf } from './walk';

const game = parseLine(INITIAL_FEN, SHORT_GAME);

function drawnMoves(fen, wish?) {
  const position = parseFen(fen);
  const random = seededRandom(1);
  const draw = () => sensibleMove(position, Color.White, random, wish && parseUci(position, wish));
  return [...new Set(Array.from({ length: 300 }, () => formatUci(draw())))];
}

describe('a sensible move', () => {
  const OPEN_GAME = 'rnbqkbnr/pppp1ppp/8/4p3/4P3/8/PPPP1PPP/RNBQKBNR w KQkq - 0 2';

  test('takes what hangs', () => {
    expect(drawnMoves('6k1/5ppp/8/3r4/8/2N5/5PPP/5K2 w - - 0 1')).toEqual(['c3d5']);
  });

  test('is the one wished for, when that is sensible', () => {
    expect(drawnMoves(OPEN_GAME, 'g1f3')).toEqual(['g1f3']);
  });

  test.each([
    ['hangs no piece', 'f1a6'],
    ['keeps the king at home', 'e1e2'],
  ])('%s', (_, folly) => {
    const moves = drawnMoves(OPEN_GAME, folly);
    expect(moves).toContain('g1f3');
    expect(moves).not.toContain(folly);
  });
});

test('a walk stays legal and near the game, ends on a set-up move and passes no mate in 1', () => {
  const random = seededRandom(1);
  const lengths = new Set();
  for (let walk of walksOf(game)) {
    for (let step = 0; step < 40; step++) {
      const next = varied(walk, random);
      if (!next) continue;
      walk = next;
      lengths.add(walk.moves.length);
      const position = walk.start.clone();
      for (const move of walk.moves) {
        expect(legalMoves(position)).toContain(move);
        expect(checkingMoves(position).some((check) => isCheckmate(position.after(check)))).toBe(false);
        position.play(move);
      }
    }
  }
  expect(lengths).toEqual(new Set([1, 3, 5, 7, 9, 11, 13]));
});

test('exploring a game finds puzzles that pass the proof, and rates each solution once', () => {
  const rated = [];
  const rate = ({ moves }) => {
    rated.push(moves.slice(1).join());
    return moves.length === 4 ? 1500 : 900;
  };
  const finds = explore(game, new Demand({}, 1000), rate, seededRandom(1));
  expect(finds.length).toBeGreaterThan(0);
  for (const find of finds)
    expect([find.moves.length, find.difficulty, flawOf(find)]).toEqual([4, 1500, undefined]);
  expect(new Set(rated).size).toBe(rated.length);
});

test('a puzzle is worth more in a thin group, with a sacrifice, or as a rare mate', () => {
  const full = Object.fromEntries(GROUPS.map(({ name }) => [name, 1000]));
  const demand = new Demand({ ...full, 'M2 HIGH': 500, all: 13_500, sacrifice: 6000 }, 1000);
  const worth = (difficulty, ...tags) =>
    demand.worthOf({ fen: '', moves: Array(4).fill('a1a2'), difficulty, tags });
  expect(worth(1500)).toBe(0);
  expect(worth(1500, 'bodenMate')).toBeGreaterThan(0);
  expect(worth(2300)).toBeGreaterThan(0);
  expect(worth(2300, 'sacrifice')).toBeGreaterThan(worth(2300));
});

test('the time left follows from the pace of this run', () => {
  const table = progressTable({ 'M2 INT': 100 }, { 'M2 INT': 200, 'M3 INT': 500 }, 500, 60_000);
  expect(table['M2 INT']).toEqual({ kept: 200, new: 100, 'time left': '3 minutes' });
  expect([table['M3 INT']['time left'], table['M4 INT']['time left']]).toEqual(['done', 'unknown']);
});
