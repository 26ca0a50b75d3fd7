import type { KeyValueStorage } from '../../src/storage/keyValueStorage';

/** Stands in for AsyncStorage, and fails when told to. As on the web, each key is written by itself. */
export class MemoryStorage implements KeyValueStorage {
  /** What is on the disk, and so what the next launch finds. */
  readonly entries: Map<string, string>;
  /** How many of the next reads fail: 1 fails one opening, and `Infinity` fails Repair too. */
  failingReads = 0;
  /** Keys that cannot be read until they are written again. */
  readonly unreadableKeys = new Set<string>();
  /** A `refused` write changes nothing; an `unconfirmed` one lands and still reports an error. */
  writeFault: 'refused' | 'unconfirmed' | undefined;
  /** In characters of keys and values, as a browser counts its quota. */
  capacity = Infinity;
  /** Called after each key is written or removed: the moments at which a kill can leave the storage. */
  afterWrite: (key: string) => void = () => {};
  private hanging: Promise<void> | undefined;

  constructor(entries: Iterable<readonly [string, string]> = []) {
    this.entries = new Map(entries);
  }

  get size(): number {
    return Array.from(this.entries).reduce((sum, [key, value]) => sum + key.length + value.length, 0);
  }

  /** The app's process starts anew. */
  restart(): void {}

  /** No call is answered until the function that this returns is called. */
  hang(): () => void {
    let answer = (): void => {};
    this.hanging = new Promise((resolve) => (answer = resolve));
    return answer;
  }

  async getAllKeys(): Promise<string[]> {
    await this.checkRead([]);
    return Array.from(this.entries.keys());
  }

  async getItem(key: string): Promise<string | null> {
    await this.checkRead([key]);
    return this.entries.get(key) ?? null;
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    await this.checkRead(keys);
    return keys.map((key) => [key, this.entries.get(key) ?? null]);
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.hanging;
    if (!this.hasRoomFor(key, value)) throw new Error('The storage is full');
    this.write(key, () => this.entries.set(key, value));
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    await this.hanging;
    for (const key of keys) if (this.entries.has(key)) this.write(key, () => this.entries.delete(key));
  }

  protected hasRoomFor(key: string, value: string): boolean {
    const growth = value.length - (this.entries.get(key)?.length ?? -key.length);
    return this.capacity === Infinity || growth <= 0 || this.size + growth <= this.capacity;
  }

  protected async checkRead(keys: readonly string[]): Promise<void> {
    await this.hanging;
    if (keys.some((key) => this.unreadableKeys.has(key))) throw new Error('The value cannot be read');
    if (this.failingReads === 0) return;
    this.failingReads--;
    throw new Error('The storage cannot be read');
  }

  private write(key: string, change: () => void): void {
    if (this.writeFault === 'refused') throw new Error('The storage cannot be written');
    change();
    this.unreadableKeys.delete(key);
    this.afterWrite(key);
    if (this.writeFault === 'unconfirmed') throw new Error('The write was not confirmed');
  }
}
