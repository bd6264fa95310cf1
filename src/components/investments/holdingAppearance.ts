import { t } from 'i18next';
import { computeUnitPrice } from '@/core/investments/portfolio';
import type { Tone } from '@/src/constants/theme';
import { formatSignedMoney } from '@/src/utils/format';
import { formatShare, formatUnitPrice } from '@/src/utils/formatNumbers';

export function getChangeTone(change: number): Tone {
  if (change === 0) return 'neutral';
  return change > 0 ? 'positive' : 'negative';
}

/** "+$13.00 (26%)", where `value` is the amount after the change. */
export function formatChange(change: number, { value, currency }: { value: number; currency: string }): string {
  const amount = formatSignedMoney(change, currency);
  const share = formatShare(change, value - change);
  return share && change !== 0 ? t('investments:changeWithShare', { amount, share }) : amount;
}

/** "$12.50 per unit". */
export function describeUnitPrice(amount: number, quantity: string, currency: string): string {
  const price = formatUnitPrice(computeUnitPrice(amount, quantity, currency), currency);
  return t('investments:perUnit', { price });
}
