import * as v from 'valibot';
import { THEMES } from '../catalogue/puzzle';
import { Moment } from './moment';

export const TEST_SOURCES = ['mistakes', 'new'] as const;
export type TestSource = (typeof TEST_SOURCES)[number];
export const SPRINT_PACES = ['timed', 'untimed'] as const;

const EVERY_RUN = {
  id: v.string(),
  createdAt: Moment,
  /** Empty in a run that chooses as it goes. */
  puzzleIds: v.pipe(v.array(v.string()), v.readonly()),
  /** Its ids are those of exercises. */
  ofExercises: v.optional(v.literal(true)),
};

/** What is stored when a run starts. Its answers are the attempts that carry its id. */
const RunPlan = v.variant('kind', [
  v.object({
    ...EVERY_RUN,
    kind: v.literal('test'),
    source: v.picklist(TEST_SOURCES),
    themes: v.array(v.picklist(THEMES)),
    /** In a test taken again, the id of its first round. */
    repeats: v.optional(v.string()),
  }),
  v.object({ ...EVERY_RUN, kind: v.literal('saved') }),
  v.object({
    ...EVERY_RUN,
    kind: v.literal('today'),
    date: v.pipe(v.string(), v.isoDate()),
    /** Comes before a beginner's exercises. */
    lessonId: v.optional(v.string()),
  }),
  v.object({ ...EVERY_RUN, kind: v.literal('sprint'), pace: v.picklist(SPRINT_PACES) }),
]);

type AnyPlan = v.InferOutput<typeof RunPlan>;
export type RunKind = AnyPlan['kind'];
export type RunPlan<Kind extends RunKind = RunKind> = AnyPlan & { kind: Kind };

/** A plan before it is given its id and date. */
export type RunRequest<Kind extends RunKind = RunKind> = {
  [Each in Kind]: Omit<RunPlan<Each>, 'id' | 'createdAt'>;
}[Kind];

/** A closed run takes no more answers. */
export const RunEvent = v.union([RunPlan, v.object({ closed: v.string() })]);
export type RunEvent = v.InferOutput<typeof RunEvent>;
