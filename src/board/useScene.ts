import { useMemo, useState } from 'react';
import { NO_SQUARE, type Square, SQUARES } from '../chess/square';
import { type Slide, slidesBetween } from './slides';
import type { OfferedMove, Pieces } from './types';

interface Scene {
  readonly still: Pieces;
  /** The held piece, or else those that slid into the position. A held piece keeps its key when it slides. */
  readonly loose: readonly (Slide & { readonly key: string })[];
}

/** Splits a position into the pieces that stand still and those that move. */
export function useScene(
  pieces: Pieces,
  offers: readonly OfferedMove[],
  selected: Square,
  droppedFrom: (offers: readonly OfferedMove[]) => Square | undefined,
): Scene {
  const [last, setLast] = useState({ pieces, offers, serial: 0, slides: [] as Slide[] });
  if (last.pieces !== pieces) {
    const slides = slidesBetween(last.pieces, pieces).filter(({ from }) => from !== droppedFrom(last.offers));
    setLast({ pieces, offers, serial: last.serial + 1, slides });
  } else if (selected !== NO_SQUARE && last.slides.length > 0) {
    setLast({ ...last, slides: [] });
  }

  return useMemo(() => {
    const loose =
      selected === NO_SQUARE
        ? last.slides.map((slide) => ({ ...slide, key: `${last.serial - 1} ${slide.from}` }))
        : [
            {
              piece: pieces[selected],
              from: selected,
              to: selected,
              captured: 0,
              key: `${last.serial} ${selected}`,
            },
          ];
    return {
      loose,
      still: SQUARES.map((square) => (loose.some(({ to }) => to === square) ? 0 : pieces[square])),
    };
  }, [last, pieces, selected]);
}
