import { t } from 'i18next';
import max from 'lodash/max';
import min from 'lodash/min';
import { formatDate } from '@/src/utils/format';

/** "3 Jan – 9 Feb" for the dates of `rows`. Undefined if there are none. */
export function describePeriod(rows: readonly { date: string }[]): string | undefined {
  const dates = rows.map(({ date }) => date);
  const [from, to] = [min(dates), max(dates)];
  if (!from || !to) return undefined;
  return from === to ? formatDate(from) : t('common:dateRange.range', { from: formatDate(from), to: formatDate(to) });
}
