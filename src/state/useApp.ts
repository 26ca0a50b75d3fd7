import { createContext, useContext, useState } from 'react';
import { useStore } from 'zustand';

import type { Player } from '../training/player';
import type { Actions, AppState, LiveState } from './liveState';

export const LiveStateContext = createContext<LiveState | undefined>(undefined);

export function useLiveState(): LiveState {
  const liveState = useContext(LiveStateContext);
  if (!liveState) throw new Error('No LiveStateContext lies above this component');
  return liveState;
}

/** The selector must return something the state already holds, or a primitive: derive the rest in `useMemo`. */
export function useApp<Selected>(selector: (state: AppState) => Selected): Selected {
  return useStore(useLiveState(), selector);
}

export function useActions(): Actions {
  return useApp((state) => state.actions);
}

/** Selects from the active profile. A screen that outlives it, as after a deletion, still has one to draw. */
export function usePlayer<Selected>(selector: (player: Player) => Selected): Selected {
  const liveState = useLiveState();
  const [playerAtMount] = useState(() => liveState.getState().player);
  return useStore(liveState, (state) => {
    const player = state.player ?? playerAtMount;
    if (!player) throw new Error('This screen needs an active profile');
    return selector(player);
  });
}
