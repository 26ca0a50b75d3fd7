import { ownKeys, RESERVE_KEY } from './keys';
import type { Contents, KeyValueStorage } from './keyValueStorage';

export interface Reading {
  readonly contents: Contents;
  /** Some read failed, even if a second try succeeded. */
  readonly faltered: boolean;
}

/** The reader rejects when the storage as a whole is failing. */
export function createReader(storage: KeyValueStorage): () => Promise<Reading> {
  /** Once a read of a key has failed, iOS neither lists it nor reports an error for it until the next launch. */
  let unread: readonly string[] = [];

  async function readKeyByKey(keys: readonly string[]): Promise<Contents> {
    const contents = new Map<string, string | null>();
    for (const key of keys) {
      // On a phone `getItem` gives null for an empty text too.
      const [[, text]] = await storage.multiGet([key]).catch(() => [[key, null]]);
      contents.set(key, text);
    }
    unread = keys.filter((key) => contents.get(key) === null);
    if (unread.length > 1 && unread.length === keys.length) throw new Error('No key can be read');
    return contents;
  }

  return async () => {
    const listed = (await ownKeys(storage)).filter((key) => key !== RESERVE_KEY);
    const keys = Array.from(new Set([...listed, ...unread]));
    if (keys.length === 0) return { contents: new Map(), faltered: false };
    const pairs = unread.length === 0 && (await storage.multiGet(keys).catch(() => undefined));
    if (!pairs) return { contents: await readKeyByKey(keys), faltered: true };
    return { contents: new Map(pairs.filter(([, text]) => text !== null)), faltered: false };
  };
}
