/** The part of AsyncStorage that Remate uses. Only a write of a single key is taken to be atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** What saving needs of it. */
export type WritableStorage = Omit<KeyValueStorage, 'multiGet'>;

/** Undefined removes the key. */
export type Write = readonly [key: string, value: string | undefined];

/** The text under each key; null where a key exists and cannot be read. */
export type Contents = ReadonlyMap<string, string | null>;

export async function writeInOrder(storage: WritableStorage, writes: readonly Write[]): Promise<void> {
  for (const [key, value] of writes) {
    await (value === undefined ? storage.multiRemove([key]) : storage.setItem(key, value));
  }
}

export function afterWrites(contents: Contents, writes: readonly Write[]): Contents {
  const after = new Map(contents);
  for (const [key, value] of writes) {
    if (value === undefined) after.delete(key);
    else after.set(key, value);
  }
  return after;
}
