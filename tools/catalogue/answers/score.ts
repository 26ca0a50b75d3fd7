import type { Verdict } from '../../../src/chess/coach/answer';
import type { Variation } from '../stockfish';

/** For the defender: centipawns, or `MATE` less the moves to mate, negative when it is being mated. */
export type Score = number;

export const MATE = 100_000;
const LONGEST_MATE = 1000;

export function scoreIn({ unit, score }: Variation): Score {
  if (unit === 'cp') return score;
  return score > 0 ? MATE - score : -MATE - score;
}

export function isMate(score: Score): boolean {
  return Math.abs(score) > MATE - LONGEST_MATE;
}

export function isMated(score: Score): boolean {
  return score < 0 && isMate(score);
}

/** In centipawns. Between them a deeper search may well disagree, so there is no verdict. */
const LEVEL_WITHIN = 50;
const DECISIVE_FROM = 300;
/** Many scores beyond this turn out to be long mates. */
const CRUSHING_FROM = 950;

export function verdictOf(score: Score): Verdict | undefined {
  if (score >= DECISIVE_FROM) return isMate(score) ? 'mated' : 'loses';
  if (score <= -CRUSHING_FROM) return isMate(score) ? 'mates' : undefined;
  if (score <= -DECISIVE_FROM) return 'wins';
  return Math.abs(score) <= LEVEL_WITHIN ? 'level' : undefined;
}
