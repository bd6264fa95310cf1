import dayjs from 'dayjs';
import { t } from 'i18next';
import memoize from 'lodash/memoize';
import { addToDate, toLocalDate } from '@/core/dates';
import { formatAmount, formatAmountInput, formatDecimalInput } from '@/core/money';
import { LOCALE } from './locale';

/** "$12.00" or "−$12.00". */
export function formatMoney(amount: number, currency: string): string {
  return formatAmount(amount, currency, LOCALE);
}

/** "+$12.00" or "−$12.00". */
export function formatSignedMoney(amount: number, currency: string): string {
  return formatAmount(amount, currency, LOCALE, true);
}

/** The text of an amount field. Null and undefined give an empty field. */
export function toAmountText(amount: number | null | undefined, currency: string): string {
  return typeof amount === 'number' ? formatAmountInput(amount, currency, LOCALE) : '';
}

/** The text of a rate, price, quantity or percent field. */
export function toDecimalText(decimal: string | null | undefined): string {
  return formatDecimalInput(decimal ?? '', LOCALE);
}

export function getToday(): string {
  return toLocalDate(Date.now());
}

const formatWithPattern = memoize(
  (date: string, pattern: string): string => dayjs(date).format(pattern),
  (date, pattern) => date + pattern
);

const isInCurrentYear = (date: string): boolean => Number(date.slice(0, 4)) === dayjs().year();

/** "19 Jan", with the year if it is not the current one. */
export function formatDate(date: string): string {
  return formatWithPattern(date, isInCurrentYear(date) ? 'D MMM' : 'D MMM YYYY');
}

/** "19 Jan", for a row under a month heading, which already shows the year. */
export function formatDateWithoutYear(date: string): string {
  return formatWithPattern(date, 'D MMM');
}

/** "Today", "Yesterday" or "Tomorrow", otherwise as `formatDate`. */
export function formatRelativeDate(date: string): string {
  const today = getToday();
  if (date === today) return t('common:today');
  if (date === addToDate(today, -1, 'day')) return t('common:yesterday');
  return date === addToDate(today, 1, 'day') ? t('common:tomorrow') : formatDate(date);
}

/** "Today, 14:05" in the device's time zone. */
export function formatTimestamp(timestamp: number): string {
  return `${formatRelativeDate(toLocalDate(timestamp))}, ${dayjs(timestamp).format('HH:mm')}`;
}

/** "January", with the year if it is not the current one. */
export function formatMonth(month: string): string {
  return formatWithPattern(`${month}-01`, isInCurrentYear(month) ? 'MMMM' : 'MMMM YYYY');
}

/** Joins the non-empty parts of a row's muted line. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
