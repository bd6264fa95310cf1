import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BUDGET_REACHED_PERCENT, BUDGET_WARNING_PERCENT, getUsedPercent } from '@/core/business/budgets';
import type { Project } from '@/core/business/records';
import type { Team } from '@/core/teams/records';
import { Inline, LeadAmount, ProgressBar, Stack, Text } from '@/src/components/ui';
import type { ColorToken } from '@/src/constants/theme';
import { useBudgetSpending } from '@/src/hooks/useBusiness';
import { formatMoney } from '@/src/utils/format';

function getBudgetColor(usedPercent: number): ColorToken {
  if (usedPercent >= BUDGET_REACHED_PERCENT) return 'negative';
  return usedPercent >= BUDGET_WARNING_PERCENT ? 'warning' : 'primary';
}

interface BudgetBarProps {
  /** For screen readers. */
  label: string;
  spentAmount: number;
  budgetLimit: number;
  currency: string;
}

/** A progress bar over the percent used and the amount left. */
export function BudgetBar({ label, spentAmount, budgetLimit, currency }: BudgetBarProps): ReactNode {
  const { t } = useTranslation('business');
  const percent = getUsedPercent(spentAmount, budgetLimit);
  const isOverspent = spentAmount > budgetLimit;
  const difference = formatMoney(Math.abs(budgetLimit - spentAmount), currency);
  return (
    <Stack gap="xs">
      <ProgressBar label={label} percent={percent} color={getBudgetColor(percent)} />
      <Inline gap="xs" justify="space-between" wraps>
        <Text variant="caption" color="muted">
          {t('budget.usedOf', { percent, limit: formatMoney(budgetLimit, currency) })}
        </Text>
        <Text variant={isOverspent ? 'captionStrong' : 'caption'} color={isOverspent ? 'negative' : 'muted'}>
          {t(isOverspent ? 'budget.over' : 'budget.left', { amount: difference })}
        </Text>
      </Inline>
    </Stack>
  );
}

/** Spending against the budget of `project`, or of the whole team if it is omitted. */
export function BudgetSummary({ team, project }: { team: Team; project?: Project }): ReactNode {
  const { t } = useTranslation('business');
  const { spentAmount, pendingAmount } = useBudgetSpending(team.id, project?.id ?? null);
  const { budgetLimit } = project ?? team;
  const label = t(project ? 'budget.projectUsed' : 'budget.teamUsed');
  return (
    <Stack gap="sm">
      <Stack>
        <Text variant="caption" color="muted">
          {budgetLimit === null ? t('budget.spent') : label}
        </Text>
        <LeadAmount>{formatMoney(spentAmount, team.currency)}</LeadAmount>
      </Stack>
      {budgetLimit === null ? (
        <Text variant="caption" color="muted">
          {t('budget.noLimit')}
        </Text>
      ) : (
        <BudgetBar label={label} spentAmount={spentAmount} budgetLimit={budgetLimit} currency={team.currency} />
      )}
      {pendingAmount > 0 && (
        <Text variant="captionStrong" color="warning">
          {t('budget.pending', { amount: formatMoney(pendingAmount, team.currency) })}
        </Text>
      )}
    </Stack>
  );
}
