import { mateLength, menIn, type Problem, solverOf } from '../../catalogue/puzzle';
import type { Tag } from '../../chess/patterns/tags';
import type { Player } from '../../training/player';
import { FIRST_STEPS, type FirstStep } from './firstSteps';
import { isReadyForPuzzles, nextFirstStep } from './standing';

const MEN_ON_A_THIN_BOARD = 12;

const hasTag = ({ tags = [] }: Problem, ...wanted: Tag[]): boolean =>
  wanted.some((tag) => tags.includes(tag));

/** The lessons that bring something new, each with the exercises that need it. */
const NEEDED_BY: Partial<Record<FirstStep, (exercise: Problem) => boolean>> = {
  withPawn: (exercise) => hasTag(exercise, 'promotion'),
  pinnedPieces: (exercise) => hasTag(exercise, 'pin'),
  hiddenChecks: (exercise) => hasTag(exercise, 'discoveredCheck', 'doubleCheck'),
  fullerBoards: (exercise) => menIn(exercise) > MEN_ON_A_THIN_BOARD,
  asBlack: (exercise) => solverOf(exercise) === 'black',
  checkThenMate: (exercise) => mateLength(exercise) > 1,
};

/** Where a beginner stands in First steps. Undefined for a player who is past them, or has turned them down. */
export function lessonFor(player: Player): FirstStep | undefined {
  return isReadyForPuzzles(player) || player.declined.includes('firstSteps')
    ? undefined
    : nextFirstStep(player);
}

/** Tells whether an exercise asks only what the lessons up to this one teach. With no lesson, any does. */
export function taughtBy(lesson: FirstStep | undefined): (exercise: Problem) => boolean {
  const toCome = lesson ? FIRST_STEPS.slice(FIRST_STEPS.indexOf(lesson) + 1) : [];
  // The last lessons rule out the most, at the least cost.
  const needs = toCome.reverse().flatMap((step) => NEEDED_BY[step] ?? []);
  return (exercise) => !needs.some((isNeededBy) => isNeededBy(exercise));
}
