import { boxOf, LARGEST_BOX } from '../../chess/endings/box';
import type { Position } from '../../chess/position';
import type { Square } from '../../chess/square';

export function marksOfBox(position: Position): { kind: 'good'; square: Square }[] {
  const box = boxOf(position);
  return box.length > LARGEST_BOX ? [] : box.map((square) => ({ kind: 'good', square }));
}
