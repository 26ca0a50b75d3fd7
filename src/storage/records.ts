import type { Bookmarks } from '../training/bookmarks';
import type { Profile } from '../training/profile';
import type { Appearance, Settings } from '../training/settings';
import { DEVICE_KEY, type LogName, profileKey } from './keys';
import type { Write } from './keyValueStorage';
import { FORMAT } from './schemas';

/** Stands in for a profile's record while its other keys are being created or removed. */
export const ABSENT = '{"absent":true}';

export function deviceWrite(appearance: Appearance): Write {
  return [DEVICE_KEY, JSON.stringify({ format: FORMAT, appearance })];
}

export function absenceWrite(profileId: string): Write {
  return [profileKey(profileId, 'record'), ABSENT];
}

/** The spare copy lets Repair bring back the name and the starting rating, which nothing else holds. */
export function profileWrites({ id, ...record }: Profile): Write[] {
  const text = JSON.stringify(record);
  return [
    [profileKey(id, 'spare'), text],
    [profileKey(id, 'record'), text],
  ];
}

export function settingsWrite(profileId: string, settings: Settings): Write {
  return [profileKey(profileId, 'settings'), JSON.stringify(settings)];
}

export function bookmarkWrite(profileId: string, bookmarks: Bookmarks): Write {
  return [profileKey(profileId, 'bookmark'), JSON.stringify(bookmarks)];
}

export function pageCountWrite(profileId: string, log: LogName, pages: number): Write {
  return [profileKey(profileId, log), JSON.stringify({ pages })];
}
