import { distanceBetween } from '../geometry';
import { makePly, type Ply } from '../line';
import { toOf } from '../move';
import { Color } from '../piece';
import type { Position } from '../position';
import { isCheckmate, isStalemate, legalMoves } from '../rules';
import { isLightSquare, parseSquare, type Square, squareName } from '../square';
import { quickestMoves } from './bestPlay';
import { boxOf, LARGEST_BOX } from './box';
import { gapBetweenKings, hangingPiece } from './effect';
import { endingWith, forcesOf, rolesOn } from './material';
import { movesAllowed } from './round';
import { type EndingTables, movesToMate } from './table';

type Plan = 'driveBack' | 'shrink' | 'approach' | 'wait' | 'mateInOne';

/** What White should think of next. A plan is only ever what one of the quickest moves does. */
export type Advice =
  | { readonly kind: Plan | 'approachWithCare' | 'mindStalemate' }
  | { readonly kind: 'attacked'; readonly piece: Square }
  | { readonly kind: 'rightCorner'; readonly first: string; readonly second: string }
  | { readonly kind: 'tooSlow'; readonly needed: number; readonly allowed: number };

const CORNERS = ['a1', 'a8', 'h1', 'h8'].map(parseSquare);
/** A king that has strayed can be mated in any corner, but only this soon. */
const MATE_IN_WRONG_CORNER = 2;

function planOf({ before, move, after }: Ply, boxSize: number): Plan | undefined {
  if (isCheckmate(after)) return 'mateInOne';
  if (toOf(move) === after.kingOf(Color.White)) {
    return gapBetweenKings(after) < gapBetweenKings(before) ? 'approach' : undefined;
  }
  const size = boxOf(after).length;
  if (size > LARGEST_BOX || size > boxSize) return undefined;
  if (size < boxSize) return after.isCheck() ? 'driveBack' : 'shrink';
  return after.isCheck() ? undefined : 'wait';
}

/** One of the quickest moves, and if possible one with a purpose that is easily told. */
export function suggestionFor(
  tables: EndingTables,
  position: Position,
): { ply: Ply; plan: Plan | undefined } {
  const boxSize = boxOf(position).length;
  const plies = quickestMoves(tables, position).map((move) => makePly(position, move));
  const ply = plies.find((candidate) => planOf(candidate, boxSize)) ?? plies[0];
  return { ply, plan: planOf(ply, boxSize) };
}

/** The two corners where bishop and knight can force mate, while the king hides in one of the others. */
function rightCorners(position: Position): Square[] {
  const forces = forcesOf(position, Color.White);
  if (endingWith(rolesOn(position, forces)) !== 'bishopAndKnight') return [];
  const right = CORNERS.filter((corner) => isLightSquare(corner) === isLightSquare(forces[0]));
  const refuge = CORNERS.find((corner) => distanceBetween(corner, position.kingOf(Color.Black)) < 2);
  return refuge === undefined || right.includes(refuge) ? [] : right;
}

export function adviceFor(tables: EndingTables, position: Position): Advice | undefined {
  const [needed, allowed] = [movesToMate(tables, position), movesAllowed(position)];
  if (needed === 1) return { kind: 'mateInOne' };
  if (needed > allowed) return { kind: 'tooSlow', needed, allowed };
  const piece = hangingPiece(position);
  if (piece !== undefined) return { kind: 'attacked', piece };
  const [first, second] = rightCorners(position).map(squareName);
  if (first && needed > MATE_IN_WRONG_CORNER) return { kind: 'rightCorner', first, second };

  const { plan } = suggestionFor(tables, position);
  if (!legalMoves(position).some((move) => isStalemate(position.after(move)))) return plan && { kind: plan };
  return { kind: plan === 'approach' ? 'approachWithCare' : 'mindStalemate' };
}
