import { makePly, movesIn, type Ply } from '../line';
import { matesInOne } from '../mateInOne';
import type { Lookahead } from './lookahead';

/**
 * What a move without check threatens: the mate that would follow a pass, in no more moves than `rest`, the
 * solution after the reply, takes. Empty if it is proved that there is none, which is zugzwang.
 */
export function threatOf({ after }: Ply, rest: readonly Ply[], lookahead: Lookahead): Ply[] | undefined {
  const passed = after.afterPass();
  const listed = matesInOne(passed).find((mate) => rest.some(({ move }) => move === mate));
  if (listed !== undefined) return [makePly(passed, listed)];
  const byChecks = lookahead.matingLine(passed, movesIn(rest), 'checks');
  return byChecks?.length ? byChecks : lookahead.matingLine(passed, movesIn(rest), 'all');
}
