import { PART_NAMES, type PartName, partNamed } from '../training/parts';
import type { SavedPlayer } from '../training/player';
import { recordOf } from '../training/recordOf';
import { DEFAULT_APPEARANCE } from '../training/settings';
import { ABSENT, detailsWrites, recordKey, spareKey } from './details';
import { deviceWrite } from './deviceRecord';
import { DEVICE_KEY, ownerOf, ownKeys } from './keys';
import { type WritableStorage, type Write, writeInOrder } from './keyValueStorage';
import { ledgerKeys, ledgerWrites } from './ledger';
import { wholeLogWrites } from './pages';
import { recordWrite } from './records';

function partWrites(player: SavedPlayer, name: PartName): Write[] {
  const part = { ...partNamed(name), profileId: player.profile.id, name };
  const value = player[name];
  return part.kind === 'log' ? wholeLogWrites(part, value as readonly unknown[]) : [recordWrite(part, value)];
}

/** The profile is marked absent until the last write, so it appears whole or not at all. */
export async function writeProfileKeys(storage: WritableStorage, player: SavedPlayer): Promise<void> {
  const { id } = player.profile;
  const parts = recordOf(PART_NAMES, (name) => partWrites(player, name));
  await writeInOrder(storage, [
    ...((await storage.getItem(DEVICE_KEY)) === null ? [deviceWrite(DEFAULT_APPEARANCE)] : []),
    [recordKey(id), ABSENT],
    ...Object.values(parts).flat(),
    ...ledgerWrites(
      id,
      recordOf(PART_NAMES, (name) => parts[name].length),
    ),
    ...detailsWrites(player.profile),
  ]);
}

/** The first write deletes the profile, and its mark is the last key to go. */
export async function removeProfileKeys(storage: WritableStorage, profileId: string): Promise<void> {
  const markKey = recordKey(profileId);
  const keys = (await ownKeys(storage)).filter((key) => ownerOf(key) === profileId);
  if (keys.length === 0) return;
  await storage.setItem(markKey, ABSENT);
  const others = keys.filter((key) => key !== markKey);
  if (others.length > 0) await storage.multiRemove(others);
  await storage.multiRemove([markKey]);
}

export async function profileExists(storage: WritableStorage, profileId: string): Promise<boolean> {
  for (const key of [recordKey(profileId), spareKey(profileId), ...ledgerKeys(profileId)]) {
    const text = await storage.getItem(key);
    if (text !== null) return text.trim() !== ABSENT;
  }
  return false;
}
