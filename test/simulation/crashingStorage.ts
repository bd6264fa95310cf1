import type { KeyValueStorage } from '@/src/store/keyValueStorage';

export class CrashError extends Error {}

/** One process's access to `storage`. The process crashes on the first write beyond `remainingWriteCount`. */
export class CrashingStorage implements KeyValueStorage {
  remainingWriteCount = Infinity;
  hasCrashed = false;

  constructor(private readonly storage: KeyValueStorage) {}

  async getItem(key: string) {
    this.assertRunning();
    return this.storage.getItem(key);
  }

  async getAllKeys() {
    this.assertRunning();
    return this.storage.getAllKeys();
  }

  async setItem(key: string, value: string) {
    this.countWrite();
    await this.storage.setItem(key, value);
  }

  /** Not atomic, as in a browser. */
  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      this.countWrite();
      await this.storage.multiRemove([key]);
    }
  }

  assertRunning() {
    if (this.hasCrashed) throw new CrashError('the process has crashed');
  }

  private countWrite() {
    if (this.remainingWriteCount === 0) this.hasCrashed = true;
    this.assertRunning();
    this.remainingWriteCount -= 1;
  }
}
