import { StackActions, useNavigation } from '@react-navigation/native';
import { useLiveState } from '../../state/useApp';
import { dayOf } from '../../training/days';
import { awaitedIn } from '../../training/runs';
import { lessonFor } from '../learn/taught';
import { planTheDay, runOfTheDay } from './plan';

/** Begins the day's training, goes on with it, or shows how it went. */
export function useOpenToday(): () => void {
  const navigation = useNavigation();
  const liveState = useLiveState();
  return () => {
    const { player, clock, actions } = liveState.getState();
    if (!player) return;
    const day = dayOf(clock.now());
    const run = runOfTheDay(player, day) ?? actions.startRun((_, random) => planTheDay(player, day, random));
    if (run?.plan.kind !== 'today') return;
    const { id: runId, lessonId } = run.plan;
    const lesson = lessonFor(player);
    if (!awaitedIn(run)) navigation.navigate('TodaySummary', { runId });
    else if (lesson && lesson === lessonId)
      navigation.navigate('Lesson', { id: lesson, onward: StackActions.replace('Today', { runId }) });
    else navigation.navigate('Today', { runId });
  };
}
