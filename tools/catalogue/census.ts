import type { Level } from '../../src/catalogue/puzzle';
import { type CandidatePuzzle, isStriking, traitsOf } from './candidate';
import { type Group, groupOf } from './groups';

/** How many puzzles there are of each group, each step and kind within a group, and each trait. */
export type Census = Record<string, number | undefined>;

const STEP_WIDTH = 100;
const STEPS_IN_BAND: Readonly<Record<Level, number>> = { INT: 6, ADV: 4, HIGH: 4 };
/** Past this share of a group, a player could count on a sacrifice or a quiet move being the answer. */
const STRIKING_SHARE = 0.8;
const WANTED_KIND_APPEAL = 2.5;
/** A trait is sought until this share of the puzzles have it. */
const RARE_SHARE = 0.008;
const RARE_SHARES: Readonly<Record<string, number | undefined>> = { mateIn6: 0.04, quietMove: 0.12 };

/** Where a candidate counts in a census. */
export interface Standing {
  readonly group: Group;
  readonly step: string;
  readonly traits: readonly string[];
  readonly striking: boolean;
}

export function standingOf(candidate: CandidatePuzzle): Standing | undefined {
  const group = groupOf(candidate);
  if (!group) return undefined;
  const step = `${group.name} ${Math.floor(candidate.difficulty / STEP_WIDTH)}`;
  return { group, step, traits: traitsOf(candidate), striking: isStriking(candidate.tags) };
}

export function countOf(census: Census, key: string): number {
  return census[key] ?? 0;
}

export function enrol(census: Census, { group, step, traits, striking }: Standing): void {
  const kind = `${group.name} ${striking ? 'striking' : 'plain'}`;
  for (const key of ['all', group.name, step, kind, ...traits]) census[key] = countOf(census, key) + 1;
}

/** About 1 for an ordinary addition to its group; more for a thin part of the band, or the kind it lacks. */
export function appealOf(census: Census, { group, step, striking }: Standing): number {
  const fairShare = countOf(census, group.name) / STEPS_IN_BAND[group.level] + 5;
  const spread = (1.5 * fairShare) / (countOf(census, step) + 5 + fairShare / 2);
  const wantsStriking =
    countOf(census, `${group.name} striking`) <= STRIKING_SHARE * countOf(census, group.name);
  return spread * (striking === wantsStriking ? WANTED_KIND_APPEAL : 1);
}

/** From 0, when there are enough of each of these traits, to 1, when there are none of one. */
export function rarityOf(census: Census, traits: readonly string[]): number {
  const lack = (trait: string): number =>
    1 - countOf(census, trait) / ((RARE_SHARES[trait] ?? RARE_SHARE) * (countOf(census, 'all') + 1));
  return traits.reduce((rarity, trait) => Math.max(rarity, lack(trait)), 0);
}
