import { fromOf, type Move, MoveFlag, promotionOf, toOf } from './move';
import { Role, ROLE_LETTERS, roleOf } from './piece';
import type { Position } from './position';
import { capturedBy, isCheckmate, legalMoves } from './rules';
import { fileOf, rankOf, squareName } from './square';

function disambiguation(position: Position, move: Move): string {
  const from = fromOf(move);
  const rivals = legalMoves(position)
    .filter((other) => toOf(other) === toOf(move))
    .map(fromOf)
    .filter((square) => square !== from && position.board[square] === position.board[from]);
  const name = squareName(from);
  if (rivals.length === 0) return '';
  if (rivals.every((square) => fileOf(square) !== fileOf(from))) return name[0];
  return rivals.every((square) => rankOf(square) !== rankOf(from)) ? name[1] : name;
}

function withoutCheckMark(position: Position, move: Move): string {
  const from = fromOf(move);
  if (move & MoveFlag.Castle) return toOf(move) > from ? 'O-O' : 'O-O-O';
  const role = roleOf(position.board[from]);
  const captures = capturedBy(position, move) !== 0;
  const arrival = (captures ? 'x' : '') + squareName(toOf(move));
  if (role !== Role.Pawn) return ROLE_LETTERS[role] + disambiguation(position, move) + arrival;
  const promotion = promotionOf(move);
  return (captures ? squareName(from)[0] : '') + arrival + (promotion ? `=${ROLE_LETTERS[promotion]}` : '');
}

/** Standard algebraic notation with English letters. */
export function formatSan(position: Position, move: Move): string {
  const next = position.after(move);
  const checkMark = next.isCheck() ? '+' : '';
  return withoutCheckMark(position, move) + (isCheckmate(next) ? '#' : checkMark);
}
