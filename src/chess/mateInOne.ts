import { Geometry } from './geometry';
import { type Move, MoveFlag } from './move';
import * as moveGeneration from './moveGeneration';
import { type Piece, Role } from './piece';
import type { Position } from './position';
import { checkingMoves } from './rules';
import { type Square, SQUARES } from './square';

const { hasMove } = moveGeneration;
const { KING_STEPS, REACHED_BY, STEP } = Geometry;
const { Pawn } = Role;
const SPECIAL = MoveFlag.Promotion | MoveFlag.EnPassant | MoveFlag.Castle;

/** `[king][piece << 6 | from]`, filled as needed. */
const checkSquares: (Square[] | undefined)[][] = [];

function kingPlainlyEscapes(position: Position, king: Square, from: Square, to: Square): boolean {
  const { board, turn } = position;
  const checker = board[from];
  const kingPiece = board[king];
  const flights = KING_STEPS[king];
  let escapes = false;
  board[from] = board[king] = 0;
  for (let index = flights.length - 1; index >= 0 && !escapes; index--) {
    const flight = flights[index];
    const piece = board[flight];
    if (piece !== 0 && piece >> 3 !== turn && flight !== to) continue;
    escapes = (REACHED_BY[(to << 6) | flight] & (1 << checker)) === 0 && !position.isAttacked(flight, turn);
  }
  board[from] = checker;
  board[king] = kingPiece;
  return escapes;
}

/** Taken or blocked by a piece that shares no line with its king, and so cannot be pinned. */
function isPlainlyIntercepted(position: Position, king: Square, checker: Square): boolean {
  const { board, squares } = position;
  const defender = position.turn ^ 1;
  const step = STEP[(checker << 6) | king] || king - checker;
  for (let slot = (defender << 4) + 1, end = position.slotEnds[defender]; slot < end; slot++) {
    const from = squares[slot];
    if (STEP[(from << 6) | king] !== 0) continue;
    const piece = board[from];
    for (let to = checker; to !== king; to += step) {
      if (REACHED_BY[(from << 6) | to] & (1 << piece) && position.isClear(from, to)) return true;
      if ((piece & 7) === Pawn) break;
    }
  }
  return false;
}

/** Whether a checking move mates. Most are seen not to without being played. */
export function checkMates(position: Position, check: Move): boolean {
  if ((check & SPECIAL) === 0) {
    const from = check & 63;
    const to = check >> 6;
    const king = position.squares[(position.turn ^ 1) << 4];
    if (kingPlainlyEscapes(position, king, from, to)) return false;
    // From off the king's lines, the move cannot be a double check.
    if (STEP[(from << 6) | king] === 0 && isPlainlyIntercepted(position, king, to)) return false;
  }
  position.play(check);
  const mates = !hasMove(position);
  position.undo();
  return mates;
}

export function matesInOne(position: Position): Move[] {
  return checkingMoves(position).filter((check) => checkMates(position, check));
}

/** Includes every square to which a piece could move with check on an empty board. */
function findCheckSquares(piece: Piece, from: Square, king: Square): Square[] {
  const pieceBit = 1 << piece;
  const push = piece >> 3 === 0 ? 8 : -8;
  const isPush = (to: Square): boolean =>
    (piece & 7) === Pawn && (to === from + push || to === from + 2 * push);
  return SQUARES.filter(
    (to) =>
      REACHED_BY[(to << 6) | king] & pieceBit && (REACHED_BY[(from << 6) | to] & pieceBit || isPush(to)),
  );
}

function isScreenedByOwnPiece(position: Position, slider: Square, king: Square): boolean {
  const { board } = position;
  const step = STEP[(slider << 6) | king];
  let screen = slider + step;
  while (board[screen] === 0) screen += step;
  return board[screen] >> 3 === position.turn && position.isClear(screen, king);
}

/** False proves that there is no mate in one, without generating moves. A search asks this most of all. */
export function mayMateAtOnce(position: Position): boolean {
  const { board, squares, turn } = position;
  if (position.enPassant >= 0 || (position.castling >> (turn * 2)) & 3) return true;
  const king = squares[(turn ^ 1) << 4];
  const known = (checkSquares[king] ??= new Array(16 * 64).fill(undefined));
  for (let slot = (turn << 4) + 1, end = position.slotEnds[turn]; slot < end; slot++) {
    const from = squares[slot];
    const piece = board[from];
    const isPawn = (piece & 7) === Pawn;
    if (isPawn && from >> 3 === 6 - turn * 5) return true;
    if (REACHED_BY[(from << 6) | king] & (1 << piece) && isScreenedByOwnPiece(position, from, king))
      return true;
    const targets = (known[(piece << 6) | from] ??= findCheckSquares(piece, from, king));
    for (let index = targets.length - 1; index >= 0; index--) {
      const to = targets[index];
      const victim = board[to];
      if (victim !== 0 && victim >> 3 === turn) continue;
      if (isPawn && (victim === 0) !== ((from & 7) === (to & 7))) continue;
      if (!position.isClear(to, king) || !position.isClear(from, to)) continue;
      if (!kingPlainlyEscapes(position, king, from, to) && !isPlainlyIntercepted(position, king, to))
        return true;
    }
  }
  return false;
}
