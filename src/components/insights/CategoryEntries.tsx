import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category } from '@/core/categories/records';
import { getCategoryKey } from '@/core/insights/breakdown';
import type { CashFlowEntry, CashFlowFilter } from '@/core/insights/cashFlow';
import { getCategoryAppearance } from '@/src/components/categories/categoryAppearance';
import { EmptyState, ListRow, MonthList, Screen } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useCashFlowEntries } from '@/src/hooks/useInsights';
import { useIsPending, useRecord } from '@/src/hooks/useRecordView';
import { formatDateWithoutYear, formatMoney, formatMonth, joinDetails } from '@/src/utils/format';
import { getCategoryName } from './CategoryBreakdown';

interface EntryRowProps {
  entry: CashFlowEntry;
  category: Category | undefined;
  currency: string;
}

function EntryRow({ entry, category, currency }: EntryRowProps): ReactNode {
  const { t } = useTranslation('insights');
  const { openScreen } = useAppNavigation();
  const { recordType, id, date, note, sourceName, amount } = entry;
  const isShare = recordType === 'expense';
  return (
    <ListRow
      {...(isShare ? { icon: 'people-outline' } : getCategoryAppearance(category))}
      title={note || getCategoryName(category)}
      subtitle={joinDetails(formatDateWithoutYear(date), sourceName, amount < 0 && t('refund'))}
      isPending={useIsPending(recordType, id)}
      value={formatMoney(amount, currency)}
      valueCaption={isShare ? t('yourShare') : undefined}
      onPress={() =>
        isShare ? openScreen('Expense', { expenseId: id }) : openScreen('Transaction', { transactionId: id })
      }
    />
  );
}

/** The entries behind one category's total. `categoryId` also stands for every category of the same name. */
export function CategoryEntries({
  categoryId,
  ...filter
}: Omit<CashFlowFilter, 'categoryKey'> & { categoryId: string }): ReactNode {
  const { t } = useTranslation('insights');
  const category = useRecord('category', categoryId);
  const entries = useCashFlowEntries({ ...filter, categoryKey: getCategoryKey(category) });
  return (
    <Screen title={getCategoryName(category)} subtitle={t(`flows.${filter.flowKind}`)}>
      <MonthList
        items={entries}
        renderRow={(entry) => <EntryRow entry={entry} category={category} currency={filter.currency} />}
        formatMonthTotal={() => formatMoney(sumBy(entries, 'amount'), filter.currency)}
        emptyState={
          <EmptyState
            icon="receipt-outline"
            title={t('empty.title', { month: formatMonth(filter.month) })}
            message={t('empty.entriesMessage')}
          />
        }
      />
    </Screen>
  );
}
