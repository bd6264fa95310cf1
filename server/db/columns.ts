import { getTableName, sql } from 'drizzle-orm';
import {
  bigint,
  char,
  check,
  integer,
  jsonb,
  uuid,
  type CheckBuilder,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import snakeCase from 'lodash/snakeCase';
import { LIMITS } from '@/core/limits';

// Column builders follow Drizzle's convention of being named after the column type.

/** Integer minor units. */
export const amount = () => bigint({ mode: 'number' });
export const epochMilliseconds = () => bigint({ mode: 'number' });
export const currencyCode = () => char({ length: 3 });

export function createBaseColumns() {
  return {
    id: uuid().primaryKey(),
    createdAt: epochMilliseconds().notNull(),
    version: integer().notNull(),
    stamps: jsonb().notNull(),
  };
}

const getCheckName = (column: ExtraConfigColumn): string =>
  `${getTableName(column.table)}_${snakeCase(column.name)}_check`;

export function checkEnum(column: ExtraConfigColumn, schema: { options: readonly string[] }): CheckBuilder {
  return check(
    getCheckName(column),
    sql`${column} in (${sql.raw(schema.options.map((option) => `'${option}'`).join(', '))})`
  );
}

export function checkRange(column: ExtraConfigColumn, min: number, max: number): CheckBuilder {
  return check(getCheckName(column), sql`${column} between ${sql.raw(`${min} and ${max}`)}`);
}

export function checkPositiveAmount(column: ExtraConfigColumn): CheckBuilder {
  return checkRange(column, 1, LIMITS.amountMinorUnits);
}

/** Requires exactly one of the scope columns to be set. */
export function checkOneScope(first: ExtraConfigColumn, ...others: ExtraConfigColumn[]): CheckBuilder {
  return check(
    `${getTableName(first.table)}_scope_check`,
    sql`num_nonnulls(${sql.join([first, ...others], sql`, `)}) = 1`
  );
}
