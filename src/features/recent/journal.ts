import type { Catalogue } from '../../catalogue/catalogue';
import { findProblem } from '../../catalogue/findProblem';
import type { Attempt } from '../../training/attempt';
import { type Day, dayOf } from '../../training/days';

export type JournalLine = { readonly key: string; readonly attempts: readonly Attempt[] } & (
  | { readonly kind: 'day'; readonly day: Day }
  /** Lesson questions and endings, which have no position to look at again. */
  | { readonly kind: 'tasks' }
  /** One among those of its day that have a position. */
  | { readonly kind: 'result'; readonly index: number }
);

function linesOfDay(day: Day, attempts: readonly Attempt[], catalogue: Catalogue): JournalLine[] {
  const onBoards = attempts.filter(({ puzzleId }) => findProblem(catalogue, puzzleId));
  const tasks = attempts.filter(({ puzzleId }) => !findProblem(catalogue, puzzleId));
  const { id } = attempts[0];
  return [
    { kind: 'day', key: `day ${id}`, attempts, day },
    ...(tasks.length > 0 ? [{ kind: 'tasks' as const, key: `tasks ${id}`, attempts: tasks }] : []),
    ...onBoards.map((each, index) => ({ kind: 'result' as const, key: each.id, attempts: onBoards, index })),
  ];
}

/** The latest `count` results or more, in whole days, the last played first. It reads no further back. */
export function journalOf(results: readonly Attempt[], count: number, catalogue: Catalogue): JournalLine[] {
  const days: JournalLine[][] = [];
  for (let end = results.length; end > 0 && results.length - end < count;) {
    const day = dayOf(results[end - 1].endedAt);
    const nextDay = dayOf(day, 1);
    let start = end - 1;
    while (start > 0 && results[start - 1].endedAt >= day && results[start - 1].endedAt < nextDay) start--;
    days.push(linesOfDay(day, results.slice(start, end).reverse(), catalogue));
    end = start;
  }
  return days.flat();
}

export function resultsIn(lines: readonly JournalLine[]): number {
  return lines.reduce((sum, { kind, attempts }) => (kind === 'day' ? sum + attempts.length : sum), 0);
}
