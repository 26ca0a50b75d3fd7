import { RESERVE_KEY } from './keys';
import type { WritableStorage } from './keyValueStorage';

/** In characters: about 700 attempts. */
const RESERVE_LENGTH = 64_000;

/** Room that is taken while there is some, and given up when a write fails. Neither promise rejects. */
export interface Reserve {
  /** False when there is no room for it. */
  hold(): Promise<boolean>;
  giveUp(): Promise<void>;
}

export function createReserve(storage: WritableStorage): Reserve {
  let isHeld: boolean | undefined;
  return {
    async hold() {
      try {
        isHeld ??= (await storage.getAllKeys()).includes(RESERVE_KEY);
        if (!isHeld) await storage.setItem(RESERVE_KEY, '0'.repeat(RESERVE_LENGTH));
        return (isHeld = true);
      } catch {
        return false;
      }
    },

    async giveUp() {
      isHeld = false;
      // If this fails too, the write that follows says so.
      await storage.multiRemove([RESERVE_KEY]).catch(() => {});
    },
  };
}
