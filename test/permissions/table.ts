import { accountRows } from './rows/accounts';
import { attachmentRows } from './rows/attachments';
import { businessRows } from './rows/business';
import { debtRows } from './rows/debts';
import { expenseRows } from './rows/expenses';
import { goalRows } from './rows/goals';
import { importRows } from './rows/imports';
import { investmentRows } from './rows/investments';
import { recurrenceRows } from './rows/recurrences';
import { settlementRows } from './rows/settlements';
import { syncRows } from './rows/sync';
import { taskRows } from './rows/tasks';
import { teamRows } from './rows/teams';
import { userRows } from './rows/users';

export interface PermissionRow {
  /** A command type, or a route such as `POST /invites`. */
  operation: string;
  /** Distinguishes the rows of one operation. */
  variant?: string;
  /** Every other role must be refused. */
  allowed: string[];
  /** Roles that are refused with a 409 and a reason, because of the record's state rather than their access. */
  conflicting?: string[];
  /**
   * Creates the records that the call needs and returns a valid input: the command's, or `{params, query, body, form}`
   * for a route. `fixture` holds the test `server` and the user of each role.
   */
  buildInput(fixture): unknown;
  /** Set if a successful call ends a session or changes a password, so that the next row needs new users. */
  changesCredentials?: boolean;
  /** The bad-input tests take the first row of each operation, and any later one that sets this. */
  hasDistinctInput?: boolean;
}

export const ROWS_BY_FEATURE: Record<string, PermissionRow[]> = {
  users: userRows,
  sync: syncRows,
  teams: teamRows,
  expenses: expenseRows,
  settlements: settlementRows,
  recurrences: recurrenceRows,
  attachments: attachmentRows,
  accounts: accountRows,
  investments: investmentRows,
  imports: importRows,
  business: businessRows,
  tasks: taskRows,
  goals: goalRows,
  debts: debtRows,
};

/** Returns `[title, row]` pairs for `test.each`. */
export function toTestCases(rows: PermissionRow[]): [string, PermissionRow][] {
  return rows.map((row) => [row.variant ? `${row.operation} (${row.variant})` : row.operation, row]);
}

/** Returns `[feature, rows]` pairs for `describe.each`, without the rows that no role may call. */
export function listCallableRows(isIncluded = (_operation: string) => true): [string, PermissionRow[]][] {
  return Object.entries(ROWS_BY_FEATURE)
    .map(([feature, rows]) => [feature, rows.filter((row) => row.allowed.length > 0 && isIncluded(row.operation))])
    .filter(([, rows]) => rows.length > 0);
}

export function selectDistinctInputRows(rows: PermissionRow[]): PermissionRow[] {
  return rows.filter(
    (row) => row.hasDistinctInput || row === rows.find(({ operation }) => operation === row.operation)
  );
}
