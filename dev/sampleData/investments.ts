import type { TradeSide } from '@/core/investments/records';
import { getDateFromToday, getSampleId, type Sample } from './sampleUser';
import { SAMPLE_QUOTES } from './quotes';

type SampleHolding = readonly [symbol: string, quantity: string, costBasis: number];
type SampleTrade = readonly [symbol: string, side: TradeSide, quantity: string, amount: number, dayOffset: number];

const HOLDINGS: readonly SampleHolding[] = [
  ['WORLD', '42.5', 433_500],
  ['ACME', '16', 168_000],
  ['BOND', '15', 156_000],
  ['BTC', '0.00848673', 60_000],
  ['COOP', '20', 50_000],
];

const TRADES: readonly SampleTrade[] = [
  ['WORLD', 'buy', '1.7762', 20_000, -64],
  ['WORLD', 'buy', '1.7391', 20_000, -33],
  ['ACME', 'sell', '4', 48_600, -12],
  ['WORLD', 'buy', '1.7065', 20_000, -3],
];

const getHoldingId = (symbol: string): string => getSampleId(`holding:${symbol}`);

export async function seedInvestments({ ana }: Sample): Promise<void> {
  const accountId = getSampleId('account:brokerage');
  for (const [symbol, quantity, costBasis] of HOLDINGS) {
    const id = getHoldingId(symbol);
    await ana.runCommand('holding.create', { id, accountId, symbol, quantity, costBasis });
    const quote = SAMPLE_QUOTES.get(symbol);
    if (quote)
      await ana.runCommand('holding.applyQuote', { id, quote: { ...quote, symbol, at: new Date().toISOString() } });
  }
  await ana.runCommand('holding.setPrice', { id: getHoldingId('COOP'), price: '27.5' });

  for (const [index, [symbol, side, quantity, amount, dayOffset]] of TRADES.entries()) {
    await ana.runCommand('trade.create', {
      id: getSampleId(`trade:${index}`),
      holdingId: getHoldingId(symbol),
      side,
      quantity,
      amount,
      date: getDateFromToday(dayOffset),
      usesCash: true,
    });
  }
}
