import type { Catalogue } from '../catalogue/catalogue';
import type { SavedData } from '../storage/inspect';
import type { Consent } from '../storage/opening';
import { restorePlayer } from '../training/player';
import { type ActionContext, type AppData, findPlayer, type OpeningPhase } from './appData';

const HANGING_MS = 4_000;

export interface StorageActions {
  /** Leaves the `opening` phase. A lone profile becomes the active one. */
  open(): Promise<void>;
  repair(): Promise<void>;
  /** Ends a Repair that cannot read everything. What it cannot read stays stored. */
  goOnWithoutUnread(): Promise<void>;
  dismissRepairReport(): void;
  retrySaving(): void;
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

  async function enter(consent: Consent): Promise<void> {
    const catalogue = loadCatalogue();
    const alarm = setTimeout(() => set({ phase: 'hanging' }), HANGING_MS);
    const opened = await store.open(catalogue, consent);
    clearTimeout(alarm);
    if (opened.status === 'corrupt' && consent !== 'none') return set({ phase: 'repairFailed' });
    if (opened.status !== 'ready') return set({ phase: opened.status });
    const restored = restore(opened.data, catalogue);
    const player = restored.players.length === 1 ? restored.players[0] : undefined;
    set({ ...restored, player, phase: 'ready', repairReport: opened.report });
  }

  async function repairFrom(phases: readonly OpeningPhase[], consent: Consent): Promise<void> {
    if (!phases.includes(get().phase)) return;
    set({ phase: 'repairing' });
    await enter(consent);
  }

  return {
    open: () => (opening ??= enter('none')),
    repair: () => repairFrom(['corrupt', 'repairFailed', 'partlyUnread'], 'repair'),
    goOnWithoutUnread: () => repairFrom(['partlyUnread'], 'setAside'),

    dismissRepairReport() {
      store.dismissReport();
      set({ repairReport: undefined });
    },

    retrySaving: () => void store.flush(),

    async refresh() {
      const before = get();
      if (before.phase !== 'ready' || !(await store.flush())) return;
      const data = await store.peek(before.catalogue);
      const { players, player, appearance } = get();
      // A change made meanwhile may be missing from what was read.
      if (!data || players !== before.players || appearance !== before.appearance) return;
      const restored = restore(data, before.catalogue);
      set({ ...restored, player: findPlayer(restored.players, player?.profile.id) });
    },
  };
}
