import { loadExercises } from '../../catalogue/exercises';
import { LEVEL_BANDS, mateLength, type Problem } from '../../catalogue/puzzle';
import { deal } from '../../training/deal';
import type { Player } from '../../training/player';
import { toPoints } from '../../training/rating';
import { runsOf } from '../../training/runs';
import { FIRST_STEPS } from '../learn/firstSteps';
import { lessonFor, taughtBy } from '../learn/taught';

/** The first day's exercises lie this far under the rating, so that nearly all are solved. */
const HEAD_START = 300;
/** They are drawn from this many times as many near the target. */
const CHOICE = 4;
const LONGEST_MATE = 2;
const SHARE_MET_AGAIN = 1 / 5;

/** Mistakes holds no exercise, so the next training brings back what the last one missed. */
function missedLastTime({ runs, settings }: Player): Problem[] {
  const answers = runsOf(runs, 'today')[0]?.answers ?? [];
  return answers
    .flatMap(({ puzzleId, result }) => (result === 'failed' && loadExercises().find(puzzleId)) || [])
    .slice(0, SHARE_MET_AGAIN * settings.todaySize);
}

/** Easiest first. They ask only what the lessons have taught, and climb with them to where the catalogue begins. */
export function drawExercises(player: Player, random: () => number): Problem[] {
  const lesson = lessonFor(player);
  const isTaught = taughtBy(lesson);
  const start = toPoints(player.progress.rating) - HEAD_START;
  const climbed = lesson ? FIRST_STEPS.indexOf(lesson) / FIRST_STEPS.length : 1 / 2;
  const target = start + climbed * (LEVEL_BANDS.INT.from - start);
  const lastPlayed = new Map(player.results.map(({ puzzleId }, turn) => [puzzleId, turn]));
  const { todaySize } = player.settings;
  const again = missedLastTime(player);

  const fitting = loadExercises()
    .all.filter(
      (exercise) =>
        exercise.difficulty < LEVEL_BANDS.INT.from &&
        mateLength(exercise) <= LONGEST_MATE &&
        isTaught(exercise) &&
        !again.includes(exercise),
    )
    .map((exercise) => ({
      exercise,
      turn: lastPlayed.get(exercise.id) ?? -1,
      gap: Math.abs(exercise.difficulty - target),
    }))
    .sort((first, second) => first.turn - second.turn || first.gap - second.gap)
    .slice(0, CHOICE * todaySize)
    .map(({ exercise }) => exercise);
  return [...again, ...deal([fitting], todaySize - again.length, random)].sort(
    (first, second) => first.difficulty - second.difficulty,
  );
}
