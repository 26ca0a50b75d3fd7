import type { PuzzleLine } from '../puzzleLine';
import { onEveryCore } from '../workers';

/** `flawOf` for each line, worked out on every core. */
export async function flawsOf(lines: readonly PuzzleLine[]): Promise<(string | undefined)[]> {
  const flaws: (string | undefined)[] = lines.map(() => 'not examined');
  const waiting = lines.entries();
  await onEveryCore<PuzzleLine, string | undefined>(
    require.resolve('./worker'),
    lines.length,
    async (prove) => {
      for (const [index, { fen, moves }] of waiting) {
        flaws[index] = await prove({ fen, moves });
        if (process.stderr.isTTY) process.stderr.write(`Proving ${index + 1} of ${lines.length}\r`);
      }
    },
  );
  if (process.stderr.isTTY) process.stderr.clearLine(0);
  return flaws;
}
