import fc from 'fast-check';
import { LIMITS } from '@/core/limits';
import { formatAmount, formatAmountInput, parseAmount, parseDecimal, validateAmount } from '.';

test.each([
  ['15,38', 'EUR', 'en-US', 1538],
  ['19.99', 'EUR', 'de-DE', 1999],
  ['1.234,56', 'EUR', 'en-US', 123456],
  ['€ 1 234,56', 'EUR', 'fr-FR', 123456],
  ['1\u202f234,56\u00a0€', 'EUR', 'fr-FR', 123456],
  ['1,234', 'USD', 'en-US', 123400],
  ['1.234', 'EUR', 'de-DE', 123400],
  ['1,234', 'JOD', 'en-US', 1234],
  ['1,234,567', 'USD', 'de-DE', 123456700],
  ["11'373.94", 'CHF', 'de-CH', 1137394],
  ['Rs. 1,23,456.50', 'INR', 'en-IN', 12345650],
  ['12 usd', 'USD', 'en-US', 1200],
  ['.5', 'USD', 'en-US', 50],
  ['5.', 'USD', 'en-US', 500],
  ['500.00', 'JPY', 'en-US', 500],
  ['-$12.50', 'USD', 'en-US', -1250],
  ['(85.00)', 'USD', 'en-US', -8500],
  ['-0', 'USD', 'en-US', 0],
  ['١٢٫٥', 'USD', 'ar-EG', 1250],
  ['1500,50', 'HUF', 'hu-HU', 150050],
])('parses %j in %s under %s as %d', (text, currency, locale, expected) => {
  expect(parseAmount(text, currency, locale)).toBe(expected);
});

test.each([
  ['1.234', 'USD', 'tooManyDecimals'],
  ['1.000', 'USD', 'tooManyDecimals'],
  ['0,125', 'USD', 'tooManyDecimals'],
  ['1234,567', 'USD', 'tooManyDecimals'],
  ['10.5', 'JPY', 'tooManyDecimals'],
  [' ', 'USD', 'empty'],
  ['.', 'USD', 'invalid'],
  ['5k', 'USD', 'invalid'],
  ['1e5', 'USD', 'invalid'],
  ['12 50', 'USD', 'invalid'],
  ['1,2,3', 'USD', 'invalid'],
  ['10+5', 'USD', 'invalid'],
  ['--5', 'USD', 'invalid'],
  ['50¢', 'USD', 'invalid'],
  ['100000000000.01', 'USD', 'tooLarge'],
])('refuses %j in %s as %s', (text, currency, error) => {
  expect(validateAmount(text, currency, 'en-US')).toEqual({ error });
});

test.each([
  ['1.085', '1.085'],
  ['0,125', '0.125'],
  ['1.234,5', '1234.5'],
  ['0.00000001', '0.00000001'],
  ['abc', null],
])('parses the decimal %j as %j', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

const amountArbitrary = fc.integer({ min: -LIMITS.amountMinorUnits, max: LIMITS.amountMinorUnits });
const currencyArbitrary = fc.constantFrom('USD', 'EUR', 'JPY', 'JOD', 'HUF');
const localeArbitrary = fc.constantFrom('en-US', 'de-DE', 'de-CH', 'en-IN', 'pt-BR');

test('the text of an amount field parses back to the same amount', () => {
  fc.assert(
    fc.property(amountArbitrary, currencyArbitrary, localeArbitrary, (amount, currency, locale) => {
      expect(parseAmount(formatAmountInput(amount, currency, locale), currency, locale)).toBe(amount);
    })
  );
});

test('a displayed amount parses back to the same amount', () => {
  fc.assert(
    fc.property(amountArbitrary, currencyArbitrary, localeArbitrary, (amount, currency, locale) => {
      expect(parseAmount(formatAmount(amount, currency, locale), currency, locale)).toBe(amount);
    })
  );
});
