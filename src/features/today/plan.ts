import { dateOf, type Day } from '../../training/days';
import type { Player } from '../../training/player';
import type { RunRequest } from '../../training/runPlan';
import { type Run, runsOf } from '../../training/runs';
import { isReadyForPuzzles } from '../learn/standing';
import { lessonFor } from '../learn/taught';
import { drawExercises } from './beginnersDay';
import { drawPuzzles } from './puzzleDay';

/** Each date has its own, whatever the clock has done since. Undefined until the day's training is begun. */
export function runOfTheDay({ runs }: Player, day: Day): Run<'today'> | undefined {
  const date = dateOf(day);
  return runsOf(runs, 'today').find(({ plan }) => plan.date === date);
}

export function planTheDay(player: Player, day: Day, random: () => number): RunRequest<'today'> {
  const isReady = isReadyForPuzzles(player);
  const problems = isReady ? drawPuzzles(player, day, random) : drawExercises(player, random);
  const plan = { kind: 'today' as const, date: dateOf(day), puzzleIds: problems.map(({ id }) => id) };
  return isReady ? plan : { ...plan, ofExercises: true, lessonId: lessonFor(player) };
}
