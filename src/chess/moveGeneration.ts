import { Geometry } from './geometry';
import { MAX_MOVES, type Move, MoveFlag } from './move';
import { type Color, Role } from './piece';
import type { Position } from './position';
import type { Square } from './square';

const { KING_STEPS, KNIGHT_JUMPS, NEXT, STEP, REACHED_BY } = Geometry;
const { Pawn, Knight, Bishop, Rook, Queen } = Role;
const { Promotion, EnPassant, Castle } = MoveFlag;
const SPECIAL = Promotion | EnPassant | Castle;
const NO_CHECK = -1;
const DOUBLE_CHECK = 64;

// Each `add` function writes into `out` from index `end` on and returns the new end, so nothing is allocated.
const scratch = new Int32Array(MAX_MOVES);
/** The second result of `findScreens`: the checking piece's square, `NO_CHECK` or `DOUBLE_CHECK`. */
let checker = NO_CHECK;

/** A bit for the slot of each piece, of either colour, that alone shields this colour's king. */
function findScreens({ board, squares, slots, slotEnds }: Position, color: number): number {
  const king = squares[color << 4];
  let screens = 0;
  checker = NO_CHECK;
  for (let slot = ((color ^ 1) << 4) + 1, end = slotEnds[color ^ 1]; slot < end; slot++) {
    const from = squares[slot];
    if ((REACHED_BY[(from << 6) | king] & (1 << board[from])) === 0) continue;
    const step = STEP[(from << 6) | king];
    let between = 0;
    for (let square = from + step; step !== 0 && square !== king; square += step) {
      if (board[square] !== 0) between |= 1 << slots[square];
    }
    if (between === 0) checker = checker === NO_CHECK ? from : DOUBLE_CHECK;
    else if ((between & (between - 1)) === 0) screens |= between;
  }
  return screens;
}

function addKingSteps(position: Position, out: Int32Array, end: number, limit: number): number {
  const { board, turn } = position;
  const from = position.squares[turn << 4];
  const king = board[from];
  const steps = KING_STEPS[from];
  // Lifted, the king no longer hides the squares behind it from a checking slider.
  board[from] = 0;
  for (let index = 0; index < steps.length && end < limit; index++) {
    const to = steps[index];
    const target = board[to];
    if (target !== 0 && target >> 3 === turn) continue;
    if (!position.isAttacked(to, (turn ^ 1) as Color)) out[end++] = from | (to << 6);
  }
  board[from] = king;
  return end;
}

function addCastles(position: Position, out: Int32Array, end: number): number {
  const king = position.kingOf(position.turn);
  const enemy = (position.turn ^ 1) as Color;
  for (let wing = 0; wing < 2; wing++) {
    const step = wing === 0 ? 1 : -1;
    if (
      position.castling & (1 << (position.turn * 2 + wing)) &&
      position.isClear(king, king + step * (3 + wing)) &&
      !position.isAttacked(king + step, enemy) &&
      !position.isAttacked(king + 2 * step, enemy)
    ) {
      out[end++] = king | ((king + 2 * step) << 6) | Castle;
    }
  }
  return end;
}

/** Two pawns leave their squares at once, which pins do not describe, so each capture is tried. */
function addEnPassant(position: Position, out: Int32Array, end: number): number {
  const { board, turn, enPassant } = position;
  for (let from = (enPassant ^ 8) - 1; from <= (enPassant ^ 8) + 1; from += 2) {
    if (board[from] !== (Pawn | (turn << 3)) || !position.attacks(from, enPassant)) continue;
    const move = from | (enPassant << 6) | EnPassant;
    position.play(move);
    if (!position.isAttacked(position.kingOf(turn), position.turn)) out[end++] = move;
    position.undo();
  }
  return end;
}

function addPawnMove(from: Square, to: Square, out: Int32Array, end: number): number {
  if (to >= 8 && to < 56) out[end++] = from | (to << 6);
  else for (let role: number = Queen; role >= Knight; role--) out[end++] = from | (to << 6) | (role << 12);
  return end;
}

/** `pin` is the step along the line that the piece must stay on, or 0. */
function addPawnMoves(
  { board, turn }: Position,
  from: Square,
  pin: number,
  out: Int32Array,
  end: number,
): number {
  const forward = turn === 0 ? 8 : -8;
  const ahead = from + forward;
  if (board[ahead] === 0 && (pin === 0 || pin === 8 || pin === -8)) {
    end = addPawnMove(from, ahead, out, end);
    if (from >> 3 === 1 + turn * 5 && board[ahead + forward] === 0)
      out[end++] = from | ((ahead + forward) << 6);
  }
  for (let to = ahead - 1; to <= ahead + 1; to += 2) {
    if (to >> 3 !== ahead >> 3 || board[to] === 0 || board[to] >> 3 === turn) continue;
    if (pin === 0 || pin === to - from || pin === from - to) end = addPawnMove(from, to, out, end);
  }
  return end;
}

/** With `aim` at a square, adds only the moves that attack it. */
function addPieceMoves(
  position: Position,
  from: Square,
  pin: number,
  aim: Square,
  out: Int32Array,
  end: number,
): number {
  const { board, turn } = position;
  const role = board[from] & 7;
  const pieceBit = 1 << board[from];
  if (role === Knight) {
    const jumps = KNIGHT_JUMPS[from];
    for (let index = pin === 0 ? jumps.length - 1 : -1; index >= 0; index--) {
      const to = jumps[index];
      if (aim >= 0 && (REACHED_BY[(to << 6) | aim] & pieceBit) === 0) continue;
      if (board[to] === 0 || board[to] >> 3 !== turn) out[end++] = from | (to << 6);
    }
    return end;
  }
  for (let ray = role === Bishop ? 256 : 0, lastRay = role === Rook ? 256 : 512; ray < lastRay; ray += 64) {
    let to = NEXT[ray | from];
    if (pin !== 0 && pin !== to - from && pin !== from - to) continue;
    for (; to >= 0; to = NEXT[ray | to]) {
      const target = board[to];
      if (target !== 0 && target >> 3 === turn) break;
      if (aim < 0 || (REACHED_BY[(to << 6) | aim] & pieceBit && position.isClear(to, aim))) {
        out[end++] = from | (to << 6);
      }
      if (target !== 0) break;
    }
  }
  return end;
}

/** Captures of the lone checking piece, then blocks. A pinned piece can do neither. */
function addInterceptions(
  position: Position,
  attacker: Square,
  pinned: number,
  out: Int32Array,
  end: number,
): number {
  const { board, squares, turn } = position;
  const king = squares[turn << 4];
  const step = STEP[(attacker << 6) | king] || king - attacker;
  const forward = turn === 0 ? 8 : -8;
  for (let to = attacker; to !== king; to += step) {
    for (let slot = (turn << 4) + 1, last = position.slotEnds[turn]; slot < last; slot++) {
      if (pinned & (1 << slot)) continue;
      const from = squares[slot];
      const piece = board[from];
      const reaches = REACHED_BY[(from << 6) | to] & (1 << piece);
      if ((piece & 7) !== Pawn) {
        if (reaches && position.isClear(from, to)) out[end++] = from | (to << 6);
      } else if (to === attacker ? reaches : to === from + forward) {
        end = addPawnMove(from, to, out, end);
      } else if (to === from + 2 * forward && to !== attacker && from >> 3 === 1 + turn * 5) {
        if (board[from + forward] === 0) out[end++] = from | (to << 6);
      }
    }
  }
  return end;
}

/** Writes the legal moves into `out` from `start` and returns where they end. */
export function generateMoves(position: Position, out: Int32Array, start: number): number {
  const { board, squares, turn } = position;
  const pinned = findScreens(position, turn);
  let end = addKingSteps(position, out, start, start + 8);
  if (checker === DOUBLE_CHECK) return end;
  if (position.enPassant >= 0) end = addEnPassant(position, out, end);
  if (checker !== NO_CHECK) return addInterceptions(position, checker, pinned, out, end);
  if (position.castling !== 0) end = addCastles(position, out, end);
  for (let slot = (turn << 4) + 1, last = position.slotEnds[turn]; slot < last; slot++) {
    const from = squares[slot];
    const pin = pinned & (1 << slot) ? STEP[(from << 6) | squares[turn << 4]] : 0;
    if ((board[from] & 7) === Pawn) end = addPawnMoves(position, from, pin, out, end);
    else end = addPieceMoves(position, from, pin, -1, out, end);
  }
  return end;
}

function keepChecks(position: Position, out: Int32Array, start: number, end: number): number {
  let kept = start;
  for (let index = start; index < end; index++)
    if (givesCheck(position, out[index])) out[kept++] = out[index];
  return kept;
}

/** Like `generateMoves`, for the legal moves that give check. */
export function generateChecks(position: Position, out: Int32Array, start: number): number {
  const { board, squares, turn } = position;
  const pinned = findScreens(position, turn);
  if (checker !== NO_CHECK) return keepChecks(position, out, start, generateMoves(position, out, start));
  const discovering = findScreens(position, turn ^ 1);
  const enemyKing = squares[(turn ^ 1) << 4];
  let end = discovering & (1 << (turn << 4)) ? addKingSteps(position, out, start, start + 8) : start;
  if (position.enPassant >= 0) end = addEnPassant(position, out, end);
  if (position.castling !== 0) end = addCastles(position, out, end);
  if (end > start) end = keepChecks(position, out, start, end);
  for (let slot = (turn << 4) + 1, last = position.slotEnds[turn]; slot < last; slot++) {
    const from = squares[slot];
    const pin = pinned & (1 << slot) ? STEP[(from << 6) | squares[turn << 4]] : 0;
    const discovers = discovering & (1 << slot);
    const filesAway = (from & 7) - (enemyKing & 7);
    if ((board[from] & 7) !== Pawn) {
      // A screening piece cannot move along the line it screens, or it would be giving check already.
      end = addPieceMoves(position, from, pin, discovers ? -1 : enemyKing, out, end);
    } else if (discovers || from >> 3 === 6 - turn * 5 || (filesAway >= -2 && filesAway <= 2)) {
      end = keepChecks(position, out, end, addPawnMoves(position, from, pin, out, end));
    }
  }
  return end;
}

export function hasMove(position: Position): boolean {
  if (addKingSteps(position, scratch, 0, 1) > 0) return true;
  const pinned = findScreens(position, position.turn);
  if (checker === DOUBLE_CHECK) return false;
  if (checker === NO_CHECK || position.enPassant >= 0) return generateMoves(position, scratch, 0) > 0;
  return addInterceptions(position, checker, pinned, scratch, 0) > 0;
}

/** Whether a legal move gives check. */
export function givesCheck(position: Position, move: Move): boolean {
  if (move & SPECIAL) {
    position.play(move);
    const isCheck = position.isCheck();
    position.undo();
    return isCheck;
  }
  const { board, turn } = position;
  const from = move & 63;
  const to = (move >> 6) & 63;
  const piece = board[from];
  const king = position.squares[(turn ^ 1) << 4];
  if (REACHED_BY[(to << 6) | king] & (1 << piece) && position.isClear(to, king)) return true;
  const line = STEP[(from << 6) | king];
  if (line === 0 || line === STEP[(to << 6) | king] || !position.isClear(from, king)) return false;
  board[from] = 0;
  const discovers = position.isAttacked(king, turn);
  board[from] = piece;
  return discovers;
}
