import { DEVICE_KEY, ownKeys } from './keys';
import type { Contents, KeyValueStorage } from './keyValueStorage';

const RETRIES = 3;

export async function readEverything(storage: KeyValueStorage): Promise<Contents> {
  const keys = await ownKeys(storage);
  return new Map(keys.length > 0 ? await storage.multiGet(keys) : []);
}

/**
 * Reads key by key, for Repair. It gives a key up only when that key keeps failing while another still reads,
 * and rejects when the storage as a whole is failing, since then nothing is known to be lost.
 */
export async function readWhatIsReadable(storage: KeyValueStorage): Promise<Contents> {
  const keys = await ownKeys(storage);
  const contents = new Map<string, string | null>(keys.map((key) => [key, null]));
  const unread = new Set(keys);
  for (let round = 0; round <= RETRIES && unread.size > 0; round++) {
    for (const key of Array.from(unread)) {
      const text = await storage.getItem(key).catch(() => undefined);
      if (text === undefined) continue;
      contents.set(key, text);
      unread.delete(key);
    }
    const witness = keys.find((key) => !unread.has(key)) ?? keys.find((key) => key !== DEVICE_KEY);
    if (witness && unread.size > 0) await storage.getItem(witness);
  }
  return contents;
}
