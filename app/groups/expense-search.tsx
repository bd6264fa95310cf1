import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getMonthRange } from '@/core/dates';
import { ExpenseSearch } from '@/src/components/expenses/ExpenseSearch';
import { MissingRecordScreen } from '@/src/components/ui';
import type { ScreenProps } from '@/src/hooks/useAppNavigation';
import { useTeam } from '@/src/hooks/useTeam';

export function ExpenseSearchScreen({ route }: ScreenProps<'ExpenseSearch'>): ReactNode {
  const { t } = useTranslation('expenses');
  const { teamId, categoryId, memberId, month, status } = route.params;
  const group = useTeam(teamId);
  if (!group) return <MissingRecordScreen title={t('search.title')} />;
  return (
    <ExpenseSearch
      group={group}
      initialFilter={{
        categoryId: categoryId === 'none' ? null : categoryId,
        memberId,
        dateRange: month ? getMonthRange(month) : undefined,
        status,
      }}
    />
  );
}
