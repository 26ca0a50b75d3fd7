import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { type Attempt, tallyOf } from '../../training/attempt';
import type { RunPlan, RunRequest } from '../../training/runPlan';
import { type Run, type Runs, runsOf } from '../../training/runs';

export type SprintPace = RunPlan<'sprint'>['pace'];

export const SPRINT_MS = minutesToMilliseconds(3);
export const MISSES_TO_END = 3;

export const planSprint = (pace: SprintPace): RunRequest => ({
  kind: 'sprint',
  pace,
  puzzleIds: [],
  ofExercises: true,
});

export const missesIn = (answers: readonly Attempt[]): number => answers.length - tallyOf(answers).solved;

/** Newest first. One that was cut short counts as far as it got, and one with no answer does not count. */
export function sprintsAt(runs: Runs, pace: SprintPace): Run<'sprint'>[] {
  return runsOf(runs, 'sprint').filter(({ plan, answers }) => plan.pace === pace && answers.length > 0);
}

export function bestOf(sprints: readonly Run[]): number {
  return sprints.reduce((best, { answers }) => Math.max(best, tallyOf(answers).solved), 0);
}

/** The best that a run has to beat. */
export function bestBeside(runs: Runs, pace: SprintPace, runId: string): number {
  return bestOf(sprintsAt(runs, pace).filter(({ plan }) => plan.id !== runId));
}

export function lastPace(runs: Runs): SprintPace {
  return runsOf(runs, 'sprint').at(0)?.plan.pace ?? 'timed';
}
