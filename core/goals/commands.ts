import { z } from 'zod';
import type { Transaction } from '@/core/accounts/records';
import { buildTransaction } from '@/core/accounts/transactions';
import { applyEdit } from '@/core/commands/applyEdit';
import type { CommandContext } from '@/core/commands/context';
import { defineCommand } from '@/core/commands/definition';
import { Refusal } from '@/core/commands/refusal';
import { deleteRecord, insertRecord, requireOwnRecord } from '@/core/commands/write';
import { deriveId } from '@/core/ids';
import {
  currencySchema,
  dateSchema,
  idInputSchema,
  idSchema,
  nameSchema,
  positiveAmountSchema,
} from '@/core/records/fields';
import type { Contribution, Goal } from './records';

const goalFieldsSchema = z.strictObject({
  name: nameSchema,
  target: positiveAmountSchema,
  currency: currencySchema,
  deadline: dateSchema.nullable(),
});

const createContributionInputSchema = z.strictObject({
  id: idSchema,
  goalId: idSchema,
  amount: positiveAmountSchema,
  date: dateSchema,
  /** The account to debit. */
  accountId: idSchema.nullable().default(null),
  /** In the account's currency. Read only if that differs from the goal's. */
  debitedAmount: positiveAmountSchema.nullable().default(null),
});

async function debitAccount(
  context: CommandContext,
  goal: Goal,
  accountId: string,
  { id, amount, debitedAmount, date }: z.output<typeof createContributionInputSchema>
): Promise<Transaction> {
  const account = await requireOwnRecord(context, 'account', accountId);
  const accountAmount = account.currency === goal.currency ? amount : debitedAmount;
  if (accountAmount === null) throw new Refusal(422, `Enter the amount taken from the account in ${account.currency}`);
  return insertRecord(
    context,
    'transaction',
    buildTransaction({
      id: deriveId(id, 'transaction'),
      userId: goal.userId,
      accountId,
      kind: 'expense',
      purpose: 'goal',
      amount: accountAmount,
      date,
      note: goal.name,
      linkedId: id,
    })
  );
}

async function deleteContributions(context: CommandContext, contributions: readonly Contribution[]): Promise<void> {
  const transactionIds = contributions.flatMap(({ transactionId }) => transactionId ?? []);
  for (const transaction of await context.records.getMany('transaction', transactionIds)) {
    deleteRecord(context, 'transaction', transaction);
  }
  for (const contribution of contributions) deleteRecord(context, 'contribution', contribution);
}

export const goalCommands = {
  'goal.create': defineCommand({
    input: goalFieldsSchema.extend({ id: idSchema, deadline: goalFieldsSchema.shape.deadline.default(null) }),
    run: (context, input) => insertRecord(context, 'goal', { ...input, userId: context.actorId }),
  }),

  'goal.update': defineCommand({
    editedType: 'goal',
    input: goalFieldsSchema.partial().extend({ id: idSchema }),
    async run(context, { id, ...fields }) {
      const goal = await requireOwnRecord(context, 'goal', id);
      const changesCurrency = fields.currency !== undefined && fields.currency !== goal.currency;
      if (changesCurrency && (await context.records.hasAny('contribution', 'goalId', id))) {
        throw new Refusal(409, 'The currency is fixed once there are contributions');
      }
      applyEdit(context, 'goal', goal, fields);
    },
  }),

  'goal.delete': defineCommand({
    input: idInputSchema,
    async run(context, { id }) {
      const goal = await requireOwnRecord(context, 'goal', id);
      await deleteContributions(context, await context.records.list('contribution', 'goalId', id));
      deleteRecord(context, 'goal', goal);
    },
  }),

  'contribution.create': defineCommand({
    input: createContributionInputSchema,
    async run(context, input) {
      const { id, goalId, amount, date, accountId } = input;
      const goal = await requireOwnRecord(context, 'goal', goalId);
      const transactionId = accountId === null ? null : (await debitAccount(context, goal, accountId, input)).id;
      await insertRecord(context, 'contribution', { id, userId: goal.userId, goalId, amount, date, transactionId });
    },
  }),

  'contribution.delete': defineCommand({
    input: idInputSchema,
    async run(context, { id }) {
      await deleteContributions(context, [await requireOwnRecord(context, 'contribution', id)]);
    },
  }),
};
