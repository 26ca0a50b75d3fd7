import * as v from 'valibot';

import { PART_NAMES, partNamed } from '../training/parts';
import { nameIn, SET_ASIDE_KEY } from './keys';
import type { Contents, WritableStorage, Write } from './keyValueStorage';
import { AnyFields, AnyList, parseStored } from './parseStored';

/** A key that cannot be read is never written. What is saved meanwhile goes beside it, under this suffix. */
const BESIDE = '~';

export const unreadKeys = (contents: Contents): string[] =>
  Array.from(contents.keys())
    .filter((key) => contents.get(key) === null)
    .sort();

/** The unread keys that the player has chosen to go on without. */
export const readSetAside = (contents: Contents): string[] =>
  parseStored(v.array(v.string()), contents.get(SET_ASIDE_KEY)) ?? [];

export const setAsideWrite = (keys: readonly string[]): Write => [
  SET_ASIDE_KEY,
  keys.length > 0 ? JSON.stringify(keys) : undefined,
];

/** The storage with each unread key replaced by the one beside it. */
export function avoiding(storage: WritableStorage, isUnread: (key: string) => boolean): WritableStorage {
  const inUse = (key: string): string => (isUnread(key) ? inUse(key + BESIDE) : key);
  return {
    getAllKeys: async () => (await storage.getAllKeys()).filter((key) => !isBesideUnread(key, isUnread)),
    getItem: (key) => storage.getItem(inUse(key)),
    setItem: (key, value) => storage.setItem(inUse(key), value),
    multiRemove: (keys) => storage.multiRemove(Array.from(new Set([...keys, ...keys.map(inUse)]))),
  };
}

const originalOf = (key: string): string => key.slice(0, -BESIDE.length);

const isBesideUnread = (key: string, isUnread: (key: string) => boolean): boolean =>
  key.endsWith(BESIDE) && isUnread(originalOf(key));

/** The contents as they look through `avoiding`. */
export function contentsInUse(stored: Contents): Contents {
  const contents = new Map(stored);
  for (const key of Array.from(stored.keys()).sort().reverse()) {
    if (!isBesideUnread(key, (each) => stored.get(each) === null)) continue;
    contents.set(originalOf(key), contents.get(key) ?? null);
    contents.delete(key);
  }
  return contents;
}

/** Lists are joined, and an object takes the fields that were changed meanwhile. */
function join(key: string, older: string | null | undefined, newer: string): string {
  const [olderItems, newerItems] = [older, newer].map((text) => parseStored(AnyList, text));
  if (olderItems && newerItems) {
    return `[${Array.from(new Set([...newerItems, ...olderItems].map((item) => JSON.stringify(item))))}]`;
  }
  const [olderFields, newerFields] = [older, newer].map((text) => parseStored(AnyFields, text));
  if (!olderFields || !newerFields) return newer;
  // Details with another date are those of a stand-in for the profile.
  if (olderFields.createdAt !== newerFields.createdAt) return JSON.stringify(olderFields);
  const name = PART_NAMES.find((each) => each === nameIn(key));
  const initial: Record<string, unknown> = Object.assign({}, name && partNamed(name).initial);
  const changed = Object.entries(newerFields).filter(([field, value]) => value !== initial[field]);
  return JSON.stringify({ ...olderFields, ...Object.fromEntries(changed) });
}

/** For each key that reads again, takes in what was saved beside it. */
export function rejoiningWrites(contents: Contents): Write[] {
  return Array.from(contents).flatMap(([beside, text]): Write[] => {
    if (!beside.endsWith(BESIDE) || text === null) return [];
    const key = originalOf(beside);
    return [
      [key, join(key, contents.get(key), text)],
      [beside, undefined],
    ];
  });
}
