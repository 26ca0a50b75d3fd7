import { createStore, type StoreApi } from 'zustand/vanilla';

import { indexCatalogue } from '../catalogue/catalogue';
import { DEFAULT_APPEARANCE } from '../training/settings';
import type { ActionContext, AppData } from './appData';
import { type ProfileActions, profileActions } from './profileActions';
import type { Clock, StoreServices } from './services';
import { type StorageActions, storageActions } from './storageActions';
import { type TrainingActions, trainingActions } from './trainingActions';

/** Each changes memory at once and writes behind. */
export type Actions = StorageActions & ProfileActions & TrainingActions;

export interface AppState extends AppData {
  readonly clock: Clock;
  readonly actions: Actions;
}

export type AppStore = StoreApi<AppState>;

/** Starts opening the storage at once; `actions.open()` gives the promise of that. */
export function createAppStore(services: StoreServices): AppStore {
  const appStore = createStore<AppState>((set, get) => {
    const context: ActionContext = { ...services, get, set };
    return {
      phase: 'opening',
      catalogue: indexCatalogue([]),
      players: [],
      player: undefined,
      appearance: DEFAULT_APPEARANCE,
      savesFailing: false,
      repairFailed: false,
      repairReport: undefined,
      clock: services.clock,
      actions: { ...storageActions(context), ...profileActions(context), ...trainingActions(context) },
    };
  });
  services.store.watchSaves((savesFailing) => {
    if (savesFailing !== appStore.getState().savesFailing) appStore.setState({ savesFailing });
  });
  void appStore.getState().actions.open();
  return appStore;
}
