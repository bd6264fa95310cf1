import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TransactionSheet } from '@/src/components/accounts/TransactionSheet';
import { NewExpenseSheet } from '@/src/components/expenses/NewExpenseSheet';
import { EmptyState, showOverlay } from '@/src/components/ui';
import type { TeamDetails } from '@/src/hooks/useTeam';

/** For the list of `group`, or without one for the user's own list. */
export function RecurrenceEmptyState({ group }: { group: TeamDetails | undefined }): ReactNode {
  const { t } = useTranslation('recurrences');
  const canCreate = group?.canEdit ?? true;

  function showEntrySheet(): Promise<void> {
    return showOverlay(group ? <NewExpenseSheet group={group} /> : <TransactionSheet />);
  }

  return (
    <EmptyState
      icon="repeat-outline"
      title={t('empty.title')}
      message={t(group ? 'empty.groupMessage' : 'empty.personalMessage')}
      action={
        canCreate
          ? { label: t(group ? 'empty.groupAction' : 'empty.personalAction'), onPress: showEntrySheet }
          : undefined
      }
    />
  );
}
