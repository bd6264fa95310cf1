import deburr from 'lodash/deburr';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';
import { dateSchema } from '@/core/records/fields';
import type { Rejection } from './table';

export const dateOrderSchema = z.enum(['dayFirst', 'monthFirst', 'yearFirst']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

/** The date that a cell means in each order. Null where it is not a valid date. */
type DateReadings = Record<DateOrder, string | null>;

// English, German, Dutch, French, Spanish, Italian, Portuguese and Scandinavian names, without accents.
const MONTH_PATTERNS = [
  /^(jan|ene|gen)/,
  /^(feb|fev)/,
  /^(mar|maa|mrt|mrz)/,
  /^(apr|avr|abr)/,
  /^(may|mai|mei|mag|maj)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^(sep|set)/,
  /^(oct|okt|ott|out)/,
  /^nov/,
  /^(dec|dez|dic)/,
];

const MAX_TEXT_LENGTH = 64;
const FIRST_SHORT_YEAR_OF_1900S = 70;
const NO_READINGS: DateReadings = { dayFirst: null, monthFirst: null, yearFirst: null };

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME_SUFFIX = /(t|,? |:)\d{1,2}:\d{2}(:\d{2}([.,]\d+)?)? ?([ap]\.?m\.?)? ?[a-z]{0,4} ?([+-]\d{2}(:?\d{2})?)?$/;
const YEAR_MONTH_DAY = /^(\d{4}) (\d{1,2}|[a-z]+) (\d{1,2})$/;
const COMPACT_YEAR_MONTH_DAY = /^((?:19|20)\d{2})(0\d|1[0-2])(\d{2})(?:\d{6})?$/;
const DAY_MONTH_NAME_YEAR = /^(\d{1,2})(?:st|nd|rd|th)? ?(?:de )?([a-z]{3,10}) ?(?:de )?(\d{4}|\d{2})$/;
const MONTH_NAME_DAY_YEAR = /^([a-z]{3,10}) (\d{1,2})(?:st|nd|rd|th)? (\d{4}|\d{2})$/;
const THREE_NUMBERS = /^(\d{1,2}) (\d{1,2}) (\d{4}|\d{2})$/;
const COMPACT_THREE_NUMBERS = /^(\d{2})(\d{2})((?:19|20)\d{2})$/;

function buildDate(year = '', month = '', day = ''): string | null {
  const century = Number(year) < FIRST_SHORT_YEAR_OF_1900S ? '20' : '19';
  const monthNumber = Number(month) || MONTH_PATTERNS.findIndex((pattern) => pattern.test(month)) + 1;
  const date = `${year.padStart(4, century)}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateSchema.safeParse(date).data ?? null;
}

function toUnambiguousReadings(date: string | null): DateReadings {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

/** A time and its zone are ignored: the date is the calendar day as written. */
function getDateReadings(cell: string): DateReadings {
  if (cell.length > MAX_TEXT_LENGTH) return NO_READINGS;
  const text = deburr(cell)
    .toLowerCase()
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(/(, |[-‐–./ 年月日])+/g, ' ')
    .trimEnd();

  let match = YEAR_MONTH_DAY.exec(text) ?? COMPACT_YEAR_MONTH_DAY.exec(text);
  if (match) return toUnambiguousReadings(buildDate(match[1], match[2], match[3]));
  match = DAY_MONTH_NAME_YEAR.exec(text);
  if (match) return toUnambiguousReadings(buildDate(match[3], match[2], match[1]));
  match = MONTH_NAME_DAY_YEAR.exec(text);
  if (match) return toUnambiguousReadings(buildDate(match[3], match[1], match[2]));
  match = THREE_NUMBERS.exec(text) ?? COMPACT_THREE_NUMBERS.exec(text);
  if (!match) return NO_READINGS;

  const [, first, second, third] = match;
  return {
    dayFirst: buildDate(third, second, first),
    monthFirst: buildDate(third, first, second),
    yearFirst: /^\d\d \d\d \d\d$/.test(text) ? buildDate(first, second, third) : null,
  };
}

export function isDateCell(cell: string): boolean {
  return Object.values(getDateReadings(cell)).some(Boolean);
}

export function dependsOnDateOrder(cell: string): boolean {
  const { dayFirst, monthFirst } = getDateReadings(cell);
  return dayFirst !== monthFirst;
}

export function readDateCell(cell: string, order: DateOrder): { date: string } | Rejection {
  const date = getDateReadings(cell)[order];
  if (date) return { date };
  return { reason: cell === '' ? 'It has no date' : `“${cell.slice(0, MAX_TEXT_LENGTH)}” is not a date` };
}

/** Returns the orders that `cells` leave open and that differ in their result. One order means no ambiguity. */
export function listPossibleDateOrders(cells: readonly string[]): DateOrder[] {
  const readings = [...new Set(cells)].map(getDateReadings);
  const countYears = (order: DateOrder): number =>
    new Set(readings.flatMap((reading) => reading[order]?.slice(0, 4) ?? [])).size;
  const readsAllDatesOf = (order: DateOrder, other: DateOrder): boolean =>
    readings.every((reading) => reading[order] !== null || reading[other] === null);

  // Every dd/mm/yy is also a valid yy/mm/dd, so that order is a candidate only if it spans fewer years.
  const allowsYearFirst = countYears('yearFirst') < Math.max(countYears('dayFirst'), countYears('monthFirst'));
  const candidates = dateOrderSchema.options.filter((order) => order !== 'yearFirst' || allowsYearFirst);
  const possibleOrders = candidates.filter(
    (order) => !candidates.some((other) => readsAllDatesOf(other, order) && !readsAllDatesOf(order, other))
  );
  return uniqBy(possibleOrders, (order) => readings.map((reading) => reading[order]).join());
}

/** Returns a cell that is a different valid date in each of `orders`. */
export function findAmbiguousDateCell(cells: readonly string[], orders: readonly DateOrder[]): string | undefined {
  return cells.find((cell) => {
    const readings = getDateReadings(cell);
    return new Set(orders.flatMap((order) => readings[order] ?? [])).size === orders.length;
  });
}
