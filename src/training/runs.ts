import type { Catalogue } from '../catalogue/catalogue';
import type { Attempt } from './attempt';
import type { RunEvent, RunKind, RunPlan } from './runPlan';

/** Problems played in a row and kept together, as a test's are. */
export interface Run<Kind extends RunKind = RunKind> {
  readonly plan: RunPlan<Kind>;
  /** The first result on each problem, in the order played. */
  readonly answers: readonly Attempt[];
  readonly isClosed: boolean;
}

/** Newest first. */
export type Runs = readonly Run[];

const hasAnswerTo = ({ answers }: Run, puzzleId: string): boolean =>
  answers.some((answer) => answer.puzzleId === puzzleId);

export function takesAnswerTo(run: Run, puzzleId: string): boolean {
  const { puzzleIds } = run.plan;
  return !hasAnswerTo(run, puzzleId) && (puzzleIds.length === 0 || puzzleIds.includes(puzzleId));
}

/** The id of the problem to answer now. */
export function awaitedIn(run: Run): string | undefined {
  return run.isClosed ? undefined : run.plan.puzzleIds.find((id) => !hasAnswerTo(run, id));
}

/** Every planned problem has its answer. */
export function isFinished({ plan, answers }: Run): boolean {
  return answers.length > 0 && answers.length === plan.puzzleIds.length;
}

export function runsOf<Kind extends RunKind>(runs: Runs, kind: Kind): Run<Kind>[] {
  return runs.filter((run): run is Run<Kind> => run.plan.kind === kind);
}

/** Only the newest of a kind can be open. */
export function openRunOf<Kind extends RunKind>(runs: Runs, kind: Kind): Run<Kind> | undefined {
  return runsOf(runs, kind).slice(0, 1).find(awaitedIn);
}

export function findRun(runs: Runs, runId: string | undefined): Run | undefined {
  return runId === undefined ? undefined : runs.find((run) => run.plan.id === runId);
}

function beginRun(plan: RunPlan, catalogue: Catalogue): Run & { answers: Attempt[] } {
  const puzzleIds = plan.ofExercises ? plan.puzzleIds : plan.puzzleIds.filter((id) => catalogue.find(id));
  return { plan: { ...plan, puzzleIds }, answers: [], isClosed: false };
}

export function withRunEvent(runs: Runs, event: RunEvent, catalogue: Catalogue): Runs {
  if ('id' in event) return [beginRun(event, catalogue), ...runs];
  return runs.map((run) => (run.plan.id === event.closed ? { ...run, isClosed: true } : run));
}

export function withAnswer(runs: Runs, result: Attempt): Runs {
  const answered = findRun(runs, result.runId);
  if (!answered) return runs;
  return runs.map((run) => (run === answered ? { ...run, answers: [...run.answers, result] } : run));
}

/** A whole history in one pass. Two browser tabs can each store an answer to one problem: the first counts. */
export function foldRuns(
  events: readonly RunEvent[],
  results: readonly Attempt[],
  catalogue: Catalogue,
): Runs {
  const byId = new Map<string, ReturnType<typeof beginRun>>();
  for (const event of events) {
    const run = 'id' in event ? beginRun(event, catalogue) : byId.get(event.closed);
    if (run) byId.set(run.plan.id, { ...run, isClosed: 'closed' in event });
  }
  results.forEach((result) => {
    const run = result.runId && byId.get(result.runId);
    if (run && takesAnswerTo(run, result.puzzleId)) run.answers.push(result);
  });
  return Array.from(byId.values()).reverse();
}
