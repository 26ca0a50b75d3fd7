import { fakeCatalogue } from '../../test/fakes/fakeCatalogue';
import { afterPlaying, fakePlayer } from '../../test/fakes/fakePlayer';
import { simulatePlayers, type Simulation } from '../../test/training/simulatedPlayer';
import type { Puzzle } from '../catalogue/puzzle';
import { diagnose, PUZZLES_JUDGED } from './diagnosis';
import type { Player } from './player';
import { statisticsOf } from './statistics';

const weakestOfAHundred = (simulation: Simulation) =>
  simulatePlayers(100, simulation).flatMap((progress) => statisticsOf(progress).weakestPattern ?? []);

test.each([
  ['sacrifice', 150, -400],
  ['quietMove', 400, 0],
  ['quietMove', 400, 400],
] as const)(
  'a weakness at %s is found in %i puzzles, from a rating that is %i off',
  (weakAt, puzzles, misrated) => {
    const found = weakestOfAHundred({ weakAt, puzzles, misrated }).filter((tag) => tag === weakAt);
    expect(found.length).toBeGreaterThanOrEqual(85);
  },
);

test.each([
  [50, 0],
  [150, -400],
  [150, 400],
  [1_000, 0],
])('an even player is seldom given one in %i puzzles, from a rating that is %i off', (puzzles, misrated) => {
  expect(weakestOfAHundred({ puzzles, misrated }).length).toBeLessThanOrEqual(10);
});

const catalogue = fakeCatalogue(120);
const sacrifices = catalogue.puzzles.filter(
  ({ tags, difficulty }) => tags?.includes('sacrifice') && difficulty < 1400,
);
const hardOthers = catalogue.puzzles.filter(({ tags, level }) => !tags && level === 'HIGH');
const gradeOfSacrifice = ({ progress }: Player) =>
  diagnose(progress).find(({ tag }) => tag === 'sacrifice')?.grade;

/** Takes the two kinds in turn, and solves that share of each. */
function afterSolving(ofSacrifices: number, ofOthers: number, each: number): Player {
  let player = fakePlayer(catalogue, 1900);
  const play = (puzzles: Puzzle[], share: number, index: number) => {
    const solves = Math.floor((index + 1) * share) > Math.floor(index * share);
    player = afterPlaying(player, solves ? 'solved' : 'failed', [puzzles[index]]);
  };
  for (let index = 0; index < each; index++) {
    play(sacrifices, ofSacrifices, index);
    play(hardOthers, ofOthers, index);
  }
  return player;
}

test('71% of sacrifices is no weakness in a player who solves 60% in all, however easy they were', () => {
  expect(gradeOfSacrifice(afterSolving(0.71, 0.49, 100))).toBe('asExpected');
  expect(gradeOfSacrifice(afterSolving(0.49, 0.71, 100))).toBe('weak');
});

test('seven failures are too few to judge by', () => {
  expect([7, 8].map((each) => gradeOfSacrifice(afterSolving(0, 1, each)))).toEqual([undefined, 'weak']);
});

test.each([0, 1])(
  'a player who solves a share of %i of everything has no weak or strong pattern',
  (share) => {
    expect(gradeOfSacrifice(afterSolving(share, share, 30))).toBe('asExpected');
  },
);

test('a mended weakness is forgotten', () => {
  const [weak] = simulatePlayers(1, { puzzles: 3_000, weakAt: 'quietMove' });
  const [mended] = simulatePlayers(1, { puzzles: PUZZLES_JUDGED });
  const gradeAfter = (rated: typeof weak.rated) =>
    diagnose({ ...weak, rated }).find(({ tag }) => tag === 'quietMove')?.grade;
  expect([weak.rated, weak.rated.concat(mended.rated)].map(gradeAfter)).toEqual(['weak', 'asExpected']);
});
