/** AsyncStorage in memory. A write that would exceed `capacity` characters fails, as on a full device. */
export class MemoryStorage {
  items = new Map<string, string>();
  capacity = Infinity;

  async getItem(key) {
    return this.items.get(key) ?? null;
  }

  async setItem(key, value) {
    if (
      this.capacity < Infinity &&
      this.getUsedLength() - (this.items.get(key)?.length ?? 0) + value.length > this.capacity
    ) {
      throw new Error(`storage capacity of ${this.capacity} exceeded`);
    }
    this.items.set(key, value);
  }

  async getAllKeys() {
    return [...this.items.keys()];
  }

  async multiRemove(keys) {
    for (const key of keys) this.items.delete(key);
  }

  getUsedLength() {
    return [...this.items.values()].reduce((sum, value) => sum + value.length, 0);
  }
}
