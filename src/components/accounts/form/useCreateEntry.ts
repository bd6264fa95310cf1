import { useState } from 'react';
import { createRecurrenceCall } from '@/core/recurrences/createRecurrenceCall';
import { useCommand } from '@/src/hooks/useCommand';
import { createId } from '@/src/utils/createId';
import { buildCreateCall, type TransactionDraft } from '@/src/validation/transactions';

/** Returns a function that saves a new transaction or transfer, and its recurrence if it repeats. */
export function useCreateEntry(): (draft: TransactionDraft) => Promise<void> {
  const { runCommands } = useCommand();
  // One id per sheet, so that repeated taps on Save cannot create two entries.
  const [id] = useState(createId);
  return (draft) => {
    const call = buildCreateCall(id, draft);
    return runCommands(draft.frequency ? [call, createRecurrenceCall(createId(), draft.frequency, call)] : [call]);
  };
}
