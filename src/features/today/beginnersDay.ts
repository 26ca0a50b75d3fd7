import { loadExercises } from '../../catalogue/exercises';
import { LEVEL_BANDS, mateLength, menIn, type Problem, solverOf } from '../../catalogue/puzzle';
import { deal } from '../../training/deal';
import type { Player } from '../../training/player';
import { toPoints } from '../../training/rating';
import { FIRST_STEPS, type FirstStep } from '../learn/firstSteps';
import { nextFirstStep } from '../learn/standing';

/** The first day's exercises lie this far under the rating, so that nearly all are solved. */
const HEAD_START = 300;
const CHOICE = 4;

/** None for a player who has turned First steps down. */
export function lessonFor(player: Player): FirstStep | undefined {
  return player.declined.includes('firstSteps') ? undefined : nextFirstStep(player);
}

/** Easiest first. They ask only what the lessons have taught, and climb with them to where the catalogue begins. */
export function drawExercises(player: Player, random: () => number): Problem[] {
  const lesson = lessonFor(player);
  const knows = (step: FirstStep): boolean =>
    !lesson || FIRST_STEPS.indexOf(step) <= FIRST_STEPS.indexOf(lesson);
  const longest = knows('checkThenMate') ? 2 : 1;
  const mostMen = knows('fullerBoards') ? Infinity : 12;
  const playsBlack = knows('asBlack');
  const start = toPoints(player.progress.rating) - HEAD_START;
  const climbed = lesson ? FIRST_STEPS.indexOf(lesson) / FIRST_STEPS.length : 1 / 2;
  const target = start + climbed * (LEVEL_BANDS.INT.from - start);
  const lastPlayed = new Map(player.results.map(({ puzzleId }, turn) => [puzzleId, turn]));
  const { todaySize } = player.settings;

  const fitting = loadExercises()
    .all.filter(
      (exercise) =>
        exercise.difficulty < LEVEL_BANDS.INT.from &&
        mateLength(exercise) <= longest &&
        (playsBlack || solverOf(exercise) === 'white') &&
        menIn(exercise) <= mostMen,
    )
    .map((exercise) => ({
      exercise,
      turn: lastPlayed.get(exercise.id) ?? -1,
      gap: Math.abs(exercise.difficulty - target),
    }))
    .sort((first, second) => first.turn - second.turn || first.gap - second.gap)
    .slice(0, CHOICE * todaySize)
    .map(({ exercise }) => exercise);
  return deal([fitting], todaySize, random).sort((first, second) => first.difficulty - second.difficulty);
}
