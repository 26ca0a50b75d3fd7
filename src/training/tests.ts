import { isFinished, openRunOf, type Run, type Runs, runsOf } from './runs';

export type Test = Run<'test'>;

export function openTest(runs: Runs): Test | undefined {
  return openRunOf(runs, 'test');
}

/** Newest first. */
export function finishedTests(runs: Runs): Test[] {
  return runsOf(runs, 'test').filter(isFinished);
}
