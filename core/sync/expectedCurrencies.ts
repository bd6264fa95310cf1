import { z } from 'zod';
import { Refusal } from '@/core/commands/refusal';
import { currencySchema, idSchema } from '@/core/records/fields';
import type { RecordReader } from '@/core/records/reader';

// An amount is minor units of its account's, goal's or team's currency, which another device can change while that
// record is unused. A queued mutation therefore names the currencies that it was entered in.

const MAX_RECORD_COUNT = 50;
const currencyOwnerTypeSchema = z.enum(['account', 'goal', 'team']);

export const expectedCurrenciesSchema = z
  .array(z.object({ type: currencyOwnerTypeSchema, id: idSchema, currency: currencySchema }))
  .max(MAX_RECORD_COUNT);
export type ExpectedCurrencies = z.infer<typeof expectedCurrenciesSchema>;

/** Wraps `source` so that `currencies` collects the currency of each account, goal and team that is read by id. */
export function trackCurrencies(source: RecordReader): { reader: RecordReader; currencies: ExpectedCurrencies } {
  const currencies: ExpectedCurrencies = [];
  const reader: RecordReader = {
    async getMany(recordType, ids) {
      const type = currencyOwnerTypeSchema.options.find((option) => option === recordType);
      const newIds = ids.filter((id) => !currencies.some((entry) => entry.id === id));
      if (type)
        for (const { id, currency } of await source.getMany(type, newIds)) currencies.push({ type, id, currency });
      return source.getMany(recordType, ids);
    },
    list: (type, field, value) => source.list(type, field, value),
    listIds: (type, field, value, limit) => source.listIds(type, field, value, limit),
  };
  return { reader, currencies };
}

/** True if `input` could hold an amount. Other edits, such as a rename, are valid in any currency. */
export function containsNumber(input: unknown): boolean {
  if (typeof input === 'object' && input !== null) return Object.values(input).some(containsNumber);
  return typeof input === 'number';
}

export function assertSameCurrencies(expected: ExpectedCurrencies, actual: ExpectedCurrencies): void {
  const changed = expected.find(({ id, currency }) =>
    actual.some((entry) => entry.id === id && entry.currency !== currency)
  );
  if (changed)
    throw new Refusal(409, `This amount was entered in ${changed.currency}, and the currency has changed since`);
}
