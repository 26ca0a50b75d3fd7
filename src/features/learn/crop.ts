import type { Span } from '../../board/types';
import { Color } from '../../chess/piece';
import type { Position } from '../../chess/position';
import { squaresOf } from '../../chess/rules';
import { fileOf, rankOf, type Square, squareAt, SQUARES } from '../../chess/square';

const CROP = { files: 4, ranks: 3 };

/** The part of the board that holds Black's king and the most pieces, White's before Black's. */
export function cropOf(position: Position): Span {
  const holds = (corner: Square, square: Square): boolean => {
    const [across, up] = [fileOf(square) - fileOf(corner), rankOf(square) - rankOf(corner)];
    return across >= 0 && across < CROP.files && up >= 0 && up < CROP.ranks;
  };
  const count = (corner: Square, color: Color): number =>
    squaresOf(position, color).filter((square) => holds(corner, square)).length;
  const worth = (corner: Square): number => 2 * count(corner, Color.White) + count(corner, Color.Black);
  const from = SQUARES.filter(
    (corner) =>
      fileOf(corner) + CROP.files <= 8 &&
      rankOf(corner) + CROP.ranks <= 8 &&
      holds(corner, position.kingOf(Color.Black)),
  ).reduce((best, corner) => (worth(corner) >= worth(best) ? corner : best));
  return { from, to: squareAt(fileOf(from) + CROP.files - 1, rankOf(from) + CROP.ranks - 1) };
}
