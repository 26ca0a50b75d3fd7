import { MoveKind } from './moveOrder';

const { Blunder, Sacrifice } = MoveKind;

/** With no more plies than this to go, the standing score is trusted to say what is worth searching. */
const SHALLOW = 3;
/** In centipawns for each ply to go: the most that a quiet move gains, and that a position hides. */
const MARGIN = { quietMove: 120, position: 250 };
/** Up to so many plies from the root, checks are followed further. */
const FORCING_PLIES = { anyCheck: 2, oneAnswer: 9, twoAnswers: 16 };

/** The fewer answers a check leaves, the less of the depth it uses up. */
export function pliesAdded(ply: number, answers: number): number {
  if (answers === 1 && ply <= FORCING_PLIES.oneAnswer) return 2;
  return ply <= (answers <= 2 ? FORCING_PLIES.twoAnswers : FORCING_PLIES.anyCheck) ? 1 : 0;
}

/** An unpromising move first gets a look that is shorter by so much. `quiets` counts the quiet moves up to it. */
export function pliesSpared(depth: number, kind: number, quiets: number): number {
  if (kind >= Sacrifice) return kind === Sacrifice ? 1 : 0;
  if (depth === 1 || quiets <= 2) return 0;
  return depth > SHALLOW && (quiets > 8 || kind === Blunder) ? 2 : 1;
}

/** Whether the quiet moves from this one on may go untried, with the standing score `shortfall` too low. */
export function areRestFutile(depth: number, kind: number, quiets: number, shortfall: number): boolean {
  if (depth > SHALLOW) return false;
  return (
    shortfall >= MARGIN.quietMove * depth ||
    quiets > 4 * depth * depth ||
    (kind === Blunder && depth < SHALLOW)
  );
}

/** Whether a position needs no search, with the standing score `surplus` more than enough. */
export function isSafelyAhead(depth: number, surplus: number): boolean {
  return depth <= SHALLOW && surplus >= MARGIN.position * depth;
}
