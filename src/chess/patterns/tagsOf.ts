import { parseLine, solverTurns } from '../line';
import { isCheckmate } from '../rules';
import { motifsOf } from './motifs';
import { namedMateOf } from './namedMates';
import type { Tag } from './tags';

/** A puzzle's named mate, if any, then its motifs. The first move is the opponent's set-up move. */
export function tagsOf(fen: string, moves: readonly string[]): Tag[] {
  const line = parseLine(fen, moves);
  const solverPlies = solverTurns(line);
  if (solverPlies.length === 0) return [];
  const end = solverPlies[solverPlies.length - 1].after;
  const name = isCheckmate(end) ? namedMateOf(end) : undefined;
  const motifs = motifsOf(line);
  return name ? [name, ...motifs] : motifs;
}
