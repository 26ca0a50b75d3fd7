import { makePly, type Ply } from '../line';
import type { Position } from '../position';
import { naturalDefences } from './naturalDefences';
import type { Provers } from './prover';
import { type Sliced, withinSlices } from './slices';

/** How many moves past the limit a defence is watched, to tell a real one from a mere delay. */
const LOOK_AHEAD = 2;
const LOOK_AHEAD_SLICES = 4;

export interface Defence {
  /** Proved to stop mate in the moves left. */
  readonly ply: Ply;
  /** The mate that follows, once every defence is proved to lose; otherwise empty. */
  readonly laterMate: readonly Ply[];
}

/** A mate that is quick to find, in time or a little late. Empty proves nothing. */
function* visibleMate(
  { exact, byChecks }: Provers,
  position: Position,
  moves: number,
  isGiveAway: boolean,
): Sliced<Ply[]> {
  const line = yield* byChecks.matingLine(position, moves + LOOK_AHEAD);
  // Checks alone miss a mate that has to stop and take a piece.
  const looksFurther = line.length === 0 && (isGiveAway || moves <= 1);
  return looksFurther ? yield* exact.matingLine(position, Math.max(moves + 1, 2)) : line;
}

/** The most natural move that stops mate in `moves`; if all such moves lose later, the longest to hold. */
export function* findDefence(
  provers: Provers,
  position: Position,
  moves: number,
): Sliced<Defence | undefined> {
  const delays: Defence[] = [];
  for (const { move, isGiveAway } of naturalDefences(position)) {
    const ply = makePly(position, move);
    if (yield* provers.byChecks.canMate(ply.after, moves)) continue;
    const laterMate =
      (yield* withinSlices(LOOK_AHEAD_SLICES, visibleMate(provers, ply.after, moves, isGiveAway))) ?? [];
    if (laterMate.length > 0) delays.push({ ply, laterMate });
    else if (!(yield* provers.exact.canMate(ply.after, moves))) return { ply, laterMate };
  }
  for (const delay of delays.sort((first, second) => second.laterMate.length - first.laterMate.length)) {
    if (!(yield* provers.exact.canMate(delay.ply.after, moves))) return delay;
  }
  return undefined;
}
