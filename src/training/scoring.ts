import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import { isPuzzle, type Problem } from '../catalogue/puzzle';
import type { Attempt, ResultKind, WrongMove } from './attempt';
import { type Player, withAttempt } from './player';
import { bestMsOn, type Progress, resultsOn } from './progress';
import { type Stake, stakeFor, type Tenths } from './rating';
import { findRun, takesAnswerTo } from './runs';

/** What a way to train lays down for its attempts. */
export interface Rules {
  /** Even so, only a puzzle's first result is rated, and an exercise never is. */
  readonly rated: boolean;
  /** Even so, there is no hint while points are at stake. */
  readonly hints: boolean;
  readonly runId?: string;
}

/** What Solve shows before the first move. */
interface Standing {
  readonly rating: Tenths;
  /** Undefined when nothing is at stake. */
  readonly stake: Stake | undefined;
  readonly bestMs: number | undefined;
}

export interface OpenAttempt extends Standing {
  readonly id: string;
  readonly profileId: string;
  readonly problem: Problem;
  readonly runId: string | undefined;
  readonly startedAt: number;
  readonly hintsAllowed: boolean;
}

export interface Ending {
  readonly result: ResultKind;
  readonly activeMs: number;
  readonly hinted?: boolean;
  readonly wrongMove?: WrongMove;
}

export interface Outcome {
  /** As it is stored. */
  readonly attempt: Attempt;
  /** The rating after the attempt. */
  readonly rating: Tenths;
  readonly bestMs: number | undefined;
  /** It beat an earlier best time by the whole seconds that are shown, so never true of a first solve. */
  readonly newBest: boolean;
}

function standingOn(progress: Progress, problem: Problem): Standing {
  const { rating } = progress;
  if (!isPuzzle(problem)) return { rating, stake: undefined, bestMs: undefined };
  const stake = resultsOn(progress, problem) === 0 ? stakeFor(rating, problem.difficulty) : undefined;
  return { rating, stake, bestMs: bestMsOn(progress, problem) };
}

export function openAttempt(
  player: Player,
  start: Pick<OpenAttempt, 'id' | 'problem' | 'startedAt'>,
  { rated, hints, runId }: Rules,
): OpenAttempt {
  const standing = standingOn(player.progress, start.problem);
  const stake = rated ? standing.stake : undefined;
  return { ...start, ...standing, stake, runId, profileId: player.profile.id, hintsAllowed: hints && !stake };
}

/** The change applied is exactly the stake. */
export function ratingChange(
  stake: Stake | undefined,
  result: ResultKind,
): Pick<Attempt, 'rated' | 'ratingDelta'> {
  if (!stake || result === 'abandoned') return { rated: false, ratingDelta: 0 };
  // Subtracting keeps a loss of nothing from becoming negative zero.
  return { rated: true, ratingDelta: result === 'solved' ? stake.gain : 0 - stake.loss };
}

export function closeAttempt(open: OpenAttempt, ending: Ending, endedAt: number): Attempt {
  const { result, hinted = false } = ending;
  return {
    id: open.id,
    puzzleId: open.problem.id,
    startedAt: open.startedAt,
    endedAt,
    activeMs: Math.max(0, Math.round(ending.activeMs)),
    result,
    hinted: hinted && result === 'solved',
    ...ratingChange(open.stake, result),
    runId: open.runId,
    wrongMove: ending.wrongMove,
  };
}

/** Checks the player's present state, so a stale attempt can neither rate a puzzle nor answer a run again. */
export function scoreAttempt(
  before: Player,
  open: OpenAttempt,
  ending: Ending,
  endedAt: number,
): { player: Player; outcome: Outcome } {
  const earlier = standingOn(before.progress, open.problem);
  const run = findRun(before.runs, open.runId);
  const runId = run && !run.isClosed && takesAnswerTo(run, open.problem.id) ? open.runId : undefined;
  const attempt = closeAttempt({ ...open, stake: earlier.stake && open.stake, runId }, ending, endedAt);
  const player = withAttempt(before, attempt);
  const { rating, bestMs } = standingOn(player.progress, open.problem);
  const newBest = millisecondsToSeconds(bestMs ?? 0) < millisecondsToSeconds(earlier.bestMs ?? 0);
  return { player, outcome: { attempt, rating, bestMs, newBest } };
}
