import type { Piece, Role } from '../chess/piece';
import type { Square } from '../chess/square';

/** The piece on each of the 64 squares. */
export type Pieces = ArrayLike<Piece>;

export interface Span {
  readonly from: Square;
  readonly to: Square;
}

/** A move that the player may make. The board reports it by its id. */
export interface OfferedMove extends Span {
  readonly id: number;
  readonly promotion?: Role;
  /** A tap on `to` chooses the piece that stands there instead. */
  readonly dragOnly?: boolean;
}

/** A move that has been played. Castling has two spans. */
export interface BoardMove {
  readonly before: Pieces;
  readonly spans: readonly Span[];
}

export type InputMode = 'drag' | 'tap' | 'both';

export type Mark =
  | {
      readonly kind: 'lastMove' | 'check' | 'wrong' | 'hint' | 'good' | 'blocked' | 'pinned';
      readonly square: Square;
    }
  | { readonly kind: 'covered'; readonly square: Square; readonly by: readonly Role[] }
  | ({ readonly kind: 'arrow'; readonly color: string } & Span);
