import { z } from 'zod';
import { applyEdit } from '@/core/commands/applyEdit';
import type { CommandContext } from '@/core/commands/context';
import { Refusal } from '@/core/commands/refusal';
import { insertRecords, requireOwnRecord } from '@/core/commands/write';
import { deriveId } from '@/core/ids';
import { dateSchema, idSchema, noteSchema, positiveAmountSchema } from '@/core/records/fields';
import type { Transaction } from './records';
import { buildTransaction } from './transactions';

const transferLegsSchema = z.strictObject({
  fromAccountId: idSchema,
  toAccountId: idSchema,
  amount: positiveAmountSchema,
  /** In the currency of `toAccountId`. Required if the two currencies differ. */
  receivedAmount: positiveAmountSchema.nullable().default(null),
});
export type TransferLegs = z.output<typeof transferLegsSchema>;

export const createTransferInputSchema = z.strictObject({
  /** Becomes the id of the outgoing leg. */
  id: idSchema,
  ...transferLegsSchema.shape,
  date: dateSchema,
  note: noteSchema.default(''),
});

export const updateTransferInputSchema = z.strictObject({
  /** The id of either leg. */
  id: idSchema,
  legs: transferLegsSchema.optional(),
  date: dateSchema.optional(),
  note: noteSchema.optional(),
});

type LegFields = Pick<Transaction, 'accountId' | 'amount'>;

export function getIncomingLegId(outgoingLegId: string): string {
  return deriveId(outgoingLegId, 'incomingLeg');
}

async function resolveLegs(
  context: CommandContext,
  { fromAccountId, toAccountId, amount, receivedAmount }: TransferLegs
): Promise<{ outgoing: LegFields; incoming: LegFields }> {
  const source = await requireOwnRecord(context, 'account', fromAccountId);
  const destination = await requireOwnRecord(context, 'account', toAccountId);
  if (source.id === destination.id) throw new Refusal(422, 'Choose two different accounts');
  if (source.currency !== destination.currency && receivedAmount === null) {
    throw new Refusal(422, `Enter the amount received in ${destination.currency}`);
  }
  if (source.currency === destination.currency && (receivedAmount ?? amount) !== amount) {
    throw new Refusal(422, 'In one currency, the amount received is the amount sent');
  }
  return {
    outgoing: { accountId: source.id, amount },
    incoming: { accountId: destination.id, amount: receivedAmount ?? amount },
  };
}

export async function createTransfer(
  context: CommandContext,
  { id, date, note, ...legs }: z.output<typeof createTransferInputSchema>,
  recurrenceId: string | null = null
): Promise<void> {
  const { outgoing, incoming } = await resolveLegs(context, legs);
  const incomingId = getIncomingLegId(id);
  const sharedFields = { userId: context.actorId, purpose: 'transfer' as const, date, note, recurrenceId };
  await insertRecords(context, 'transaction', [
    buildTransaction({ ...sharedFields, ...outgoing, id, kind: 'transfer_out', transferPairId: incomingId }),
    buildTransaction({ ...sharedFields, ...incoming, id: incomingId, kind: 'transfer_in', transferPairId: id }),
  ]);
}

export async function updateTransfer(
  context: CommandContext,
  { id, legs, ...fields }: z.output<typeof updateTransferInputSchema>
): Promise<void> {
  const transaction = await requireOwnRecord(context, 'transaction', id);
  if (!transaction.transferPairId) throw new Refusal(422, 'This entry is not a transfer');
  const otherLeg = await requireOwnRecord(context, 'transaction', transaction.transferPairId);
  const resolvedLegs = legs && (await resolveLegs(context, legs));
  // Every edit stamps both legs alike, so it wins or loses on both.
  for (const leg of [transaction, otherLeg]) {
    const legFields = leg.kind === 'transfer_out' ? resolvedLegs?.outgoing : resolvedLegs?.incoming;
    applyEdit(context, 'transaction', leg, fields, { legs: legFields });
  }
}
