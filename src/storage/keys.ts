import type { KeyValueStorage } from './keyValueStorage';

const APP_PREFIX = 'remate:';
const PROFILE_KEY = /^remate:profile:([^:]+):/;

export const DEVICE_KEY = `${APP_PREFIX}device`;

/** More than any device can hold. It keeps a damaged number from sending Repair through endless pages. */
export const MAX_PAGES = 10_000;

export type LogName = 'attempts' | 'tests';
type Part = 'record' | 'spare' | 'settings' | 'bookmark' | LogName | `${LogName}:${number}`;

export function profileKey(profileId: string, part: Part): string {
  return `${APP_PREFIX}profile:${profileId}:${part}`;
}

export function ownerOf(key: string): string | undefined {
  return PROFILE_KEY.exec(key)?.[1];
}

export function pageNumbers(keys: readonly string[], profileId: string, log: LogName): number[] {
  const prefix = `${profileKey(profileId, log)}:`;
  return keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => Number(key.slice(prefix.length)))
    .filter((number) => Number.isInteger(number) && number < MAX_PAGES);
}

/** In a browser, other pages of the same origin share the storage. */
export async function ownKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(APP_PREFIX));
}
