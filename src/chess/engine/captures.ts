import { Geometry } from '../geometry';
import { Role, ROLE_POINTS } from '../piece';
import * as attackMap from './attackMap';
import type { AttackMap } from './attackMap';

const { ARMIES } = attackMap;
const { STEP } = Geometry;
const { Pawn, Queen, King } = Role;
const POINTS = ROLE_POINTS;

/**
 * Writes the legal promotions to a queen, and the captures of more than `needed` points that do not plainly
 * lose, but for en passant. Returns how many. The map must be drawn, and the side to move not in check.
 */
export function generateCaptures(map: AttackMap, needed: number, out: Int32Array): number {
  const { position, attackers, pinned } = map;
  const { board, squares, slots, slotEnds, turn } = position;
  const friends = ARMIES[turn];
  const king = squares[turn << 4];
  let end = 0;
  for (let victim = ((turn ^ 1) << 4) + 1, last = slotEnds[turn ^ 1]; victim < last; victim++) {
    const to = squares[victim];
    for (let takers = attackers[to] & friends; takers !== 0; takers &= takers - 1) {
      const taker = takers & -takers;
      const from = squares[31 - Math.clz32(taker)];
      const role = board[from] & 7;
      const points = POINTS[board[to] & 7];
      const promotion = role === Pawn && (to < 8 || to >= 56) ? Queen << 12 : 0;
      if ((points <= needed && !promotion) || !position.isClear(from, to)) continue;
      if (role === King ? attackers[to] & ~friends : map.risk(from, to) > points) continue;
      if (taker & pinned && STEP[(from << 6) | king] !== STEP[(to << 6) | king]) continue;
      out[end++] = from | (to << 6) | promotion;
    }
  }
  const pawn = Pawn | (turn << 3);
  for (let from = 48 - 40 * turn, last = from + 8, forward = 8 - 16 * turn; from < last; from++) {
    if (board[from] === pawn && board[from + forward] === 0 && (pinned & (1 << slots[from])) === 0)
      out[end++] = from | ((from + forward) << 6) | (Queen << 12);
  }
  return end;
}
