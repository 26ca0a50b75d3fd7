import type { Attempt } from '../training/attempt';
import type { Bookmarks } from '../training/bookmarks';
import type { SavedPlayer } from '../training/player';
import type { Profile } from '../training/profile';
import type { Appearance, Settings } from '../training/settings';
import type { RunEvent } from '../training/runPlan';
import { inspect, type RepairReport, type SavedData } from './inspect';
import { DEVICE_KEY } from './keys';
import { type Contents, type KeyValueStorage, writeInOrder } from './keyValueStorage';
import { profileExists, removeProfileKeys, writeProfileKeys } from './lifecycle';
import { ATTEMPT_LOG, TEST_LOG } from './logs';
import { appendToLog } from './pages';
import { readEverything, readWhatIsReadable } from './reading';
import { bookmarkWrite, deviceWrite, profileWrites, settingsWrite } from './records';
import { NewerDevice, parseStored } from './schemas';
import { createWriteQueue } from './writeQueue';

export type Opened =
  | { readonly status: 'ready'; readonly data: SavedData; readonly report?: RepairReport }
  | { readonly status: 'corrupt' | 'newerFormat' };

/** Changes return at once and are written behind, in order, until they land. No promise here rejects. */
export interface ProfileStore {
  /** Leaves damaged or newer data untouched. */
  open(): Promise<Opened>;
  /** Keeps all that can be read, and reports on it. Still `corrupt` if the storage itself keeps failing. */
  repair(): Promise<Opened>;
  createProfile(player: SavedPlayer): void;
  updateProfile(profile: Profile): void;
  deleteProfile(profileId: string): void;
  saveSettings(profileId: string, settings: Settings): void;
  saveBookmarks(profileId: string, bookmarks: Bookmarks): void;
  addAttempt(profileId: string, attempt: Attempt): void;
  addRunEvent(profileId: string, event: RunEvent): void;
  saveAppearance(appearance: Appearance): void;
  /** Tries the waiting writes now, and tells whether all of them landed. */
  flush(): Promise<boolean>;
  watchSaves(listener: (failing: boolean) => void): void;
}

const CORRUPT: Opened = { status: 'corrupt' };
const NEWER_FORMAT: Opened = { status: 'newerFormat' };

const isNewer = (contents: Contents): boolean =>
  parseStored(NewerDevice, contents.get(DEVICE_KEY)) !== undefined;

export function createProfileStore(storage: KeyValueStorage): ProfileStore {
  const listeners: ((failing: boolean) => void)[] = [];
  const queue = createWriteQueue((failing) => listeners.forEach((listener) => listener(failing)));

  /** A browser tab must not bring back parts of a profile that another tab has deleted. */
  function change(profileId: string, write: () => Promise<void>): void {
    queue.add(profileId, async () => {
      if (await profileExists(storage, profileId)) await write();
    });
  }

  /** Looks again when its turn comes, since a profile that was being created may be whole by then. */
  function sweep(profileId: string): void {
    queue.add(profileId, async () => {
      if (!(await profileExists(storage, profileId))) await removeProfileKeys(storage, profileId);
    });
  }

  async function open(): Promise<Opened> {
    const contents = await readEverything(storage);
    if (isNewer(contents)) return NEWER_FORMAT;
    const { data, mends, absentIds } = inspect(contents);
    if (mends.length > 0) return CORRUPT;
    absentIds.forEach(sweep);
    return { status: 'ready', data };
  }

  async function repair(): Promise<Opened> {
    const contents = await readWhatIsReadable(storage);
    if (isNewer(contents)) return NEWER_FORMAT;
    const { data, report, mends, absentIds } = inspect(contents);
    await writeInOrder(storage, mends);
    absentIds.forEach(sweep);
    return { status: 'ready', data, report };
  }

  return {
    open: () => open().catch(() => CORRUPT),
    repair: () => repair().catch(() => CORRUPT),
    createProfile: (player) => queue.add(player.profile.id, () => writeProfileKeys(storage, player)),
    updateProfile: (profile) => change(profile.id, () => writeInOrder(storage, profileWrites(profile))),
    // It goes ahead of waiting writes, because on a full disk it is what makes room for them.
    deleteProfile: (id) => queue.supersede(id, () => removeProfileKeys(storage, id)),
    saveSettings: (id, settings) => change(id, () => storage.setItem(...settingsWrite(id, settings))),
    saveBookmarks: (id, bookmark) => change(id, () => storage.setItem(...bookmarkWrite(id, bookmark))),
    addAttempt: (id, attempt) => change(id, () => appendToLog(storage, id, ATTEMPT_LOG, attempt)),
    addRunEvent: (id, event) => change(id, () => appendToLog(storage, id, TEST_LOG, event)),
    saveAppearance: (appearance) => queue.add(DEVICE_KEY, () => storage.setItem(...deviceWrite(appearance))),
    flush: queue.flush,
    watchSaves: (listener) => void listeners.push(listener),
  };
}
