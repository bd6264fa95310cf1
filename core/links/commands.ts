import maxBy from 'lodash/maxBy';
import { z } from 'zod';
import type { Transaction } from '@/core/accounts/records';
import { buildTransaction, isStandalone } from '@/core/accounts/transactions';
import type { CommandContext } from '@/core/commands/context';
import { defineCommand } from '@/core/commands/definition';
import { assertAllowed, Refusal } from '@/core/commands/refusal';
import { appendRecord, requireOwnRecord, requireRecord, updateRecord } from '@/core/commands/write';
import type { Expense } from '@/core/expenses/records';
import { idInputSchema, idSchema, positiveAmountSchema } from '@/core/records/fields';
import { findCategoryByName } from './categories';
import { listEquivalentIds, selectOwnLink } from './lookup';
import {
  getLinkedMoney,
  getMemberPayment,
  getPaymentKind,
  isExpense,
  isLinkedToGroup,
  isReviewedFor,
  type LinkTarget,
  type MemberPayment,
} from './payments';

// These commands write only the actor's own transactions. No shared record refers to an account.

const PURPOSE_BY_TARGET_TYPE = { expense: 'shared_expense', settlement: 'settlement' } as const;

const targetInputSchema = z.strictObject({ targetType: z.enum(['expense', 'settlement']), targetId: idSchema });
type TargetInput = z.output<typeof targetInputSchema>;

const saveLinkInputSchema = targetInputSchema.extend({
  accountId: idSchema,
  /** In the account's currency. Required if the shared record does not state the payment in that currency. */
  amount: positiveAmountSchema.nullable().default(null),
});

async function requireTarget(context: CommandContext, { targetType, targetId }: TargetInput): Promise<LinkTarget> {
  const target = await requireRecord(context, targetType, targetId);
  return !isExpense(target) && target.mergedIntoId ? requireRecord(context, 'settlement', target.mergedIntoId) : target;
}

/** Any role will do, a former member and an archived group too, because nothing shared is written. */
async function loadOwnPayment(context: CommandContext, target: LinkTarget): Promise<MemberPayment | null> {
  const memberships = await context.records.list('membership', 'userId', context.actorId);
  const member = memberships.find(({ teamId }) => teamId === target.teamId);
  assertAllowed(member);
  const { currency } = await requireRecord(context, 'team', target.teamId);
  return getMemberPayment(target, member.id, currency);
}

async function requireOwnPayment(context: CommandContext, target: LinkTarget): Promise<MemberPayment> {
  const payment = await loadOwnPayment(context, target);
  if (!payment) throw new Refusal(409, 'The group does not have you paying or receiving this');
  return payment;
}

async function loadOwnLink(context: CommandContext, target: LinkTarget): Promise<Transaction | undefined> {
  const claims = isExpense(target) ? [] : await context.records.list('settlement', 'fromId', target.fromId);
  const transactions: Transaction[] = [];
  for (const id of listEquivalentIds(target, claims)) {
    transactions.push(...(await context.records.list('transaction', 'linkedId', id)));
  }
  return selectOwnLink(transactions, context.actorId);
}

async function findOwnCategoryId(context: CommandContext, target: LinkTarget): Promise<string | null> {
  if (!isExpense(target) || !target.categoryId) return null;
  const groupCategory = await context.records.get('category', target.categoryId);
  const ownCategories = await context.records.list('category', 'userId', context.actorId);
  return findCategoryByName(ownCategories, groupCategory?.name)?.id ?? null;
}

function getRecurrenceId(target: LinkTarget): string | null {
  return isExpense(target) ? target.recurrenceId : null;
}

/** Creates the actor's transaction for a shared record, or brings the existing one up to date. */
async function saveLink(context: CommandContext, input: z.output<typeof saveLinkInputSchema>): Promise<void> {
  const account = await requireOwnRecord(context, 'account', input.accountId);
  const target = await requireTarget(context, input);
  const payment = await requireOwnPayment(context, target);
  const money = getLinkedMoney(payment, account.currency);
  if (input.amount === null && money.linkedCurrency !== account.currency) {
    throw new Refusal(422, `Enter the amount in ${account.currency}`);
  }
  const existing = await loadOwnLink(context, target);
  // An amount that the user corrected to match the bank stays until the payment or the account changes.
  const isUnchanged = existing?.accountId === account.id && isReviewedFor(existing, money);
  const amount = input.amount ?? (isUnchanged ? existing.amount : Math.abs(money.linkedAmount));
  const fields = { ...money, amount, accountId: account.id, kind: getPaymentKind(payment) };
  if (existing) {
    updateRecord(context, 'transaction', existing, fields);
    return;
  }
  const transaction = buildTransaction({
    ...fields,
    id: context.createId(),
    userId: context.actorId,
    purpose: PURPOSE_BY_TARGET_TYPE[input.targetType],
    linkedId: target.id,
    recurrenceId: getRecurrenceId(target),
    date: target.date,
    note: target.note,
    categoryId: await findOwnCategoryId(context, target),
  });
  appendRecord(context, 'transaction', transaction);
}

/**
 * Pays a repeated `expense` from the account that the actor paid the previous one from. Does nothing, and never
 * refuses, if that needs a decision: the account is archived, or the amount is unknown in its currency.
 */
export async function repeatExpenseLink(
  context: CommandContext,
  expense: Expense,
  previousDate: string
): Promise<void> {
  if (!expense.recurrenceId) return;
  const transactions = await context.records.list('transaction', 'recurrenceId', expense.recurrenceId);
  const latest = maxBy(
    transactions.filter(({ userId, linkedId }) => userId === context.actorId && linkedId),
    'date'
  );
  const latestExpense = latest?.linkedId ? await context.records.get('expense', latest.linkedId) : undefined;
  if (!latest || !latestExpense || latestExpense.date < previousDate) return;

  const account = await requireOwnRecord(context, 'account', latest.accountId);
  const payment = await loadOwnPayment(context, expense);
  if (!payment || account.archived || getLinkedMoney(payment, account.currency).linkedCurrency !== account.currency)
    return;
  await saveLink(context, { targetType: 'expense', targetId: expense.id, accountId: account.id, amount: null });
}

export const linkCommands = {
  'link.save': defineCommand({ input: saveLinkInputSchema, run: saveLink }),

  /** Links a transaction that is already in an account. Its amount stays as the bank has it. */
  'link.attach': defineCommand({
    input: targetInputSchema.extend({ id: idSchema }),
    async run(context, input) {
      const transaction = await requireOwnRecord(context, 'transaction', input.id);
      if (!isStandalone(transaction)) throw new Refusal(409, 'This entry already belongs to something else');
      const { currency } = await requireOwnRecord(context, 'account', transaction.accountId);
      const target = await requireTarget(context, input);
      const payment = await requireOwnPayment(context, target);
      if (getPaymentKind(payment) !== transaction.kind) {
        throw new Refusal(422, 'The money in this entry went the other way');
      }
      if (await loadOwnLink(context, target)) throw new Refusal(409, 'This is already in one of your accounts');
      updateRecord(context, 'transaction', transaction, {
        ...getLinkedMoney(payment, currency),
        purpose: PURPOSE_BY_TARGET_TYPE[input.targetType],
        linkedId: target.id,
        recurrenceId: getRecurrenceId(target) ?? transaction.recurrenceId,
      });
    },
  }),

  /** Keeps a linked transaction as an ordinary entry. */
  'link.detach': defineCommand({
    input: idInputSchema,
    async run(context, { id }) {
      const transaction = await requireOwnRecord(context, 'transaction', id);
      if (!isLinkedToGroup(transaction)) return;
      const isRefund = transaction.purpose === 'shared_expense' && transaction.kind === 'income';
      updateRecord(context, 'transaction', transaction, {
        purpose: isRefund ? 'refund' : 'ordinary',
        linkedId: null,
        linkedAmount: null,
        linkedCurrency: null,
      });
    },
  }),
};
