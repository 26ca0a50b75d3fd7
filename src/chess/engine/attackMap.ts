import { Geometry } from '../geometry';
import { Role, ROLE_POINTS } from '../piece';
import type { Position } from '../position';
import type { Square } from '../square';

const { KING_STEPS, KNIGHT_JUMPS, NEXT, STEP } = Geometry;
const { Pawn, Knight, Bishop, Rook, Queen, King } = Role;
const POINTS = ROLE_POINTS;

/** Some of the pieces on the board: bit `1 << slot` for each. */
export type PieceSet = number;

/** Indexed by colour. */
export const ARMIES: readonly PieceSet[] = [0xffff, ~0xffff];

/** Which pieces attack each square of a position. Once it is drawn, most questions about them are a look-up. */
export class AttackMap {
  /** Indexed by square. A slider also attacks through another of its side that moves along the same line. */
  readonly attackers = new Int32Array(64);
  /** The pieces of both sides, indexed by role. */
  readonly ofRole = new Int32Array(King + 1);
  /** How many squares a slider attacks, indexed by slot. */
  readonly reach = new Int8Array(32);
  pinned: PieceSet = 0;
  /** They would give a discovered check. */
  discovering: PieceSet = 0;

  constructor(readonly position: Position) {}

  /** Brings the map up to date with its position. */
  draw(): void {
    const { attackers, ofRole } = this;
    const { board, squares, slotEnds } = this.position;
    attackers.fill(0);
    ofRole.fill(0);
    this.pinned = this.discovering = 0;
    for (let color = 0; color < 2; color++) {
      for (let slot = color << 4, end = slotEnds[color]; slot < end; slot++) {
        const from = squares[slot];
        const role = board[from] & 7;
        const bit = 1 << slot;
        ofRole[role] |= bit;
        if (role === Pawn) {
          const ahead = from + 8 - 16 * color;
          if ((from & 7) > 0) attackers[ahead - 1] |= bit;
          if ((from & 7) < 7) attackers[ahead + 1] |= bit;
        } else if (role === Knight || role === King) {
          const targets = role === King ? KING_STEPS[from] : KNIGHT_JUMPS[from];
          for (let index = targets.length - 1; index >= 0; index--) attackers[targets[index]] |= bit;
        } else {
          this.reach[slot] = this.drawRays(from, role, color, bit);
        }
      }
    }
  }

  /** About how many points the piece on `from` stands to lose on `to`, which may be where it is. */
  risk(from: Square, to: Square): number {
    const { board, slots } = this.position;
    const attackers = this.attackers[to];
    const friends = ARMIES[board[from] >> 3];
    const takers = attackers & ~friends & ~this.pinned;
    if (takers === 0) return 0;
    const points = POINTS[board[from] & 7];
    if ((attackers & friends & ~(1 << slots[from])) === 0) return points;
    let cheapest: number = Pawn;
    while ((takers & this.ofRole[cheapest]) === 0) cheapest++;
    return cheapest === King || POINTS[cheapest] > points ? 0 : points - POINTS[cheapest];
  }

  private drawRays(from: Square, role: number, color: number, bit: PieceSet): number {
    const { attackers, position } = this;
    const { board } = position;
    const king = position.squares[(color ^ 1) << 4];
    const towardsKing = from + STEP[(from << 6) | king];
    let reach = 0;
    for (let ray = role === Bishop ? 256 : 0, lastRay = role === Rook ? 256 : 512; ray < lastRay; ray += 64) {
      const first = NEXT[ray | from];
      for (let to = first; to >= 0; to = NEXT[ray | to]) {
        attackers[to] |= bit;
        reach++;
        const piece = board[to];
        if (piece === 0) continue;
        const friend = piece >> 3 === color ? piece & 7 : 0;
        if (friend === Queen || friend === (ray < 256 ? Rook : Bishop)) continue;
        if (first === towardsKing && to !== king && position.isClear(to, king))
          this[friend ? 'discovering' : 'pinned'] |= 1 << position.slots[to];
        break;
      }
    }
    return reach;
  }
}
