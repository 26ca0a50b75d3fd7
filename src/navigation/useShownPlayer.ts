import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useLiveState } from '../state/useApp';
import type { Player } from '../training/player';

/** The active player, followed only while the screen is on top: a move never pays for screens under Solve. */
export function useShownPlayer(): Player {
  const liveState = useLiveState();
  const navigation = useNavigation();
  // Zustand renders before the next paint, where React state would show the old figures for a frame.
  const [shown] = useState(() => createStore(() => ({ player: liveState.getState().player })));
  useEffect(() => {
    const follow = (): void => {
      const { player } = liveState.getState();
      if (player && navigation.isFocused()) shown.setState({ player });
    };
    const stopFollowing = liveState.subscribe(follow);
    let hasLeft = !navigation.isFocused();
    const stopOnBlur = navigation.addListener('blur', () => (hasLeft = true));
    const stopOnFocus = navigation.addListener('focus', () => hasLeft && follow());
    return () => [stopFollowing, stopOnBlur, stopOnFocus].forEach((stop) => stop());
  }, [liveState, navigation, shown]);
  const { player } = useStore(shown);
  if (!player) throw new Error('This screen needs an active profile');
  return player;
}
