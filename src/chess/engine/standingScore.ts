import { distanceBetween } from '../geometry';
import { Role } from '../piece';
import { fileOf, rankOf, type Square, SQUARES } from '../square';
import * as attackMap from './attackMap';
import type { AttackMap } from './attackMap';
import * as kingSafety from './kingDanger';
import * as weights from './weights';

const { ARMIES } = attackMap;
const { kingDanger } = kingSafety;
const { Pawn, Knight, Queen } = Role;
const { CENTRE, PAWN, PIECE, TO_MOVE } = weights;
const { worth: WORTH, reach: REACH, distance: DISTANCE } = PIECE;

const CENTRALITY = Int8Array.from(
  SQUARES,
  (square) => 7 - Math.abs(fileOf(square) - 3.5) - Math.abs(rankOf(square) - 3.5),
);
/** `[king][square]`, filled as needed. */
const distances: (number[] | undefined)[] = [];

function distancesTo(king: Square): readonly number[] {
  return (distances[king] ??= SQUARES.map((square) => distanceBetween(square, king)));
}

/** For a pawn with `advance` ranks behind it. */
function pawnBonus(map: AttackMap, square: Square, color: number, advance: number): number {
  const { attackers, ofRole } = map;
  const { board, squares } = map.position;
  const enemies = ARMIES[color ^ 1];
  const enemyPawn = Pawn | ((color ^ 1) << 3);
  const forward = 8 - 16 * color;
  const ahead = square + forward;
  for (let to = ahead; to >= 8 && to < 56; to += forward)
    if (board[to] === enemyPawn || attackers[to] & enemies & ofRole[Pawn]) return PAWN.held[advance];
  const isFree = board[ahead] === 0 && (attackers[ahead] === 0 || (attackers[ahead] & ~enemies) !== 0);
  const headStart = ofRole[Queen] & enemies ? 0 : distancesTo(squares[(color ^ 1) << 4])[ahead];
  return (isFree ? PAWN.free : PAWN.held)[advance] + PAWN.kingAway[advance] * headStart;
}

function sideScore(map: AttackMap, color: number): number {
  const { attackers, reach } = map;
  const { board, squares, slotEnds, turn } = map.position;
  const enemies = ARMIES[color ^ 1];
  const toKing = distancesTo(squares[(color ^ 1) << 4]);
  let score = kingDanger(map, color ^ 1);
  let threatened = 0;
  for (let slot = (color << 4) + 1, end = slotEnds[color]; slot < end; slot++) {
    const square = squares[slot];
    const role = board[square] & 7;
    score += WORTH[role];
    if (role === Pawn) {
      const advance = (square >> 3) ^ (7 * color);
      if (advance >= 4) score += pawnBonus(map, square, color, advance);
      continue;
    }
    score += role === Knight ? CENTRE.knight * CENTRALITY[square] : REACH[role] * reach[slot];
    score += DISTANCE[role] * toKing[square];
    if (color === turn && threatened < 2 && attackers[square] & enemies && map.risk(square, square) > 0)
      threatened++;
  }
  if ((map.ofRole[Queen] & enemies) === 0) score += CENTRE.king * CENTRALITY[squares[color << 4]];
  return color === turn ? score + TO_MOVE[threatened] : score;
}

/** A position's score as it stands, in centipawns for the side to move. Its map must be drawn. */
export function standingScore(map: AttackMap): number {
  const { turn } = map.position;
  return sideScore(map, turn) - sideScore(map, turn ^ 1);
}
