import { Geometry } from '../geometry';
import type { Ply } from '../line';
import { fromOf, toOf } from '../move';
import { Color, Role } from '../piece';
import type { Position } from '../position';
import { capturedBy, legalMoves } from '../rules';
import { fileOf, rankOf, type Square } from '../square';
import { boxOf, LARGEST_BOX } from './box';
import { forcesOf } from './material';

/** What White's move did. A `piece` is the square that it stands on after the move. */
export type Effect =
  | {
      readonly kind:
        'rookLost' | 'opposition' | 'kingCloser' | 'waits' | 'kingAway' | 'bareCheck' | 'sameBox';
    }
  | { readonly kind: 'rescue' | 'holdsOnEdge'; readonly piece: Square }
  | { readonly kind: 'drivesBack' | 'shrinks' | 'grows'; readonly from: number; readonly to: number }
  | { readonly kind: 'bars' | 'dislodges'; readonly piece: Square; readonly squares: readonly Square[] }
  | { readonly kind: 'leaves'; readonly count: number };

/** A box that grows by less has only changed its shape. */
const BREAK_OUT = 1.5;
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
  const loneKing = before.kingOf(Color.Black);
  const [boxBefore, box] = [boxOf(before), boxOf(defence.after)];
  const [from, to] = [boxBefore.length, box.length];
  const [gapBefore, gap] = [gapBetweenKings(before), gapBetweenKings(after)];
  const isKingMove = piece === after.kingOf(Color.White);
  const isWall = [fileOf, rankOf].some((lineOf) =>
    box.every((square) => lineOf(square) % 7 === 0 && Math.abs(lineOf(square) - lineOf(piece)) === 1),
  );
  const squares = Geometry.KING_STEPS[loneKing].filter(
    (square) => boxBefore.includes(square) && after.attacks(piece, square),
  );
  const hung = hangingPiece(before);
  const saved = hung === fromOf(move) ? piece : hung;
  const count = legalMoves(after).length;
  const isSmaller = to < from && to <= LARGEST_BOX;
  const gains: (Effect | false)[] = [
    saved !== undefined && hangingPiece(defence.after) === undefined && { kind: 'rescue', piece: saved },
    after.isCheck() && isSmaller && { kind: 'drivesBack', from, to },
    after.attacks(piece, loneKing) && { kind: 'dislodges', piece, squares: [loneKing] },
    isKingMove && gap === OPPOSITION && { kind: 'opposition' },
    gap < gapBefore && { kind: 'kingCloser' },
    !isKingMove && after.board[piece] >= Role.Rook && isWall && { kind: 'holdsOnEdge', piece },
    isSmaller && { kind: 'shrinks', from, to },
    squares.length > 0 && { kind: 'bars', piece, squares },
    to === from && to <= LARGEST_BOX && { kind: isBest ? 'waits' : 'sameBox' },
  ];
  const drawbacks: (Effect | false)[] = [
    to >= from * BREAK_OUT && from <= LARGEST_BOX && { kind: 'grows', from, to },
    gap > gapBefore && { kind: 'kingAway' },
    after.isCheck() && to >= from && { kind: 'bareCheck' },
  ];
  return [...(isBest ? [] : drawbacks), ...gains].find(Boolean) || { kind: 'leaves', count };
}
