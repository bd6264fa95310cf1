import memoize from 'lodash/memoize';

// Creating a formatter costs far more than using one.
const getDateFormatter = memoize(
  (timeZone: string) => new Intl.DateTimeFormat('en', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' })
);

/** Returns the `YYYY-MM-DD` date of `timestamp` in the IANA zone `timeZone`. */
export function getDateInTimeZone(timestamp: number, timeZone: string): string {
  const parts = getDateFormatter(timeZone).formatToParts(timestamp);
  const { year, month, day } = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return `${year}-${month}-${day}`;
}
