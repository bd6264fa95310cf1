import { data as isoCurrencies } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  decimals: number;
}

// ISO 4217 also lists metals, units of account and test codes, which have no minor unit.
const NON_MONETARY_CODE = /^X(AG|AU|B[A-D]|DR|PD|PT|SU|TS|UA|XX)$/;

export const CURRENCIES: readonly Currency[] = [
  ...isoCurrencies
    .filter(({ code }) => !NON_MONETARY_CODE.test(code))
    .map(({ code, currency, digits }) => ({ code, name: currency, decimals: digits })),
  // Introduced after the edition of ISO 4217 that currency-codes contains.
  { code: 'XCG', name: 'Caribbean Guilder', decimals: 2 },
];

const decimalsByCode = new Map(CURRENCIES.map(({ code, decimals }) => [code, decimals]));

export function isCurrencyCode(code: string): boolean {
  return decimalsByCode.has(code);
}

/** Returns the ISO 4217 decimals. `Intl` disagrees with ISO on HUF, IDR and IQD, so it is not consulted. */
export function getCurrencyDecimals(currency: string): number {
  const decimals = decimalsByCode.get(currency);
  if (decimals === undefined) throw new RangeError(`currency must be an ISO 4217 code, received "${currency}"`);
  return decimals;
}
