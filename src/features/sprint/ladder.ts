import { mateLength, type Problem, solverOf } from '../../catalogue/puzzle';
import type { Attempt } from '../../training/attempt';
import { deal } from '../../training/deal';
import type { FirstStep } from '../learn/firstSteps';
import { taughtBy } from '../learn/taught';

/** More than a very strong player solves in three minutes. */
const RUNGS = 50;
/** So many rungs hold only mates in 1. */
const WARM_UP = 3;
const RESULTS_REMEMBERED = 3000;

/**
 * A run's exercises, all of one colour. Each rung is a slice of the set, from easy to hard, and gives the
 * one longest unseen. Past the top come all the others, hardest first. A beginner, who has got as far as
 * `lesson`, meets nothing untaught while a rung has anything else.
 */
export function ladderOf(
  easiestFirst: readonly Problem[],
  results: readonly Attempt[],
  random: () => number,
  lesson?: FirstStep,
): Problem[] {
  const isTaught = taughtBy(lesson);
  const playsBlack = easiestFirst.some((exercise) => solverOf(exercise) === 'black' && isTaught(exercise));
  const side = random() < 0.5 || !playsBlack ? 'white' : 'black';
  const ofSide = easiestFirst.filter((exercise) => solverOf(exercise) === side);
  const turns = new Map(results.slice(-RESULTS_REMEMBERED).map(({ puzzleId }, turn) => [puzzleId, turn]));
  const lastSeen = ({ id }: Problem): number => turns.get(id) ?? -1;
  const climb = Array.from({ length: RUNGS }).flatMap((_, rung) => {
    const slice = ofSide
      .slice((rung * ofSide.length) / RUNGS, ((rung + 1) * ofSide.length) / RUNGS)
      .filter((exercise) => rung >= WARM_UP || mateLength(exercise) === 1);
    const fitting = slice.some(isTaught) ? slice.filter(isTaught) : slice;
    const longestAgo = Math.min(...fitting.map(lastSeen));
    return deal([fitting.filter((exercise) => lastSeen(exercise) === longestAgo)], 1, random);
  });
  return Array.from(new Set([...climb, ...ofSide.reverse()]));
}
