import { t } from 'i18next';
import type { Account } from '@/core/accounts/records';
import type { RowDecision } from '@/core/imports/statement/protocol';
import type { ReviewedRow } from '@/core/imports/statement/review';
import { isExpense } from '@/core/links/payments';
import { ENTRY_APPEARANCES } from '@/src/components/accounts/useTransactionDescription';
import type { IconName } from '@/src/components/ui';
import type { Tone } from '@/src/constants/theme';
import { formatDate } from '@/src/utils/format';

interface DecisionDescription {
  icon: IconName;
  tone: Tone;
  label: string;
  description?: string;
}

function describeExistingEntry(entry: { note: string; date: string } | undefined): string | undefined {
  if (!entry) return undefined;
  const values = { note: entry.note, date: formatDate(entry.date) };
  return t(values.note ? 'imports:decisions.existingEntry' : 'imports:decisions.existingEntryWithoutNote', values);
}

/** How `decision` for a row of `account` reads. `accounts` are all of the user's accounts. */
export function describeDecision(
  decision: RowDecision,
  row: ReviewedRow,
  account: Account,
  accounts: readonly Account[]
): DecisionDescription {
  const isIncoming = row.amount > 0;
  const getAccountName = (id: string | undefined): string => accounts.find((other) => other.id === id)?.name ?? '';
  const describeTransfer = (name: string, description: string | undefined): DecisionDescription => ({
    ...ENTRY_APPEARANCES.transfer,
    label: t(isIncoming ? 'imports:decisions.transferFrom' : 'imports:decisions.transferTo', { name }),
    description,
  });

  switch (decision.action) {
    case 'add': {
      const entryType = isIncoming ? 'income' : 'expense';
      return { ...ENTRY_APPEARANCES[entryType], label: t(`imports:decisions.${entryType}`) };
    }
    case 'refund':
      return { ...ENTRY_APPEARANCES.refund, label: t('imports:decisions.refund') };
    case 'match': {
      const description = describeExistingEntry(row.match);
      return { icon: 'link-outline', tone: 'positive', label: t('imports:decisions.match'), description };
    }
    case 'link': {
      const isPayment = row.linkTarget !== undefined && !isExpense(row.linkTarget);
      return {
        ...ENTRY_APPEARANCES[isPayment ? 'settlement' : 'shared_expense'],
        label: t(isPayment ? 'imports:decisions.groupPayment' : 'imports:decisions.sharedBill'),
        description: describeExistingEntry(row.linkTarget),
      };
    }
    case 'pair':
      return describeTransfer(getAccountName(row.opposite?.accountId), describeExistingEntry(row.opposite));
    case 'transfer': {
      const name = decision.accountId && getAccountName(decision.accountId);
      if (name) return describeTransfer(name, t('imports:decisions.otherLegHint', { name }));
      const isCardPayment = isIncoming && account.type === 'credit';
      return {
        ...ENTRY_APPEARANCES.transfer,
        label: t(isCardPayment ? 'imports:decisions.cardPayment' : 'imports:decisions.transfer'),
        description: t('imports:decisions.transferHint'),
      };
    }
    case 'skip':
      return { icon: 'close', tone: 'neutral', label: t('imports:decisions.skip') };
  }
}
