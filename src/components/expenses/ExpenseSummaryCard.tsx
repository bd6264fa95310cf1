import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Expense } from '@/core/expenses/records';
import { getCategoryAppearance } from '@/src/components/categories/categoryAppearance';
import { Card, CardHeading, Divider, LeadAmount, PendingSyncLabel, Stack, Text } from '@/src/components/ui';
import { useIsPending, useRecord } from '@/src/hooks/useRecordView';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { formatDate, formatMoney, joinDetails, toDecimalText } from '@/src/utils/format';
import { getExpenseTitle } from './ExpenseRow';

export function ExpenseSummaryCard({ expense, group }: { expense: Expense; group: TeamDetails }): ReactNode {
  const { t } = useTranslation('expenses');
  const category = useRecord('category', expense.categoryId);
  const isPending = useIsPending('expense', expense.id);
  const { currency, rate, isRefund } = expense;
  const convertedAmount = formatMoney(Math.abs(expense.groupAmount), group.team.currency);
  return (
    <Card>
      <CardHeading
        {...getCategoryAppearance(category)}
        title={getExpenseTitle(expense, category)}
        subtitle={joinDetails(formatDate(expense.date), category?.name, isRefund && t('refund'))}
      />
      <Stack>
        <LeadAmount>{formatMoney(expense.amount, currency)}</LeadAmount>
        {currency !== group.team.currency && (
          <Text color="muted">
            {rate
              ? t('detail.converted', { amount: convertedAmount, rate: toDecimalText(rate) })
              : t('detail.charged', { amount: convertedAmount })}
          </Text>
        )}
        {isPending && <PendingSyncLabel />}
      </Stack>
      <Divider />
      {expense.payers.map(({ memberId, amount }) => (
        <Text key={memberId} variant="medium">
          {t(isRefund ? 'row.refunded' : 'row.paid', {
            name: group.getMemberName(memberId),
            amount: formatMoney(amount, currency),
          })}
        </Text>
      ))}
    </Card>
  );
}
