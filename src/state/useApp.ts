import { createContext, useContext, useState } from 'react';
import { useStore } from 'zustand';

import type { Player } from '../training/player';
import type { Actions, AppState, AppStore } from './appStore';

export const AppStoreContext = createContext<AppStore | undefined>(undefined);

export function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) throw new Error('No AppStoreContext lies above this component');
  return store;
}

/** The selector must return something the state already holds, or a primitive: derive the rest in `useMemo`. */
export function useApp<Selected>(selector: (state: AppState) => Selected): Selected {
  return useStore(useAppStore(), selector);
}

export function useActions(): Actions {
  return useApp((state) => state.actions);
}

/** Selects from the active profile. A screen that outlives it, as after a deletion, still has one to draw. */
export function usePlayer<Selected>(selector: (player: Player) => Selected): Selected {
  const store = useAppStore();
  const [playerAtMount] = useState(() => store.getState().player);
  return useStore(store, (state) => {
    const player = state.player ?? playerAtMount;
    if (!player) throw new Error('This screen needs an active profile');
    return selector(player);
  });
}
