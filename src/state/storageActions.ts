import type { Catalogue } from '../catalogue/catalogue';
import type { SavedData } from '../storage/inspect';
import type { Opened } from '../storage/profileStore';
import { restorePlayer } from '../training/player';
import { type ActionContext, type AppData, findPlayer } from './appData';

export interface StorageActions {
  /** Leaves the `opening` phase. A lone profile becomes the active one. */
  open(): Promise<void>;
  repair(): Promise<void>;
  dismissRepairReport(): void;
  /** Takes in what another browser tab has saved. A phone has no need of it. */
  refresh(): Promise<void>;
}

function restore(
  data: SavedData,
  catalogue: Catalogue,
): Pick<AppData, 'catalogue' | 'appearance' | 'players'> {
  const players = data.players.map((saved) => restorePlayer(saved, catalogue));
  return { catalogue, appearance: data.appearance, players };
}

export function storageActions({ get, set, store, loadCatalogue }: ActionContext): StorageActions {
  let opening: Promise<void> | undefined;

  async function enter(reading: Promise<Opened>): Promise<void> {
    // The catalogue is indexed while the disk is being read.
    const catalogue = loadCatalogue();
    const opened = await reading;
    if (opened.status !== 'ready')
      return set({ phase: opened.status, repairFailed: get().phase === 'repairing' });
    const restored = restore(opened.data, catalogue);
    const player = restored.players.length === 1 ? restored.players[0] : undefined;
    set({ ...restored, player, phase: 'ready', repairReport: opened.report });
  }

  return {
    open: () => (opening ??= enter(store.open())),

    async repair() {
      if (get().phase !== 'corrupt') return;
      set({ phase: 'repairing', repairFailed: false });
      await enter(store.repair());
    },

    dismissRepairReport: () => set({ repairReport: undefined }),

    async refresh() {
      const before = get();
      if (before.phase !== 'ready' || !(await store.flush())) return;
      const opened = await store.open();
      // A change made meanwhile may be missing from what was read.
      if (opened.status !== 'ready' || get() !== before) return;
      const restored = restore(opened.data, before.catalogue);
      set({ ...restored, player: findPlayer(restored.players, before.player?.profile.id) });
    },
  };
}
