import { MemoryTable } from './memoryTable';
import type { Projection } from './projections';
import type { RecordReader } from './reader';
import type { AnyRecord, IndexOf, RecordChange, RecordOf, RecordType } from './registry';

/** Synchronous reads of the record types in `Readable`. A result keeps its identity until its records change. */
export interface RecordView<Readable extends RecordType = RecordType> {
  get: <Type extends Readable>(type: Type, id: string | null | undefined) => RecordOf<Type> | undefined;
  list: <Type extends Readable>(type: Type, field: IndexOf<Type>, value: string) => readonly RecordOf<Type>[];
  listAll: <Type extends Readable>(type: Type) => readonly RecordOf<Type>[];
  project: <Type extends Readable, Result>(projection: Projection<Type, Result>, value: string) => Result;
}

/** Indexed records in memory. A write costs time in proportion to the records written. */
export class MemoryDatabase {
  private readonly tables = new Map<RecordType, MemoryTable<AnyRecord>>();

  readonly view: RecordView = {
    get: (type, id) => (id ? this.getTable(type).getRecord(id) : undefined),
    list: (type, field, value) => this.getTable(type).selectRecords(field, value).listRecords(),
    listAll: (type) => this.getTable(type).listRecords(),
    project: (projection, value) =>
      this.getTable(projection.type).selectRecords(projection.field, value).getProjection(projection),
  };

  readonly reader: RecordReader = {
    getMany: async (type, ids) => ids.map((id) => this.view.get(type, id)).filter((record) => record !== undefined),
    list: async (type, field, value) => this.view.list(type, field, value),
    listIds: async (type, field, value, limit) =>
      this.view
        .list(type, field, value)
        .slice(0, limit)
        .map(({ id }) => id),
  };

  applyChanges(changes: Iterable<RecordChange>): void {
    for (const { type, id, record } of changes) this.getTable(type).setRecord(id, record);
  }

  getRevision(type: RecordType): number {
    return this.getTable(type).revision;
  }

  private getTable<Type extends RecordType>(type: Type): MemoryTable<RecordOf<Type>> {
    let table = this.tables.get(type);
    if (!table) {
      table = new MemoryTable();
      this.tables.set(type, table);
    }
    // The map is keyed by type, so the table holds only records of that type.
    return table as unknown as MemoryTable<RecordOf<Type>>;
  }
}
