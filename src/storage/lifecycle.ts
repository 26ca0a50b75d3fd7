import type { SavedPlayer } from '../training/player';
import { DEFAULT_APPEARANCE } from '../training/settings';
import { DEVICE_KEY, ownerOf, ownKeys, profileKey } from './keys';
import { type KeyValueStorage, writeInOrder } from './keyValueStorage';
import { ATTEMPT_LOG, TEST_LOG } from './logs';
import { wholeLogWrites } from './pages';
import { ABSENT, absenceWrite, bookmarkWrite, deviceWrite, profileWrites, settingsWrite } from './records';

/** The profile is marked absent until the last write, so it appears whole or not at all. */
export async function writeProfileKeys(storage: KeyValueStorage, player: SavedPlayer): Promise<void> {
  const { id } = player.profile;
  if ((await storage.getItem(DEVICE_KEY)) === null) await storage.setItem(...deviceWrite(DEFAULT_APPEARANCE));
  await writeInOrder(storage, [
    absenceWrite(id),
    settingsWrite(id, player.settings),
    bookmarkWrite(id, player.bookmarks),
    ...wholeLogWrites(id, TEST_LOG, player.runEvents),
    ...wholeLogWrites(id, ATTEMPT_LOG, player.attempts),
    ...profileWrites(player.profile),
  ]);
}

/** The first write deletes the profile, and its mark is the last key to go. */
export async function removeProfileKeys(storage: KeyValueStorage, profileId: string): Promise<void> {
  const [recordKey, mark] = absenceWrite(profileId);
  await storage.setItem(recordKey, mark);
  const others = (await ownKeys(storage)).filter((key) => ownerOf(key) === profileId && key !== recordKey);
  if (others.length > 0) await storage.multiRemove(others);
  await storage.multiRemove([recordKey]);
}

export async function profileExists(storage: KeyValueStorage, profileId: string): Promise<boolean> {
  const record =
    (await storage.getItem(profileKey(profileId, 'record'))) ??
    (await storage.getItem(profileKey(profileId, 'spare')));
  return record !== null && record !== ABSENT;
}
