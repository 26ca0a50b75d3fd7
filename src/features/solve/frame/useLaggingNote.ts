import { useDeferredValue, useMemo } from 'react';
import type { Position } from '../../../chess/position';
import type { Note } from '../../coach/note';

interface LaggingNote<Written extends Note | undefined> {
  /** For the screen around a `BoardFirst`, which lags alike. */
  readonly note: Written;
  /** For the board: none while the note is still another position's. */
  readonly marks: Note['marks'];
}

/** Works a note out once its position is painted, and again whenever `write` is another function. */
export function useLaggingNote<Written extends Note | undefined>(
  position: Position,
  write: () => Written,
): LaggingNote<Written> {
  const painted = useDeferredValue(useMemo(() => ({ position, write }), [position, write]));
  const note = useMemo(() => painted.write(), [painted]);
  return { note, marks: painted.position === position ? note?.marks : undefined };
}
