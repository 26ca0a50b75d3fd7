import { Geometry } from '../geometry';
import { Role } from '../piece';
import type { Square } from '../square';
import * as attackMap from './attackMap';
import type { AttackMap, PieceSet } from './attackMap';
import * as weights from './weights';

const { ARMIES } = attackMap;
const { KING_STEPS, KNIGHT_JUMPS, NEXT } = Geometry;
const { Knight, Bishop, Rook, Queen, King } = Role;
const { DANGER } = weights;

function sizeOf(pieces: PieceSet): number {
  let size = 0;
  for (; pieces !== 0; pieces &= pieces - 1) size++;
  return size;
}

/** From the squares beside the king. `guards` are the pieces that are free to defend it. */
function siegeDanger(map: AttackMap, king: Square, color: number, guards: PieceSet): number {
  const { attackers } = map;
  const { board } = map.position;
  const enemies = ARMIES[color ^ 1];
  let danger = 0;
  let flights = 0;
  let near = 0;
  for (let steps = KING_STEPS[king], index = steps.length - 1; index >= 0; index--) {
    const square = steps[index];
    const all = attackers[square];
    const hostile = all & enemies;
    near |= all;
    if (hostile !== 0)
      danger += (all & guards ? DANGER.guardedSquare : DANGER.weakSquare)[hostile & (hostile - 1) ? 1 : 0];
    else if (flights < 2 && (board[square] === 0 || board[square] >> 3 !== color)) flights++;
  }
  return danger + DANGER.flights[flights] + (near & guards & map.ofRole[Knight] ? DANGER.knightOnGuard : 0);
}

/** From the open lines to the king, and the pieces that can check it. */
function checkDanger(map: AttackMap, king: Square, color: number, guards: PieceSet): number {
  const { attackers, ofRole } = map;
  const { board, turn } = map.position;
  const enemies = ARMIES[color ^ 1];
  const straight = (ofRole[Queen] | ofRole[Rook]) & enemies;
  const diagonal = (ofRole[Queen] | ofRole[Bishop]) & enemies;
  const knights = ofRole[Knight] & enemies;
  let checking = 0;
  let safe = 0;
  let open = 0;
  for (let ray = straight ? 0 : 256, lastRay = diagonal ? 512 : 256; ray < lastRay; ray += 64) {
    const sliders = ray < 256 ? straight : diagonal;
    const beside = NEXT[ray | king];
    for (let to = beside; to >= 0; to = NEXT[ray | to]) {
      const piece = board[to];
      const all = attackers[to];
      if (all & sliders && (piece === 0 || piece >> 3 === color)) {
        checking |= all & sliders;
        if ((all & guards) === 0 && (to !== beside || sizeOf(all & enemies) > 1)) safe |= all & sliders;
      }
      if (piece !== 0) break;
      open++;
    }
  }
  for (let jumps = KNIGHT_JUMPS[king], index = knights ? jumps.length - 1 : -1; index >= 0; index--) {
    const to = jumps[index];
    const all = attackers[to];
    if ((all & knights) === 0 || (board[to] !== 0 && board[to] >> 3 !== color)) continue;
    checking |= all & knights;
    if ((all & guards) === 0) safe |= all & knights;
  }
  const danger =
    DANGER.openSquare * open + (checking === safe ? 0 : DANGER.otherCheck * sizeOf(checking & ~safe));
  if (safe === 0) return danger;
  return danger + DANGER.safeCheck * sizeOf(safe) + (turn === color ? 0 : DANGER.safeCheckOnMove);
}

/** What the attack on a side's king is worth, in centipawns. Its signs count for more together than apart. */
export function kingDanger(map: AttackMap, color: number): number {
  const king = map.position.squares[color << 4];
  const enemies = ARMIES[color ^ 1];
  const guards = ~(enemies | map.ofRole[King] | map.pinned);
  let danger = DANGER.base + siegeDanger(map, king, color, guards) + checkDanger(map, king, color, guards);
  if (map.ofRole[Queen] & enemies) danger += DANGER.enemyQueen;
  if (map.discovering & enemies) danger += DANGER.discoveredCheck;
  if (king < 8 || king >= 56) danger += DANGER.edgeRank;
  if ((king & 7) % 7 === 0) danger += DANGER.edgeFile;
  return danger > 0 ? (danger * danger) >> 8 : 0;
}
