import { loadEndingTable } from '../../catalogue/endingTables';
import type { EndingId } from '../../chess/endings/material';
import { movesToMate } from '../../chess/endings/table';
import type { Position } from '../../chess/position';
import type { Chase } from './chase';

/** Moves beyond the quickest mate that still earn three stars. Twice as many earn two. */
const SPARE_MOVES: Readonly<Record<EndingId, number>> = {
  twoRooks: 6,
  queen: 10,
  rook: 12,
  twoBishops: 13,
  bishopAndKnight: 16,
};
const MOST_AIDS_FOR_TWO_STARS = 3;

/** The key of an ending's stars among the lessons', and the id of its results. */
export function lessonIdOf(id: EndingId): string {
  return `ending-${id}`;
}

export function targetsFrom(start: Position, id: EndingId): { quickest: number; forThree: number } {
  const quickest = movesToMate(loadEndingTable, start);
  return { quickest, forThree: quickest + SPARE_MOVES[id] };
}

/** The stars of a chase that ended in mate. */
export function meritOf({ start, rounds, aids }: Chase, id: EndingId): 1 | 2 | 3 {
  const overrun = rounds.length - targetsFrom(start, id).forThree;
  if (overrun <= 0 && aids === 0) return 3;
  return overrun <= SPARE_MOVES[id] && aids <= MOST_AIDS_FOR_TWO_STARS ? 2 : 1;
}
