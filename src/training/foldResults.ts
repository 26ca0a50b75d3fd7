import { LEVELS, type Puzzle, THEMES } from '../catalogue/puzzle';
import type { Attempt } from './attempt';
import { afterFailure, afterSolve, type Mistake } from './mistake';
import type { Progress, RatedAttempt } from './progress';
import { RATING_FLOOR } from './rating';
import { recordOf } from './recordOf';

/** Serves one new result and a whole history alike. */
export function foldResults(progress: Progress, decided: readonly Attempt[]): Progress {
  const { puzzles, placeOf } = progress.catalogue;
  let { rating, results: turn } = progress;
  const results = progress.byPuzzle.results.slice();
  const bestMs = progress.byPuzzle.bestMs.slice();
  const mistake = progress.byPuzzle.mistake.slice();
  const groups = recordOf(LEVELS, (level) =>
    recordOf(THEMES, (theme) => ({ ...progress.groups[level][theme] })),
  );
  const failures: Mistake[] = [];
  const scheduled: Mistake[] = [];
  const outdated = new Set<Mistake>();
  const rated: RatedAttempt[] = [];

  function noteFirstResult(puzzle: Puzzle | undefined, attempt: Attempt, solved: boolean): void {
    if (puzzle) groups[puzzle.level][puzzle.theme].seen++;
    if (!attempt.rated) return;
    rating = Math.max(RATING_FLOOR, rating + attempt.ratingDelta);
    rated.push({ puzzle, solved, activeMs: attempt.activeMs, at: attempt.endedAt, rating });
  }

  function noteMistake(place: number, after: Mistake): void {
    const before = mistake[place];
    const group = groups[after.puzzle.level][after.puzzle.theme];
    mistake[place] = after;
    if (before) outdated.add(before);
    if (before?.status === 'failed') group.failed--;
    if (after.status === 'failed') {
      group.failed++;
      failures.push(after);
    }
    if (after.review) scheduled.push(after);
  }

  decided.forEach((attempt) => {
    const place = placeOf(attempt.puzzleId);
    const solved = attempt.result === 'solved';
    if (place < 0) return noteFirstResult(undefined, attempt, solved);
    // Two browser tabs can each store a rated attempt at one puzzle: only the first counts.
    if (results[place] === 0) noteFirstResult(puzzles[place], attempt, solved);
    results[place]++;
    turn++;
    const before = mistake[place];
    if (!solved) return noteMistake(place, afterFailure(puzzles[place], before, attempt, turn));
    if (before) noteMistake(place, afterSolve(before, attempt));
    if (!attempt.hinted && attempt.activeMs < bestMs[place]) bestMs[place] = attempt.activeMs;
  });

  const current = (mistakes: Mistake[]): Mistake[] =>
    outdated.size === 0 ? mistakes : mistakes.filter((each) => !outdated.has(each));
  return {
    ...progress,
    rating,
    results: turn,
    byPuzzle: { results, bestMs, mistake },
    groups,
    mistakes: current(failures.reverse().concat(progress.mistakes)),
    inReview: current(progress.inReview.concat(scheduled)),
    rated: progress.rated.concat(rated),
  };
}
