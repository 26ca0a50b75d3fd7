import type { Ply } from '../../../chess/line';
import { lineOf, type Study } from '../../../training/solving/study';

export interface ListedMove {
  readonly ply: Ply;
  /** In its line. */
  readonly index: number;
  readonly isShown: boolean;
  readonly isWrong: boolean;
}

/** The study's line without the set-up move. */
export function listedMoves(study: Study): ListedMove[] {
  const { solution, mistake, judgements, shown } = study;
  return lineOf(study)
    .map((ply, index) => ({
      ply,
      index,
      isShown: index === shown - 1,
      isWrong: ply === mistake?.line[mistake.at] || judgements.get(ply)?.kind === 'wrong',
    }))
    .filter(({ ply }) => ply !== solution[0]);
}
