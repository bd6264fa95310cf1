import { t } from 'i18next';
import { z } from 'zod';
import { splitwiseGroupSchema } from '@/core/imports/splitwise/protocol';
import { statementMappingSchema, type StatementMapping } from '@/core/imports/statement/protocol';
import { addFieldIssue, readDecimalField } from './numbers';

export const splitwiseFormSchema = splitwiseGroupSchema
  .extend({ ownIndex: z.int().nullable(), rates: z.record(z.string(), z.string()) })
  .transform(({ ownIndex, rates, ...group }, context) => {
    if (ownIndex === null) addFieldIssue(context, 'ownIndex', t('imports:splitwise.ownPersonRequired'));
    const foreignRates = Object.entries(rates)
      .filter(([currency]) => currency !== group.currency)
      .map(([currency, text]): [string, string] => [currency, readDecimalField(context, `rates.${currency}`, text)]);
    return { group, ownIndex: ownIndex ?? 0, rates: Object.fromEntries(foreignRates) };
  });
export type SplitwiseFormValues = z.input<typeof splitwiseFormSchema>;
export type SplitwiseChoices = z.output<typeof splitwiseFormSchema>;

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
