import type { Ply } from '../line';
import type { PlacedPiece } from '../patterns/mateNet';
import type { Square } from '../square';
import type { Fence } from './cage';
import type { Guard, Pin } from './guards';

/** A proved mate: its first move, and how many moves it takes. */
export interface ProvedMate {
  readonly first: Ply;
  readonly length: number;
}

/** A defence that the solution does not show, and how it loses. */
export interface Variation {
  readonly defence: Ply;
  readonly mate: ProvedMate;
}

/** The stretch of a rank, file or diagonal that a piece of the solver's needs. */
export interface Path {
  readonly user: PlacedPiece;
  readonly to: Square;
}

/** What a move and its reply change on the board, so that a later check works. */
export type Change =
  | { readonly kind: 'deflection' | 'capturingDefender'; readonly guard: Guard }
  | { readonly kind: 'interference'; readonly guard: Guard; readonly by: 'move' | 'reply' }
  | { readonly kind: 'pinMade'; readonly pin: Pin; readonly by: 'move' | 'reply' }
  | { readonly kind: 'selfBlock'; readonly blocker: PlacedPiece }
  | { readonly kind: 'squareCleared'; readonly obstacle: PlacedPiece }
  /** The solver's own piece was in the way. */
  | { readonly kind: 'lineCleared'; readonly obstacle: PlacedPiece; readonly path: Path }
  /** The piece that replies was in the way. */
  | { readonly kind: 'lineOpened'; readonly obstacle: PlacedPiece; readonly path: Path }
  | { readonly kind: 'cover'; readonly piece: PlacedPiece; readonly squares: readonly Square[] }
  | { readonly kind: 'support'; readonly piece: PlacedPiece };

/** What a check achieves by the reply that it forces. */
export type Pressure =
  /** The king takes the piece. `gainsCheck`: the goal was no check where the king stood before. */
  | {
      readonly kind: 'attraction';
      readonly isGift: boolean;
      readonly gainsCheck: boolean;
      readonly fence?: Fence;
    }
  | { readonly kind: 'pinUsed'; readonly pin: Pin }
  /** The piece can be taken, and is not. */
  | { readonly kind: 'poisoned'; readonly variation: Variation }
  /** The piece is taken and the solver takes back. */
  | { readonly kind: 'recapture'; readonly isGift: boolean }
  /** The solver takes back through the square that the taker has left. */
  | { readonly kind: 'xRay' }
  /** The piece that blocks is lost for nothing. `exits` are the king's moves instead. */
  | { readonly kind: 'vainBlock'; readonly exits: readonly Square[]; readonly fence?: Fence }
  /** The goal takes the piece that replies, where it lands. */
  | { readonly kind: 'target' }
  /** `fence` holds the king after the goal, or before it if it is no check. `end` is where it is mated, if far off. */
  | { readonly kind: 'drive'; readonly fence: Fence; readonly end?: Square }
  /** The goal needs no help to leave the king only `exits`. */
  | { readonly kind: 'squeeze'; readonly exits: readonly Square[] }
  /** The checking piece moves again, to a square that it could not reach before. */
  | { readonly kind: 'approach' };

/** What a move without check achieves, where it changes nothing for another piece. */
type Patience =
  | { readonly kind: 'threat'; readonly fence?: Fence }
  | { readonly kind: 'checkParried' }
  | { readonly kind: 'zugzwang' };

/** The later move that a move serves. */
export interface Aim {
  readonly goal: Ply;
  /** A threat is what would follow a pass; the others are moves of the solution. */
  readonly timing: 'next' | 'later' | 'threat';
  /** The moves to mate, from the goal on. */
  readonly length: number;
  /** The goal would have been mate instead of this move, but for the one thing that changes. */
  readonly wouldMate?: boolean;
}

/** Why a move of a solution is played. */
export type Idea = Aim & (Change | Pressure | Patience | { readonly kind: 'unexplained' });
