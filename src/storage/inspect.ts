import type { Catalogue } from '../catalogue/catalogue';
import { gatherParts, PART_NAMES, partNamed } from '../training/parts';
import type { SavedPlayer } from '../training/player';
import { compareProfiles, MAX_PROFILES, type Profile } from '../training/profile';
import { recordOf } from '../training/recordOf';
import { type Appearance, DEFAULT_APPEARANCE } from '../training/settings';
import { isAbsent, readDetails, soundCopies } from './details';
import { deviceWrite, readAppearance } from './deviceRecord';
import { DEVICE_KEY, keysByOwner, nameIn, ownerOf } from './keys';
import type { Contents, Write } from './keyValueStorage';
import { countIn, readLedgers, recountWrites } from './ledger';
import type { Loss } from './losses';
import { readLog } from './pages';
import { readRecord } from './records';
import { unreadKeys } from './setAside';

export interface SavedData {
  readonly appearance: Appearance;
  readonly players: readonly SavedPlayer[];
}

interface Damage {
  readonly losses: readonly Loss[];
  /** The writes after which all that can be read is sound. */
  readonly mends: readonly Write[];
}

interface Inspection extends Damage {
  /** All that could be read, with defaults for the rest. */
  readonly data: SavedData;
  /** Profiles whose creation or deletion was cut short. */
  readonly absentIds: readonly string[];
}

function inspectPlayer(
  contents: Contents,
  profileId: string,
  catalogue: Catalogue,
  others: readonly Profile[],
): Damage & { readonly player: SavedPlayer } {
  const ledgers = readLedgers(contents, profileId);
  const readings = recordOf(PART_NAMES, (name) => {
    const part = { ...partNamed(name), profileId, name };
    const counted = countIn(ledgers, name);
    return part.kind === 'log' ? readLog(contents, part, counted) : readRecord(contents, part, counted);
  });
  const parts = gatherParts((name) => readings[name].value);
  const details = readDetails(contents, profileId, { attempts: parts.attempts, catalogue, others });
  return {
    player: { profile: details.profile, ...parts },
    losses: [
      ...details.losses,
      ...Object.entries(readings).flatMap(([what, { fate }]) => (fate ? { profileId, what, fate } : [])),
    ],
    mends: [
      ...details.mends,
      ...PART_NAMES.flatMap((name) => readings[name].mends),
      ...recountWrites(
        profileId,
        ledgers,
        recordOf(PART_NAMES, (name) => readings[name].keys),
      ),
    ],
  };
}

/** Best preserved first. A stray key is no profile, and what is left of one never makes a sixth. */
function profileIds(contents: Contents, owners: ReadonlyMap<string, readonly string[]>): string[] {
  return Array.from(owners, ([id, keys]) => ({
    id,
    keys: keys.length,
    copies: soundCopies(contents, id).length,
  }))
    .filter(({ id, keys, copies }) => !isAbsent(contents, id) && (keys > 1 || copies > 0))
    .sort((first, second) => second.keys - first.keys)
    .filter(({ copies }, rank) => rank < MAX_PROFILES || copies > 1)
    .sort((first, second) => second.copies - first.copies)
    .map(({ id }) => id);
}

function inspectDevice(contents: Contents, isExpected: boolean): Damage {
  const text = contents.get(DEVICE_KEY);
  const isLost = text === undefined ? isExpected : text !== null && !readAppearance(contents);
  if (!isLost) return { losses: [], mends: [] };
  return { losses: [{ what: 'appearance', fate: 'lost' }], mends: [deviceWrite(DEFAULT_APPEARANCE)] };
}

function unreadLoss(key: string): Loss {
  return {
    profileId: ownerOf(key),
    what: key === DEVICE_KEY ? 'appearance' : (nameIn(key) ?? key),
    fate: 'unread',
  };
}

/** Opening and Repair both read through this, so they cannot disagree on what is damaged. */
export function inspect(contents: Contents, catalogue: Catalogue): Inspection {
  const owners = keysByOwner(contents);
  const ids = profileIds(contents, owners);
  const players: SavedPlayer[] = [];
  const damages = [inspectDevice(contents, ids.length > 0)];
  for (const id of ids) {
    const { player, ...damage } = inspectPlayer(
      contents,
      id,
      catalogue,
      players.map(({ profile }) => profile),
    );
    players.push(player);
    damages.push(damage);
  }
  return {
    data: {
      appearance: readAppearance(contents) ?? DEFAULT_APPEARANCE,
      players: players.sort((first, second) => compareProfiles(first.profile, second.profile)),
    },
    losses: [...damages.flatMap(({ losses }) => losses), ...unreadKeys(contents).map(unreadLoss)],
    mends: damages.flatMap(({ mends }) => mends),
    absentIds: Array.from(owners.keys()).filter((id) => isAbsent(contents, id)),
  };
}
