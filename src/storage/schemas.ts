import * as v from 'valibot';

import { LEVELS } from '../catalogue/puzzle';
import { ELO_RANGE, MAX_PROFILES } from '../training/profile';
import { toTenths } from '../training/rating';
import { APPEARANCES, INPUT_MODES, NOTATIONS } from '../training/settings';
import { MAX_PAGES } from './keys';

export const FORMAT = 1;

const integerWithin = (min: number, max: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

export const NewerDevice = v.object({ format: v.pipe(v.number(), v.gtValue(FORMAT)) });

export const Device = v.object({ format: v.literal(FORMAT), appearance: v.picklist(APPEARANCES) });

export const ProfileRecord = v.object({
  name: v.pipe(v.string(), v.nonEmpty()),
  referenceElo: integerWithin(ELO_RANGE.min, ELO_RANGE.max),
  startRating: integerWithin(toTenths(ELO_RANGE.min), toTenths(ELO_RANGE.max)),
  level: v.picklist(LEVELS),
  avatar: integerWithin(0, MAX_PROFILES - 1),
  createdAt: v.number(),
});

export const SettingsRecord = v.object({
  coordinates: v.boolean(),
  sound: v.boolean(),
  autoFlip: v.boolean(),
  notation: v.picklist(NOTATIONS),
  input: v.picklist(INPUT_MODES),
});

export const PageCount = v.object({ pages: integerWithin(0, MAX_PAGES) });

type AttemptFields = readonly [
  id: string,
  puzzleId: string,
  startedAt: number,
  activeMs: number,
  resultCode: 0 | 1 | 2 | 3,
  ratingDelta: number | null,
  endedAt: number,
  runId: string | null,
  wrongMove: { step: number; uci: string } | null,
];

/** One check for the whole row: a launch reads tens of thousands, and `v.tuple` allocates for every field. */
export const AttemptRow = v.custom<AttemptFields>(
  (row) =>
    Array.isArray(row) &&
    typeof row[0] === 'string' &&
    typeof row[1] === 'string' &&
    typeof row[2] === 'number' &&
    typeof row[3] === 'number' &&
    (row[4] === 0 || row[4] === 1 || row[4] === 2 || row[4] === 3) &&
    (row[5] === null || typeof row[5] === 'number') &&
    typeof row[6] === 'number',
);

/** Undefined when the text is missing, is not JSON or has another shape. */
export function parseStored<Value>(
  schema: v.GenericSchema<unknown, Value>,
  text: string | null | undefined,
): Value | undefined {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text, { abortEarly: true });
  return parsed.success ? parsed.output : undefined;
}
