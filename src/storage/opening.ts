import type { Catalogue } from '../catalogue/catalogue';
import { isNewerFormat } from './deviceRecord';
import { inspect, type SavedData } from './inspect';
import { REPORT_KEY } from './keys';
import { afterWrites, type Contents, type Write } from './keyValueStorage';
import { isAmong, isDispensable, type Loss, readUntoldLosses } from './losses';
import { fromFormat1 } from './migrations/fromFormat1';
import type { Reading } from './reading';
import { contentsInUse, readSetAside, rejoiningWrites, setAsideWrite, unreadKeys } from './setAside';

/** Oldest first. Each gives the writes that are still to be made, so none once it has finished. */
const MIGRATIONS = [fromFormat1];

/** How far the player has let the app go: not at all, to mend damage, or also to go on without unread keys. */
export type Consent = 'none' | 'repair' | 'setAside';

export interface RepairReport {
  /** Empty when everything was kept. */
  readonly losses: readonly Loss[];
  /** By profile id. */
  readonly attemptsKept: ReadonlyMap<string, number>;
}

interface Ready {
  readonly status: 'ready';
  readonly data: SavedData;
  /** From a Repair until the player has read it. */
  readonly report: RepairReport | undefined;
}

interface Refused {
  readonly status: 'corrupt' | 'partlyUnread' | 'newerFormat';
}

export type Opened = Ready | Refused;

export interface OpeningPlan extends Ready {
  /** What `writes` begin from. */
  readonly contents: Contents;
  /** After them the storage is in the present format, and sound. A kill after any of them loses nothing. */
  readonly writes: readonly Write[];
  readonly absentIds: readonly string[];
}

/** Migrates and mends in memory, so the app opens whether or not the storage takes a write. */
export function planOpening(reading: Reading, catalogue: Catalogue, consent: Consent): OpeningPlan | Refused {
  if (isNewerFormat(reading.contents)) return { status: 'newerFormat' };
  const contents = contentsInUse(reading.contents);
  const unread = unreadKeys(reading.contents);
  const setAside = readSetAside(contents);
  const isNewlyUnread = unread.some((key) => !setAside.includes(key));
  if (consent === 'none' && reading.faltered && (isNewlyUnread || unread.length === 0))
    return { status: 'corrupt' };
  if (consent === 'repair' && isNewlyUnread) return { status: 'partlyUnread' };

  const upgrades = rejoiningWrites(contents);
  for (const migration of MIGRATIONS) upgrades.push(...migration(afterWrites(contents, upgrades), catalogue));
  const { data, losses: found, mends, absentIds } = inspect(afterWrites(contents, upgrades), catalogue);

  const untold = readUntoldLosses(contents);
  const fresh = found.filter((loss) => !isAmong(untold, loss));
  if (consent === 'none' && fresh.some((loss) => loss.fate !== 'unread' && !isDispensable(loss))) {
    return { status: 'corrupt' };
  }
  const losses = consent === 'none' ? untold : [...untold, ...fresh];
  const attemptsKept = new Map(data.players.map(({ profile, attempts }) => [profile.id, attempts.length]));

  // The report goes first, because a mend wipes out the evidence of what was lost.
  const writes: Write[] = losses.length > untold.length ? [[REPORT_KEY, JSON.stringify(losses)]] : [];
  if (isNewlyUnread || unread.length !== setAside.length) writes.push(setAsideWrite(unread));
  return {
    status: 'ready',
    data,
    report: consent !== 'none' || losses.length > 0 ? { losses, attemptsKept } : undefined,
    contents,
    writes: [...writes, ...upgrades, ...mends],
    absentIds,
  };
}
