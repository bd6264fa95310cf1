import { z } from 'zod';
import { applyEdit } from '@/core/commands/applyEdit';
import type { CommandContext } from '@/core/commands/context';
import { Refusal } from '@/core/commands/refusal';
import { deleteRecord, insertRecord, requireOwnRecord } from '@/core/commands/write';
import { idSchema } from '@/core/records/fields';
import { accountSchema, type Account } from './records';
import { loadIsAccountUsed } from './usage';

const { shape } = accountSchema;

export const createAccountInputSchema = z.strictObject({
  id: idSchema,
  name: shape.name,
  type: shape.type,
  currency: shape.currency,
  openingBalance: shape.openingBalance.default(0),
  creditLimit: shape.creditLimit.default(null),
  lastFourDigits: shape.lastFourDigits.default(null),
  statementDay: shape.statementDay.default(null),
  dueDay: shape.dueDay.default(null),
});

export const updateAccountInputSchema = z.strictObject({
  ...accountSchema.omit({ userId: true, createdAt: true, version: true, stamps: true }).partial().shape,
  id: idSchema,
});

export function createAccount(
  context: CommandContext,
  input: z.output<typeof createAccountInputSchema>
): Promise<Account> {
  return insertRecord(context, 'account', { ...input, userId: context.actorId, archived: false });
}

export async function updateAccount(
  context: CommandContext,
  { id, ...fields }: z.output<typeof updateAccountInputSchema>
): Promise<void> {
  const account = await requireOwnRecord(context, 'account', id);
  if (fields.currency && fields.currency !== account.currency && (await loadIsAccountUsed(context.records, id))) {
    throw new Refusal(409, 'The currency is fixed once an account is in use');
  }
  if (fields.type && fields.type !== account.type && (await context.records.hasAny('holding', 'accountId', id))) {
    throw new Refusal(409, 'An account with holdings stays an investment account');
  }
  applyEdit(context, 'account', account, fields);
}

export async function deleteAccount(context: CommandContext, { id }: { id: string }): Promise<void> {
  const account = await requireOwnRecord(context, 'account', id);
  if (await loadIsAccountUsed(context.records, id))
    throw new Refusal(409, 'This account is in use. Archive it instead.');
  deleteRecord(context, 'account', account);
}
