import { addToDate, DAY_MS } from '@/core/dates';
import type { Frequency, Recurrence } from './records';

type Schedule = Pick<Recurrence, 'frequency' | 'anchorDate'>;

const PERIODS = {
  weekly: { unit: 'week', maxDayCount: 7 },
  monthly: { unit: 'month', maxDayCount: 31 },
  yearly: { unit: 'year', maxDayCount: 366 },
} as const satisfies Record<Frequency, unknown>;

/** Returns the first date of the schedule on or after `fromDate`. */
export function getFirstDateFrom({ frequency, anchorDate }: Schedule, fromDate: string): string {
  const { unit, maxDayCount } = PERIODS[frequency];
  const elapsedDayCount = (Date.parse(fromDate) - Date.parse(anchorDate)) / DAY_MS;
  // Starts from a lower bound, so the loop takes a few steps however old the schedule is.
  let periodCount = Math.max(0, Math.floor(elapsedDayCount / maxDayCount));
  while (addToDate(anchorDate, periodCount, unit) < fromDate) periodCount += 1;
  return addToDate(anchorDate, periodCount, unit);
}

export function getFirstDateAfter(schedule: Schedule, date: string): string {
  return getFirstDateFrom(schedule, addToDate(date, 1, 'day'));
}

/** Returns the unposted dates up to and including `lastDate`. */
export function listDueDates(recurrence: Schedule & Pick<Recurrence, 'nextDate'>, lastDate: string): string[] {
  const dates: string[] = [];
  let date = recurrence.nextDate;
  while (date <= lastDate) {
    dates.push(date);
    date = getFirstDateAfter(recurrence, date);
  }
  return dates;
}

/** Returns the schedule fields of `recurrence` once it repeats at `frequency` from `nextDate`. */
export function changeSchedule(
  recurrence: Recurrence,
  { frequency, nextDate }: Pick<Recurrence, 'frequency' | 'nextDate'>
): Schedule & Pick<Recurrence, 'nextDate'> {
  // Skipping from 31 August to 30 September must not turn "the 31st" into "the 30th".
  const fitsAnchor = getFirstDateFrom({ frequency, anchorDate: recurrence.anchorDate }, nextDate) === nextDate;
  const schedule = { frequency, anchorDate: fitsAnchor ? recurrence.anchorDate : nextDate };
  // An edit made offline can name a date that has been posted since.
  const isPosted = nextDate <= recurrence.lastPostedDate;
  return { ...schedule, nextDate: isPosted ? getFirstDateAfter(schedule, recurrence.lastPostedDate) : nextDate };
}
