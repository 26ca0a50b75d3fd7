import { Bookmarks } from '../training/bookmarks';
import type { SavedPlayer } from '../training/player';
import { compareProfiles, DEFAULT_ELO, newProfile, type Profile } from '../training/profile';
import { type Appearance, DEFAULT_APPEARANCE, DEFAULT_SETTINGS } from '../training/settings';
import { DEVICE_KEY, ownerOf, profileKey } from './keys';
import type { Contents, Write } from './keyValueStorage';
import { ATTEMPT_LOG, TEST_LOG } from './logs';
import { readLog } from './pages';
import { ABSENT, bookmarkWrite, deviceWrite, profileWrites, settingsWrite } from './records';
import { Device, parseStored, ProfileRecord, SettingsRecord } from './schemas';

const LOSSES = ['details', 'settings', 'lastPuzzle', 'attempts', 'tests'] as const;

/** `details` are the name, Elo and level. With `attempts` and `tests`, some are gone, not always all. */
export type Loss = (typeof LOSSES)[number];

export interface ProfileReport {
  readonly profile: Profile;
  readonly attemptsKept: number;
  /** Empty when everything was kept or rebuilt. */
  readonly lost: readonly Loss[];
}

export interface RepairReport {
  readonly profiles: readonly ProfileReport[];
  readonly appearanceLost: boolean;
}

export interface SavedData {
  readonly appearance: Appearance;
  readonly players: readonly SavedPlayer[];
}

interface Inspection {
  /** All that could be read, with defaults for the rest. */
  readonly data: SavedData;
  readonly report: RepairReport;
  /** The writes after which the storage holds exactly `data`; empty when nothing is damaged. */
  readonly mends: readonly Write[];
  /** Profiles whose creation or deletion was cut short. */
  readonly absentIds: readonly string[];
}

interface PlayerInspection {
  readonly player: SavedPlayer;
  readonly report: ProfileReport;
  readonly mends: readonly Write[];
}

function readProfile(contents: Contents, id: string, copy: 'record' | 'spare'): Profile | undefined {
  const record = parseStored(ProfileRecord, contents.get(profileKey(id, copy)));
  return record && { id, ...record };
}

/** Carries the progress of a profile whose record and spare are both gone. Its name suits any language. */
function standInProfile(id: string, others: readonly Profile[]): Profile {
  let number = 1;
  while (others.some((other) => other.name === `#${number}`)) number++;
  const createdAt = Math.max(0, ...others.map((other) => other.createdAt));
  return newProfile({ id, name: `#${number}`, referenceElo: DEFAULT_ELO }, others, createdAt);
}

function readProfiles(contents: Contents, ids: readonly string[]): Profile[] {
  const profiles = ids.flatMap(
    (id) => readProfile(contents, id, 'record') ?? readProfile(contents, id, 'spare') ?? [],
  );
  for (const id of ids) {
    if (!profiles.some((profile) => profile.id === id)) profiles.push(standInProfile(id, profiles));
  }
  return profiles.sort(compareProfiles);
}

function inspectPlayer(contents: Contents, profile: Profile): PlayerInspection {
  const { id } = profile;
  const record = readProfile(contents, id, 'record');
  const spare = readProfile(contents, id, 'spare');
  const settings = parseStored(SettingsRecord, contents.get(profileKey(id, 'settings')));
  const bookmark = parseStored(Bookmarks, contents.get(profileKey(id, 'bookmark')));
  const attempts = readLog(contents, id, ATTEMPT_LOG);
  const tests = readLog(contents, id, TEST_LOG);
  const isLost: Record<Loss, boolean> = {
    details: !record && !spare,
    settings: !settings,
    lastPuzzle: !bookmark,
    attempts: attempts.lost,
    tests: tests.lost,
  };
  return {
    player: {
      profile,
      settings: settings ?? DEFAULT_SETTINGS,
      bookmarks: bookmark ?? [],
      attempts: attempts.entries,
      runEvents: tests.entries,
    },
    report: { profile, attemptsKept: attempts.entries.length, lost: LOSSES.filter((loss) => isLost[loss]) },
    mends: [
      ...(record && spare ? [] : profileWrites(profile)),
      ...(settings ? [] : [settingsWrite(id, DEFAULT_SETTINGS)]),
      ...(bookmark ? [] : [bookmarkWrite(id, [])]),
      ...tests.mends,
      ...attempts.mends,
    ],
  };
}

/** Opening and Repair both read through this, so they cannot disagree on what is damaged. */
export function inspect(contents: Contents): Inspection {
  const ids = Array.from(new Set(Array.from(contents.keys()).flatMap((key) => ownerOf(key) ?? []))).sort();
  const absentIds = ids.filter((id) => contents.get(profileKey(id, 'record')) === ABSENT);
  const presentIds = ids.filter((id) => !absentIds.includes(id));
  const players = readProfiles(contents, presentIds).map((profile) => inspectPlayer(contents, profile));
  const device = parseStored(Device, contents.get(DEVICE_KEY));
  const appearanceLost = !device && (contents.has(DEVICE_KEY) || players.length > 0);
  const deviceMends = appearanceLost ? [deviceWrite(DEFAULT_APPEARANCE)] : [];
  return {
    data: {
      appearance: device?.appearance ?? DEFAULT_APPEARANCE,
      players: players.map(({ player }) => player),
    },
    report: { profiles: players.map(({ report }) => report), appearanceLost },
    mends: [...deviceMends, ...players.flatMap(({ mends }) => mends)],
    absentIds,
  };
}
