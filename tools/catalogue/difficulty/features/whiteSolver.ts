import { makePly, parseLine, type Ply } from '../../../../src/chess/line';
import { Color, colorOf, makePiece, opposite, roleOf } from '../../../../src/chess/piece';
import { Position } from '../../../../src/chess/position';
import { NO_SQUARE, SQUARES } from '../../../../src/chess/square';
import type { PuzzleLine } from '../../puzzleLine';

const FLIP_RANK = 56;

function withColorsSwapped(position: Position): Position {
  const swapped = new Position();
  for (const square of SQUARES) {
    const piece = position.board[square ^ FLIP_RANK];
    if (piece !== 0) swapped.place(makePiece(opposite(colorOf(piece)), roleOf(piece)), square);
  }
  swapped.turn = opposite(position.turn);
  swapped.castling = (position.castling >> 2) | ((position.castling & 3) << 2);
  swapped.enPassant = position.enPassant === NO_SQUARE ? NO_SQUARE : position.enPassant ^ FLIP_RANK;
  return swapped;
}

/** The puzzle with White as the solver, which every feature assumes. */
export function withWhiteSolving({ fen, moves }: PuzzleLine): Ply[] {
  const plies = parseLine(fen, moves);
  if (plies[0].after.turn === Color.White) return plies;
  let position = withColorsSwapped(plies[0].before);
  return plies.map(({ move }) => {
    const ply = makePly(position, move ^ FLIP_RANK ^ (FLIP_RANK << 6));
    position = ply.after;
    return ply;
  });
}
