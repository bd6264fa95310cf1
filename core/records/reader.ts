import type { IndexOf, RecordOf, RecordType } from './registry';

/** What a command can read. Implemented on PostgreSQL and in memory. Lists have no defined order. */
export interface RecordReader {
  /** Omits ids that do not exist. */
  getMany<Type extends RecordType>(type: Type, ids: readonly string[]): Promise<readonly RecordOf<Type>[]>;
  list<Type extends RecordType>(type: Type, field: IndexOf<Type>, value: string): Promise<readonly RecordOf<Type>[]>;
  /** Returns at most `limit` ids, so that an existence check does not load a whole list. */
  listIds<Type extends RecordType>(type: Type, field: IndexOf<Type>, value: string, limit: number): Promise<string[]>;
}
