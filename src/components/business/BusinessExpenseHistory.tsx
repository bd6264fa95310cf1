import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { Activity } from '@/core/activity/records';
import type { BusinessExpense } from '@/core/business/records';
import { HistorySection } from '@/src/components/activity/HistorySection';
import { describeExpenseEdit } from '@/src/components/expenses/describeExpenseEdit';
import { useProjects } from '@/src/hooks/useBusiness';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { formatDate, formatMoney } from '@/src/utils/format';

const FIELDS = ['amount', 'teamAmount', 'payerId', 'projectId', 'categoryId', 'date', 'note'] as const;
type FieldTexts = Partial<Record<(typeof FIELDS)[number], string>>;

/** The team's projects and categories, which activity entries refer to by id. */
type NamedRecords = readonly { id: string; name: string }[];

/** Puts the fields that `values` contains into words. */
function describeValues(
  values: Partial<BusinessExpense>,
  details: TeamDetails,
  namedRecords: NamedRecords
): FieldTexts {
  const { amount, currency, teamAmount, payerId, projectId, categoryId, date, note } = values;
  const teamCurrency = details.team.currency;
  const texts: FieldTexts = {};
  if (amount && currency) texts.amount = formatMoney(amount, currency);
  if (teamAmount && currency !== teamCurrency) texts.teamAmount = formatMoney(teamAmount, teamCurrency);
  if (payerId) texts.payerId = details.getMemberName(payerId);
  if (projectId) texts.projectId = namedRecords.find(({ id }) => id === projectId)?.name;
  if (categoryId) texts.categoryId = namedRecords.find(({ id }) => id === categoryId)?.name;
  if (date) texts.date = formatDate(date);
  if (note) texts.note = t('expenses:history.quoted', { text: note });
  return texts;
}

function describeActivity(activity: Activity, details: TeamDetails, namedRecords: NamedRecords): string {
  const { action } = activity;
  const name = details.getUserName(activity.actorId);
  if (action === 'approved' || action === 'resubmitted') return t(`business:expenses.history.${action}`, { name });
  if (action === 'rejected')
    return t('business:expenses.history.rejected', { name, note: String(activity.after.rejectionNote) });

  const before = describeValues(activity.before, details, namedRecords);
  const after = describeValues(activity.after, details, namedRecords);
  const fields = FIELDS.map((field) => ({
    field: t(`business:expenses.history.fields.${field}`),
    before: before[field],
    after: after[field],
  }));
  return describeExpenseEdit(activity, name, fields);
}

export function BusinessExpenseHistory({
  expense,
  details,
}: {
  expense: BusinessExpense;
  details: TeamDetails;
}): ReactNode {
  const projects = useProjects(expense.teamId);
  const categories = useCategoryList(expense.teamId);
  return (
    <HistorySection
      entityType="businessExpense"
      entityId={expense.id}
      describeActivity={(activity) => describeActivity(activity, details, [...projects, ...categories])}
      creation={{
        text: t('expenses:history.created', { name: details.getMemberName(expense.createdBy) }),
        timestamp: expense.createdAt,
      }}
    />
  );
}
