import type { CommandContext } from '@/core/commands/context';
import { DAY_MS } from '@/core/dates';
import type { Queryable } from '@/server/db/client';

/** How far back a run looks for unsent task and debt reminders. It bounds the rows that a run scans. */
export const LOOKBACK_MS = 30 * DAY_MS;

/** A record that may need a reminder, found by a query that takes no lock. */
export interface ReminderCandidate {
  targetId: string;
  /** The user whom the write transaction runs as. */
  actorId: string;
  /** The id of the record's scope. */
  scopeId: string;
  /** Returns true if the reminder is known not to be due yet, which saves the transaction. */
  isEarly?: () => boolean;
  /** Reads the record again under the scope's lock, and notifies if the reminder is due and unsent. */
  sendIfDue: (context: CommandContext, transaction: Queryable) => Promise<void>;
}
