export { allocate } from './allocate';
export { CURRENCIES, getCurrencyDecimals, isCurrencyCode } from './currency';
export { convertAmount, toDecimalString, toMinorUnits } from './decimal';
export { formatAmount, formatAmountInput, formatDecimalInput } from './format';
export { parseAmount, parseDecimal, validateAmount, type AmountError } from './parse';
