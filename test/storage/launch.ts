import type { Catalogue } from '../../src/catalogue/catalogue';
import type { Puzzle } from '../../src/catalogue/puzzle';
import { createAppStore } from '../../src/state/appStore';
import type { AttemptResult } from '../../src/training/attempt';
import { awaitedIn } from '../../src/training/runs';
import { openTest } from '../../src/training/tests';
import { PRACTICE } from '../fakes/fakePlayer';
import { createFakeServices } from '../fakes/fakeServices';
import { MemoryStorage } from '../fakes/memoryStorage';

export type LaunchedApp = Awaited<ReturnType<typeof launch>>;

/** The app without its screens, opened on a storage in memory. */
export async function launch(catalogue: Catalogue, storage = new MemoryStorage()) {
  const services = { ...createFakeServices(storage), loadCatalogue: () => catalogue };
  const { getState: state } = createAppStore(services);
  const { actions } = state();
  await actions.open();

  const player = () => state().player!;
  const play = (puzzle: Puzzle, result: AttemptResult, activeMs = 12_345, runId?: string) =>
    actions.recordAttempt(actions.beginAttempt(puzzle, { ...PRACTICE, runId }), { result, activeMs });

  return {
    ...services,
    state,
    actions,
    player,
    play,
    answer(result: AttemptResult) {
      const test = openTest(player().runs)!;
      return play(catalogue.find(awaitedIn(test)!)!, result, undefined, test.plan.id);
    },
    addProfile(name: string, elo = '1500') {
      const form = { ...actions.draftProfile(), name, elo };
      actions.saveProfile(form);
      return form.id;
    },
    /** All that the screens could show, as plain data with puzzles reduced to their ids. */
    picture() {
      const { players, appearance } = state();
      const reduce = (key: string, value: any) =>
        key === 'catalogue' ? undefined : value?.moves ? value.id : value;
      return JSON.parse(JSON.stringify({ players, appearance }, reduce));
    },
  };
}

/** Closes the app once its writes have landed, and opens it again. */
export async function relaunch(app: LaunchedApp, catalogue = app.loadCatalogue()): Promise<LaunchedApp> {
  await app.store.flush();
  return launch(catalogue, app.storage);
}
