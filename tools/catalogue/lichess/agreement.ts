import { NAMED_MATES, type NamedMate } from '../../../src/chess/patterns/tags';
import { tagsOf } from '../../../src/chess/patterns/tagsOf';
import { readThemedPuzzles } from './puzzles';

interface Agreement {
  readonly name: NamedMate;
  /** Rows to which the file gives the name. */
  readonly tagged: number;
  readonly missed: number;
  readonly extra: number;
  readonly f1: number;
}

/** Compares our names with the file's themes on every `every`th row, for the names that those rows use. */
export async function agreementWith(path: string, every: number): Promise<Agreement[]> {
  const tallies = NAMED_MATES.map((name) => ({ name, tagged: 0, missed: 0, extra: 0 }));
  let row = 0;
  for await (const { fen, moves, themes, isMate } of readThemedPuzzles(path)) {
    if (++row % every !== 0 || !isMate) continue;
    const tags = tagsOf(fen, moves);
    for (const tally of tallies) {
      const [isTheirs, isOurs] = [themes, tags].map((names) => names.includes(tally.name));
      if (isTheirs) tally.tagged++;
      if (isTheirs && !isOurs) tally.missed++;
      if (isOurs && !isTheirs) tally.extra++;
    }
  }
  return tallies
    .filter(({ tagged }) => tagged > 0)
    .map((tally) => {
      const agreed = tally.tagged - tally.missed;
      return { ...tally, f1: (2 * agreed) / (2 * agreed + tally.missed + tally.extra) };
    });
}
