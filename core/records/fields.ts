import { z } from 'zod';
import { LIMITS } from '@/core/limits';
import { isCurrencyCode } from '@/core/money';

// Field rules shared by records, command inputs, routes and forms. Users read the messages.

const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;
const MAX_TIMESTAMP = Date.UTC(2200, 0, 1);

/** PostgreSQL stores neither NUL nor an unpaired UTF-16 surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\ud800-\udfff]/.test(text.replace(SURROGATE_PAIR, ''));
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(isStorableText, 'This text has a character that cannot be saved');
}

// PostgreSQL returns UUIDs in lower case, and ids are compared as strings.
export const idSchema = z.uuid().toLowerCase();
export const nameSchema = createTextSchema(LIMITS.nameLength).min(1, 'Enter a name');
export const noteSchema = createTextSchema(LIMITS.noteLength);
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email('Enter a valid email address'));
export const currencySchema = z.string().refine(isCurrencyCode, 'Choose a currency');
/** Epoch milliseconds. */
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);
export const dateSchema = z.iso
  .date('Choose a valid date')
  .refine((date) => date >= '1900' && date < '2200', 'Choose a date between 1900 and 2199');

/** Integer minor units of either sign. */
export const signedAmountSchema = z
  .int()
  .min(-LIMITS.amountMinorUnits, 'This amount is too large')
  .max(LIMITS.amountMinorUnits, 'This amount is too large');
export const positiveAmountSchema = signedAmountSchema.positive('Enter an amount above zero');

/** A non-negative rate, price, quantity, weight or percent. */
export const decimalSchema = z
  .string()
  .regex(/^\d{1,14}(\.\d{1,18})?$/, 'Enter a number with at most 14 digits and 18 decimals');
export const positiveDecimalSchema = decimalSchema.regex(/[1-9]/, 'Enter a number above zero');

export const idInputSchema = z.strictObject({ id: idSchema });

export const baseRecordSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  /** Incremented by every update. A command that must act on exactly what the user saw names this value. */
  version: z.int(),
  /** Time of the last edit of each field, for last-write-wins. A field never edited has no entry. */
  stamps: z.record(z.string(), timestampSchema),
});
export type BaseRecord = z.infer<typeof baseRecordSchema>;
