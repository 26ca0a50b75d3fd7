import { select } from './select';

const candidate = (length, difficulty, extras = {}) => ({
  fen: '',
  moves: Array(2 * length).fill('a1a2'),
  difficulty,
  tags: [],
  ...extras,
});
const many = (count, length, difficulty) =>
  Array.from({ length: count }, () => candidate(length, difficulty));
const countAt = (chosen, difficulty) => chosen.filter((puzzle) => puzzle.difficulty === difficulty).length;

test('takes all of a thin group and shares the rest evenly', () => {
  const chosen = select([...many(50, 1, 1300), ...many(90, 2, 1900), ...many(4, 3, 2300)], 44);
  expect([1300, 1900, 2300].map((difficulty) => countAt(chosen, difficulty))).toEqual([20, 20, 4]);
});

test('takes 1,000 of a group at most, nothing under 1200 and no mate in 1 at High Level', () => {
  const chosen = select([...many(1005, 2, 1200), candidate(2, 1199), candidate(1, 2200)], 2000);
  expect([chosen.length, countAt(chosen, 1200)]).toEqual([1000, 1000]);
});

test('spreads a group over its band', () => {
  const chosen = select([...many(100, 2, 1810), ...many(20, 2, 1950), ...many(20, 2, 2150)], 30);
  expect([1810, 1950, 2150].map((difficulty) => countAt(chosen, difficulty))).toEqual([10, 10, 10]);
});

test.each([
  ['a sacrifice', candidate(2, 1550, { tags: ['sacrifice'] })],
  ['a rare named mate', candidate(2, 1550, { tags: ['bodenMate'] })],
  ['an underpromotion', candidate(2, 1550, { moves: ['a1a2', 'b7b8n', 'a2a1', 'b8a6'] })],
  ['a human rating', candidate(2, 1550, { lichess: { id: 'abcde', rating: 1550 } })],
  ['a difficulty of exactly 1500', candidate(2, 1500)],
])('prefers %s', (_, preferred) => {
  expect(select([...many(30, 2, 1550), preferred], 3)).toContain(preferred);
});

test('leaves a fifth of a group without a sacrifice, so that none can be counted on', () => {
  const sacrifices = many(100, 2, 1900).map((puzzle) => ({ ...puzzle, tags: ['sacrifice'] }));
  const chosen = select([...sacrifices, ...many(100, 2, 1901)], 100);
  expect(countAt(chosen, 1901)).toBe(20);
});

test('puzzles that players already have all stay, however uneven they leave the groups', () => {
  const shipped = many(30, 2, 1900);
  const chosen = select([...many(50, 1, 1300), ...shipped], 34, (entry) => shipped.includes(entry));
  expect(chosen.filter((entry) => shipped.includes(entry))).toHaveLength(30);
  expect(chosen).toHaveLength(34);
});
