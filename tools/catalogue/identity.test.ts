import { contentId, SeenPositions } from './identity';

const line = (fen, moves) => ({ fen, moves: moves.split(' ') });
const ORIGINAL = line('5b2/1PR4p/k2P4/7r/K4B2/6P1/8/8 b - - 0 49', 'h5h2 b7b8n a6b6 f4e3');
const OTHER = line('5b2/1PR4p/k2P4/7r/K4B2/6P1/8/8 b - - 0 49', 'h5h1 b7b8n a6b6 f4e3');

test('an id depends on the position and the moves, not on the move counters', () => {
  expect(contentId({ ...ORIGINAL, fen: ORIGINAL.fen.replace('0 49', '3 12') })).toBe(contentId(ORIGINAL));
  expect(contentId(OTHER)).not.toBe(contentId(ORIGINAL));
});

test("the way ids are made never changes, since players' progress is stored under them", () => {
  expect(contentId(ORIGINAL)).toBe('z03hjjm1');
});

test.each([
  ['itself', ORIGINAL],
  ['its mirror image', line('2b5/p4RP1/4P2k/r7/2B4K/1P6/8/8 b - - 0 49', 'a5a2 g7g8n h6g6 c4d3')],
  ['its colours swapped', line('8/8/6p1/k4b2/7R/K2p4/1pr4P/5B2 w - - 0 49', 'h4h7 b2b1n a3b3 f5e6')],
  ['another set-up move', line('5b2/1PR4p/k2P4/8/K4B1r/6P1/8/8 b - - 0 49', 'h4h2 b7b8n a6b6 f4e3')],
  ['its last move', line('1N3b2/2R4p/k2P4/8/K4B2/6P1/7r/8 b - - 0 50', 'a6b6 f4e3')],
])('a puzzle does not come again as %s', (_, copy) => {
  const seen = new SeenPositions();
  expect([ORIGINAL, copy, OTHER].map((puzzle) => seen.claim(puzzle))).toEqual([true, false, true]);
});
