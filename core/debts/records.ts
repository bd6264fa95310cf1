import { z } from 'zod';
import { defineRecord, getScopeFromFields } from '@/core/records/definition';
import {
  baseRecordSchema,
  currencySchema,
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  positiveAmountSchema,
  timestampSchema,
} from '@/core/records/fields';

export const debtStatusSchema = z.enum(['draft', 'awaiting_signature', 'active', 'disputed', 'settled']);
export type DebtStatus = z.infer<typeof debtStatusSchema>;
export const debtDirectionSchema = z.enum(['lent', 'borrowed']);
export type DebtDirection = z.infer<typeof debtDirectionSchema>;

/** The fields that the parties sign. They merge as one field. */
export const debtTermsSchema = z.strictObject({
  amount: positiveAmountSchema,
  currency: currencySchema,
  dueAt: dateSchema.nullable(),
});
export type DebtTerms = z.infer<typeof debtTermsSchema>;

/**
 * `lenderId` and `borrowerId` are user ids, and the audience of every record in the debt's scope. One of them is
 * null in a draft, for a name-only counterparty, and once that user is deleted.
 */
const debtSchema = baseRecordSchema.extend({
  ...debtTermsSchema.shape,
  lenderId: idSchema.nullable(),
  borrowerId: idSchema.nullable(),
  /** From the creator's side: `lent` if the creator is the lender. */
  direction: debtDirectionSchema,
  creatorName: z.string(),
  /** As typed by the creator. */
  counterpartyName: nameSchema,
  /** Null for a name-only counterparty. */
  counterpartyEmail: z.string().nullable(),
  status: debtStatusSchema,
  /** Stays true when an edit clears the signatures, so that editing does not make the debt deletable. */
  wasSignedByBoth: z.boolean(),
  /** The attachment that the lender confirmed when settling. It may no longer exist. */
  settledProofId: idSchema.nullable(),
  /** When each party, keyed by their direction, last reminded the other. */
  remindedAt: z.partialRecord(debtDirectionSchema, timestampSchema),
});
export type Debt = z.infer<typeof debtSchema>;

const debtSignatureSchema = baseRecordSchema.extend({
  debtId: idSchema,
  /** Null once that user is deleted. */
  userId: idSchema.nullable(),
  signedAt: timestampSchema,
  /** SHA-256 of the canonical terms, in lower-case hexadecimal. */
  hash: z.string(),
});
export type DebtSignature = z.infer<typeof debtSignatureSchema>;

const debtPaymentSchema = baseRecordSchema.extend({
  debtId: idSchema,
  amount: positiveAmountSchema,
  date: dateSchema,
  /** An attachment of the debt. It may not be uploaded yet, or may no longer exist. */
  proofId: idSchema.nullable(),
  /** User id. Null once that user is deleted. */
  createdBy: idSchema.nullable(),
});
export type DebtPayment = z.infer<typeof debtPaymentSchema>;

export const disputeTextSchema = noteSchema.min(1, 'Say what is wrong');

const disputeNoteSchema = baseRecordSchema.extend({
  debtId: idSchema,
  /** User id. Null once that user is deleted. */
  authorId: idSchema.nullable(),
  text: disputeTextSchema,
  resolvedAt: timestampSchema.nullable(),
});
export type DisputeNote = z.infer<typeof disputeNoteSchema>;

export const debtRecords = {
  debt: defineRecord({
    schema: debtSchema,
    indexes: ['lenderId', 'borrowerId'],
    getScope: ({ id }) => ({ kind: 'debt', id }),
  }),
  debtSignature: defineRecord({ schema: debtSignatureSchema, indexes: ['debtId'], getScope: getScopeFromFields }),
  debtPayment: defineRecord({ schema: debtPaymentSchema, indexes: ['debtId'], getScope: getScopeFromFields }),
  disputeNote: defineRecord({ schema: disputeNoteSchema, indexes: ['debtId'], getScope: getScopeFromFields }),
};
