import { MemoryDatabase } from './memoryDatabase';
import type { RecordReader } from './reader';
import {
  getRecordKey,
  type AnyRecord,
  type IndexOf,
  type RecordChange,
  type RecordOf,
  type RecordType,
} from './registry';

export interface StagedChange extends RecordChange {
  /** The record in the underlying reader, or null for an insert. */
  previous: AnyRecord | null;
}

/** Writes buffered over a reader. Reads include them, and discarding the set rolls them back. */
export class ChangeSet implements RecordReader {
  private readonly changesByKey = new Map<string, StagedChange>();
  private readonly staged = new MemoryDatabase();

  constructor(private readonly source: RecordReader) {}

  async get<Type extends RecordType>(type: Type, id: string): Promise<RecordOf<Type> | undefined> {
    return (await this.getMany(type, [id]))[0];
  }

  async getMany<Type extends RecordType>(type: Type, ids: readonly string[]): Promise<readonly RecordOf<Type>[]> {
    const unchangedIds = ids.filter((id) => !this.isChanged(type, id));
    const stored = await this.source.getMany(type, unchangedIds);
    return unchangedIds.length === ids.length ? stored : stored.concat(await this.staged.reader.getMany(type, ids));
  }

  async list<Type extends RecordType>(
    type: Type,
    field: IndexOf<Type>,
    value: string
  ): Promise<readonly RecordOf<Type>[]> {
    const stored = await this.source.list(type, field, value);
    return stored.filter(({ id }) => !this.isChanged(type, id)).concat(this.staged.view.list(type, field, value));
  }

  async listIds<Type extends RecordType>(
    type: Type,
    field: IndexOf<Type>,
    value: string,
    limit: number
  ): Promise<string[]> {
    // Each staged change can hide one stored id.
    const storedIds = await this.source.listIds(type, field, value, limit + this.changesByKey.size);
    const stagedIds = await this.staged.reader.listIds(type, field, value, limit);
    return storedIds
      .filter((id) => !this.isChanged(type, id))
      .concat(stagedIds)
      .slice(0, limit);
  }

  async hasAny<Type extends RecordType>(type: Type, field: IndexOf<Type>, value: string): Promise<boolean> {
    return (await this.listIds(type, field, value, 1)).length > 0;
  }

  stageChanges(changes: readonly StagedChange[]): void {
    for (const change of changes) {
      const key = getRecordKey(change.type, change.id);
      const earlier = this.changesByKey.get(key);
      this.changesByKey.set(key, earlier ? { ...change, previous: earlier.previous } : change);
    }
    this.staged.applyChanges(changes);
  }

  /** Returns one change per record, in order of first write. */
  listChanges(): StagedChange[] {
    return Array.from(this.changesByKey.values()).filter(({ previous, record }) => previous !== record);
  }

  private isChanged(type: RecordType, id: string): boolean {
    return this.changesByKey.has(getRecordKey(type, id));
  }
}
