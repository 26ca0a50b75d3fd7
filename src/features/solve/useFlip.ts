import { useCallback, useState } from 'react';
import type { Problem } from '../../catalogue/puzzle';

/** The player's turn of the board, which lasts until another problem is on it. */
export function useFlip(problem: Problem): readonly [isFlipped: boolean, flip: () => void] {
  const [flipped, setFlipped] = useState<Problem>();
  const flip = useCallback(() => setFlipped((known) => (known === problem ? undefined : problem)), [problem]);
  return [flipped === problem, flip];
}
