import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createRecurrenceCall } from '@/core/recurrences/createRecurrenceCall';
import { useAccounts } from '@/src/hooks/useAccounts';
import { useCommand } from '@/src/hooks/useCommand';
import { showToast } from '@/src/hooks/useToast';
import { createId } from '@/src/utils/createId';
import { buildCreateCall, type TransactionDraft } from '@/src/validation/transactions';

/** Returns a function that saves a new transaction or transfer, and its recurrence if it repeats. */
export function useCreateEntry(): (draft: TransactionDraft) => Promise<void> {
  const { t } = useTranslation('accounts');
  const { runCommands } = useCommand();
  const accounts = useAccounts();
  // One id per sheet, so that repeated taps on Save cannot create two entries.
  const [id] = useState(createId);
  return async (draft) => {
    const call = buildCreateCall(id, draft);
    await runCommands(draft.frequency ? [call, createRecurrenceCall(createId(), draft.frequency, call)] : [call]);
    const account = accounts.find((candidate) => candidate.id === draft.accountId);
    if (draft.entryType === 'transfer') showToast({ message: t('entry.transferSavedToast') });
    else if (account) showToast({ message: t('entry.savedToast', { name: account.name }) });
  };
}
