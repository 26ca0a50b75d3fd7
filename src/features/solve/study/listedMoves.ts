import type { Ply } from '../../../chess/line';
import { Color } from '../../../chess/piece';
import { formatSan } from '../../../chess/san';
import { lineOf, type Study } from '../../../training/solving/study';

export interface ListedMove {
  /** In its line. */
  readonly index: number;
  /** Empty for most of Black's moves. */
  readonly number: string;
  readonly san: string;
  readonly isShown: boolean;
  readonly isWrong: boolean;
}

/** The solver's first move is move 1, so Black's is "1…" and White's reply to it is "2.". */
function numberOf({ before }: Ply, index: number): string {
  if (index === 0) return '';
  if (before.turn === Color.White) return `${Math.floor(index / 2) + 1}.`;
  return index === 1 ? '1…' : '';
}

/** The study's line without the set-up move. */
export function listedMoves(study: Study): ListedMove[] {
  const { solution, mistake, judgements, shown } = study;
  const line = lineOf(study);
  return line
    .map((ply, index) => ({
      index,
      number: numberOf(ply, index),
      san: formatSan(ply.before, ply.move),
      isShown: index === shown - 1,
      isWrong: ply === mistake?.line[mistake.at] || judgements.get(ply)?.kind === 'wrong',
    }))
    .slice(line[0] === solution[0] ? 1 : 0);
}
