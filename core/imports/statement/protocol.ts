import { z } from 'zod';
import { LIMITS } from '@/core/limits';
import { createTextSchema, dateSchema, idSchema, noteSchema, signedAmountSchema } from '@/core/records/fields';
import { dateOrderSchema } from '../dateCells';
import { decimalSeparatorSchema } from '../numberCells';
import { createRowListSchema } from '../rowList';
import type { SkippedLine } from '../table';

export const MAX_DESCRIPTION_COLUMN_COUNT = 4;

/** A 0-based column index. */
const columnSchema = z.int().min(0);

/** How to read a statement. The last three fields are null while the file leaves them open or does not need them. */
export const statementMappingSchema = z.strictObject({
  /** Identifies the file's headings. A mapping made for another layout is ignored. */
  layout: noteSchema,
  dateColumn: columnSchema,
  descriptionColumns: z
    .array(columnSchema)
    .max(MAX_DESCRIPTION_COLUMN_COUNT, `Choose at most ${MAX_DESCRIPTION_COLUMN_COUNT} columns`),
  /** If set, `debitColumn` and `creditColumn` are not read. */
  amountColumn: columnSchema.nullable(),
  /** Holds words such as "debit" and "credit" that give the direction of `amountColumn`. */
  directionColumn: columnSchema.nullable(),
  debitColumn: columnSchema.nullable(),
  creditColumn: columnSchema.nullable(),
  /** A fee that is charged on top of the amount. */
  feeColumn: columnSchema.nullable(),
  dateOrder: dateOrderSchema.nullable(),
  decimalSeparator: decimalSeparatorSchema.nullable(),
  invertsSign: z.boolean().nullable(),
});
export type StatementMapping = z.infer<typeof statementMappingSchema>;

type QuestionField = 'dateOrder' | 'decimalSeparator' | 'invertsSign';

/** Something that the file does not show. It is answered by setting `field` of the mapping to an option's value. */
export interface StatementQuestion {
  field: QuestionField;
  message: string;
  options: { value: NonNullable<StatementMapping[QuestionField]>; label: string }[];
}

const statementRowSchema = z.strictObject({
  line: z.int().min(1),
  date: dateSchema,
  /** Negative for money out. */
  amount: signedAmountSchema.refine((amount) => amount !== 0, 'An amount cannot be zero'),
  description: noteSchema,
});
export type StatementRow = z.infer<typeof statementRowSchema>;

export interface StatementPreview {
  /** `date` is null until the question about the date order is answered. */
  rows: (Omit<StatementRow, 'date'> & { date: string | null })[];
  mapping: StatementMapping;
  questions: StatementQuestion[];
  skipped: SkippedLine[];
  /** `heading` is empty in a file without a header row. */
  columns: { heading: string; example: string }[];
  /** The date orders that fit the file. */
  dateOrders: NonNullable<StatementMapping['dateOrder']>[];
  /** True if the amounts depend on `mapping.decimalSeparator` and the file does not show it. */
  isDecimalSeparatorAmbiguous: boolean;
  /** The currency that the file names, if any. */
  fileCurrency: string | null;
}

const rowDecisionSchema = z.discriminatedUnion('action', [
  /** Saves an expense or income. */
  z.strictObject({ action: z.literal('add'), categoryId: idSchema.nullable() }),
  z.strictObject({ action: z.literal('refund'), categoryId: idSchema.nullable() }),
  /** The row is the account's existing transaction `transactionId`. */
  z.strictObject({ action: z.literal('match'), transactionId: idSchema }),
  /** Saves a transaction that is linked to the group expense or payment `targetId`. */
  z.strictObject({ action: z.literal('link'), targetId: idSchema }),
  /** Saves a transfer whose other leg is the existing transaction `transactionId` of another account. */
  z.strictObject({ action: z.literal('pair'), transactionId: idSchema }),
  /** Saves a transfer and creates its other leg in `accountId`. If that is null, the transfer has one leg. */
  z.strictObject({ action: z.literal('transfer'), accountId: idSchema.nullable() }),
  z.strictObject({ action: z.literal('skip') }),
]);
export type RowDecision = z.infer<typeof rowDecisionSchema>;

export const statementCommitSchema = z.strictObject({
  /** The id of the import. Repeating a request with the same id changes nothing. */
  id: idSchema,
  accountId: idSchema,
  fileName: createTextSchema(LIMITS.noteLength),
  mapping: statementMappingSchema,
  /** Every row of the preview, skipped ones included, because equal rows are told apart by their order. */
  rows: createRowListSchema(statementRowSchema.extend({ decision: rowDecisionSchema })),
});
export type StatementCommit = z.infer<typeof statementCommitSchema>;
