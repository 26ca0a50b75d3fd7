import * as v from 'valibot';
import { LEVELS, type Puzzle, THEMES } from '../catalogue/puzzle';
import { TAGS } from '../chess/patterns/tags';

/** Where practice takes its puzzles from. Plain data, fit for a bookmark and a navigation parameter. */
export const PracticeSource = v.variant('kind', [
  v.object({ kind: v.literal('map'), level: v.picklist(LEVELS), theme: v.picklist(THEMES) }),
  v.object({ kind: v.literal('atMyRating') }),
  v.object({ kind: v.literal('pattern'), tag: v.picklist(TAGS) }),
  v.object({ kind: v.literal('mistakes') }),
  v.object({ kind: v.literal('review') }),
]);
export type PracticeSource = v.InferOutput<typeof PracticeSource>;

export function mapOf({ level, theme }: Pick<Puzzle, 'level' | 'theme'>): PracticeSource {
  return { kind: 'map', level, theme };
}

/** A detour is no choice of what to go on with. */
export const isDetour = ({ kind }: PracticeSource): boolean => kind === 'mistakes' || kind === 'review';
