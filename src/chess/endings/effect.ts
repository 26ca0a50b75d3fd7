import { Geometry } from '../geometry';
import type { Ply } from '../line';
import { fromOf, toOf } from '../move';
import { Color, Role } from '../piece';
import type { Position } from '../position';
import { capturedBy } from '../rules';
import { fileOf, rankOf, type Square } from '../square';
import { boxOf, LARGEST_BOX } from './box';
import { forcesOf } from './material';

/** What White's move did. A `piece` is the square that it stands on after the move. */
export type Effect =
  | { readonly kind: 'rookLost' | 'opposition' | 'kingCloser' | 'kingAway' | 'bareCheck' | 'sameBox' }
  | { readonly kind: 'rescue' | 'holdsOnEdge'; readonly piece: Square }
  | { readonly kind: 'drivesBack' | 'shrinks' | 'grows' | 'room'; readonly from: number; readonly to: number }
  | { readonly kind: 'bars'; readonly piece: Square; readonly squares: readonly Square[] };

const OPPOSITION = 2;

/** As the crow flies, so that a sideways step towards the other king counts. */
export function gapBetweenKings(position: Position): number {
  const [white, black] = [position.kingOf(Color.White), position.kingOf(Color.Black)];
  return Math.sqrt((fileOf(white) - fileOf(black)) ** 2 + (rankOf(white) - rankOf(black)) ** 2);
}

export function hangingPiece(position: Position): Square | undefined {
  return forcesOf(position, Color.White).find(
    (square) => position.isAttacked(square, Color.Black) && !position.isAttacked(square, Color.White),
  );
}

/** The most telling thing that is true of a move: a gain if it was the best, and otherwise a drawback. */
export function effectOf({ before, move, after }: Ply, defence: Ply, isBest: boolean): Effect {
  if (capturedBy(after, defence.move) !== 0) return { kind: 'rookLost' };
  const piece = toOf(move);
  const [boxBefore, box] = [boxOf(before), boxOf(defence.after)];
  const [from, to] = [boxBefore.length, box.length];
  const [gapBefore, gap] = [gapBetweenKings(before), gapBetweenKings(after)];
  const isKingMove = piece === after.kingOf(Color.White);
  const isWall = [fileOf, rankOf].some((lineOf) =>
    box.every((square) => lineOf(square) % 7 === 0 && Math.abs(lineOf(square) - lineOf(piece)) === 1),
  );
  const squares = Geometry.KING_STEPS[before.kingOf(Color.Black)].filter(
    (square) => boxBefore.includes(square) && after.attacks(piece, square),
  );
  const gains: (Effect | false)[] = [
    hangingPiece(before) === fromOf(move) &&
      hangingPiece(defence.after) === undefined && { kind: 'rescue', piece },
    after.isCheck() && to < from && to <= LARGEST_BOX && { kind: 'drivesBack', from, to },
    isKingMove && gap === OPPOSITION && { kind: 'opposition' },
    gap < gapBefore && { kind: 'kingCloser' },
    !isKingMove && after.board[piece] >= Role.Rook && isWall && { kind: 'holdsOnEdge', piece },
    to < from && to <= LARGEST_BOX && { kind: 'shrinks', from, to },
    squares.length > 0 && { kind: 'bars', piece, squares },
  ];
  const drawbacks: (Effect | false)[] = [
    to > from && from <= LARGEST_BOX && { kind: 'grows', from, to },
    gap > gapBefore && { kind: 'kingAway' },
    after.isCheck() && to >= from && { kind: 'bareCheck' },
  ];
  return (
    [...(isBest ? [] : drawbacks), ...gains].find(Boolean) ||
    (to === from ? { kind: 'sameBox' } : { kind: 'room', from, to })
  );
}
