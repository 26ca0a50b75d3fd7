import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { type Census, countOf } from '../census';
import { GROUPS } from '../groups';

interface Progress {
  readonly kept: number;
  readonly new: number;
  readonly 'time left': string;
}

function timeLeft(lacking: number, gained: number, elapsedMs: number): string {
  if (lacking <= 0) return 'done';
  return gained > 0 ? formatDistanceStrict(0, (elapsedMs * lacking) / gained) : 'unknown';
}

/** A row for each group and one for all of them, with the time left at the pace since `start`. */
export function progressTable(
  start: Census,
  now: Census,
  goal: number,
  elapsedMs: number,
): Record<string, Progress> {
  const rowOf = (names: readonly string[]): Progress => {
    const total = (census: Census, most: number): number =>
      names.reduce((sum, name) => sum + Math.min(most, countOf(census, name)), 0);
    const kept = total(now, Infinity);
    const useful = total(now, goal);
    return {
      kept,
      new: kept - total(start, Infinity),
      'time left': timeLeft(goal * names.length - useful, useful - total(start, goal), elapsedMs),
    };
  };
  const names = GROUPS.map(({ name }) => name);
  return { ...Object.fromEntries(names.map((name) => [name, rowOf([name])])), All: rowOf(names) };
}
