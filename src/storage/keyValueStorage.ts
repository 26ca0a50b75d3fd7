/** The part of AsyncStorage that Remate uses. Only a write of a single key is taken to be atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type Write = readonly [key: string, value: string];

/** The text under each key; null where a key exists and cannot be read. */
export type Contents = ReadonlyMap<string, string | null>;

export async function writeInOrder(storage: KeyValueStorage, writes: readonly Write[]): Promise<void> {
  for (const [key, value] of writes) await storage.setItem(key, value);
}
