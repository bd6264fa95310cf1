import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toCategoryOptions } from '@/src/components/categories/categoryAppearance';
import { toMemberOptions } from '@/src/components/members/memberOptions';
import {
  Chip,
  ChipRow,
  DateRangeFilter,
  EmptyState,
  MonthList,
  OptionFilter,
  Screen,
  SearchField,
} from '@/src/components/ui';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { useExpenseSearch, type ExpenseFilter } from '@/src/hooks/useGroupLedger';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { formatMoney } from '@/src/utils/format';
import { ExpenseRow } from './ExpenseRow';

const STATUSES = ['unpaid', 'deleted'] as const;

export function ExpenseSearch({
  group,
  initialFilter,
}: {
  group: TeamDetails;
  initialFilter: Omit<ExpenseFilter, 'query'>;
}): ReactNode {
  const { t } = useTranslation(['expenses', 'groups', 'common']);
  const [filter, setFilter] = useState<ExpenseFilter>({ query: '', ...initialFilter });
  const { expenses, totalsByMonth } = useExpenseSearch(group, useDeferredValue(filter));
  const categories = useCategoryList(group.team.id);
  const showsDeleted = filter.status === 'deleted';
  const formatMonthTotal = (month: string): string => formatMoney(totalsByMonth.get(month) ?? 0, group.team.currency);
  const updateFilter = (changes: Partial<ExpenseFilter>): void =>
    setFilter((previous) => ({ ...previous, ...changes }));

  return (
    <Screen
      title={t(showsDeleted ? 'groups:settings.deletedExpenses' : 'search.title')}
      subtitle={group.team.name}
      tabs={
        <SearchField
          label={t('search.placeholder')}
          value={filter.query}
          onChangeText={(query) => updateFilter({ query })}
          autoFocus={Object.values(initialFilter).every((value) => value === undefined)}
        />
      }
    >
      <MonthList
        items={expenses}
        renderRow={(expense) => <ExpenseRow expense={expense} group={group} />}
        formatMonthTotal={showsDeleted ? undefined : formatMonthTotal}
        header={
          <ChipRow wraps>
            <DateRangeFilter value={filter.dateRange} onChange={(dateRange) => updateFilter({ dateRange })} />
            <OptionFilter
              label={t('common:category')}
              options={toCategoryOptions(categories)}
              value={filter.categoryId}
              onChange={(categoryId) => updateFilter({ categoryId })}
            />
            <OptionFilter
              label={t('search.person')}
              options={toMemberOptions(group, group.members)}
              value={filter.memberId}
              onChange={(memberId) => updateFilter({ memberId })}
            />
            {STATUSES.map((status) => (
              <Chip
                key={status}
                role="checkbox"
                label={t(`search.${status}`)}
                isSelected={filter.status === status}
                onPress={() => updateFilter({ status: filter.status === status ? undefined : status })}
              />
            ))}
          </ChipRow>
        }
        emptyState={
          <EmptyState
            icon="search-outline"
            title={t('common:noMatches.title')}
            message={t('common:noMatches.message')}
          />
        }
      />
    </Screen>
  );
}
