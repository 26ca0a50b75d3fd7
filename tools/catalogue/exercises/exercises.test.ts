import { readFileSync } from 'node:fs';
import { sample } from 'simple-statistics';
import { loadBundledCatalogue } from '../../../src/catalogue/bundled';
import { loadExercises } from '../../../src/catalogue/exercises';
import { menIn } from '../../../src/catalogue/puzzle';
import { couldArise } from '../../../test/catalogue/couldArise';
import { endsInMate } from '../../../test/catalogue/endsInMate';
import { scratchFiles } from '../../../test/scratchFiles';
import { seededRandom } from '../../seededRandom';
import { loadRater } from '../difficulty/rater';
import { contentId, SeenPositions } from '../identity';
import { flawOf } from '../proof/prove';
import { rebuildExercises } from './build';
import { meetQuotas } from './choose';
import { formsOf } from './forms';
import { exerciseFaults } from './shape';
import { thinned } from './thin';

const { all: exercises, find } = loadExercises();
const save = scratchFiles();

const BACK_RANK = {
  fen: '2r3k1/pb3ppp/1p6/q7/8/1B5P/PP2QPP1/4R1K1 b - - 0 24',
  moves: ['a5g5', 'e2e8', 'c8e8', 'e1e8'],
};

describe('the exercises', () => {
  test('are 3,000 or more, half of them easy and many sparse', () => {
    expect(exercises.length).toBeGreaterThanOrEqual(3000);
    expect(exercises.filter(({ difficulty }) => difficulty < 1200).length).toBeGreaterThanOrEqual(1500);
    expect(exercises.filter((exercise) => menIn(exercise) <= 10).length).toBeGreaterThanOrEqual(400);
  });

  test('come easiest first, and are found by an id from their content', () => {
    const difficulties = exercises.map(({ difficulty }) => difficulty);
    expect(difficulties).toEqual([...difficulties].sort((first, second) => first - second));
    expect(exercises.filter((exercise) => find(contentId(exercise)) !== exercise)).toEqual([]);
  });

  test('are replayed to mate by chessops', () => {
    expect(exercises.filter((exercise) => !endsInMate(exercise))).toEqual([]);
  });

  test('could arise in a game, the composed and thinned ones too', () => {
    expect(couldArise('7b/5Rpk/6N1/7P/8/2n5/8/7K b - - 0 31')).toBe(false);
    expect(exercises.filter(({ fen }) => !couldArise(fen))).toEqual([]);
  });

  test('have the right shape, and share no position with a puzzle', () => {
    expect(exerciseFaults(exercises, loadBundledCatalogue().puzzles)).toEqual([]);
  });

  test("are proved and fair in a sample, with the model's own difficulties", () => {
    const sampled = sample([...exercises], 100, seededRandom(1));
    expect(sampled.flatMap((exercise) => flawOf(exercise) ?? [])).toEqual([]);
    expect(sampled.map(loadRater())).toEqual(sampled.map(({ difficulty }) => difficulty));
  });
});

describe('the shape check', () => {
  const exercise = { id: 'mine', fen: '6k1/5ppp/1n6/8/8/8/7P/4R1K1 b - - 0 1', moves: ['g8h8', 'e1e8'] };
  const mirroredAndSwapped = {
    id: 'rated',
    fen: '1k1r4/p7/8/8/8/6N1/PPP5/1K6 w - - 0 1',
    moves: ['b1a1', 'd8d1'],
  };

  test("finds a puzzle's position, mirrored and with the colours swapped", () => {
    expect(exerciseFaults([exercise], []).join()).not.toContain('repeats or mirrors');
    expect(exerciseFaults([exercise], [mirroredAndSwapped]).join()).toContain('mine: it repeats or mirrors');
  });

  test.each(['mine: difficulty is missing', 'There are 0 mates in 1 or more for black in the 500s'])(
    'says "%s"',
    (fault) => expect(exerciseFaults([exercise], []).join()).toContain(fault),
  );
});

describe('making exercises', () => {
  test('takes bystanders off, and keeps the moves, the proof and the balance', () => {
    const sparse = thinned(BACK_RANK, 10);
    expect([menIn(sparse), sparse.moves, flawOf(sparse)]).toEqual([10, BACK_RANK.moves, undefined]);
  });

  test("offers a puzzle's last move too, and every form is proved", () => {
    const forms = formsOf(BACK_RANK);
    expect(forms.map(({ moves }) => moves.join(' '))).toContain('c8e8 e1e8');
    expect(forms.flatMap((form) => flawOf(form) ?? [])).toEqual([]);
  });

  test('offers no last move that the solver begins far ahead', () => {
    const winsQueen = {
      fen: '3q2k1/p4ppp/2r5/8/4r3/1Q6/5PPP/3R1RK1 b - - 0 24',
      moves: ['a7a6', 'd1d8', 'e4e8', 'd8e8'],
    };
    expect(formsOf(winsQueen).filter(({ moves }) => moves.length === 2)).toEqual([]);
  });

  test('keeps what is settled, and never takes a second form of its puzzle', () => {
    const quotas = [{ name: 'any', least: 3, fits: () => true }];
    const fill = (kept) =>
      meetQuotas({ kept, spare: [BACK_RANK], seen: new SeenPositions(kept) }, quotas, () => 900);
    const lastMove = formsOf(BACK_RANK)[1];
    expect(fill([])).toMatchObject([BACK_RANK]);
    expect(fill([lastMove])).toEqual([lastMove]);
  });

  test.each([
    ['a small pool', '', 'There are 0 easy sparse mates in 1'],
    ['an unsound lesson', `${BACK_RANK.fen},a5g5 e2e8\n`, 'does not give checkmate'],
  ])('writes nothing from %s', (_, lessons, message) => {
    const paths = {
      pool: save('pool.csv', ''),
      lessons: save('lessons.csv', lessons),
      bundle: save('bundle.json', '[]'),
      exercises: save('exercises.json', '[]'),
    };
    expect(() => rebuildExercises(paths)).toThrow(message);
    expect(readFileSync(paths.exercises, 'utf8')).toBe('[]');
  });
});
