import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

// A date is a `YYYY-MM-DD` string and a month a `YYYY-MM` string. Neither has a time zone, and both sort as text.
const DATE_FORMAT = 'YYYY-MM-DD';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the calendar date of `timestamp` in the time zone of this device. */
export function toLocalDate(timestamp: number): string {
  return dayjs(timestamp).format(DATE_FORMAT);
}

export function toUtcDate(timestamp: number): string {
  return dayjs.utc(timestamp).format(DATE_FORMAT);
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

/** Adding months or years clamps to the last day of a shorter month. */
export function addToDate(date: string, count: number, unit: 'day' | 'week' | 'month' | 'year'): string {
  return dayjs.utc(date).add(count, unit).format(DATE_FORMAT);
}

export function addMonths(month: string, count: number): string {
  return getMonth(addToDate(`${month}-01`, count, 'month'));
}

/** Returns day number `day` of `month`, clamped to the month's last day. */
export function getDateInMonth(month: string, day: number): string {
  const firstDay = dayjs.utc(`${month}-01`);
  return firstDay.date(Math.min(day, firstDay.daysInMonth())).format(DATE_FORMAT);
}

/** Returns `count` consecutive months in ascending order, ending with `lastMonth`. */
export function listMonthsUntil(lastMonth: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => addMonths(lastMonth, index + 1 - count));
}

/** Both ends are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

export function getMonthRange(month: string): DateRange {
  return { from: `${month}-01`, to: getDateInMonth(month, 31) };
}

export function isInDateRange(date: string, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}
