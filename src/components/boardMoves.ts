import type { BoardMove, OfferedMove, Span } from '../board/types';
import type { Ply } from '../chess/line';
import { fromOf, type Move, MoveFlag, promotionOf, toOf } from '../chess/move';
import type { Position } from '../chess/position';
import { legalMoves } from '../chess/rules';
import { rankOf, squareAt } from '../chess/square';

function spanOf(move: Move): Span {
  return { from: fromOf(move), to: toOf(move) };
}

function castlingRookOf({ from, to }: Span): Span {
  return { from: squareAt(to > from ? 7 : 0, rankOf(from)), to: (from + to) / 2 };
}

/** Castling is offered twice: by the king's two steps, and by dragging the king onto his rook. */
export function offersIn(position: Position, moves: readonly Move[] = legalMoves(position)): OfferedMove[] {
  return moves.flatMap((move) => {
    const offer = { ...spanOf(move), id: move, promotion: promotionOf(move) };
    if (!(move & MoveFlag.Castle)) return offer;
    return [offer, { ...offer, to: castlingRookOf(offer).from, dragOnly: true }];
  });
}

export function boardMoveOf({ before, move }: Ply): BoardMove {
  const span = spanOf(move);
  return { before: before.board, spans: move & MoveFlag.Castle ? [span, castlingRookOf(span)] : [span] };
}
