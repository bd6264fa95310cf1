import { t } from 'i18next';
import type { DebtTerms } from '@/core/debts/records';
import { formatDate, formatMoney } from '@/src/utils/format';

/** "$500.00" or "$500.00 due 9 Feb". Empty if the amount or the currency is missing. */
export function describeTerms({ amount, currency, dueAt }: Partial<DebtTerms>): string {
  if (amount === undefined || currency === undefined) return '';
  const money = formatMoney(amount, currency);
  return dueAt ? t('debts:termsWithDueDate', { amount: money, date: formatDate(dueAt) }) : money;
}
