import type { Accumulator } from './projections';

interface AccumulatorFactory<Value, Result> {
  createAccumulator(records: readonly Value[]): Accumulator<Value, Result>;
}

/** The records that share one value of an index. Snapshots keep their identity until one of the records changes. */
export class RecordSet<Value extends { id: string }> {
  /** An array until the first update or removal, because filling a map would dominate the start-up time. */
  private records: Value[] | Map<string, Value> = [];
  private listSnapshot: readonly Value[] | null = null;
  private readonly projections = new Map<object, { accumulator: Accumulator<Value, unknown>; snapshot: unknown }>();

  /** Inserts if `previous` is null, and removes if `record` is null. */
  replaceRecord(previous: Value | null, record: Value | null): void {
    if (previous && Array.isArray(this.records)) this.records = new Map(this.records.map((value) => [value.id, value]));

    if (record && Array.isArray(this.records)) this.records.push(record);
    else if (this.records instanceof Map) {
      if (record) this.records.set(record.id, record);
      else if (previous) this.records.delete(previous.id);
    }

    this.listSnapshot = null;
    if (this.projections.size > 0) this.updateProjections(previous, record);
  }

  listRecords(): readonly Value[] {
    this.listSnapshot ??= Array.isArray(this.records) ? this.records.slice() : Array.from(this.records.values());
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

  private updateProjections(previous: Value | null, record: Value | null): void {
    for (const projection of this.projections.values()) {
      if (previous) projection.accumulator.remove(previous);
      if (record) projection.accumulator.add(record);
      projection.snapshot = null;
    }
  }
}
