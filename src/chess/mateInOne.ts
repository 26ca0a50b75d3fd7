import { Geometry } from './geometry';
import { MAX_MOVES, type Move, MoveFlag } from './move';
import * as moveGeneration from './moveGeneration';
import type { Position } from './position';
import type { Square } from './square';

const { generateChecks, hasLegalMove } = moveGeneration;
const { KING_STEPS, REACHED_BY, STEP } = Geometry;
const SPECIAL = MoveFlag.Promotion | MoveFlag.EnPassant | MoveFlag.Castle;

const checks = new Int32Array(MAX_MOVES);

/** By a piece that shares no line with its king, and so cannot be pinned. */
function isPlainlyTaken(position: Position, king: Square, target: Square): boolean {
  const { board, squares } = position;
  const defender = position.turn ^ 1;
  for (let slot = (defender << 4) + 1, end = position.slotEnds[defender]; slot < end; slot++) {
    const from = squares[slot];
    if ((REACHED_BY[(from << 6) | target] & (1 << board[from])) === 0) continue;
    if (position.isClear(from, target) && STEP[(from << 6) | king] === 0) return true;
  }
  return false;
}

/** Sees most answers to a check without playing it. False proves nothing. */
function isPlainlyAnswered(position: Position, check: Move): boolean {
  const { board, turn } = position;
  const from = check & 63;
  const to = (check >> 6) & 63;
  const king = position.squares[(turn ^ 1) << 4];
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
  // Off the king's lines, the move cannot be a double check.
  return escapes || (STEP[(from << 6) | king] === 0 && isPlainlyTaken(position, king, to));
}

/** Whether the side to move has a mate in one. Every search spends most of its time here. */
export function matesAtOnce(position: Position): boolean {
  for (let index = 0, end = generateChecks(position, checks, 0); index < end; index++) {
    const check = checks[index];
    if ((check & SPECIAL) === 0 && isPlainlyAnswered(position, check)) continue;
    position.play(check);
    const escapes = hasLegalMove(position);
    position.undo();
    if (!escapes) return true;
  }
  return false;
}
