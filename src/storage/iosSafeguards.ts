import { SCRATCH_KEY } from './keys';
import type { Contents, WritableStorage } from './keyValueStorage';

/** iOS keeps a longer value in a file of its own, and all the others in one list with the names of the keys. */
const LONGEST_LISTED = 1024;

interface SafeguardedStorage extends WritableStorage {
  /** Takes note of what was read at launch, and of which keys are about to be rewritten. */
  remember(contents: Contents, rewritten: readonly string[]): void;
}

const nextPageOf = (key: string): string => key.replace(/\d*$/, (number) => String(Number(number) + 1));

/** Undoes what AsyncStorage on iOS does after an error (RNCAsyncStorage.mm). It is harmless elsewhere. */
export function withIosSafeguards(storage: WritableStorage): SafeguardedStorage {
  const lastSeen = new Map<string, string>();
  const failedReads = new Set<string>();
  const failedWrites = new Set<string>();

  async function change(keys: readonly string[], write: () => Promise<void>): Promise<void> {
    const isRetry = keys.some((key) => failedWrites.has(key));
    keys.forEach((key) => failedWrites.add(key));
    await write();
    if (isRetry) {
      // If it was the list that failed to reach the disk, only a short value makes iOS write it again.
      await storage.setItem(SCRATCH_KEY, '0');
      await storage.multiRemove([SCRATCH_KEY]);
    }
    keys.forEach((key) => failedWrites.delete(key));
  }

  async function put(key: string, value: string): Promise<void> {
    // When a value shrinks into the list, its file is deleted before the list is written.
    const hasFile = (lastSeen.get(key)?.length ?? 0) > LONGEST_LISTED;
    const text = hasFile ? value.padStart(LONGEST_LISTED + 1) : value;
    await change([key], () => storage.setItem(key, text));
    lastSeen.set(key, text);
  }

  /** A failed read takes the key off the list, and the next write would make that final. */
  async function restoreHiddenKeys(): Promise<void> {
    for (const key of Array.from(failedReads)) {
      const text = lastSeen.get(key);
      if (text !== undefined && !(await storage.getAllKeys()).includes(key)) await put(key, text);
      failedReads.delete(key);
    }
  }

  return {
    remember(contents, rewritten) {
      contents.forEach((text, key) => {
        // Saving never reads a page that has another after it.
        const isReadAgain = rewritten.includes(key) || !contents.has(nextPageOf(key));
        if (text !== null && isReadAgain) lastSeen.set(key, text);
      });
    },

    async getAllKeys() {
      await restoreHiddenKeys();
      return storage.getAllKeys();
    },

    async getItem(key) {
      await restoreHiddenKeys();
      failedReads.add(key);
      const text = await storage.getItem(key);
      failedReads.delete(key);
      if (text === null) return null;
      // A value whose write failed is still read back, from memory.
      if (failedWrites.has(key)) await put(key, text);
      lastSeen.set(key, text);
      return text;
    },

    async setItem(key, value) {
      await restoreHiddenKeys();
      await put(key, value);
    },

    async multiRemove(keys) {
      await restoreHiddenKeys();
      await change(keys, () => storage.multiRemove(keys));
      keys.forEach((key) => lastSeen.delete(key));
    },
  };
}
