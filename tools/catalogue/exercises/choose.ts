import { appraise, type CandidatePuzzle, type Rate } from '../candidate';
import type { SeenPositions } from '../identity';
import type { PuzzleLine } from '../puzzleLine';
import { formsOf } from './forms';
import type { Quota } from './quotas';

interface Stock {
  /** The exercises that are settled. */
  readonly kept: readonly CandidatePuzzle[];
  /** Proved puzzles that are not in the catalogue. */
  readonly spare: readonly PuzzleLine[];
  /** Holds the catalogue and the kept exercises, and gains those that are added. */
  readonly seen: SeenPositions;
}

/** The kept exercises, and what the quotas still lack: from each spare puzzle one form at most, the fullest that fits. */
export function meetQuotas(
  { kept, spare, seen }: Stock,
  quotas: readonly Quota[],
  rate: Rate,
): CandidatePuzzle[] {
  const chosen = [...kept];
  const forms = new Map<PuzzleLine, CandidatePuzzle[]>();
  for (const { least, fits } of quotas) {
    let lacking = least - chosen.filter(fits).length;
    for (const puzzle of spare) {
      if (lacking <= 0) break;
      const options = forms.get(puzzle) ?? formsOf(puzzle).map((form) => appraise(form, rate));
      forms.set(puzzle, options);
      const fitting = options.find(fits);
      if (!fitting || options.some((form) => seen.hasAnyOf(form))) continue;
      seen.claim(fitting);
      chosen.push(fitting);
      lacking--;
    }
  }
  return chosen;
}
