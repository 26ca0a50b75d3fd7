import { sample } from 'simple-statistics';
import { loadBundledCatalogue } from '../../../src/catalogue/bundled';
import { parseLine } from '../../../src/chess/line';
import { NAMED_MATES } from '../../../src/chess/patterns/tags';
import { legalMoves } from '../../../src/chess/rules';
import { endsInMate } from '../../../test/catalogue/endsInMate';
import { seededRandom } from '../../seededRandom';
import { loadRater } from '../difficulty/rater';
import { GROUPS } from '../groups';
import { contentId } from '../identity';
import { flawOf } from '../proof/prove';
import { shapeFaults } from './shape';

const catalogue = loadBundledCatalogue();
const { puzzles } = catalogue;
const random = seededRandom(1);
const sampled = GROUPS.flatMap(({ level, theme }) => sample([...catalogue.group(level, theme)], 2, random));

describe('the bundle', () => {
  test('has 12,017 puzzles that chessops replays to mate', () => {
    expect(puzzles).toHaveLength(12_017);
    expect(puzzles.filter((puzzle) => !endsInMate(puzzle))).toEqual([]);
  });

  test('has the right shape', () => {
    expect(shapeFaults(puzzles)).toEqual([]);
  });

  test('gives the player a choice at every first move', () => {
    const starts = puzzles.map(({ fen, moves }) => parseLine(fen, moves.slice(0, 1))[0].after);
    expect(starts.filter((start) => legalMoves(start).length === 1)).toHaveLength(0);
  });

  test.each(NAMED_MATES)('has 20 or more of %s', (name) => {
    expect(puzzles.filter(({ tags }) => tags?.includes(name)).length).toBeGreaterThanOrEqual(20);
  });

  test('is proved and fair in a sample of every group', () => {
    expect(sampled.map((puzzle) => flawOf(puzzle))).toEqual(Array(28).fill(undefined));
  });

  test("carries ids from content and the model's own difficulties", () => {
    const rate = loadRater();
    // An imported puzzle keeps its five-character id and its human rating.
    const mined = sampled.filter(({ id }) => id.length > 5);
    expect(mined.map((puzzle) => ({ ...puzzle, id: contentId(puzzle), difficulty: rate(puzzle) }))).toEqual(
      mined,
    );
  });
});

describe('the shape check', () => {
  const [first, second] = catalogue.group('INT', 'M1');
  const withSecond = (changes) => [first, { ...second, ...changes }];

  test.each([
    ['an earlier puzzle has this id', { id: first.id }],
    ['repeats or mirrors a position', { fen: first.fen, moves: first.moves }],
    ['is not numbered from 1', { indexInGroup: 3 }],
    ['easiest first', { difficulty: first.difficulty - 1 }],
    ['no group takes this length at difficulty 2200', { difficulty: 2200, level: 'HIGH' }],
    ['level is INT and should be ADV', { difficulty: 1800 }],
    ['theme is M2 and should be M1', { theme: 'M2' }],
    ['is missing', { mateIn: undefined }],
    ['tags are out of date', { tags: ['sacrifice'] }],
  ])('finds that %s', (fault, changes) => {
    expect(shapeFaults(withSecond({})).join()).not.toContain(fault);
    expect(shapeFaults(withSecond(changes)).join()).toContain(fault);
  });

  test.each([
    'not 12017',
    'M1 INT has 1 puzzles',
    'a sacrifice',
    'the colours',
    'mates in 6',
    'difficulty 1500',
  ])('says "%s" of a single puzzle', (fault) => expect(shapeFaults([first]).join()).toContain(fault));
});
