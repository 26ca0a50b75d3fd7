import type { Mark } from '../../board/types';
import { explainMate } from '../../chess/coach/whyMate';
import { mateNetOf } from '../../chess/patterns/mateNet';
import type { Position } from '../../chess/position';
import { boardColors } from '../../theme/tokens';

/** The squares that the king to move cannot go to, each with its reason. */
export function marksOfNet(position: Position): Mark[] {
  return mateNetOf(position).flights.flatMap(({ square, blocker, coveredBy }): Mark | [] => {
    if (blocker) return { kind: 'blocked', square };
    return coveredBy.length > 0 ? { kind: 'covered', square, by: coveredBy.map(({ role }) => role) } : [];
  });
}

/** Why it is mate, drawn on the board. */
export function marksOfMate(position: Position): Mark[] {
  const { king, checkers, pins, needsDoubleCheck } = explainMate(position);
  const marks = marksOfNet(position);
  for (const { piece, pinner } of pins) {
    marks.push(
      { kind: 'arrow', from: pinner.square, to: king, color: boardColors.defenceArrow },
      { kind: 'pinned', square: piece.square },
    );
  }
  for (const { square } of needsDoubleCheck ? checkers : []) {
    marks.push({ kind: 'arrow', from: square, to: king, color: boardColors.wrongArrow });
  }
  return marks;
}
