import * as v from 'valibot';

import { AttemptRows, rowOfAttempt } from './attemptRows';
import { Bookmarks } from './bookmarks';
import { recordOf } from './recordOf';
import { RunEvent } from './runPlan';
import { DEFAULT_SETTINGS, Settings } from './settings';

/** One value, written whole at each change. JSON has no undefined, so "none" is null. */
export interface RecordPart<Value = unknown> {
  readonly kind: 'record';
  readonly schema: v.GenericSchema<unknown, Value>;
  readonly initial: Value;
  /** Losing it costs the player no progress, so its damage is mended without Repair. */
  readonly isDispensable: boolean;
}

/** A list that only grows, stored in pages of rows. */
export interface LogPart<Entry = unknown> {
  readonly kind: 'log';
  readonly schema: v.GenericSchema<unknown, Entry[]>;
  readonly initial: readonly Entry[];
  toRow(entry: Entry): unknown;
}

function record<Value extends NonNullable<unknown> | null>(
  schema: v.GenericSchema<unknown, Value>,
  initial: NoInfer<Value>,
  { isDispensable = false } = {},
): RecordPart<Readonly<Value>> {
  return { kind: 'record', schema, initial, isDispensable };
}

function log<Entry>(
  schema: v.GenericSchema<unknown, Entry[]>,
  toRow: (entry: Entry) => unknown = (entry) => entry,
): LogPart<Entry> {
  return { kind: 'log', schema, initial: [], toRow };
}

const StepIndex = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** The lesson left half-way: the step reached, and those that drew a wrong answer. */
const LessonInHand = v.object({ id: v.string(), at: StepIndex, missed: v.array(StepIndex) });

/** All that is stored of a profile beside its details. A profile that lacks a part opens with its initial value. */
export const PARTS = {
  // With every setting optional, any object at all would pass for sound settings.
  settings: record(
    v.required(Settings, ['coordinates', 'sound', 'autoFlip', 'notation', 'input']),
    DEFAULT_SETTINGS,
  ),
  bookmarks: record(Bookmarks, [], { isDispensable: true }),
  /** The ids of starred puzzles, newest first. */
  saved: record(v.array(v.string()), []),
  /** The most stars won, by lesson id. */
  lessons: record(v.record(v.string(), v.picklist([1, 2, 3])), {}),
  lessonInHand: record(v.nullable(LessonInHand), null, { isDispensable: true }),
  /** The ids of one-time offers that the player has seen. */
  declined: record(v.array(v.string()), []),
  attempts: log(AttemptRows, rowOfAttempt),
  runEvents: log(v.array(RunEvent)),
};

export type PartName = keyof typeof PARTS;
export type Parts = { readonly [Name in PartName]: (typeof PARTS)[Name]['initial'] };

/** A record's new value, or a log's new entry. */
export type PartChange<Name extends PartName> =
  (typeof PARTS)[Name] extends LogPart<infer Entry> ? Entry : Parts[Name];

export const PART_NAMES = Object.keys(PARTS) as PartName[];

/** For code that treats all parts alike. */
export const partNamed = (name: PartName): RecordPart | LogPart => PARTS[name];

/** `valueOf` answers for each value's type. */
export const gatherParts = (valueOf: (name: PartName) => unknown): Parts =>
  recordOf(PART_NAMES, valueOf) as Parts;
