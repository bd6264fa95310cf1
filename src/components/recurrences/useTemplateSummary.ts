import { t } from 'i18next';
import type { ExpenseMoney } from '@/core/expenses/records';
import type { Recurrence } from '@/core/recurrences/records';
import { getCategoryAppearance } from '@/src/components/categories/categoryAppearance';
import type { IconName } from '@/src/components/ui';
import type { ColorToken, Tone } from '@/src/constants/theme';
import { useRecord } from '@/src/hooks/useRecordView';
import { useTeam, type TeamDetails } from '@/src/hooks/useTeam';
import { formatMoney, formatSignedMoney } from '@/src/utils/format';

/** The props of a `ListRow`. */
interface TemplateSummary {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string | undefined;
  value: string | undefined;
  valueColor?: ColorToken;
}

function describePayers({ payers, isRefund }: ExpenseMoney, group: TeamDetails): string {
  if (isRefund) return t('recurrences:defaultTitles.refund');
  if (payers.length > 1) return t('recurrences:paidBySeveral', { count: payers.length });
  const payerId = payers[0]?.memberId;
  if (payerId === group.actor.id) return t('recurrences:paidByYou');
  return t('recurrences:paidBy', { name: group.getMemberName(payerId) });
}

/** Describes the entry that `recurrence` posts. */
export function useTemplateSummary({ template, teamId, accountId, toAccountId }: Recurrence): TemplateSummary {
  const group = useTeam(teamId);
  const category = useRecord('category', template.type === 'transfer' ? null : template.categoryId);
  const account = useRecord('account', accountId);
  const toAccount = useRecord('account', toAccountId);
  const name = template.note || category?.name;

  switch (template.type) {
    case 'expense': {
      const { amount, currency, isRefund } = template.money;
      return {
        ...getCategoryAppearance(category),
        title: name ?? t('recurrences:defaultTitles.expense'),
        subtitle: group && describePayers(template.money, group),
        value: formatMoney(isRefund ? -amount : amount, currency),
      };
    }
    case 'transaction': {
      const { kind, purpose, amount } = template;
      return {
        ...getCategoryAppearance(category),
        title: name ?? t(`recurrences:defaultTitles.${purpose === 'refund' ? purpose : kind}`),
        subtitle: account?.name,
        value: account && formatSignedMoney(kind === 'income' ? amount : -amount, account.currency),
        valueColor: kind === 'income' ? 'positive' : 'text',
      };
    }
    case 'transfer':
      return {
        icon: 'swap-horizontal',
        tone: 'neutral',
        title: name ?? t('recurrences:defaultTitles.transfer'),
        subtitle: account && toAccount && t('recurrences:transferRoute', { from: account.name, to: toAccount.name }),
        value: account && formatMoney(template.amount, account.currency),
      };
  }
}
