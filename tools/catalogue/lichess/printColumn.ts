import { csvField } from '../csvField';
import type { PuzzleLine } from '../puzzleLine';
import { readPuzzles } from './puzzles';

/** Prints `id,value` for each row, with no value where it is not a mate. A malformed file prints no row. */
export async function printColumn(
  path: string,
  valueOf: (mate: PuzzleLine) => string | number,
): Promise<void> {
  const lines: string[] = [];
  let others = 0;
  for await (const puzzle of readPuzzles(path)) {
    lines.push(`${csvField(puzzle.id)},${puzzle.isMate ? valueOf(puzzle) : ''}`);
    if (!puzzle.isMate) others++;
  }
  if (lines.length > 0) console.log(lines.join('\n'));
  if (others > 0)
    console.error(`Left blank, since the solver gives no checkmate: ${others} of ${lines.length} rows`);
}
