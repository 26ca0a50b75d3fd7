import { isLightSquare, type Square } from '../chess/square';
import { boardColors } from '../theme/tokens';
import type { Mark } from './types';

/** As a share of a square's side. */
export const RING_WIDTH = 0.06;

const WASHES: Partial<Record<Mark['kind'], { onLight: string; onDark?: string; ring?: string }>> = {
  lastMove: { onLight: boardColors.lastMoveOnLight, onDark: boardColors.lastMoveOnDark },
  check: { onLight: boardColors.matedKing },
  wrong: { onLight: boardColors.coveredWash },
  covered: { onLight: boardColors.coveredWash },
  hint: { onLight: boardColors.hintWash, ring: boardColors.hintRing },
  good: { onLight: boardColors.goodWash },
};

interface Wash {
  readonly square: Square;
  readonly fill: string;
  readonly ring?: string;
}

/** The colours that marks lay under the pieces, lowest first. */
export function washesOf(marks: readonly Mark[]): Wash[] {
  return marks.flatMap((mark) => {
    const wash = WASHES[mark.kind];
    if (!wash || mark.kind === 'arrow') return [];
    const { onLight, onDark = onLight, ring } = wash;
    return { square: mark.square, fill: isLightSquare(mark.square) ? onLight : onDark, ring };
  });
}
