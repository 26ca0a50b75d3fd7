import { createStore, type StoreApi } from 'zustand/vanilla';

import { indexCatalogue } from '../catalogue/catalogue';
import { DEFAULT_APPEARANCE } from '../training/settings';
import type { ActionContext, AppData } from './appData';
import { type PartActions, partActions } from './partActions';
import { type ProfileActions, profileActions } from './profileActions';
import type { Clock, StateServices } from './services';
import { type StorageActions, storageActions } from './storageActions';
import { type TrainingActions, trainingActions } from './trainingActions';

/** Each changes memory at once and writes behind. */
export type Actions = StorageActions & ProfileActions & PartActions & TrainingActions;

export interface AppState extends AppData {
  readonly clock: Clock;
  readonly random: () => number;
  readonly actions: Actions;
}

/** The state in memory, which screens read and follow. */
export type LiveState = StoreApi<AppState>;

/** It stays in the `opening` phase until `actions.open()` has read the storage. */
export function createLiveState(services: StateServices): LiveState {
  const liveState = createStore<AppState>((set, get) => {
    const context: ActionContext = { ...services, get, set };
    return {
      phase: 'opening',
      catalogue: indexCatalogue([]),
      players: [],
      player: undefined,
      appearance: DEFAULT_APPEARANCE,
      unsaved: undefined,
      isStorageNearlyFull: false,
      repairReport: undefined,
      clock: services.clock,
      random: services.random,
      actions: {
        ...storageActions(context),
        ...profileActions(context),
        ...partActions(context),
        ...trainingActions(context),
      },
    };
  });
  services.store.watchSaves((status) => {
    const unsaved = status === 'failing' || status === 'hanging' ? status : undefined;
    liveState.setState({ unsaved, isStorageNearlyFull: status === 'nearlyFull' });
  });
  return liveState;
}
