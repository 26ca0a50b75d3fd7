import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { watchSight } from '../../device/sight';
import { shieldWholeScreen } from '../../device/strayTaps';

/** Long enough to see the mate and the points. */
const AUTO_NEXT_MS = 1500;

/** Goes on a moment after `isDue` turns true, unless the app leaves the player's sight first. */
export function useAutoNext(isDue: boolean, onGoOn: () => void): void {
  const navigation = useNavigation();
  const goOn = useEffectEvent(onGoOn);
  useEffect(() => {
    if (!isDue) return;
    const timer = setTimeout(() => {
      shieldWholeScreen();
      goOn();
    }, AUTO_NEXT_MS);
    const stay = (): void => clearTimeout(timer);
    const stops = [
      stay,
      watchSight(stay),
      navigation.addListener('blur', stay),
      navigation.addListener('beforeRemove', stay),
    ];
    return () => stops.forEach((stop) => stop());
  }, [isDue, navigation]);
}
