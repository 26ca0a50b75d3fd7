import { movesBestFirst } from '../engine/movesBestFirst';
import { makePly, type Ply } from '../line';
import { Color } from '../piece';
import type { Position } from '../position';
import { materialOf } from '../rules';
import { Prover } from './prover';
import { Budget, type Sliced } from './slices';

/** How far a short look for a mate goes, and its share of a reply's work. Each side gets both looks. */
const BY_CHECKS = { moves: 7, share: 0.07 };
const BY_ANY_MOVES = { moves: 4, share: 0.08 };
/** A mate this short is never missed, whatever it takes, so that "no quick mate" is a proof. */
const QUICK_MATE = 2;
/** The work of a reply on a bare board, and the points of material with which all work takes twice as long. */
const BARE_BOARD_WORK = 60_000;
const HALVING_POINTS = 75;

export interface Reply {
  readonly ply: Ply;
  /** The side that replies is proved to mate in so many moves, the reply included; else 0. */
  readonly matesIn: number;
  /** The other side is proved to mate in so many moves after the reply; else 0. */
  readonly matedIn: number;
}

/** All that one reply may take: about 0.6 seconds on an interpreter. */
export function replyWork(position: Position): number {
  const points = materialOf(position, Color.White) + materialOf(position, Color.Black);
  return BARE_BOARD_WORK / (1 + points / HALVING_POINTS);
}

/**
 * The best reply that a search finds with what `budget` has left of `replyWork`.
 * If any reply stops a quick mate, and mate in `mustHold` moves, this one does.
 */
export function* findReply(position: Position, mustHold = 0, budget = new Budget()): Sliced<Reply> {
  const work = replyWork(position);
  const exact = new Prover(budget, BY_ANY_MOVES.moves);
  const byChecks = new Prover(budget, BY_ANY_MOVES.moves, { checksOnly: true });

  /** The length of a mate for the side to move, or 0, and the prover that found it. */
  function* mateSeen(from: Position): Sliced<[length: number, prover: Prover]> {
    const checking = yield* budget.within(
      work * BY_CHECKS.share,
      byChecks.shortestMate(from, BY_CHECKS.moves),
    );
    const shorter = (moves: number): Sliced<number> =>
      exact.shortestMate(from, checking ? Math.min(moves, checking - 1) : moves);
    const quiet =
      (yield* shorter(QUICK_MATE)) ||
      (yield* budget.within(work * BY_ANY_MOVES.share, shorter(BY_ANY_MOVES.moves)));
    return quiet ? [quiet, exact] : [checking ?? 0, byChecks];
  }

  const [matesIn, prover] = yield* mateSeen(position);
  const mating = matesIn > 0 && (yield* prover.matingMove(position, matesIn));
  if (mating) return { ply: mating, matesIn, matedIn: 0 };

  const lastLooks = work * (BY_CHECKS.share + BY_ANY_MOVES.share);
  const moves = yield* movesBestFirst(position, budget, work - budget.spent - lastLooks);
  const holding = yield* exact.holdingMove(position, Math.max(mustHold, QUICK_MATE), moves);
  const ply = holding ?? makePly(position, moves[0]);
  const [matedIn] = yield* mateSeen(ply.after);
  return { ply, matesIn: 0, matedIn };
}
