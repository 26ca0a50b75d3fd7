import { seededRandom } from '../../test/fakes/seeded';

const WINDOWS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
  { width: 844, height: 390 },
  { width: 1024, height: 768 },
];
const GESTURES = ['tap', 'mouse drag', 'touch drag'] as const;

/** The choices of a player who acts at random. */
export function chanceFrom(seed: number) {
  const random = seededRandom(seed);
  const oneOf = <Option>(options: readonly Option[]) => options[Math.floor(random() * options.length)];
  return { random, oneOf, window: () => oneOf(WINDOWS), gesture: () => oneOf(GESTURES) };
}

export type Chance = ReturnType<typeof chanceFrom>;
