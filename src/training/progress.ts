import type { Catalogue } from '../catalogue/catalogue';
import { type Level, LEVELS, type Puzzle, type Theme, THEMES } from '../catalogue/puzzle';
import type { Attempt } from './attempt';
import { afterFailure, afterSolve, type PuzzleProgress, type Status } from './puzzleProgress';
import { RATING_FLOOR, type Tenths } from './rating';
import { recordOf } from './recordOf';
import { isDueAt } from './review';

export interface Counts {
  readonly total: number;
  /** Includes those solved after a failure. */
  readonly solved: number;
  readonly failed: number;
  readonly unseen: number;
}

export interface RatedAttempt {
  /** Undefined when the catalogue no longer has it. */
  readonly puzzle: Puzzle | undefined;
  readonly solved: boolean;
  readonly activeMs: number;
  readonly at: number;
  /** The rating after it. */
  readonly rating: Tenths;
}

interface GroupProgress {
  /** In map order, with nothing for an unseen puzzle. */
  entries: (PuzzleProgress | undefined)[];
  solved: number;
  failed: number;
}

/** Immutable: every result gives a new object, and leaves the old one as it was. */
export interface Progress {
  readonly catalogue: Catalogue;
  readonly startRating: Tenths;
  readonly rating: Tenths;
  /** How many times any puzzle was solved or failed. */
  readonly results: number;
  readonly groups: Readonly<Record<Level, Readonly<Record<Theme, Readonly<GroupProgress>>>>>;
  /** Newest failure first. */
  readonly mistakes: readonly PuzzleProgress[];
  /** Every puzzle with a review ahead of it, due or not, longest unplayed first. */
  readonly inReview: readonly PuzzleProgress[];
  /** Oldest first. */
  readonly rated: readonly RatedAttempt[];
}

export function emptyProgress(catalogue: Catalogue, rating: Tenths): Progress {
  const groups = recordOf(LEVELS, (level) =>
    recordOf(THEMES, (theme) => ({
      entries: new Array<undefined>(catalogue.group(level, theme).length).fill(undefined),
      solved: 0,
      failed: 0,
    })),
  );
  return {
    catalogue,
    startRating: rating,
    rating,
    results: 0,
    groups,
    mistakes: [],
    inReview: [],
    rated: [],
  };
}

function enter(group: GroupProgress, entry: PuzzleProgress, before: PuzzleProgress | undefined): void {
  if (before?.status === 'failed') group.failed--;
  else if (before) group.solved--;
  if (entry.status === 'failed') group.failed++;
  else group.solved++;
  group.entries[entry.puzzle.indexInGroup - 1] = entry;
}

/** Serves one new result and a whole history alike: it copies each group that it touches, once. */
export function foldResults(progress: Progress, decided: readonly Attempt[]): Progress {
  const { catalogue, startRating } = progress;
  let { rating, results } = progress;
  const groups = recordOf(LEVELS, (level) => ({ ...progress.groups[level] }));
  const failures: PuzzleProgress[] = [];
  const scheduled: PuzzleProgress[] = [];
  const rated: RatedAttempt[] = [];
  const outdated = new Set<PuzzleProgress>();

  function ownGroup({ level, theme }: Puzzle): GroupProgress {
    const group = groups[level][theme];
    if (group !== progress.groups[level][theme]) return group;
    return (groups[level][theme] = { ...group, entries: group.entries.slice() });
  }

  decided.forEach((attempt) => {
    const puzzle = catalogue.find(attempt.puzzleId);
    const group = puzzle && ownGroup(puzzle);
    const before = puzzle && group?.entries[puzzle.indexInGroup - 1];
    const solved = attempt.result === 'solved';
    // Two browser tabs can each store a rated attempt at one puzzle: only the first counts.
    if (attempt.rated && !before) {
      rating = Math.max(RATING_FLOOR, rating + attempt.ratingDelta);
      rated.push({ puzzle, solved, activeMs: attempt.activeMs, at: attempt.endedAt, rating });
    }
    if (!puzzle || !group) return;
    results++;
    const entry = solved
      ? afterSolve(puzzle, before, attempt)
      : afterFailure(puzzle, before, attempt, results);
    enter(group, entry, before);
    if (!solved) failures.push(entry);
    if (entry.review) scheduled.push(entry);
    if (before?.review || before?.status === 'failed') outdated.add(before);
  });

  const current = (entries: PuzzleProgress[]): PuzzleProgress[] =>
    outdated.size === 0 ? entries : entries.filter((entry) => !outdated.has(entry));
  return {
    catalogue,
    startRating,
    rating,
    results,
    groups,
    mistakes: current(failures.reverse().concat(progress.mistakes)),
    inReview: current(progress.inReview.concat(scheduled)),
    rated: progress.rated.concat(rated),
  };
}

export function progressOn({ groups }: Progress, puzzle: Puzzle): PuzzleProgress | undefined {
  return groups[puzzle.level][puzzle.theme].entries[puzzle.indexInGroup - 1];
}

export function statusOf(progress: Progress, puzzle: Puzzle): Status {
  return progressOn(progress, puzzle)?.status ?? 'unseen';
}

/** Of one group, of one level, or of the whole catalogue. */
export function countsOf(progress: Progress, level?: Level, theme?: Theme): Counts {
  const groups = (level ? [level] : LEVELS).flatMap((each) =>
    theme ? [progress.groups[each][theme]] : Object.values(progress.groups[each]),
  );
  const total = groups.reduce((sum, group) => sum + group.entries.length, 0);
  const solved = groups.reduce((sum, group) => sum + group.solved, 0);
  const failed = groups.reduce((sum, group) => sum + group.failed, 0);
  return { total, solved, failed, unseen: total - solved - failed };
}

export function dueReviews(progress: Progress, now: number): readonly PuzzleProgress[] {
  const isDue = isDueAt(now);
  return progress.inReview.filter(({ review }) => review && isDue(review));
}
