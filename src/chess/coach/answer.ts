import type { Move } from '../move';

/** What becomes of the solver after a wrong move and the best defence. */
export const VERDICTS = ['mates', 'wins', 'level', 'loses', 'mated'] as const;
export type Verdict = (typeof VERDICTS)[number];

export interface Answer {
  /** Proved to stop mate in the moves left. */
  readonly reply: Move;
  /** Absent where the outcome is too close to call. */
  readonly verdict?: Verdict;
}
