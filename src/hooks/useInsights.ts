import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { useMemo, useState } from 'react';
import { addMonths, getMonth, listMonthsUntil } from '@/core/dates';
import {
  computeCashFlows,
  listCashFlowEntries,
  type CashFlow,
  type CashFlowEntry,
  type CashFlowFilter,
  type CashFlowView,
} from '@/core/insights/cashFlow';
import { computeGroupSpending, type GroupSpending } from '@/core/insights/groupSpending';
import { TREND_MONTH_COUNT } from '@/src/constants/charts.config';
import { useCurrentUser, useUserId } from './useCurrentUser';
import { useRecordView } from './useRecordView';
import { useToday } from './useToday';

export interface Period {
  month: string;
  /** The last month of the trend, which contains `month`. */
  lastTrendMonth: string;
}

/** A figure for the selected month, the month before it, and each month of the trend. */
export interface PeriodFigures<Figure> {
  current: Figure;
  previous: Figure;
  trend: Figure[];
}

/** Starts at the current month. The trend moves only when the selection leaves it, so a tapped bar stays in place. */
export function usePeriod(): [Period, (month: string) => void] {
  const currentMonth = getMonth(useToday());
  const [period, setPeriod] = useState({ month: currentMonth, lastTrendMonth: currentMonth });

  function selectMonth(month: string): void {
    const latestEnd = addMonths(month, TREND_MONTH_COUNT - 1);
    setPeriod(({ lastTrendMonth }) => {
      if (month > lastTrendMonth) return { month, lastTrendMonth: month };
      return { month, lastTrendMonth: lastTrendMonth > latestEnd ? latestEnd : lastTrendMonth };
    });
  }
  return [period, selectMonth];
}

function collectFigures<Figure>(
  { month, lastTrendMonth }: Period,
  compute: (month: string) => Figure
): PeriodFigures<Figure> {
  return {
    current: compute(month),
    previous: compute(addMonths(month, -1)),
    trend: listMonthsUntil(lastTrendMonth, TREND_MONTH_COUNT).map((trendMonth) => compute(trendMonth)),
  };
}

export function useGroupSpending(teamId: string, period: Period): PeriodFigures<GroupSpending> {
  const view = useRecordView('expense', 'category');
  return useMemo(
    () => collectFigures(period, (month) => computeGroupSpending(view, teamId, month)),
    [view, teamId, period]
  );
}

function useCashFlowView(): CashFlowView {
  return useRecordView('account', 'transaction', 'team', 'membership', 'expense', 'category');
}

function createEmptyCashFlow(currency: string, month: string): CashFlow {
  const breakdown = { month, total: 0, categories: [] };
  return { currency, spending: breakdown, income: breakdown };
}

export interface CashFlowFigures {
  /** One entry per currency with any amount in the trend, the user's default currency first. */
  byCurrency: PeriodFigures<CashFlow>[];
  /** The first currency with spending in the selected month, or else the first. */
  primary: PeriodFigures<CashFlow>;
}

export function useCashFlows(period: Period): CashFlowFigures {
  const view = useCashFlowView();
  const user = useCurrentUser();
  return useMemo(() => {
    const getFlows = memoize((month: string) => computeCashFlows(view, user.id, month));
    const collectCurrency = (currency: string): PeriodFigures<CashFlow> =>
      collectFigures(
        period,
        (month) => getFlows(month).find((flow) => flow.currency === currency) ?? createEmptyCashFlow(currency, month)
      );

    const currencies = uniq(
      collectFigures(period, getFlows)
        .trend.flat()
        .map(({ currency }) => currency)
    ).sort();
    const byCurrency = sortBy(currencies, (currency) => currency !== user.currency).map(collectCurrency);
    const primary =
      byCurrency.find(({ current }) => current.spending.categories.length > 0) ??
      byCurrency[0] ??
      collectCurrency(user.currency);
    return { byCurrency, primary };
  }, [view, user, period]);
}

export function useCashFlowEntries({ flowKind, month, currency, categoryKey }: CashFlowFilter): CashFlowEntry[] {
  const view = useCashFlowView();
  const userId = useUserId();
  return useMemo(
    () => listCashFlowEntries(view, userId, { flowKind, month, currency, categoryKey }),
    [view, userId, flowKind, month, currency, categoryKey]
  );
}
