import type { Catalogue } from '../../src/catalogue/catalogue';
import type { Puzzle } from '../../src/catalogue/puzzle';
import { createLiveState } from '../../src/state/liveState';
import type { ResultKind } from '../../src/training/attempt';
import { awaitedIn } from '../../src/training/runs';
import { openTest } from '../../src/training/tests';
import { PRACTICE } from '../fakes/fakePlayer';
import { createFakeServices } from '../fakes/fakeServices';
import { MemoryStorage } from '../fakes/memoryStorage';

export type LaunchedApp = Awaited<ReturnType<typeof launch>>;

/** The app without its screens, opened on a storage in memory. */
export async function launch(catalogue: Catalogue, storage = new MemoryStorage()) {
  const services = { ...createFakeServices(storage), loadCatalogue: () => catalogue };
  const { getState: state } = createLiveState(services);
  const { actions } = state();
  await actions.open();

  const player = () => state().player!;
  const play = (puzzle: Puzzle, result: ResultKind, activeMs = 12_345, runId?: string) =>
    actions.recordAttempt(actions.beginAttempt(puzzle, { ...PRACTICE, runId }), { result, activeMs });

  return {
    ...services,
    state,
    actions,
    player,
    play,
    answer(result: ResultKind) {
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

/** Opens the app, by way of Repair if it asks for that, and lets its writes land if they can. */
export async function repaired(catalogue: Catalogue, storage: MemoryStorage): Promise<LaunchedApp> {
  const app = await launch(catalogue, storage);
  await app.actions.repair();
  await app.store.flush();
  return app;
}

/** The first such key. */
export const keyEnding = ({ entries }: MemoryStorage, ending: string) =>
  [...entries.keys()].find((key) => key.endsWith(ending))!;

/** Closes the app once its writes have landed, and opens it again. */
export async function relaunch(app: LaunchedApp, catalogue = app.loadCatalogue()): Promise<LaunchedApp> {
  await app.store.flush();
  return launch(catalogue, app.storage);
}
