import type { Piece } from '../chess/piece';
import { NO_SQUARE, type Square, SQUARES } from '../chess/square';
import type { BoardMove, OfferedMove, Pieces, Span } from './types';

export interface Slide extends Span {
  /** What stood on the arrival square, or 0. It stays in view until the slide ends. */
  readonly captured: Piece;
}

interface Standing {
  readonly pieces: Pieces;
  readonly lastMove?: BoardMove;
}

/** A position, and what is going on over it for the moment. */
export interface Scene extends Standing {
  readonly slides: readonly Slide[];
  readonly selected: Square;
  /** The moves to pick among, while the picker is open. */
  readonly promotions?: readonly OfferedMove[];
  /** The move that the player has just carried into place, which need not slide there. */
  readonly dropped?: Span;
}

export function stillScene({ pieces, lastMove }: Standing): Scene {
  return { pieces, lastMove, slides: [], selected: NO_SQUARE };
}

export function samePieces(first: Pieces, second: Pieces): boolean {
  return first === second || SQUARES.every((square) => first[square] === second[square]);
}

/** One move on or back slides, and a move on leaves a held piece in hand. Any other change is a jump. */
export function sceneAfter(scene: Scene, next: Standing): Scene {
  const { pieces, selected, dropped } = scene;
  const sliding = ({ from, to }: Span): Slide => ({ from, to, captured: pieces[to] });
  if (next.lastMove && samePieces(next.lastMove.before, pieces)) {
    return {
      ...next,
      slides: next.lastMove.spans.filter(({ from }) => from !== dropped?.from).map(sliding),
      selected: next.pieces[selected] === pieces[selected] ? selected : NO_SQUARE,
    };
  }
  const undone = scene.lastMove && samePieces(scene.lastMove.before, next.pieces) ? scene.lastMove.spans : [];
  return { ...stillScene(next), slides: undone.map(({ from, to }) => sliding({ from: to, to: from })) };
}

/** A piece that is taken up while it slides has arrived. */
export function withSelection({ pieces, lastMove, slides }: Scene, selected: Square): Scene {
  const hasArrived = slides.some(({ to }) => to === selected);
  return { pieces, lastMove, slides: hasArrived ? [] : slides, selected };
}
