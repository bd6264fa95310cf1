import type { z } from 'zod';
import { accountRecords } from '@/core/accounts/records';
import { activityRecords } from '@/core/activity/records';
import { attachmentRecords } from '@/core/attachments/records';
import { businessRecords } from '@/core/business/records';
import { categoryRecords } from '@/core/categories/records';
import { debtRecords } from '@/core/debts/records';
import { expenseRecords } from '@/core/expenses/records';
import { goalRecords } from '@/core/goals/records';
import { importRecords } from '@/core/imports/records';
import { investmentRecords } from '@/core/investments/records';
import { notificationRecords } from '@/core/notifications/records';
import { recurrenceRecords } from '@/core/recurrences/records';
import { settlementRecords } from '@/core/settlements/records';
import { taskRecords } from '@/core/tasks/records';
import { teamRecords } from '@/core/teams/records';
import { userRecords } from '@/core/users/records';
import type { RecordDefinition, Scope } from './definition';
import type { BaseRecord } from './fields';

const definitions = {
  ...userRecords,
  ...teamRecords,
  ...categoryRecords,
  ...expenseRecords,
  ...settlementRecords,
  ...recurrenceRecords,
  ...accountRecords,
  ...investmentRecords,
  ...importRecords,
  ...businessRecords,
  ...taskRecords,
  ...goalRecords,
  ...debtRecords,
  ...attachmentRecords,
  ...activityRecords,
  ...notificationRecords,
};
type Definitions = typeof definitions;

export type RecordType = keyof Definitions;
type RecordByType = { [Type in RecordType]: z.infer<Definitions[Type]['schema']> };
type IndexByType = { [Type in RecordType]: Definitions[Type]['indexes'][number] };
export type RecordOf<Type extends RecordType> = RecordByType[Type];
export type IndexOf<Type extends RecordType> = IndexByType[Type];
export type AnyRecord = RecordOf<RecordType>;
/** A record without the metadata that insertion adds. */
export type NewRecord<Type extends RecordType> = Omit<RecordOf<Type>, keyof BaseRecord> & { id: string };

/** The new state of one record. `record` is null if it is deleted or no longer visible. */
export interface RecordChange {
  type: RecordType;
  id: string;
  record: AnyRecord | null;
}

export function isRecordType(name: string): name is RecordType {
  return Object.hasOwn(definitions, name);
}

export const RECORD_TYPES: readonly RecordType[] = Object.keys(definitions).filter(isRecordType);

const definitionsByType: { [Type in RecordType]: RecordDefinition<RecordOf<Type>, IndexOf<Type>> } = definitions;

export function getRecordDefinition<Type extends RecordType>(
  type: Type
): RecordDefinition<RecordOf<Type>, IndexOf<Type>> {
  return definitionsByType[type];
}

export function getRecordScope<Type extends RecordType>(type: Type, record: RecordOf<Type>): Scope {
  return getRecordDefinition(type).getScope(record);
}

export function getRecordKey(type: RecordType, id: string): string {
  return `${type}:${id}`;
}
