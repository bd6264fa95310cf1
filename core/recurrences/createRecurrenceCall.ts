import type { CommandCall } from '@/core/commands/registry';
import type { Frequency } from './records';

/** Returns the call that repeats the entry created by `firstCall`. Run it after `firstCall`. */
export function createRecurrenceCall(id: string, frequency: Frequency, firstCall: CommandCall): CommandCall {
  const { type, input } = firstCall;
  if (type !== 'expense.create' && type !== 'transaction.create' && type !== 'transfer.create') {
    throw new Error(`firstCall must create an expense, a transaction or a transfer, received ${type}`);
  }
  const entryType = type === 'expense.create' ? 'expense' : 'transaction';
  return { type: 'recurrence.create', input: { id, frequency, entryType, entryId: input.id } };
}
