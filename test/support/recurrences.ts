import { randomUUID } from 'node:crypto';
import { createRecurrenceCall } from '@/core/recurrences/createRecurrenceCall';
import { postDueEntries } from '@/core/recurrences/posting';
import { buildExpense } from './groups';

/** Saves the entry of `firstCall`, makes it repeat, and returns the id of the recurrence. */
export async function addRecurrence(user, firstCall, frequency = 'monthly') {
  const recurrenceCall = createRecurrenceCall(randomUUID(), frequency, firstCall);
  for (const { type, input } of [firstCall, recurrenceCall]) await user.runCommand(type, input);
  return recurrenceCall.input.id;
}

export function addRepeatingExpense(user, group, { frequency, ...fields }) {
  const input = buildExpense(group, { amount: 90_000, note: 'Rent', ...fields });
  return addRecurrence(user, { type: 'expense.create', input }, frequency);
}

export function addRepeatingTransaction(user, { frequency, ...fields }) {
  const input = { id: randomUUID(), kind: 'expense', amount: 1_500, note: 'Streaming', ...fields };
  return addRecurrence(user, { type: 'transaction.create', input }, frequency);
}

export function addRepeatingTransfer(user, { frequency, ...fields }) {
  const input = { id: randomUUID(), amount: 20_000, note: 'Savings', ...fields };
  return addRecurrence(user, { type: 'transfer.create', input }, frequency);
}

/** Does on a `MemoryServer` what the job does for one recurrence on the date `today`. */
export function postUntil(server, owner, recurrenceId, today) {
  return server.runServerCommand(owner.id, (context) => postDueEntries(context, recurrenceId, today));
}

/** Returns the sorted dates of the records of `type` that belong to a recurrence, its first entry included. */
export function listEntryDates(view, type, recurrenceId) {
  const entries = view.listAll(type).filter((entry) => entry.recurrenceId === recurrenceId);
  return entries.map(({ date }) => date).sort();
}
