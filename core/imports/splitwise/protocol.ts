import sum from 'lodash/sum';
import { z } from 'zod';
import { LIMITS } from '@/core/limits';
import {
  createTextSchema,
  currencySchema,
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  positiveDecimalSchema,
  signedAmountSchema,
} from '@/core/records/fields';
import { teamKindSchema } from '@/core/teams/records';
import { createRowListSchema } from '../rowList';
import type { SkippedLine } from '../table';

const splitwiseRowSchema = z.strictObject({
  line: z.int().min(1),
  kind: z.enum(['expense', 'payment']),
  date: dateSchema,
  description: noteSchema,
  category: createTextSchema(LIMITS.nameLength),
  currency: currencySchema,
  /** The cost. Negative for a refund. */
  amount: signedAmountSchema,
  /** What each person paid less their share, in the order of `people`. */
  nets: z
    .array(signedAmountSchema)
    .max(LIMITS.memberCount)
    .refine((nets) => sum(nets) === 0, 'The amounts of a row must add up to zero'),
});
export type SplitwiseRow = z.infer<typeof splitwiseRowSchema>;

/** Minor units by currency and person. Positive means the person is owed. */
const balancesSchema = z.record(
  currencySchema,
  z
    .record(z.string(), signedAmountSchema)
    .refine((amounts) => sum(Object.values(amounts)) === 0, 'The balances must add up to zero')
);
export type SplitwiseBalances = z.infer<typeof balancesSchema>;

export interface SplitwisePreview {
  /** Unique names, in column order. */
  people: string[];
  rows: SplitwiseRow[];
  /** The sums of the rows. */
  balances: SplitwiseBalances;
  skipped: SkippedLine[];
  /** The file's own "Total balance" rows. Empty if it has none. */
  fileTotals: SplitwiseBalances;
  fingerprint: string;
}

export const splitwiseGroupSchema = z.strictObject({
  name: nameSchema,
  kind: teamKindSchema.exclude(['business']),
  currency: currencySchema,
});

export const splitwiseCommitSchema = z
  .strictObject({
    /** The id of the import. Repeating a request with the same id changes nothing. */
    id: idSchema,
    fileName: createTextSchema(LIMITS.noteLength),
    group: splitwiseGroupSchema,
    people: z.array(nameSchema).max(LIMITS.memberCount),
    /** The index in `people` of the user who imports. */
    ownIndex: z.int().min(0),
    /** The price of one unit of each other currency in the group's currency. */
    rates: z.record(currencySchema, positiveDecimalSchema),
    rows: createRowListSchema(splitwiseRowSchema),
    balances: balancesSchema,
    /** Set once the user has confirmed a second import of the same Splitwise group. */
    allowsDuplicate: z.boolean().default(false),
  })
  .refine(({ people, ownIndex }) => ownIndex < people.length, 'Choose which person you are')
  .refine(({ people }) => new Set(people).size === people.length, 'Each person needs a different name')
  .refine(
    ({ people, rows }) => rows.every(({ nets }) => nets.length === people.length),
    'Each row needs one amount per person'
  )
  .refine(
    ({ people, rows, balances }) =>
      rows.every(({ currency }) => currency in balances) &&
      Object.values(balances).every((amounts) => Object.keys(amounts).every((name) => people.includes(name))),
    'The balances must cover the currencies and people of the rows'
  );
export type SplitwiseCommit = z.infer<typeof splitwiseCommitSchema>;
/** The part of a commit that the user enters. */
export type SplitwiseChoices = Pick<SplitwiseCommit, 'group' | 'rates' | 'ownIndex'>;
