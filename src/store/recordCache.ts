import { z } from 'zod';
import {
  getRecordKey,
  isRecordType,
  type AnyRecord,
  type RecordChange,
  type RecordType,
} from '@/core/records/registry';
import { decodeColumn, encodeColumn } from './columnCodec';
import { listKeys, removeKeys, type KeyValueStorage } from './keyValueStorage';

const FORMAT_VERSION = 1;
const MAX_SHARD_RECORD_COUNT = 500;
// Android cannot read an AsyncStorage value above 2 MB, and a character takes up to 3 bytes.
const MAX_SHARD_LENGTH = 250_000;

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  cursor: z.number(),
  epoch: z.string(),
  shards: z.array(z.object({ key: z.string(), type: z.string(), count: z.int(), checksum: z.int() })),
});

export interface SyncPosition {
  cursor: number;
  epoch: string;
}

interface Shard {
  type: RecordType;
  records: Map<string, AnyRecord>;
  /** Null while the shard has changes that are not stored. */
  stored: { key: string; checksum: number } | null;
}

/** 32-bit FNV-1a. It detects damage that still parses as JSON, such as a changed digit. */
function computeChecksum(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return hash;
}

/**
 * The server's records in device storage. A save writes only the changed shards, under new keys, and the manifest
 * last. An interrupted save therefore leaves the previous state intact. Calls must not overlap.
 */
export class RecordCache {
  private shards: Shard[] = [];
  private readonly shardByRecordKey = new Map<string, Shard>();
  private readonly lastShardByType = new Map<RecordType, Shard>();
  private readonly prefix: string;
  private readonly manifestKey: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    private readonly createId: () => string
  ) {
    this.prefix = `cache:${userId}:`;
    this.manifestKey = `${this.prefix}manifest`;
  }

  /** Returns null if nothing is stored or any part is damaged, in which case the caller pulls from the start. */
  async load(): Promise<{ position: SyncPosition; changes: RecordChange[] } | null> {
    try {
      const manifestText = await this.storage.getItem(this.manifestKey);
      if (manifestText === null) return null;
      const { cursor, epoch, shards } = manifestSchema.parse(JSON.parse(manifestText));
      for (const shard of await Promise.all(shards.map((entry) => this.readShard(entry)))) this.addShard(shard);
      const changes = this.shards.flatMap(({ type, records }) =>
        Array.from(records, ([id, record]) => ({ type, id, record }))
      );
      return { position: { cursor, epoch }, changes };
    } catch {
      return null;
    }
  }

  /** Forgets every record in memory. Storage is unchanged until the next save. */
  reset(): void {
    this.shards = [];
    this.shardByRecordKey.clear();
    this.lastShardByType.clear();
  }

  /** Throws if storage is full. The changes stay in memory, and a later save stores them. */
  async save(changes: readonly RecordChange[], position: SyncPosition): Promise<void> {
    for (const change of changes) this.applyChange(change);
    await this.forgetMissingShards();

    this.shards = this.shards.filter((shard) => shard.records.size > 0);
    this.lastShardByType.clear();
    for (const shard of this.shards) this.lastShardByType.set(shard.type, shard);
    // writeShard appends to this.shards when it splits one, and the loop reaches those too.
    for (const shard of this.shards) if (!shard.stored) await this.writeShard(shard);

    const shards = this.shards.map(({ type, records, stored }) => ({ type, count: records.size, ...stored }));
    await this.storage.setItem(
      this.manifestKey,
      JSON.stringify({ formatVersion: FORMAT_VERSION, ...position, shards })
    );

    const usedKeys = new Set([this.manifestKey, ...shards.map(({ key }) => key)]);
    await removeKeys(
      this.storage,
      (await listKeys(this.storage, this.prefix)).filter((key) => !usedKeys.has(key))
    );
  }

  /** Frees the cache's storage. The records stay in memory. */
  async clearStorage(): Promise<void> {
    for (const shard of this.shards) shard.stored = null;
    await removeKeys(this.storage, await listKeys(this.storage, this.prefix));
  }

  /** Another browser tab removes this tab's shards when it saves or drops its own. */
  private async forgetMissingShards(): Promise<void> {
    const storedKeys = new Set(await listKeys(this.storage, this.prefix));
    for (const shard of this.shards) if (shard.stored && !storedKeys.has(shard.stored.key)) shard.stored = null;
  }

  private applyChange({ type, id, record }: RecordChange): void {
    const recordKey = getRecordKey(type, id);
    const shard = this.shardByRecordKey.get(recordKey) ?? (record && this.getShardWithCapacity(type));
    if (!shard) return;
    shard.stored = null;
    if (record) {
      shard.records.set(id, record);
      this.shardByRecordKey.set(recordKey, shard);
    } else {
      shard.records.delete(id);
      this.shardByRecordKey.delete(recordKey);
    }
  }

  private getShardWithCapacity(type: RecordType): Shard {
    const lastShard = this.lastShardByType.get(type);
    if (lastShard && lastShard.records.size < MAX_SHARD_RECORD_COUNT) return lastShard;
    return this.addShard({ type, records: new Map(), stored: null });
  }

  private addShard(shard: Shard): Shard {
    this.shards.push(shard);
    this.lastShardByType.set(shard.type, shard);
    for (const id of shard.records.keys()) this.shardByRecordKey.set(getRecordKey(shard.type, id), shard);
    return shard;
  }

  private async readShard({
    key,
    type,
    count,
    checksum,
  }: z.infer<typeof manifestSchema>['shards'][number]): Promise<Shard> {
    const text = await this.storage.getItem(key);
    if (text === null || computeChecksum(text) !== checksum || !isRecordType(type))
      throw new Error(`cache shard ${key} does not match the manifest`);
    // The shard holds what writeShard stored: records that the server validated.
    const records = decodeColumn(JSON.parse(text), count) as AnyRecord[];
    return { type, records: new Map(records.map((record) => [record.id, record])), stored: { key, checksum } };
  }

  private async writeShard(shard: Shard): Promise<void> {
    const text = JSON.stringify(encodeColumn([...shard.records.values()]));
    if (text.length > MAX_SHARD_LENGTH && shard.records.size > 1) {
      const entries = [...shard.records];
      const middle = Math.ceil(entries.length / 2);
      shard.records = new Map(entries.slice(0, middle));
      this.addShard({ type: shard.type, records: new Map(entries.slice(middle)), stored: null });
      return this.writeShard(shard);
    }
    const key = this.prefix + this.createId();
    await this.storage.setItem(key, text);
    shard.stored = { key, checksum: computeChecksum(text) };
  }
}
