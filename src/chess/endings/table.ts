import { opposite } from '../piece';
import type { Position } from '../position';
import { fileOf, rankOf, type Square, squareAt, SQUARES } from '../square';
import { type EndingId, endingWith, forcesOf, rolesOn } from './material';

/** A byte for each position with the stronger side to move: the moves to mate, or 0 if there is none. */
export type EndingTables = (id: EndingId) => Uint8Array;

/** The distance of a drawn position, so that it is the defender's best and the attacker's worst. */
export const NEVER = Infinity;

/** Without pawns the board can be mirrored until the stronger king stands in the triangle a1, d1, d4. */
export const KING_TRIANGLE = SQUARES.filter(
  (square) => fileOf(square) < 4 && rankOf(square) <= fileOf(square),
);

/** XOR with this mirrors the board so that the king stands in a1's quarter. */
export function mirrorFor(king: Square): number {
  return (king & 4 ? 7 : 0) | (king & 32 ? 56 : 0);
}

/** The king's place in the triangle, then six bits for each of the others. */
function entryOf(king: Square, others: readonly Square[]): number {
  const mirror = mirrorFor(king);
  const isAboveDiagonal = rankOf(king ^ mirror) > fileOf(king ^ mirror);
  const turned = (square: Square): Square =>
    isAboveDiagonal ? squareAt(rankOf(square ^ mirror), fileOf(square ^ mirror)) : square ^ mirror;
  return others.reduce((entry, square) => (entry << 6) | turned(square), KING_TRIANGLE.indexOf(turned(king)));
}

/** For the side to move against a lone king, in one of the five endings or what a capture leaves of it. */
export function movesToMate(tables: EndingTables, position: Position): number {
  const { turn } = position;
  const forces = forcesOf(position, turn);
  const id = endingWith(rolesOn(position, forces));
  if (!id) return NEVER;
  return tables(id)[entryOf(position.kingOf(turn), [position.kingOf(opposite(turn)), ...forces])] || NEVER;
}
