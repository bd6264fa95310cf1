import { useTranslation } from 'react-i18next';
import type { Transaction } from '@/core/accounts/records';
import { useCommand } from '@/src/hooks/useCommand';
import { showUndoToast } from '@/src/hooks/useToast';

/** Returns a function that deletes a transaction, offers Undo, and resolves to whether it was deleted. */
export function useDeleteTransaction(): (transaction: Transaction) => Promise<boolean> {
  const { t } = useTranslation('accounts');
  const { tryCommand } = useCommand();
  return async ({ id, purpose }) => {
    const isDeleted = await tryCommand('transaction.delete', { id });
    const message = t(`detail.deletedToasts.${purpose === 'transfer' || purpose === 'goal' ? purpose : 'other'}`);
    if (isDeleted) showUndoToast(message, () => tryCommand('transaction.restore', { id }));
    return isDeleted;
  };
}
