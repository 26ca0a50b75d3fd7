import { scratchFiles } from '../../../test/scratchFiles';
import { readRecords } from './file';

const PUZZLE = { id: 'a', fen: '6k1/5ppp/8/8/8/8/7P/3R2K1 b - - 0 1', moves: ['g8h8', 'd1d8'] };
const save = scratchFiles();

test('reads an indented file with a byte-order mark, CRLF and extra fields', () => {
  const text = JSON.stringify([PUZZLE, { ...PUZZLE, note: 'extra' }], null, 2).replaceAll('\n', '\r\n');
  expect(readRecords(save('puzzles.json', `\uFEFF${text}`))).toEqual({
    records: [2, 10].map((line) => ({ puzzle: PUZZLE, line })),
    faults: [],
  });
});

test.each([
  ['[\n{},\n{"id" "a"}\n]', 'line 3: not valid JSON'],
  ['[\n{},\n{"id": "a", "fen": "6k', 'line 3: not valid JSON'],
  ['', 'line 1: not valid JSON'],
  ['{}', 'line 1: expected an array'],
])('refuses the file %j', (text, message) => {
  expect(() => readRecords(save('puzzles.json', text))).toThrow(message);
});

test('names each element that is not a puzzle', () => {
  const text = `[\nnull,\n${JSON.stringify({ ...PUZZLE, moves: 'g8h8 d1d8' })}\n]`;
  expect(readRecords(save('puzzles.json', text)).faults).toEqual([
    expect.stringContaining('No id (line 2): malformed record'),
    expect.stringContaining('a (line 3): malformed moves'),
  ]);
});
