import { tradeSideSchema } from '@/core/investments/records';
import type { InputSource } from './inputSource';
import type { Generators } from './types';

const SYMBOLS = ['ACME', 'BRK.B', 'BTC/USD'];

const createDecimal = (source: InputSource) => `${source.random.nextInteger(0, 20)}.${source.createAmount(999)}`;

function createOpeningPosition(source: InputSource) {
  return { quantity: createDecimal(source), costBasis: source.createAmount() };
}

function createTradeTerms(source: InputSource) {
  return {
    quantity: createDecimal(source),
    amount: source.random.nextBoolean(0.9) ? source.createAmount() : 0,
    date: source.createDate(),
    usesCash: source.random.nextBoolean(0.7),
  };
}

export const investmentGenerators: Generators = {
  'holding.create': (source) => ({
    id: source.createId(),
    accountId: source.pickRecord('account', ({ type }) => type === 'investment').id,
    symbol: source.pickItem(SYMBOLS),
    ...createOpeningPosition(source),
  }),
  'holding.update': (source) => ({
    ...source.pickIdInput('holding'),
    ...source.pickFields({ symbol: source.pickItem(SYMBOLS), openingPosition: createOpeningPosition(source) }),
  }),
  'holding.delete': (source) => source.pickIdInput('holding'),
  'holding.setPrice': (source) => ({ ...source.pickIdInput('holding'), price: createDecimal(source) }),
  'holding.applyQuote'(source) {
    const { id, symbol } = source.pickRecord('holding');
    return { id, quote: { symbol, price: createDecimal(source), at: `${source.createDate()}T12:00:00Z` } };
  },
  'trade.create': (source) => ({
    id: source.createId(),
    holdingId: source.pickRecord('holding').id,
    side: source.pickItem(tradeSideSchema.options),
    ...createTradeTerms(source),
  }),
  'trade.update': (source) => ({ ...source.pickIdInput('trade'), terms: createTradeTerms(source) }),
  'trade.delete': (source) => source.pickIdInput('trade'),
};
