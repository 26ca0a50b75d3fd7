import { fromOf, type Move, promotionOf, toOf } from './move';
import { COLOR_NAMES, colorOf, ROLE_LETTERS, ROLE_NAMES, roleOf } from './piece';
import type { Position } from './position';
import { legalMoves } from './rules';
import { parseSquare, type Square, squareName } from './square';

export function formatUci(move: Move): string {
  const promotion = promotionOf(move);
  const suffix = promotion ? ROLE_LETTERS[promotion].toLowerCase() : '';
  return squareName(fromOf(move)) + squareName(toOf(move)) + suffix;
}

function whyIllegal(position: Position, from: Square, to: Square, sameSquares: readonly Move[]): string {
  const piece = position.board[from];
  if (piece === 0) return `there is no piece on ${squareName(from)}`;
  if (colorOf(piece) !== position.turn) return `it is ${COLOR_NAMES[position.turn]}'s turn`;
  if (sameSquares.length > 1) return 'the promotion names no piece';
  if (sameSquares.length === 1) return 'it is not a promotion';
  return `the ${ROLE_NAMES[roleOf(piece)]} cannot legally go to ${squareName(to)}`;
}

/** The legal move that the text names. Throws an error that names the cause. */
export function parseUci(position: Position, text: string): Move {
  const uci = text.trim().toLowerCase();
  if (!/^([a-h][1-8]){2}[qrbn]?$/.test(uci))
    throw new Error(`Bad move "${text}": write it like e2e4 or e7e8q`);
  const from = parseSquare(uci.slice(0, 2));
  const to = parseSquare(uci.slice(2, 4));
  const sameSquares = legalMoves(position).filter((move) => fromOf(move) === from && toOf(move) === to);
  const move = sameSquares.find((candidate) => formatUci(candidate) === uci);
  if (move === undefined)
    throw new Error(`Illegal move ${uci}: ${whyIllegal(position, from, to, sameSquares)}`);
  return move;
}
