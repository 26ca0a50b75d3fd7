import { distanceBetween } from '../geometry';
import { Color, makePiece, opposite, Role } from '../piece';
import type { Position } from '../position';
import { materialOf, squaresOf } from '../rules';
import { fileOf, rankOf, type Square, SQUARES } from '../square';

/** In centipawns, indexed by role. */
export const ROLE_VALUES: readonly number[] = [0, 100, 320, 330, 510, 980, 0];
/** For each step nearer to the enemy king, indexed by role. */
const APPROACH = [0, 0, 7, 3, 4, 9, 0];
/** For each step nearer to the centre, indexed by role. */
const CENTRE = [0, 0, 8, 5, 2, 3, 0];
/** Indexed by the ranks that a pawn has behind it. */
const ADVANCE = [0, 0, 3, 8, 16, 40, 0, 0];
const PASSED = [0, 5, 10, 25, 55, 110, 220, 0];
/** With fewer enemy points than this a king belongs in the centre; with more, at home. */
const ENDING_POINTS = 16;

function centrality(square: Square): number {
  return 7 - Math.abs(fileOf(square) - 3.5) - Math.abs(rankOf(square) - 3.5);
}

function valueSide(values: Int16Array, position: Position, color: Color): void {
  const enemy = opposite(color);
  const advanceOf = (square: Square): number => (color === Color.White ? rankOf(square) : 7 - rankOf(square));
  const enemyPawns = squaresOf(position, enemy).filter(
    (square) => (position.board[square] & 7) === Role.Pawn,
  );
  const isEnding = materialOf(position, enemy) < ENDING_POINTS;
  for (const square of SQUARES) {
    const advance = advanceOf(square);
    const centre = centrality(square);
    const nearness = 7 - distanceBetween(square, position.kingOf(enemy));
    const isPassed = enemyPawns.every(
      (pawn) => Math.abs(fileOf(pawn) - fileOf(square)) > 1 || advanceOf(pawn) <= advance,
    );
    for (let role: Role = Role.Pawn; role <= Role.King; role++) {
      let value = ROLE_VALUES[role] + APPROACH[role] * nearness + CENTRE[role] * centre;
      if (role === Role.Pawn) value += (isPassed ? PASSED : ADVANCE)[advance];
      if (role === Role.King) value += isEnding ? 10 * centre : -12 * advance;
      values[(makePiece(color, role as Role) << 6) | square] = value;
    }
  }
}

/**
 * `[piece << 6 | square]`: what a piece is worth there, with the kings and pawns where they stand now.
 * A search then values each move with two or three look-ups.
 */
export function pieceValuesIn(position: Position): Int16Array {
  const values = new Int16Array(16 * 64);
  valueSide(values, position, Color.White);
  valueSide(values, position, Color.Black);
  return values;
}
