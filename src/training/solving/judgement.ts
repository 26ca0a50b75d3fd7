import { storedWrongMove } from '../../catalogue/answers';
import { type PlayedOn, playOn } from '../../chess/coach/playOn';
import type { Sliced } from '../../chess/coach/slices';
import { type Refutation, searchWrongMove } from '../../chess/coach/wrongMove';
import type { Ply } from '../../chess/line';
import { isCheckmate } from '../../chess/rules';
import type { Study } from './study';

type Finding =
  /** The solver's move in a position of the solution. */
  | { readonly kind: 'right' }
  | { readonly kind: 'wrong'; readonly refutation: Refutation }
  /** Any other move. */
  | { readonly kind: 'playedOn'; readonly playedOn: PlayedOn };

/** What the app makes of a move that is played in a study. `sequel` starts with its reply, if it has one. */
export type Judgement = Finding & { readonly sequel: readonly Ply[] };

/** Judges the last move of the line. */
export function* judge({ problem, solution, knowsSolution }: Study, line: readonly Ply[]): Sliced<Judgement> {
  const index = line.length - 1;
  const played = line[index];
  if (index % 2 === 0 || played.before !== solution[index]?.before) {
    const playedOn = yield* playOn({ line, solution, isSolutionKnown: knowsSolution });
    // The notes on the rest of a mate could name a move of the solution.
    return { kind: 'playedOn', playedOn, sequel: playedOn.sequel.slice(0, knowsSolution ? undefined : 1) };
  }
  if (isCheckmate(played.after)) return { kind: 'right', sequel: [] };
  if (played === solution[index]) return { kind: 'right', sequel: [solution[index + 1]] };
  const missed = solution.slice(index);
  const refutation = storedWrongMove(problem.id, played, missed) ?? (yield* searchWrongMove(played, missed));
  return { kind: 'wrong', refutation, sequel: refutation.defence ? [refutation.defence] : [] };
}
