import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_TYPES } from '@/core/accounts/transactions';
import { toCategoryOptions } from '@/src/components/categories/categoryAppearance';
import { ChipRow, DateRangeFilter, OptionFilter } from '@/src/components/ui';
import { useAccounts } from '@/src/hooks/useAccounts';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import type { TransactionFilter } from '@/src/hooks/useTransactions';
import { toAccountOptions } from './accountAppearance';
import { ENTRY_APPEARANCES } from './useTransactionDescription';

interface TransactionFilterChipsProps {
  filter: TransactionFilter;
  onChange: (filter: TransactionFilter) => void;
  showsAccount?: boolean;
}

export function TransactionFilterChips({ filter, onChange, showsAccount }: TransactionFilterChipsProps): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const accounts = useAccounts();
  const categories = useCategoryList(null);
  return (
    <ChipRow wraps>
      <DateRangeFilter value={filter.dateRange} onChange={(dateRange) => onChange({ ...filter, dateRange })} />
      <OptionFilter
        label={t('common:category')}
        options={toCategoryOptions(categories)}
        value={filter.categoryId}
        onChange={(categoryId) => onChange({ ...filter, categoryId })}
      />
      <OptionFilter
        label={t('entry.kind')}
        options={ENTRY_TYPES.map((value) => ({ value, label: t(`entryTypes.${value}`), ...ENTRY_APPEARANCES[value] }))}
        value={filter.entryType}
        onChange={(entryType) => onChange({ ...filter, entryType })}
      />
      {showsAccount && (
        <OptionFilter
          label={t('account')}
          options={toAccountOptions(accounts)}
          value={filter.accountId}
          onChange={(accountId) => onChange({ ...filter, accountId })}
        />
      )}
    </ChipRow>
  );
}
