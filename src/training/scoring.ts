import type { Puzzle } from '../catalogue/puzzle';
import type { Attempt, AttemptResult } from './attempt';
import { type Player, withAttempt } from './player';
import { type Progress, progressOn } from './progress';
import { type Stake, stakeFor, type Tenths } from './rating';

/** What Solve shows before the first move. */
interface Terms {
  readonly rating: Tenths;
  /** Undefined on a repeat, which is never rated. */
  readonly stake: Stake | undefined;
  readonly bestMs: number | undefined;
}

/** An attempt under way. */
export interface Ticket extends Terms {
  readonly id: string;
  readonly profileId: string;
  readonly puzzle: Puzzle;
  readonly testId: string | undefined;
  readonly startedAt: number;
  readonly hintsAllowed: boolean;
}

export interface Ending {
  readonly result: AttemptResult;
  readonly activeMs: number;
  readonly hinted?: boolean;
}

export interface Outcome {
  readonly rated: boolean;
  readonly ratingDelta: Tenths;
  /** The rating after the attempt. */
  readonly rating: Tenths;
  readonly bestMs: number | undefined;
  /** It beat an earlier best time, so never true of a first solve. */
  readonly newBest: boolean;
}

function termsFor(progress: Progress, puzzle: Puzzle): Terms {
  const { rating } = progress;
  const played = progressOn(progress, puzzle);
  return { rating, stake: played ? undefined : stakeFor(rating, puzzle.difficulty), bestMs: played?.bestMs };
}

export function issueTicket(
  player: Player,
  start: Pick<Ticket, 'id' | 'puzzle' | 'testId' | 'startedAt'>,
): Ticket {
  const terms = termsFor(player.progress, start.puzzle);
  return { ...start, ...terms, profileId: player.profile.id, hintsAllowed: !terms.stake && !start.testId };
}

/** The change applied is exactly the stake. */
export function ratingChange(
  stake: Stake | undefined,
  result: AttemptResult,
): Pick<Attempt, 'rated' | 'ratingDelta'> {
  if (!stake || result === 'abandoned') return { rated: false, ratingDelta: 0 };
  // Subtracting keeps a loss of nothing from becoming negative zero.
  return { rated: true, ratingDelta: result === 'solved' ? stake.gain : 0 - stake.loss };
}

/** Checks the player's present state, so a stale ticket can neither rate a puzzle nor answer a test again. */
export function scoreAttempt(
  before: Player,
  { id, puzzle, testId, startedAt, stake }: Ticket,
  { result, activeMs, hinted = false }: Ending,
): { attempt: Attempt; player: Player; outcome: Outcome } {
  const terms = termsFor(before.progress, puzzle);
  const change = ratingChange(terms.stake && stake, result);
  const test = before.tests.open;
  const attempt: Attempt = {
    id,
    puzzleId: puzzle.id,
    startedAt,
    activeMs: Math.max(0, Math.round(activeMs)),
    result,
    hinted: hinted && result === 'solved',
    ...change,
    testId: test?.id === testId && test?.current?.id === puzzle.id ? testId : undefined,
  };
  const player = withAttempt(before, attempt);
  const { rating, bestMs } = termsFor(player.progress, puzzle);
  const newBest = terms.bestMs !== undefined && bestMs !== terms.bestMs;
  return { attempt, player, outcome: { ...change, rating, bestMs, newBest } };
}
