import { RecordSet } from './recordSet';

type Index<Value extends { id: string }> = Map<unknown, RecordSet<Value>>;

function getOrCreateSet<Value extends { id: string }>(index: Index<Value>, key: unknown): RecordSet<Value> {
  let recordSet = index.get(key);
  if (!recordSet) {
    recordSet = new RecordSet();
    index.set(key, recordSet);
  }
  return recordSet;
}

function getIndexKey(record: Record<string, unknown> | null, field: string): unknown {
  return record && record[field];
}

/** The records of one type. Each index is built on first use and maintained from then on. */
export class MemoryTable<Value extends { id: string }> {
  /** Incremented by every write. */
  revision = 0;
  private readonly recordsById = new Map<string, Value>();
  private listSnapshot: readonly Value[] | null = null;
  private readonly indexes = new Map<string, Index<Value>>();

  getRecord(id: string): Value | undefined {
    return this.recordsById.get(id);
  }

  listRecords(): readonly Value[] {
    this.listSnapshot ??= Array.from(this.recordsById.values());
    return this.listSnapshot;
  }

  setRecord(id: string, record: Value | null): void {
    const previous = this.recordsById.get(id) ?? null;
    if (previous === record) return;
    this.revision += 1;
    this.listSnapshot = null;
    if (record) this.recordsById.set(id, record);
    else this.recordsById.delete(id);

    for (const [field, index] of this.indexes) {
      const previousKey = getIndexKey(previous, field);
      const key = getIndexKey(record, field);
      if (previousKey !== null && previousKey !== key) index.get(previousKey)?.replaceRecord(previous, null);
      if (key !== null) getOrCreateSet(index, key).replaceRecord(previousKey === key ? previous : null, record);
    }
  }

  selectRecords(field: string, value: string): RecordSet<Value> {
    let index = this.indexes.get(field);
    if (!index) {
      index = new Map();
      this.indexes.set(field, index);
      for (const record of this.listRecords()) {
        const key = getIndexKey(record, field);
        if (key !== null) getOrCreateSet(index, key).replaceRecord(null, record);
      }
    }
    return getOrCreateSet(index, value);
  }
}
