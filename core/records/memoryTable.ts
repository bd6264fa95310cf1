import type { Accumulator } from './projections';

interface AccumulatorFactory<Value, Result> {
  createAccumulator(records: readonly Value[]): Accumulator<Value, Result>;
}

/** A set of records with cached snapshots, which keep their identity until a member of the set changes. */
export class RecordSet<Value extends { id: string }> {
  readonly recordsById = new Map<string, Value>();
  private listSnapshot: readonly Value[] | null = null;
  private readonly projections = new Map<object, { accumulator: Accumulator<Value, unknown>; snapshot: unknown }>();

  setRecord(id: string, record: Value | null): void {
    const previous = this.recordsById.get(id);
    if (record) this.recordsById.set(id, record);
    else this.recordsById.delete(id);
    this.listSnapshot = null;
    for (const projection of this.projections.values()) {
      if (previous) projection.accumulator.remove(previous);
      if (record) projection.accumulator.add(record);
      projection.snapshot = null;
    }
  }

  listRecords(): readonly Value[] {
    this.listSnapshot ??= Array.from(this.recordsById.values());
    return this.listSnapshot;
  }

  getProjection<Result>(factory: AccumulatorFactory<Value, Result>): Result {
    const projection = this.projections.get(factory) ?? {
      accumulator: factory.createAccumulator(this.listRecords()),
      snapshot: null,
    };
    this.projections.set(factory, projection);
    projection.snapshot ??= projection.accumulator.createSnapshot();
    // The map is keyed by factory, so the snapshot has that factory's result type.
    return projection.snapshot as Result;
  }
}

type Index<Value extends { id: string }> = Map<unknown, RecordSet<Value>>;

function getOrCreateSet<Value extends { id: string }>(index: Index<Value>, key: unknown): RecordSet<Value> {
  let recordSet = index.get(key);
  if (!recordSet) {
    recordSet = new RecordSet();
    index.set(key, recordSet);
  }
  return recordSet;
}

/** The records of one type. Each index is built on first use and maintained from then on. */
export class MemoryTable<Value extends { id: string }> {
  readonly allRecords = new RecordSet<Value>();
  /** Incremented by every write. */
  revision = 0;
  private readonly indexes = new Map<string, Index<Value>>();

  setRecord(id: string, record: Value | null): void {
    const previous = this.allRecords.recordsById.get(id) ?? null;
    if (previous === record) return;
    this.revision += 1;
    this.allRecords.setRecord(id, record);
    for (const [field, index] of this.indexes) {
      const previousKey: unknown = previous && Reflect.get(previous, field);
      const key: unknown = record && Reflect.get(record, field);
      if (previousKey !== null && previousKey !== key) index.get(previousKey)?.setRecord(id, null);
      if (key !== null) getOrCreateSet(index, key).setRecord(id, record);
    }
  }

  selectRecords(field: string, value: string): RecordSet<Value> {
    let index = this.indexes.get(field);
    if (!index) {
      index = new Map();
      this.indexes.set(field, index);
      for (const record of this.allRecords.listRecords()) {
        const key: unknown = Reflect.get(record, field);
        if (key !== null) getOrCreateSet(index, key).setRecord(record.id, record);
      }
    }
    return getOrCreateSet(index, value);
  }
}
