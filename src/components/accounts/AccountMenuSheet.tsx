import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '@/core/accounts/records';
import { confirmAction, MenuSheet, showOverlay } from '@/src/components/ui';
import { useAccountUsage } from '@/src/hooks/useAccounts';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useCommand } from '@/src/hooks/useCommand';
import { useAccountExport } from '@/src/hooks/useExports';
import { showUndoToast } from '@/src/hooks/useToast';
import { MatchBalanceSheet } from './MatchBalanceSheet';

export function AccountMenuSheet({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const { openScreen, goBack } = useAppNavigation();
  const { tryCommand } = useCommand();
  const { id, name, archived } = account;
  const { isUsed } = useAccountUsage(id);
  const exportAccount = useAccountExport(id);
  const restoreAccount = (): Promise<boolean> => tryCommand('account.update', { id, archived: false });

  async function archiveAccount(): Promise<void> {
    if (await tryCommand('account.update', { id, archived: true }))
      showUndoToast(t('menu.archivedToast', { name }), restoreAccount);
  }

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('menu.deleteTitle', { name }),
      message: t('menu.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await tryCommand('account.delete', { id }))) goBack();
  }

  return (
    <MenuSheet
      title={name}
      items={[
        {
          icon: 'checkmark-done-outline',
          label: t('match.title'),
          description: t('menu.matchDescription'),
          onPress: () => showOverlay(<MatchBalanceSheet account={account} />),
        },
        !archived && {
          icon: 'download-outline',
          label: t('menu.import'),
          onPress: () => openScreen('StatementImport', { accountId: id }),
        },
        isUsed && { icon: 'share-outline', label: t('menu.export'), onPress: exportAccount },
        archived
          ? { icon: 'arrow-undo-outline', label: t('common:restore'), onPress: restoreAccount }
          : {
              icon: 'archive-outline',
              label: t('common:archive'),
              description: t('menu.archiveDescription'),
              onPress: archiveAccount,
            },
        !isUsed && { icon: 'trash-outline', label: t('menu.delete'), isDestructive: true, onPress: deleteAccount },
      ]}
    />
  );
}
