import { readFileSync } from 'node:fs';
import { MATES } from '../../../test/difficulty/mates';
import { scratchFiles } from '../../../test/scratchFiles';
import { rebuildBundle } from '../bundle/build';
import { importCommand } from '../commands/import';
import { namesCommand } from '../commands/names';
import { rateCommand } from '../commands/rate';
import { tagCommand } from '../commands/tag';
import { trainCommand } from '../commands/train';
import { loadRater } from '../difficulty/rater';
import { readPool } from '../pool';

jest.mock('../bundle/build', () => ({
  rebuildBundle: jest.fn(jest.requireActual('../bundle/build').rebuildBundle),
}));
jest.mock('../bundle/summary', () => ({
  ...jest.requireActual('../bundle/summary'),
  printSummary: jest.fn(),
}));

const save = scratchFiles();
const { promotion, rookDecoy } = MATES;
const row = (id, { fen, moves }, ...rest) => [id, fen, moves.join(' '), ...rest].join();
const unrated = (...rows) => save('puzzles.csv', ['PuzzleId,FEN,Moves', ...rows].join('\n'));
const rated = (...rows) => save('puzzles.csv', ['PuzzleId,FEN,Moves,Rating', ...rows].join('\n'));
const run = (command, ...words) => command.parseAsync(words, { from: 'user' });
const ILLEGAL = { ...promotion, moves: ['b1c2'] };

const log = jest.spyOn(console, 'log').mockImplementation();
const warn = jest.spyOn(console, 'error').mockImplementation();
const printed = () => log.mock.calls.flatMap(([text]) => text.split('\n'));
beforeEach(() => jest.clearAllMocks());

test('rate prints the model’s estimate, never the file’s rating', async () => {
  await run(rateCommand, rated(row('first', promotion, 3999), row('"se,""cond"', rookDecoy, '')));
  const rate = loadRater();
  expect(printed()).toEqual([`first,${rate(promotion)}`, `"se,""cond",${rate(rookDecoy)}`]);
});

test('tag prints a line for each row, blank for one that is not a mate', async () => {
  const cutShort = { ...promotion, moves: promotion.moves.slice(0, 2) };
  await run(tagCommand, unrated(row('first', MATES.doubleCheck), row('second', cutShort)));
  expect(printed()).toEqual([expect.stringMatching(/^first,cornerMate sacrifice .*doubleCheck/), 'second,']);
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('1 of 2 rows'));
});

test('names counts what the file and the recognisers each say alone', async () => {
  const table = jest.spyOn(console, 'table').mockImplementation();
  const backRank = { fen: '6k1/p4ppp/8/8/8/8/8/3R2K1 b - - 0 1', moves: ['a7a6', 'd1d8'] };
  const rows = [
    row('agreed', backRank, 'backRankMate short'),
    row('extra', backRank, 'short'),
    row('missed', promotion, 'backRankMate hookMate'),
  ];
  await run(namesCommand, save('themes.csv', ['PuzzleId,FEN,Moves,Themes', ...rows].join('\n')));
  expect(table).toHaveBeenCalledWith({
    backRankMate: { tagged: 2, missed: 1, extra: 1, F1: 0.5 },
    hookMate: { tagged: 1, missed: 1, extra: 0, F1: 0 },
  });
  expect(printed()).toEqual(['Mean F1 of the 2 names: 0.250']);
});

test('a malformed row leaves no partial output', async () => {
  await expect(run(tagCommand, unrated(row('good', promotion), row('bad', ILLEGAL)))).rejects.toThrow(
    'line 3',
  );
  expect(printed()).toEqual([]);
});

describe('import', () => {
  const importing = (file) => {
    const [pool, bundle] = [save('pool.csv', ''), save('bundle.json', '[]')];
    return { pool, bundle, done: run(importCommand, file, '--pool', pool, '--bundle', bundle) };
  };

  test('writes nothing when a row is malformed', async () => {
    const { pool, bundle, done } = importing(rated(row('good', promotion, 1500), row('bad', ILLEGAL, 1500)));
    await expect(done).rejects.toThrow('line 3: Illegal move b1c2');
    expect([pool, bundle].map((path) => readFileSync(path, 'utf8'))).toEqual(['', '[]']);
  });

  test('adds to a pool that cannot fill a bundle yet, and leaves the bundle alone', async () => {
    const { pool, bundle, done } = importing(rated(row('good', promotion, 1500)));
    await expect(done).rejects.toThrow('cannot fill the bundle');
    expect(readPool(pool)).toEqual([{ ...promotion, lichess: { id: 'good', rating: 1500 } }]);
    expect(readFileSync(bundle, 'utf8')).toBe('[]');
  });

  test('stopped after the pool was written, goes on to the bundle when run again', async () => {
    const file = rated(row('good', promotion, 1500));
    const { pool, bundle, done } = importing(file);
    await expect(done).rejects.toThrow('cannot fill the bundle');
    rebuildBundle.mockClear().mockReturnValueOnce([]);
    await run(importCommand, file, '--pool', pool, '--bundle', bundle);
    expect(rebuildBundle.mock.calls).toEqual([[pool, bundle]]);
    expect(readPool(pool)).toHaveLength(1);
  });
});

test('train says how to get XGBoost, and refuses too few rows', async () => {
  const file = rated(row('only', promotion, 1500));
  await expect(run(trainCommand, file, '--xgboost', 'no-such-trainer')).rejects.toThrow(
    'apt install xgboost',
  );
  await expect(run(trainCommand, file, '--xgboost', process.execPath)).rejects.toThrow(
    'needs 1000 mates or more',
  );
});
