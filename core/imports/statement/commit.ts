import pick from 'lodash/pick';
import type { Account, Transaction, TransactionKind } from '@/core/accounts/records';
import { buildTransaction, getSignedAmount } from '@/core/accounts/transactions';
import { logActivity } from '@/core/activity/logActivity';
import type { CommandContext } from '@/core/commands/context';
import { assertAllowed, Refusal } from '@/core/commands/refusal';
import { appendRecord, requireOwnRecord, updateRecord } from '@/core/commands/write';
import { findSavedImport, insertImport } from '../importRecord';
import type { FileImport, ImportEdit } from '../records';
import { addImportKeys } from './importKeys';
import { canBeMatched, canBePaired, canTransferBetween } from './matching';
import type { StatementCommit } from './protocol';
import { loadSharedEntries, toLinkFields, type SharedEntry } from './sharedEntries';

type KeyedRow = StatementCommit['rows'][number] & { importKey: string };

/** Everything that saving a row reads, loaded once so that no row costs a query. */
interface ImportState {
  context: CommandContext;
  importId: string;
  account: Account;
  categoryIds: Set<string>;
  transferAccountIds: Set<string>;
  /** The records that rows name. One is removed when a row takes it. */
  unclaimedTransactions: Map<string, Transaction>;
  unclaimedSharedEntries: Map<string, SharedEntry>;
}

const getTransferKind = (signedAmount: number): TransactionKind => (signedAmount > 0 ? 'transfer_in' : 'transfer_out');

async function loadImportState(
  context: CommandContext,
  importId: string,
  account: Account,
  rows: readonly KeyedRow[]
): Promise<ImportState> {
  const categories = await context.records.list('category', 'userId', account.userId);
  const accounts = await context.records.list('account', 'userId', account.userId);
  const transactions = await context.records.getMany(
    'transaction',
    rows.flatMap(({ decision }) => ('transactionId' in decision ? decision.transactionId : []))
  );
  const targetIds = rows.flatMap(({ decision }) => (decision.action === 'link' ? decision.targetId : []));
  return {
    context,
    importId,
    account,
    categoryIds: new Set(categories.map(({ id }) => id)),
    transferAccountIds: new Set(accounts.filter((other) => canTransferBetween(account, other)).map(({ id }) => id)),
    unclaimedTransactions: new Map(transactions.map((transaction) => [transaction.id, transaction])),
    unclaimedSharedEntries: await loadSharedEntries(context, account, targetIds),
  };
}

function claimEntry<Entry>(
  unclaimed: Map<string, Entry>,
  row: KeyedRow,
  id: string,
  fitsRow: (entry: Entry) => boolean
): Entry {
  const entry = unclaimed.get(id);
  if (!entry || !fitsRow(entry)) {
    throw new Refusal(409, `The entry matched to line ${row.line} has changed. Check that row and try again.`);
  }
  unclaimed.delete(id);
  return entry;
}

function appendImportEdit(
  { context, importId }: ImportState,
  action: ImportEdit['action'],
  { id: transactionId, userId }: Transaction,
  before: ImportEdit['before']
): void {
  appendRecord(context, 'importEdit', { id: context.createId(), userId, importId, transactionId, action, before });
}

function appendTransaction(
  { context, importId, account }: ImportState,
  { amount, date, description, importKey }: KeyedRow,
  fields: Pick<Transaction, 'id'> & Partial<Transaction>
): void {
  const transaction = buildTransaction({
    userId: account.userId,
    accountId: account.id,
    kind: amount > 0 ? 'income' : 'expense',
    amount: Math.abs(amount),
    date,
    note: description,
    importId,
    importKey,
    ...fields,
  });
  appendRecord(context, 'transaction', transaction);
}

/** Saves the row as one leg of a transfer, and returns its id. */
function appendTransferLeg(state: ImportState, row: KeyedRow, transferPairId: string | null): string {
  const id = state.context.createId();
  appendTransaction(state, row, { id, kind: getTransferKind(row.amount), purpose: 'transfer', transferPairId });
  return id;
}

function saveEntry(state: ImportState, row: KeyedRow, purpose: 'ordinary' | 'refund', categoryId: string | null): void {
  assertAllowed(categoryId === null || state.categoryIds.has(categoryId));
  if (purpose === 'refund' && row.amount < 0) throw new Refusal(422, `Line ${row.line}: a refund is money coming in`);
  if (purpose === 'ordinary' && row.amount > 0 && state.account.type === 'credit') {
    throw new Refusal(422, `Line ${row.line}: money into a card is a payment or a refund, not income`);
  }
  appendTransaction(state, row, { id: state.context.createId(), purpose, categoryId });
}

/** The matched transaction keeps everything that the user typed. */
function saveMatch(state: ImportState, row: KeyedRow, transactionId: string): void {
  const match = claimEntry(
    state.unclaimedTransactions,
    row,
    transactionId,
    (entry) => entry.accountId === state.account.id && getSignedAmount(entry) === row.amount && canBeMatched(entry)
  );
  appendImportEdit(state, 'match', match, pick(match, 'importKey'));
  updateRecord(state.context, 'transaction', match, { importKey: row.importKey });
}

function saveLink(state: ImportState, row: KeyedRow, targetId: string): void {
  const entry = claimEntry(state.unclaimedSharedEntries, row, targetId, ({ amount }) => amount === row.amount);
  appendTransaction(state, row, { id: state.context.createId(), ...toLinkFields(entry, state.account) });
}

function savePair(state: ImportState, row: KeyedRow, transactionId: string): void {
  const opposite = claimEntry(
    state.unclaimedTransactions,
    row,
    transactionId,
    (entry) =>
      state.transferAccountIds.has(entry.accountId) && getSignedAmount(entry) === -row.amount && canBePaired(entry)
  );
  appendImportEdit(state, 'pair', opposite, pick(opposite, 'kind', 'purpose', 'categoryId'));
  updateRecord(state.context, 'transaction', opposite, {
    kind: getTransferKind(-row.amount),
    purpose: 'transfer',
    categoryId: null,
    transferPairId: appendTransferLeg(state, row, opposite.id),
  });
}

function saveTransfer(state: ImportState, row: KeyedRow, otherAccountId: string | null): void {
  if (otherAccountId === null) {
    appendTransferLeg(state, row, null);
    return;
  }
  if (!state.transferAccountIds.has(otherAccountId)) {
    throw new Refusal(422, `Line ${row.line}: choose another of your accounts in ${state.account.currency}`);
  }
  const otherLegId = state.context.createId();
  // Without an import key, the other leg is offered as a match when its own account's statement is imported.
  appendTransaction(state, row, {
    id: otherLegId,
    accountId: otherAccountId,
    kind: getTransferKind(-row.amount),
    purpose: 'transfer',
    transferPairId: appendTransferLeg(state, row, otherLegId),
    importKey: null,
  });
}

function saveRow(state: ImportState, row: KeyedRow): void {
  const { decision } = row;
  switch (decision.action) {
    case 'add':
      return saveEntry(state, row, 'ordinary', decision.categoryId);
    case 'refund':
      return saveEntry(state, row, 'refund', decision.categoryId);
    case 'match':
      return saveMatch(state, row, decision.transactionId);
    case 'link':
      return saveLink(state, row, decision.targetId);
    case 'pair':
      return savePair(state, row, decision.transactionId);
    case 'transfer':
      return saveTransfer(state, row, decision.accountId);
  }
}

/** Saves a reviewed statement. Rows that the account already holds are skipped, whatever their decision. */
export async function commitStatement(
  context: CommandContext,
  { rows, ...fields }: StatementCommit
): Promise<FileImport> {
  const savedImport = await findSavedImport(context, fields.id);
  if (savedImport) return savedImport;

  const account = await requireOwnRecord(context, 'account', fields.accountId);
  const transactions = await context.records.list('transaction', 'accountId', account.id);
  const savedKeys = new Set(transactions.map(({ importKey }) => importKey));
  const newRows = addImportKeys(rows).filter((row) => row.decision.action !== 'skip' && !savedKeys.has(row.importKey));
  if (newRows.length === 0) throw new Refusal(409, 'Every row of this file is already imported or skipped');

  const state = await loadImportState(context, fields.id, account, newRows);
  for (const row of newRows) saveRow(state, row);

  const matchedCount = newRows.filter(({ decision }) => decision.action === 'match').length;
  const counts = { addedCount: newRows.length - matchedCount, matchedCount };
  logActivity(context, 'account', account, 'imported', { after: { importId: fields.id, ...counts } });
  return insertImport(context, { ...fields, ...counts });
}
