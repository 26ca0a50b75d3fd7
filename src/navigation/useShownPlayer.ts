import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppStore } from '../state/useApp';
import type { Player } from '../training/player';

/** The active player, followed only while the screen is on top: a move never pays for screens under Solve. */
export function useShownPlayer(): Player {
  const store = useAppStore();
  const navigation = useNavigation();
  const [{ player }, setShown] = useState(store.getState);
  useEffect(() => {
    const follow = (): void => {
      // A copy, so that coming back also renders whatever depends on the time.
      if (navigation.isFocused() && store.getState().player) setShown({ ...store.getState() });
    };
    const stopFollowing = store.subscribe(follow);
    let hasLeft = !navigation.isFocused();
    const stopOnBlur = navigation.addListener('blur', () => (hasLeft = true));
    const stopOnFocus = navigation.addListener('focus', () => hasLeft && follow());
    return () => [stopFollowing, stopOnBlur, stopOnFocus].forEach((stop) => stop());
  }, [store, navigation]);
  if (!player) throw new Error('This screen needs an active profile');
  return player;
}
