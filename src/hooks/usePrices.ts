import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient, type FetchQueryOptions } from '@tanstack/react-query';
import { t } from 'i18next';
import uniq from 'lodash/uniq';
import { useEffect } from 'react';
import type { CommandCall } from '@/core/commands/registry';
import { createPricePatch } from '@/core/investments/holdingCommands';
import { isPriceExpired, type Valuation } from '@/core/investments/portfolio';
import { isOpenPosition } from '@/core/investments/position';
import { isQuotedIn, toPricePoint } from '@/core/investments/quotes';
import {
  checkPrices,
  isCheckDue,
  loadPriceChecks,
  savePriceChecks,
  type PriceCheck,
  type PriceChecks,
} from '@/src/services/priceChecks';
import { useCommand } from './useCommand';
import { useAppRuntime, useUserRuntime } from './useRuntime';
import { useSyncStatus } from './useSyncStatus';
import { showErrorToast, showToast } from './useToast';
import { useCurrentMinute } from './useToday';

function usePriceChecksQuery(): FetchQueryOptions<PriceChecks> {
  const { storage } = useAppRuntime();
  const { userId } = useUserRuntime();
  return {
    queryKey: [userId, 'priceChecks'],
    queryFn: () => loadPriceChecks(storage, userId),
    staleTime: Infinity,
    gcTime: Infinity,
  };
}

function createQuoteCalls(valuations: readonly Valuation[], checks: PriceChecks): CommandCall[] {
  return valuations.flatMap(({ holding, currency }): CommandCall[] => {
    const quote = checks[holding.symbol]?.quote;
    const point = quote && toPricePoint(quote, currency);
    const changesHolding = point && createPricePatch(holding, point, false);
    return quote && changesHolding ? [{ type: 'holding.applyQuote', input: { id: holding.id, quote } }] : [];
  });
}

function showRefreshResult(newChecks: readonly PriceCheck[]): void {
  const failureCount = newChecks.filter(({ quote }) => quote === null).length;
  if (failureCount > 0) showToast({ message: t('investments:refresh.failed', { count: failureCount }), isError: true });
  else showToast({ message: t(newChecks.length > 0 ? 'investments:refresh.done' : 'investments:refresh.tooSoon') });
}

export interface PriceRefresh {
  /** True only for a refresh that the user started. */
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Refreshes the prices of the open positions when the screen gains focus, when one is added, and on request. */
export function usePriceRefresh(valuations: readonly Valuation[]): PriceRefresh {
  const { storage, getDeviceTime } = useAppRuntime();
  const { api, userId } = useUserRuntime();
  const { runCommands } = useCommand();
  const queryClient = useQueryClient();
  const query = usePriceChecksQuery();
  const openValuations = valuations.filter(isOpenPosition);

  async function refreshPrices({ isUserRequest }: { isUserRequest: boolean }): Promise<void> {
    const oldChecks = await queryClient.fetchQuery(query);
    const symbols = uniq(openValuations.map(({ holding }) => holding.symbol));
    const dueSymbols = symbols.filter((symbol) => isCheckDue(oldChecks[symbol], getDeviceTime()));
    const newChecks = await checkPrices(api, dueSymbols, getDeviceTime);
    const checks = { ...oldChecks, ...newChecks };
    queryClient.setQueryData(query.queryKey, checks);
    await savePriceChecks(storage, userId, checks);

    const calls = createQuoteCalls(openValuations, checks);
    if (calls.length > 0) await runCommands(calls);
    if (isUserRequest) showRefreshResult(Object.values(newChecks));
  }

  // Mutations of one scope run in series, so a refresh sees the requests of the one before it.
  const { mutate, isPending, variables } = useMutation({
    mutationFn: refreshPrices,
    scope: { id: 'prices' },
    onError: showErrorToast,
  });

  const isFocused = useIsFocused();
  const { isOffline } = useSyncStatus();
  const symbolList = openValuations
    .map(({ holding }) => holding.symbol)
    .sort()
    .join();
  useEffect(() => {
    if (isFocused && !isOffline && symbolList !== '') mutate({ isUserRequest: false });
  }, [isFocused, isOffline, symbolList, mutate]);

  return { isRefreshing: isPending && variables.isUserRequest, onRefresh: () => mutate({ isUserRequest: true }) };
}

function describePriceProblem({ currency }: Valuation, check: PriceCheck | undefined): string | undefined {
  if (!check) return undefined;
  if (!check.quote) return check.errorMessage ?? t('common:errors.network');
  if (isQuotedIn(check.quote, currency)) return undefined;
  return t('investments:price.otherCurrency', { quoteCurrency: String(check.quote.currency), currency });
}

export interface PriceStatus {
  /** The price is over 24 hours old, or it came from the feed and the last request brought no usable one. */
  isStale: boolean;
  /** Why the last request brought no usable price, in the user's words. */
  problem: string | undefined;
}

export function usePriceStatus(): (valuation: Valuation) => PriceStatus {
  const { data: checks } = useQuery(usePriceChecksQuery());
  const now = useCurrentMinute();
  return (valuation) => {
    const { holding, isPriced } = valuation;
    if (!isOpenPosition(valuation)) return { isStale: false, problem: undefined };
    if (!isPriced && holding.lastPrice !== null) return { isStale: false, problem: t('investments:price.tooLarge') };
    const problem = describePriceProblem(valuation, checks?.[holding.symbol]);
    const hasFeedFailed = problem !== undefined && !holding.isManualPrice;
    return { isStale: isPriced && (hasFeedFailed || isPriceExpired(holding, now)), problem };
  };
}
