import { index, uuid, type ExtraConfigColumn, type PgTableExtraConfigValue } from 'drizzle-orm/pg-core';
import { checkOneScope } from './columns';
import { debts } from './schema/debts';
import { teams } from './schema/teams';
import { users } from './schema/users';

/** The columns of a record that can belong to a team, a debt or a user. */
export function createScopeColumns() {
  return {
    teamId: uuid().references(() => teams.id),
    debtId: uuid().references(() => debts.id),
    userId: uuid().references(() => users.id),
  };
}

export function createScopeConstraints({
  teamId,
  debtId,
  userId,
}: Record<'teamId' | 'debtId' | 'userId', ExtraConfigColumn>): PgTableExtraConfigValue[] {
  return [index().on(teamId), index().on(debtId), index().on(userId), checkOneScope(teamId, debtId, userId)];
}
