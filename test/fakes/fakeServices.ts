import { loadBundledCatalogue } from '../../src/catalogue/bundled';
import type { Clock, StateServices } from '../../src/state/services';
import { createProfileStore } from '../../src/storage/profileStore';
import { MemoryStorage } from './memoryStorage';
import { randomId, seededRandom } from './seeded';

/** Stands still until it is advanced. */
class FakeClock implements Clock {
  private elapsedMs = 0;

  now = (): number => Date.UTC(2026, 0, 15, 12) + this.elapsedMs;
  monotonic = (): number => this.elapsedMs;

  advance(milliseconds: number): void {
    this.elapsedMs += milliseconds;
  }
}

interface FakeServices extends StateServices {
  readonly storage: MemoryStorage;
  readonly clock: FakeClock;
}

let launches = 0;

/** The real `ProfileStore` over memory. Passing the same storage again is a new launch of the app. */
export function createFakeServices(storage: MemoryStorage = new MemoryStorage()): FakeServices {
  storage.restart();
  // Ids must differ between launches, while the puzzles drawn stay the same from run to run.
  const idSource = seededRandom(++launches);
  return {
    storage,
    store: createProfileStore(storage),
    clock: new FakeClock(),
    loadCatalogue: loadBundledCatalogue,
    newId: () => randomId(idSource),
    random: seededRandom(0),
  };
}
