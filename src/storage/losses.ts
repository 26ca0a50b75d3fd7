import * as v from 'valibot';

import { PART_NAMES, partNamed } from '../training/parts';
import { REPORT_KEY } from './keys';
import type { Contents, Write } from './keyValueStorage';
import { parseStored } from './parseStored';

/** `maybeLost`: nothing is left to tell whether there was more. `unread`: still stored, but cannot be read. */
const FATES = ['lost', 'maybeLost', 'unread'] as const;
export type Fate = (typeof FATES)[number];

const Loss = v.object({
  /** None for what belongs to the device. */
  profileId: v.optional(v.string()),
  /** A part's name, `details`, `startRating` or `appearance`. Some of it is gone, not always all. */
  what: v.string(),
  fate: v.picklist(FATES),
});
export type Loss = v.InferOutput<typeof Loss>;

export interface PartReading {
  /** All of it that could be read. */
  readonly value: unknown;
  readonly fate: Fate | undefined;
  /** The writes that make it sound again. */
  readonly mends: readonly Write[];
  /** How many keys it has after them. */
  readonly keys: number;
}

export function isDispensable({ what }: Loss): boolean {
  const name = PART_NAMES.find((each) => each === what);
  const part = name && partNamed(name);
  return part?.kind === 'record' && part.isDispensable;
}

/** What a Repair found and the player has not yet read. */
export function readUntoldLosses(contents: Contents): Loss[] {
  return parseStored(v.array(Loss), contents.get(REPORT_KEY)) ?? [];
}

/** A loss that is half mended looks like a possible one. */
export function isAmong(losses: readonly Loss[], { profileId, what, fate }: Loss): boolean {
  const fates = fate === 'maybeLost' ? [fate, 'lost'] : [fate];
  return losses.some(
    (loss) => loss.profileId === profileId && loss.what === what && fates.includes(loss.fate),
  );
}
