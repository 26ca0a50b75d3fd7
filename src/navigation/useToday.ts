import { useNavigation } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useApp } from '../state/useApp';
import { type Day, dayOf } from '../training/days';

/** The screen follows the day at midnight, on resume and on coming to the top. */
export function useToday(): Day {
  const clock = useApp((state) => state.clock);
  const navigation = useNavigation();
  const watch = useCallback(
    (look: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      // On each minute, since a timer set for midnight would miss a change of clock or time zone.
      const lookEachMinute = (): void => {
        timer = setTimeout(lookEachMinute, millisecondsInMinute - (clock.now() % millisecondsInMinute));
        look();
      };
      lookEachMinute();
      const resume = AppState.addEventListener('change', look);
      const stopOnFocus = navigation.addListener('focus', look);
      return () => {
        clearTimeout(timer);
        resume.remove();
        stopOnFocus();
      };
    },
    [clock, navigation],
  );
  return useSyncExternalStore(watch, () => dayOf(clock.now()));
}
