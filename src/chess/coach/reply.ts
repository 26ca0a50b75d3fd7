import { bestMove } from '../engine/bestMove';
import { makePly, type Ply } from '../line';
import type { Move } from '../move';
import type { Position } from '../position';
import { makeProvers, type Provers } from './prover';
import { MOST_NODES, type Sliced } from './slices';

/** How far a short look for a mate goes, and the positions that it may take. */
const BY_CHECKS = { moves: 7, nodes: 2500 };
const BY_ANY_MOVES = { moves: 4, nodes: 3000 };
/** A mate this short is never missed, so that "no quick mate" is a proof. */
const QUICK_MATE = 2;
/** After so many positions in all, only quick mates are looked for. */
const ALL_LOOKS_NODES = 16_000;

export interface Reply {
  readonly ply: Ply;
  /** The side that replies is proved to mate in so many moves, the reply included; else 0. */
  readonly matesIn: number;
  /** The other side is proved to mate in so many moves after the reply; else 0. */
  readonly matedIn: number;
}

/** The length of a mate for the side to move, or 0. One in `surely` moves or fewer is always found. */
function* mateSeen(provers: Provers, position: Position, surely = QUICK_MATE): Sliced<number> {
  const { budget, byChecks, exact } = provers;
  const isSpent = budget.spent > ALL_LOOKS_NODES;
  const checking = isSpent
    ? 0
    : ((yield* budget.within(BY_CHECKS.nodes, byChecks.shortestMate(position, BY_CHECKS.moves))) ?? 0);
  const shorter = (moves: number): Sliced<number> =>
    exact.shortestMate(position, checking > 0 ? Math.min(moves, checking - 1) : moves);
  const sure = yield* budget.within(MOST_NODES, shorter(Math.max(surely, QUICK_MATE)));
  if (sure || isSpent) return sure ?? 0;
  return (yield* budget.within(BY_ANY_MOVES.nodes, shorter(BY_ANY_MOVES.moves))) || checking;
}

/** The best reply that a short search finds. If any reply stops mate in `mustHold` moves, this one does. */
export function* findReply(position: Position, mustHold = 0): Sliced<Reply> {
  const provers = makeProvers(BY_ANY_MOVES.moves);
  const { budget, byChecks, exact } = provers;
  const matesIn = yield* mateSeen(provers, position);
  for (const prover of matesIn > 0 ? [byChecks, exact] : []) {
    const ply = yield* budget.within(MOST_NODES, prover.matingMove(position, matesIn));
    if (ply) return { ply, matesIn, matedIn: 0 };
  }
  const lengths = new Map<Move, number>();
  function* mateAfter(move: Move): Sliced<number> {
    const length = lengths.get(move) ?? (yield* mateSeen(provers, position.after(move), mustHold));
    lengths.set(move, length);
    return length;
  }
  const move = yield* bestMove(position, mateAfter);
  return { ply: makePly(position, move), matesIn: 0, matedIn: yield* mateAfter(move) };
}
