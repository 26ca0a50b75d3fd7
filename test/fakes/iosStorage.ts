import { MemoryStorage } from './memoryStorage';

const LONGEST_INLINE = 1024;
const IN_FILE = null;

/**
 * Behaves as RNCAsyncStorage.mm does. Short values live in a manifest that is held in memory and written whole;
 * each longer one is a file behind a cache. A failed read takes the key out of the manifest, and a failed write
 * stays in the manifest or the cache. With the `unconfirmed` fault, files are written and the manifest is not.
 */
export class IosStorage extends MemoryStorage {
  private manifest = new Map<string, string | typeof IN_FILE>();
  private manifestOnDisk = new Map(this.manifest);
  private files = new Map<string, string>();
  private cache = new Map<string, string>();

  override restart(): void {
    const stored = Array.from(this.entries);
    this.files = new Map(stored.filter(([, value]) => value.length > LONGEST_INLINE));
    this.manifest = new Map(stored.map(([key, value]) => [key, this.files.has(key) ? IN_FILE : value]));
    this.manifestOnDisk = new Map(this.manifest);
    this.cache.clear();
  }

  override async getAllKeys(): Promise<string[]> {
    await this.checkRead([]);
    return Array.from(this.manifest.keys());
  }

  override async getItem(key: string): Promise<string | null> {
    return (await this.multiGet([key]))[0][1] || null;
  }

  override async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    await this.checkRead([]);
    const failed = keys.filter((key) => this.manifest.get(key) === IN_FILE && this.unreadableKeys.has(key));
    failed.forEach((key) => this.manifest.delete(key));
    if (failed.length > 0) throw new Error('Failed to read storage file.');
    return keys.map((key) => {
      const value = this.manifest.get(key);
      return [key, (value === IN_FILE ? (this.cache.get(key) ?? this.files.get(key)) : value) ?? null];
    });
  }

  override async setItem(key: string, value: string): Promise<void> {
    const fits = this.hasRoomFor(key, value);
    if (value.length <= LONGEST_INLINE) {
      this.deleteFile(key);
      this.manifest.set(key, value);
      return this.writeManifest(key, fits);
    }
    this.cache.set(key, value);
    if (!fits || this.writeFault === 'refused') throw new Error('Failed to write value.');
    this.files.set(key, value);
    this.unreadableKeys.delete(key);
    this.reachDisk(key);
    if (this.manifest.get(key) === IN_FILE) return;
    this.manifest.set(key, IN_FILE);
    this.writeManifest(key);
  }

  override async multiRemove(keys: readonly string[]): Promise<void> {
    keys.forEach((key) => this.deleteFile(key));
    const removed = keys.filter((key) => this.manifest.delete(key));
    if (removed.length > 0) this.writeManifest(removed[0]);
  }

  private deleteFile(key: string): void {
    if (this.manifest.get(key) !== IN_FILE) return;
    this.files.delete(key);
    this.cache.delete(key);
    this.reachDisk(key);
  }

  private writeManifest(key: string, fits = true): void {
    if (!fits || this.writeFault) throw new Error('Failed to write manifest file.');
    this.manifestOnDisk = new Map(this.manifest);
    this.reachDisk(key);
  }

  private reachDisk(changedKey: string): void {
    this.entries.clear();
    this.manifestOnDisk.forEach((inline, key) => {
      const value = inline ?? this.files.get(key);
      if (value !== undefined) this.entries.set(key, value);
    });
    this.afterWrite(changedKey);
  }
}
