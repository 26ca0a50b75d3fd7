import type { TFunction } from 'i18next';
import { Color, COLOR_NAMES, makePiece, Role } from '../../chess/piece';
import { CASTLING_RIGHTS, type Position } from '../../chess/position';

/** What the board cannot show: a king and a rook stand at home, yet may not castle. Empty otherwise. */
export function castlingWords(t: TFunction<'solve'>, { board, castling }: Position): string {
  const lostBy = (side: Color): 'any' | 'kingside' | 'queenside' | undefined => {
    const atHome = CASTLING_RIGHTS.map((right, index) => ({
      ...right,
      isLost: !(castling & (1 << index)),
    })).filter(
      ({ color, king, rook }) =>
        color === side &&
        board[king] === makePiece(side, Role.King) &&
        board[rook] === makePiece(side, Role.Rook),
    );
    const lost = atHome.filter(({ isLost }) => isLost);
    if (lost.length === 0) return undefined;
    if (lost.length === atHome.length) return 'any';
    return lost[0].rook > lost[0].king ? 'kingside' : 'queenside';
  };
  const losses = [lostBy(Color.White), lostBy(Color.Black)];
  if (losses.every((loss) => loss === 'any')) return t('noCastling.neither');
  return losses
    .flatMap((loss, color) =>
      loss ? t(`noCastling.${loss}`, { side: t(`sides.${COLOR_NAMES[color]}`) }) : [],
    )
    .join(' ');
}
