import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import { logActivity } from '@/core/activity/logActivity';
import { computeGreedyPlan } from '@/core/balances/plan';
import type { CommandContext } from '@/core/commands/context';
import { Refusal } from '@/core/commands/refusal';
import { appendRecord } from '@/core/commands/write';
import type { Expense, ExpenseMoney, MemberAmount } from '@/core/expenses/records';
import { convertToGroupCurrency, findConversionError, splitExpense } from '@/core/expenses/split';
import { LIMITS } from '@/core/limits';
import { convertAmount, toDecimalString } from '@/core/money';
import { addToTotals } from '@/core/records/projections';
import { requireGroupAccess, type TeamAccess } from '@/core/teams/access';
import { issueSequence } from '@/core/teams/sequence';
import { findDuplicateImport, findSavedImport, insertImport } from '../importRecord';
import type { FileImport } from '../records';
import { truncateText } from '../table';
import { insertCategories } from './categories';
import { createImportedGroup, getImportedMemberId } from './group';
import { inferExpenseMoney } from './money';
import { computeFingerprint } from './preview';
import type { SplitwiseCommit, SplitwiseRow } from './protocol';
import { convertClosingBalances } from './rounding';

interface ImportState {
  context: CommandContext;
  input: SplitwiseCommit;
  access: TeamAccess;
  /** In the order of `input.people`. */
  memberIds: string[];
  /** What the records saved so far add to each balance, in the group's currency. Keyed by `getBalanceKey`. */
  savedBalances: Map<string, number>;
}

const getBalanceKey = (fileCurrency: string, memberId: string): string => `${fileCurrency}:${memberId}`;

/** Labels `amounts`, which are in the file's order, and returns them in member order, where the owner is first. */
function toMemberAmounts({ memberIds, access }: ImportState, amounts: readonly number[]): MemberAmount[] {
  const memberAmounts = memberIds.map((memberId, index) => ({ memberId, amount: amounts[index] ?? 0 }));
  return sortBy(memberAmounts, ({ memberId }) => memberId !== access.actor.id);
}

function resolveConversion(
  { input: { group, rates } }: ImportState,
  amount: number,
  currency: string
): Pick<ExpenseMoney, 'amount' | 'currency' | 'rate' | 'chargedAmount'> {
  if (currency === group.currency) return { amount, currency, rate: null, chargedAmount: null };
  const rate = rates[currency];
  if (!rate) throw new Refusal(422, `Enter the rate from ${currency} to ${group.currency}`);
  // An amount worth less than one minor unit is saved as one, and the rounding entry takes the difference back.
  const isNegligible = convertAmount(amount, currency, group.currency, rate) === 0;
  const conversion = { amount, currency, rate: isNegligible ? null : rate, chargedAmount: isNegligible ? 1 : null };
  const error = findConversionError(conversion, group.currency);
  if (error) throw new Refusal(422, `${currency}: ${error}`);
  return conversion;
}

async function appendExpense(
  { context, input, access }: ImportState,
  money: ExpenseMoney,
  fields: Pick<Expense, 'date' | 'note' | 'categoryId'>
): Promise<Expense> {
  return appendRecord(context, 'expense', {
    ...fields,
    ...money,
    ...splitExpense(money, access.team.currency),
    id: context.createId(),
    teamId: access.team.id,
    createdBy: access.actor.id,
    sequence: await issueSequence(context, access.team.id, 'moneyChange'),
    recurrenceId: null,
    importId: input.id,
    deletedAt: null,
  });
}

async function saveExpenseRow(state: ImportState, row: SplitwiseRow, categoryId: string | null): Promise<void> {
  const money = inferExpenseMoney(row.amount, toMemberAmounts(state, row.nets));
  if (money.amount > LIMITS.amountMinorUnits) throw new Refusal(422, `Line ${row.line}: this amount is too large`);
  const { paidAmounts, shares } = await appendExpense(
    state,
    { ...money, ...resolveConversion(state, money.amount, row.currency) },
    { date: row.date, note: row.description, categoryId }
  );
  for (const { memberId, amount } of paidAmounts) {
    addToTotals(state.savedBalances, getBalanceKey(row.currency, memberId), amount);
  }
  for (const { memberId, amount } of shares) {
    addToTotals(state.savedBalances, getBalanceKey(row.currency, memberId), -amount);
  }
}

/** Splitwise describes a payment as "Ben S. paid Ana K.". A note must not repeat names that data deletion removes. */
function isGeneratedDescription(description: string, nets: readonly number[], people: readonly string[]): boolean {
  return people.every((name, index) => nets[index] === 0 || description.includes(name.split(' ')[0] ?? name));
}

/** The senders of a payment have positive nets. A row with several senders or receivers becomes several payments. */
async function savePaymentRow(state: ImportState, { nets, currency, date, description }: SplitwiseRow): Promise<void> {
  const { context, input, access, memberIds, savedBalances } = state;
  const customDescription = isGeneratedDescription(description, nets, input.people) ? '' : description;
  const debts = new Map(toMemberAmounts(state, nets).map(({ memberId, amount }) => [memberId, -amount]));
  for (const line of computeGreedyPlan(memberIds, debts)) {
    const conversion = resolveConversion(state, line.amount, currency);
    const amount = convertToGroupCurrency(conversion, access.team.currency) ?? line.amount;
    // A payment has no currency of its own, so its note keeps the original amount.
    const originalAmount =
      currency === access.team.currency ? '' : `${currency} ${toDecimalString(line.amount, currency)}`;
    appendRecord(context, 'settlement', {
      ...line,
      id: context.createId(),
      teamId: access.team.id,
      amount,
      date,
      note: truncateText(compact([originalAmount, customDescription]).join(' · '), LIMITS.noteLength),
      status: 'confirmed',
      expenseId: null,
      sequence: await issueSequence(context, access.team.id, 'confirmation'),
      mergedIntoId: null,
      createdBy: access.actor.id,
      importId: input.id,
    });
    addToTotals(savedBalances, getBalanceKey(currency, line.fromId), amount);
    addToTotals(savedBalances, getBalanceKey(currency, line.toId), -amount);
  }
}

/** Each row was rounded by itself. This entry brings the sums to the file's closing balances, converted once. */
async function saveRoundingEntry(state: ImportState, currency: string, date: string): Promise<void> {
  const { input, memberIds, savedBalances } = state;
  const closingBalances = convertClosingBalances(input, currency);
  const differences = memberIds.map(
    (memberId, index) => (closingBalances[index] ?? 0) - (savedBalances.get(getBalanceKey(currency, memberId)) ?? 0)
  );
  if (!differences.some(Boolean)) return;
  // The differences fail to cancel out only if a sum has exceeded the safe integer range.
  if (sum(differences) !== 0 || sum(differences.filter((difference) => difference > 0)) > LIMITS.amountMinorUnits) {
    throw new Refusal(422, `The ${currency} balances of this file are too large`);
  }
  const money = inferExpenseMoney(0, toMemberAmounts(state, differences));
  await appendExpense(
    state,
    { ...money, ...resolveConversion(state, money.amount, input.group.currency) },
    { date, note: `Rounding of imported ${currency} amounts`, categoryId: null }
  );
}

async function assertIsNotDuplicate(context: CommandContext, fingerprint: string): Promise<void> {
  const imports = await context.records.list('import', 'userId', context.actorId);
  if (findDuplicateImport(imports, fingerprint))
    throw new Refusal(409, 'You have already imported this Splitwise group');
}

/** Creates a group from a previewed Splitwise export. */
export async function commitSplitwise(context: CommandContext, input: SplitwiseCommit): Promise<FileImport> {
  const savedImport = await findSavedImport(context, input.id);
  if (savedImport) return savedImport;
  const { id, fileName, people, ownIndex, rows } = input;
  const fingerprint = computeFingerprint(rows);
  if (!input.allowsDuplicate) await assertIsNotDuplicate(context, fingerprint);

  const groupId = await createImportedGroup(context, input);
  const access = await requireGroupAccess(context, groupId, 'owner');
  const memberIds = people.map((_, index) => getImportedMemberId(groupId, index, ownIndex));
  const state: ImportState = { context, input, access, memberIds, savedBalances: new Map() };
  const categoryNames = rows.filter(({ kind }) => kind === 'expense').map(({ category }) => category);
  const getCategoryId = await insertCategories(context, groupId, categoryNames);

  const lastDateByCurrency = new Map<string, string>();
  for (const row of sortBy(rows, 'date')) {
    lastDateByCurrency.set(row.currency, row.date);
    // In a currency without decimals, a row's nets can all round to zero. The rounding entry covers it.
    if (!row.nets.some(Boolean)) continue;
    if (row.kind === 'payment') await savePaymentRow(state, row);
    else await saveExpenseRow(state, row, getCategoryId(row.category));
  }
  for (const [currency, date] of lastDateByCurrency) await saveRoundingEntry(state, currency, date);

  logActivity(context, 'team', access.team, 'imported', { after: { importId: id, addedCount: rows.length } });
  return insertImport(context, { id, fileName, groupId, fingerprint, addedCount: rows.length });
}
