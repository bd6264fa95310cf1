import { t } from 'i18next';
import { z } from 'zod';
import { splitwiseGroupSchema, type SplitwiseChoices } from '@/core/imports/splitwise/protocol';
import { statementMappingSchema, type StatementMapping } from '@/core/imports/statement/protocol';
import { addFieldIssue, readDecimalField } from './numbers';

/** Each currency pair has its own field, so that a typed rate never applies to another group currency. */
export function getRateKey(currency: string, groupCurrency: string): string {
  return `${currency}_${groupCurrency}`;
}

const splitwiseFieldsSchema = splitwiseGroupSchema.extend({
  ownIndex: z.int().nullable(),
  rates: z.record(z.string(), z.string()),
});
export type SplitwiseFormValues = z.input<typeof splitwiseFieldsSchema>;

/** `currencies` are those of the file. Each needs a rate, unless it is the group's. */
export function createSplitwiseFormSchema(
  currencies: readonly string[]
): z.ZodType<SplitwiseChoices, SplitwiseFormValues> {
  return splitwiseFieldsSchema.transform(({ ownIndex, rates: rateTexts, ...group }, context) => {
    if (ownIndex === null) addFieldIssue(context, 'ownIndex', t('imports:splitwise.ownPersonRequired'));
    const rates: SplitwiseChoices['rates'] = {};
    for (const currency of currencies.filter((code) => code !== group.currency)) {
      const key = getRateKey(currency, group.currency);
      rates[currency] = readDecimalField(context, `rates.${key}`, rateTexts[key] ?? '');
    }
    return { group, ownIndex: ownIndex ?? 0, rates };
  });
}

export const amountLayoutSchema = z.enum(['single', 'split']);

export const columnsFormSchema = statementMappingSchema
  .extend({ amountLayout: amountLayoutSchema })
  .transform(({ amountLayout, ...mapping }, context): StatementMapping => {
    if (amountLayout === 'single') {
      if (mapping.amountColumn === null) addFieldIssue(context, 'amountColumn', t('imports:columns.required'));
      return { ...mapping, debitColumn: null, creditColumn: null };
    }
    if (mapping.debitColumn === mapping.creditColumn) {
      const message = t(mapping.debitColumn === null ? 'imports:columns.required' : 'imports:columns.sameColumn');
      addFieldIssue(context, 'debitColumn', message);
    }
    return { ...mapping, amountColumn: null, directionColumn: null, feeColumn: null };
  });
