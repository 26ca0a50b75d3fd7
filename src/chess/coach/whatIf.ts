import type { Ply } from '../line';
import { makeProvers } from './prover';
import { MOST_NODES, type Sliced } from './slices';

type WhatIf =
  /** `line` starts with the solver's answer to the defence and ends in mate. */
  | { readonly kind: 'mates'; readonly line: readonly Ply[] }
  /** Proved to stop mate in the moves left, which no defence to a puzzle's solution does. */
  | { readonly kind: 'holds' }
  | { readonly kind: 'outOfBudget' };

/** The shortest mate after a defence, against the longest resistance. `movesLeft` counts the solver's moves. */
export function* whatIf(defence: Ply, movesLeft: number, nodes = MOST_NODES): Sliced<WhatIf> {
  const { budget, exact } = makeProvers(movesLeft);
  const line = yield* budget.within(nodes, exact.matingLine(defence.after, movesLeft));
  if (!line) return { kind: 'outOfBudget' };
  return line.length > 0 ? { kind: 'mates', line } : { kind: 'holds' };
}
