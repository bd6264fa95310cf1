import type { z } from 'zod';
import type { BaseRecord } from './fields';

/** The unit of locking and of visibility. A record never moves to another scope. */
export interface Scope {
  kind: 'user' | 'team' | 'debt';
  id: string;
}

export interface FormerMember {
  id: string;
  removedAt: number;
}

export interface RecordDefinition<Value extends BaseRecord, Index extends string> {
  schema: z.ZodType<Value>;
  /** Fields that records can be listed by. Must include the scope field: `userId`, `teamId` or `debtId`. */
  indexes: readonly Index[];
  getScope: (record: Value) => Scope;
  /** Defaults to false. */
  isVisibleToFormerMember?: (record: Value, member: FormerMember) => boolean;
  /** If set, a device holds only this many of the newest records and fetches older ones on demand. */
  deviceLimit?: number;
}

export function defineRecord<Value extends BaseRecord, const Index extends keyof Value & string = never>(
  definition: RecordDefinition<Value, Index>
): RecordDefinition<Value, Index> {
  return definition;
}

export interface ScopeFields {
  teamId: string | null;
  debtId: string | null;
  userId: string | null;
}

/** Returns the scope named by the first non-null of `teamId`, `debtId` and `userId`. */
export function getScopeFromFields({ id, teamId, debtId, userId }: { id: string } & Partial<ScopeFields>): Scope {
  if (teamId) return { kind: 'team', id: teamId };
  if (debtId) return { kind: 'debt', id: debtId };
  if (userId) return { kind: 'user', id: userId };
  throw new Error(`record ${id} has no teamId, debtId or userId`);
}

export function toScopeFields({ kind, id }: Scope): ScopeFields {
  return {
    teamId: kind === 'team' ? id : null,
    debtId: kind === 'debt' ? id : null,
    userId: kind === 'user' ? id : null,
  };
}

export function wasCreatedBeforeRemoval(record: BaseRecord, member: FormerMember): boolean {
  return record.createdAt <= member.removedAt;
}
