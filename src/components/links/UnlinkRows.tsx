import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '@/core/accounts/records';
import { useDeleteTransaction } from '@/src/components/accounts/useDeleteTransaction';
import { ListRow, Stack, useOverlay } from '@/src/components/ui';
import { useCommand } from '@/src/hooks/useCommand';

export interface UnlinkProps {
  transaction: Transaction;
  /** Called after the user has deleted `transaction`. */
  onDeleted?: () => void;
}

/** The two ways to end a link. Either closes the sheet that it is shown in. */
export function UnlinkRows({ transaction, onDeleted }: UnlinkProps): ReactNode {
  const { t } = useTranslation('links');
  const { close } = useOverlay();
  const { tryCommand } = useCommand();
  const deleteTransaction = useDeleteTransaction();

  async function deleteEntry(): Promise<void> {
    if (!(await deleteTransaction(transaction))) return;
    close();
    onDeleted?.();
  }

  return (
    <Stack>
      <ListRow
        icon="unlink-outline"
        title={t('review.keep')}
        subtitle={t('review.keepDescription')}
        onPress={async () => (await tryCommand('link.detach', { id: transaction.id })) && close()}
      />
      <ListRow
        icon="trash-outline"
        tone="negative"
        title={t('review.delete')}
        subtitle={t('review.deleteDescription')}
        onPress={deleteEntry}
      />
    </Stack>
  );
}
