import type { Mark } from '../../board/types';
import { explainMate } from '../../chess/coach/whyMate';
import type { Position } from '../../chess/position';
import { boardColors } from '../../theme/tokens';

/** Why it is mate, drawn on the board. */
export function marksOfMate(position: Position): Mark[] {
  const { king, checkers, flights, pins, needsDoubleCheck } = explainMate(position);
  const marks = flights.map(({ square, blocker, coveredBy }): Mark =>
    blocker
      ? { kind: 'blocked', square }
      : { kind: 'covered', square, by: coveredBy.map(({ role }) => role) },
  );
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
