import fc from 'fast-check';
import sum from 'lodash/sum';
import { LIMITS } from '@/core/limits';
import { allocate, convertAmount } from '.';

test.each([
  [10_000, [1, 1, 1], [3334, 3333, 3333]],
  [500, [1, 1, 1], [167, 167, 166]],
  [10_000, [2, 2, 2, 2, 2, 1], [1819, 1818, 1818, 1818, 1818, 909]],
  [101, [0, 1, 1], [0, 51, 50]],
  [-10_000, [1, 1, 1, 0], [-3334, -3333, -3333, 0]],
  [10_000, ['33.3', '33.3', '33.4'], [3330, 3330, 3340]],
  [300, [0.1, 0.2], [100, 200]],
])('allocates %d by %j as %j', (total, weights, expected) => {
  expect(allocate(total, weights)).toEqual(expected);
});

test.each([[[]], [[0, 0]], [[2, -1]]])('throws for the weights %j', (weights) => {
  expect(() => allocate(100, weights)).toThrow(RangeError);
});

const totalArbitrary = fc.integer({ min: -LIMITS.amountMinorUnits, max: LIMITS.amountMinorUnits });
const weightsArbitrary = fc
  .array(fc.integer({ min: 0, max: LIMITS.amountMinorUnits }), { maxLength: 200 })
  .filter((weights) => sum(weights) > 0);

test('shares sum to the total', () => {
  fc.assert(
    fc.property(
      totalArbitrary,
      weightsArbitrary,
      (total, weights) => void expect(sum(allocate(total, weights))).toBe(total)
    )
  );
});

test('each share is within one unit of its exact proportion', () => {
  fc.assert(
    fc.property(totalArbitrary, weightsArbitrary, (total, weights) => {
      allocate(total, weights).forEach((share, index) => {
        const roundedDown = Number((BigInt(total) * BigInt(weights[index])) / BigInt(sum(weights)));
        expect(Math.abs(share - roundedDown)).toBeLessThanOrEqual(1);
      });
    })
  );
});

test.each([
  [3000, 2747],
  [-3000, -2747],
])('converting %d at 0.9155 rounds half away from zero', (amount, expected) => {
  expect(convertAmount(amount, 'USD', 'EUR', '0.9155')).toBe(expected);
});
