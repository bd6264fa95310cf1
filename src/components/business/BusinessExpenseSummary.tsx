import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BusinessExpense } from '@/core/business/records';
import { getCategoryAppearance } from '@/src/components/categories/categoryAppearance';
import {
  Badge,
  Button,
  Card,
  IconTile,
  Inline,
  KeyValueRow,
  LeadAmount,
  PendingSyncLabel,
  RowGroup,
  Stack,
  Text,
} from '@/src/components/ui';
import { useCommand } from '@/src/hooks/useCommand';
import { useIsPending, useRecord } from '@/src/hooks/useRecordView';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { formatDate, formatMoney, toDecimalText } from '@/src/utils/format';
import { APPROVAL_STATUS_TONES } from './businessAppearance';
import { getBusinessExpenseTitle } from './BusinessExpenseList';
import { DecisionButtons } from './DecisionButtons';

interface ExpenseProps {
  expense: BusinessExpense;
  details: TeamDetails;
}

/** The approval status of an expense, and what the signed-in member can do about it. */
function ApprovalPanel({ expense, details, title }: ExpenseProps & { title: string }): ReactNode {
  const { t } = useTranslation('business');
  const { tryCommand } = useCommand();
  const { id, version, approvalStatus, decidedBy, rejectionNote } = expense;
  return (
    <>
      <Badge tone={APPROVAL_STATUS_TONES[approvalStatus]} label={t(`expenses.statuses.${approvalStatus}`)} />
      {approvalStatus === 'pending' && details.canManage && (
        <DecisionButtons recordType="businessExpense" id={id} version={version} title={title} />
      )}
      {rejectionNote !== null && (
        <Text selectable>
          {t('expenses.rejectionNote', { name: details.getMemberName(decidedBy), note: rejectionNote })}
        </Text>
      )}
      {approvalStatus === 'rejected' && details.canEdit && (
        <Button
          variant="outline"
          label={t('expenses.resubmit')}
          onPress={() => tryCommand('businessExpense.resubmit', { id })}
        />
      )}
    </>
  );
}

export function BusinessExpenseSummary({ expense, details }: ExpenseProps): ReactNode {
  const { t } = useTranslation(['business', 'expenses', 'categories', 'common']);
  const category = useRecord('category', expense.categoryId);
  const project = useRecord('project', expense.projectId);
  const isPending = useIsPending('businessExpense', expense.id);
  const title = getBusinessExpenseTitle(expense, category);
  const conversion = {
    amount: formatMoney(expense.teamAmount, details.team.currency),
    rate: toDecimalText(expense.rate),
  };
  return (
    <>
      <Card>
        <Inline gap="md">
          <IconTile {...getCategoryAppearance(category)} />
          <Text variant="heading" selectable grows>
            {title}
          </Text>
        </Inline>
        <Stack>
          <LeadAmount>{formatMoney(expense.amount, expense.currency)}</LeadAmount>
          {expense.currency !== details.team.currency && (
            <Text color="muted">
              {t(expense.rate ? 'expenses:detail.converted' : 'expenses:detail.charged', conversion)}
            </Text>
          )}
          {isPending && <PendingSyncLabel />}
        </Stack>
        <ApprovalPanel expense={expense} details={details} title={title} />
      </Card>
      <RowGroup>
        <KeyValueRow label={t('projects.project')} value={project?.name ?? t('projects.none')} />
        <KeyValueRow label={t('expenses:form.paidBy')} value={details.getMemberName(expense.payerId)} />
        <KeyValueRow label={t('common:date')} value={formatDate(expense.date)} />
        <KeyValueRow label={t('common:category')} value={category?.name ?? t('categories:uncategorized')} />
      </RowGroup>
    </>
  );
}
