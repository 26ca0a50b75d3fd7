import type { Contents, WritableStorage } from './keyValueStorage';

const APP_PREFIX = 'remate:';
const PROFILE_KEY = /^remate:profile:([^:]+):([^:]*)/;

export const DEVICE_KEY = `${APP_PREFIX}device`;
export const REPORT_KEY = `${APP_PREFIX}report`;
export const SET_ASIDE_KEY = `${APP_PREFIX}setAside`;
export const RESERVE_KEY = `${APP_PREFIX}reserve`;
export const SCRATCH_KEY = `${APP_PREFIX}scratch`;

/** More than any device can hold. It keeps a damaged number from sending Repair through endless pages. */
export const MAX_PAGES = 10_000;

export const profileKey = (profileId: string, name: string): string =>
  `${APP_PREFIX}profile:${profileId}:${name}`;

export const pageKey = (profileId: string, log: string, number: number): string =>
  profileKey(profileId, `${log}:${number}`);

export const ownerOf = (key: string): string | undefined => PROFILE_KEY.exec(key)?.[1];

/** Without a page's number. */
export const nameIn = (key: string): string | undefined => PROFILE_KEY.exec(key)?.[2];

export function keysByOwner(contents: Contents): Map<string, string[]> {
  const byOwner = new Map<string, string[]>();
  for (const key of Array.from(contents.keys()).sort()) {
    const owner = ownerOf(key);
    if (owner === undefined) continue;
    if (!byOwner.has(owner)) byOwner.set(owner, []);
    byOwner.get(owner)?.push(key);
  }
  return byOwner;
}

export function pageNumbers(contents: Contents, profileId: string, log: string): number[] {
  const prefix = `${profileKey(profileId, log)}:`;
  return Array.from(contents.keys())
    .filter((key) => key.startsWith(prefix))
    .map((key) => Number(key.slice(prefix.length)))
    .filter((number) => Number.isInteger(number) && number >= 0 && number < MAX_PAGES);
}

/** In a browser, other pages of the same origin share the storage. */
export async function ownKeys(storage: WritableStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(APP_PREFIX));
}
