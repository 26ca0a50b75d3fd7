import type { Mark, OfferedMove } from '../../board/types';
import { fromOf, type Move, MoveFlag, promotionOf, toOf } from '../../chess/move';
import type { Position } from '../../chess/position';
import { isCheckmate, legalMoves } from '../../chess/rules';
import { rankOf, squareAt } from '../../chess/square';
import { marksOfPly } from '../../components/plyMarks';
import { boardColors } from '../../theme/tokens';
import { marksOfMate } from '../coach/mateMarks';
import { type SessionState, shownPly } from './session';

/** Castling is offered twice: by the king's two steps, and by the king onto its rook. */
export function offersIn(position: Position): OfferedMove[] {
  return legalMoves(position).flatMap((move) => {
    const offer = { id: move, from: fromOf(move), to: toOf(move), promotion: promotionOf(move) };
    if (!(move & MoveFlag.Castle)) return offer;
    return [offer, { ...offer, to: squareAt(offer.to > offer.from ? 7 : 0, rankOf(offer.from)) }];
  });
}

function arrowOf(move: Move, color: string): Mark {
  return { kind: 'arrow', from: fromOf(move), to: toOf(move), color };
}

export function marksOf(state: SessionState): Mark[] {
  const { play, study, refutation } = state;
  const ply = shownPly(state);
  if (!ply) return [];
  if (study?.view === 'mistake' && study.shown === play.played.length) {
    const defence = refutation?.defence ? [arrowOf(refutation.defence.move, boardColors.defenceArrow)] : [];
    return [{ kind: 'wrong', square: toOf(ply.move) }, arrowOf(ply.move, boardColors.wrongArrow), ...defence];
  }
  const marks = marksOfPly(ply);
  if (isCheckmate(ply.after)) marks.push(...marksOfMate(ply.after));
  if (play.hint) {
    const { move } = play.solution[play.played.length];
    marks.push({ kind: 'hint', square: fromOf(move) });
    if (play.hint === 'move') marks.push(arrowOf(move, boardColors.hintArrow));
  }
  return marks;
}
