import { awaitedIn, isFinished, type Run, type Runs, runsOf } from './runs';

export type Test = Run<'test'>;

/** Only the newest test can be open. */
export function openTest(runs: Runs): Test | undefined {
  return runsOf(runs, 'test').slice(0, 1).find(awaitedIn);
}

/** Newest first. */
export function finishedTests(runs: Runs): Test[] {
  return runsOf(runs, 'test').filter(isFinished);
}
