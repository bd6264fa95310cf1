import { getAccountBalance } from '@/core/accounts/balances';
import { listLinkReviews } from '@/core/links/reviews';
import { addTransaction, addTransfer, createAccount, getOwnCategoryId, pullCashFlow } from '@/test/support/accounts';
import { addExpense, addPayment, createGroup } from '@/test/support/groups';
import { buildStatementCommit, buildStatementCsv, createImportCalls } from '@/test/support/imports';
import { MemoryServer } from '@/test/support/memoryServer';
import { parseCsv } from '../parseCsv';
import { applyDecisions } from './plan';
import { previewStatement } from './preview';
import { reviewStatement } from './review';

const COFFEE = '2026-01-15,COFFEE BAR 0412,-4.00';
const BILL_FROM_BANK = '2026-01-20,CARD SERVICES,-300.00';
const BILL_ON_CARD = '2026-01-21,PAYMENT THANK YOU,300.00';

let server, ana, calls, bankId, cardId, diningId;

function addCoffeeEntry(fields = {}, user = ana) {
  return addTransaction(user, bankId, { amount: 400, date: '2026-01-14', note: 'Coffee', ...fields });
}

const previewLines = (lines) => previewStatement(parseCsv(buildStatementCsv(...lines)), 'USD');
const buildCommit = (accountId, lines, decisionsByLine?) =>
  buildStatementCommit(server.view, accountId, previewLines(lines), decisionsByLine);
const importLines = (accountId, lines, decisionsByLine?) =>
  calls.commitStatement(buildCommit(accountId, lines, decisionsByLine));
const reviewLines = (accountId, lines) =>
  reviewStatement(server.view, server.view.get('account', accountId), previewLines(lines).rows);
const listTransactions = (accountId) => server.view.list('transaction', 'accountId', accountId);
const getBalance = (accountId) => getAccountBalance(server.view, server.view.get('account', accountId));

beforeEach(async () => {
  server = new MemoryServer();
  ana = await server.signUp('Ana');
  calls = createImportCalls(server, ana.id);
  bankId = await createAccount(ana);
  cardId = await createAccount(ana, { type: 'credit' });
  diningId = getOwnCategoryId(ana, 'Dining');
});

describe('committing a statement', () => {
  it('saves money out as an expense and money in as income', async () => {
    await importLines(bankId, [COFFEE, '2026-01-16,SALARY,900.00']);
    expect(listTransactions(bankId)).toMatchObject([
      { kind: 'expense', purpose: 'ordinary', amount: 400, date: '2026-01-15', note: 'COFFEE BAR 0412' },
      { kind: 'income', purpose: 'ordinary', amount: 90000 },
    ]);
  });

  it('writes one activity entry', async () => {
    await importLines(bankId, [COFFEE, BILL_FROM_BANK]);
    expect(server.view.list('activity', 'entityId', bankId)).toMatchObject([{ action: 'imported' }]);
  });

  it('returns the first result for a repeated request', async () => {
    const request = buildCommit(bankId, [COFFEE]);
    const firstResult = await calls.commitStatement(request);
    expect(await calls.commitStatement(request)).toEqual(firstResult);
    expect(getBalance(bankId)).toBe(-400);
  });

  it('saves nothing if one row is refused', async () => {
    const commit = importLines(bankId, [COFFEE, BILL_FROM_BANK], { 3: { action: 'refund', categoryId: null } });
    await expect(commit).rejects.toThrow('Line 3');
    expect(listTransactions(bankId)).toEqual([]);
  });

  it('refuses another user’s account', async () => {
    const otherAccountId = await createAccount(await server.signUp('Ben'));
    await expect(importLines(otherAccountId, [COFFEE])).rejects.toMatchObject({ status: 403 });
  });

  it('refuses another user’s category', async () => {
    const categoryId = getOwnCategoryId(await server.signUp('Ben'), 'Dining');
    const commit = importLines(bankId, [COFFEE], { 2: { action: 'add', categoryId } });
    await expect(commit).rejects.toMatchObject({ status: 403 });
  });
});

describe('rows that are already imported', () => {
  it('keeps two equal purchases on one day', async () => {
    await importLines(bankId, [COFFEE, COFFEE]);
    expect(getBalance(bankId)).toBe(-800);
  });

  it('adds only the new rows of an overlapping statement', async () => {
    await importLines(bankId, [COFFEE]);
    expect(await importLines(bankId, [BILL_FROM_BANK, COFFEE, COFFEE])).toMatchObject({ addedCount: 2 });
  });

  it('recognises a row whose transaction was edited', async () => {
    await importLines(bankId, [COFFEE]);
    await ana.runCommand('transaction.update', { id: listTransactions(bankId)[0].id, note: 'Latte', amount: 450 });
    expect(reviewLines(bankId, [COFFEE.toLowerCase()]).newRows).toEqual([]);
  });

  it('skips rows that another device imported after the review', async () => {
    const staleRequest = buildCommit(bankId, [COFFEE, BILL_FROM_BANK]);
    await importLines(bankId, [COFFEE]);
    expect(await calls.commitStatement(staleRequest)).toMatchObject({ addedCount: 1 });
  });

  it('offers a match for a row whose description the bank changed', async () => {
    await importLines(bankId, [COFFEE]);
    expect(reviewLines(bankId, ['2026-01-15,Coffee Bar Ltd,-4.00']).newRows[0].proposal.action).toBe('match');
  });
});

describe('matching typed entries', () => {
  it('keeps the typed entry instead of doubling it', async () => {
    const id = await addCoffeeEntry();
    await importLines(bankId, [COFFEE]);
    expect(listTransactions(bankId)).toMatchObject([{ id, note: 'Coffee', date: '2026-01-14', importId: null }]);
  });

  it('gives an entry only to the row nearest in date', async () => {
    await addCoffeeEntry();
    const { newRows } = reviewLines(bankId, ['2026-01-17,COFFEE,-4.00', COFFEE]);
    expect(newRows.filter(({ match }) => match)).toMatchObject([{ date: '2026-01-15' }]);
  });

  it.each([
    ['another amount', { amount: 401 }],
    ['the other direction', { kind: 'income' }],
    ['a date six days away', { date: '2026-01-09' }],
    ['the purpose of a balance adjustment', { purpose: 'adjustment' }],
  ])('does not match an entry with %s', async (_, fields) => {
    await addCoffeeEntry(fields);
    expect(reviewLines(bankId, [COFFEE]).newRows[0].match).toBeUndefined();
  });

  it('adds the row if the user declines the match', async () => {
    await addCoffeeEntry();
    await importLines(bankId, [COFFEE], { 2: { action: 'add', categoryId: null } });
    expect(getBalance(bankId)).toBe(-800);
  });

  it('refuses a match whose entry changed after the review', async () => {
    const id = await addCoffeeEntry();
    const request = buildCommit(bankId, [COFFEE]);
    await ana.runCommand('transaction.update', { id, amount: 500 });
    await expect(calls.commitStatement(request)).rejects.toMatchObject({ status: 409 });
  });

  it('matches both legs of a typed transfer', async () => {
    await addTransfer(ana, bankId, cardId, { amount: 30000, date: '2026-01-19' });
    await importLines(bankId, [BILL_FROM_BANK]);
    await importLines(cardId, [BILL_ON_CARD]);
    expect([getBalance(bankId), getBalance(cardId)]).toEqual([-30000, 30000]);
  });
});

describe('matching shared bills', () => {
  let group, expenseId;

  beforeEach(async () => {
    group = await createGroup(ana, ['Ben']);
    expenseId = await addExpense(ana, group, { amount: 400, date: '2026-01-14' });
  });

  it('matches a bill that was paid from this account', async () => {
    await ana.runCommand('link.save', { targetType: 'expense', targetId: expenseId, accountId: bankId });
    expect(await importLines(bankId, [COFFEE])).toMatchObject({ addedCount: 0, matchedCount: 1 });
  });

  it('links the row to a bill that names no account', async () => {
    await importLines(bankId, [COFFEE]);
    expect(listTransactions(bankId)).toMatchObject([{ purpose: 'shared_expense', linkedId: expenseId }]);
  });

  it('counts only the user’s share of a linked row as spending', async () => {
    await importLines(bankId, [COFFEE]);
    expect(await pullCashFlow(ana, '2026-01')).toEqual({ spending: 200, income: 0 });
  });

  it('makes a link that needs no review', async () => {
    await importLines(bankId, [COFFEE]);
    expect(listLinkReviews(server.view, ana.id)).toEqual([]);
  });

  it('links money in to a repayment, so that it is not income', async () => {
    await addPayment(ana, group, { from: 'Ben', to: 'Ana', amount: 200, date: '2026-01-18' });
    await importLines(bankId, ['2026-01-19,FROM BEN,2.00']);
    expect(listTransactions(bankId)).toMatchObject([{ kind: 'income', purpose: 'settlement' }]);
  });

  it('does not offer a bill that was paid from another account', async () => {
    await ana.runCommand('link.save', { targetType: 'expense', targetId: expenseId, accountId: cardId });
    expect(reviewLines(bankId, [COFFEE]).newRows[0].linkTarget).toBeUndefined();
  });

  it('refuses a link to a bill of a group that the user is not in', async () => {
    const cleo = await server.signUp('Cleo');
    const targetId = await addExpense(cleo, await createGroup(cleo, ['Dan']), { amount: 400 });
    await expect(importLines(bankId, [COFFEE], { 2: { action: 'link', targetId } })).rejects.toMatchObject({
      status: 409,
    });
  });

  it('removes its own link on undo', async () => {
    await calls.undoImport((await importLines(bankId, [COFFEE])).id);
    expect(listTransactions(bankId)).toEqual([]);
  });

  it('keeps, on undo, a row that the user linked afterwards', async () => {
    const fileImport = await importLines(bankId, [COFFEE], { 2: { action: 'add', categoryId: null } });
    const [{ id }] = listTransactions(bankId);
    await ana.runCommand('link.attach', { id, targetType: 'expense', targetId: expenseId });
    expect(await calls.undoImport(fileImport.id)).toEqual({ keptCount: 1 });
  });
});

describe('categories', () => {
  it('reuses the category of a description, whatever its reference number', async () => {
    await addCoffeeEntry({ note: 'Coffee Bar 0377', date: '2025-11-01', categoryId: diningId });
    expect(reviewLines(bankId, [COFFEE]).newRows[0].proposal).toEqual({ action: 'add', categoryId: diningId });
  });

  it('does not reuse an archived category', async () => {
    await addCoffeeEntry({ note: 'Coffee Bar', date: '2025-11-01', categoryId: diningId });
    await ana.runCommand('category.update', { id: diningId, archived: true });
    expect(reviewLines(bankId, [COFFEE]).newRows[0].proposal).toEqual({ action: 'add', categoryId: null });
  });

  it('gives a chosen category to the other rows of that merchant', () => {
    const review = reviewLines(bankId, [COFFEE, '2026-01-14,COFFEE BAR 0398,-3.00', '2026-01-13,FUEL,-9.00']);
    const { rows } = applyDecisions(review, { [review.newRows[0].id]: { action: 'add', categoryId: diningId } });
    expect(rows.map(({ decision }) => decision.categoryId)).toEqual([diningId, diningId, null]);
  });
});

describe('money into a card', () => {
  it('saves a payment as a transfer', async () => {
    await importLines(cardId, [BILL_ON_CARD]);
    expect(listTransactions(cardId)).toMatchObject([{ kind: 'transfer_in', purpose: 'transfer' }]);
  });

  it('proposes a refund in the category of the purchase', async () => {
    await addCoffeeEntry({ accountId: cardId, note: 'Bistro', categoryId: diningId });
    const { newRows } = reviewLines(cardId, ['2026-01-20,BISTRO,2.00']);
    expect(newRows[0].proposal).toEqual({ action: 'refund', categoryId: diningId });
  });

  it('refuses to save it as income', async () => {
    const commit = importLines(cardId, [BILL_ON_CARD], { 2: { action: 'add', categoryId: null } });
    await expect(commit).rejects.toThrow('not income');
  });
});

describe('transfers', () => {
  function expectOneTransfer() {
    const [[outgoing], [incoming]] = [listTransactions(bankId), listTransactions(cardId)];
    expect(listTransactions(bankId)).toMatchObject([
      { kind: 'transfer_out', purpose: 'transfer', transferPairId: incoming.id },
    ]);
    expect(listTransactions(cardId)).toMatchObject([
      { kind: 'transfer_in', purpose: 'transfer', transferPairId: outgoing.id },
    ]);
  }

  it('pairs a card bill that is imported from the bank first', async () => {
    await importLines(bankId, [BILL_FROM_BANK]);
    await importLines(cardId, [BILL_ON_CARD]);
    expectOneTransfer();
  });

  it('pairs a card bill that is imported from the card first', async () => {
    await importLines(cardId, [BILL_ON_CARD]);
    await importLines(bankId, [BILL_FROM_BANK]);
    expectOneTransfer();
  });

  it('counts a card bill from both sides as neither spending nor income', async () => {
    await importLines(bankId, [BILL_FROM_BANK]);
    await importLines(cardId, [COFFEE, BILL_ON_CARD]);
    expect(await pullCashFlow(ana, '2026-01')).toEqual({ spending: 400, income: 0 });
  });

  it('matches the leg that marking a row as a transfer created', async () => {
    await importLines(bankId, [BILL_FROM_BANK], { 2: { action: 'transfer', accountId: cardId } });
    await importLines(cardId, [BILL_ON_CARD]);
    expectOneTransfer();
  });

  it('offers, but does not propose, an opposite row in another bank account', async () => {
    const id = await addCoffeeEntry({ accountId: await createAccount(ana), kind: 'income' });
    expect(reviewLines(bankId, [COFFEE]).newRows).toMatchObject([{ opposite: { id }, proposal: { action: 'add' } }]);
  });

  it('refuses a transfer to an account in another currency', async () => {
    const accountId = await createAccount(ana, { currency: 'EUR' });
    await expect(importLines(bankId, [COFFEE], { 2: { action: 'transfer', accountId } })).rejects.toThrow('in USD');
  });

  it('refuses to pair with another user’s transaction', async () => {
    const ben = await server.signUp('Ben');
    const transactionId = await addCoffeeEntry({ accountId: await createAccount(ben), kind: 'income' }, ben);
    const commit = importLines(bankId, [COFFEE], { 2: { action: 'pair', transactionId } });
    await expect(commit).rejects.toMatchObject({ status: 409 });
  });
});

describe('undoing a statement', () => {
  it('deletes the transactions that it added', async () => {
    await calls.undoImport((await importLines(bankId, [COFFEE, BILL_FROM_BANK])).id);
    expect(listTransactions(bankId)).toEqual([]);
  });

  it('deletes both legs of a transfer that it created', async () => {
    await calls.undoImport((await importLines(bankId, [COFFEE], { 2: { action: 'transfer', accountId: cardId } })).id);
    expect(server.view.listAll('transaction')).toEqual([]);
  });

  it('restores a matched entry', async () => {
    const id = await addCoffeeEntry();
    await calls.undoImport((await importLines(bankId, [COFFEE])).id);
    expect(listTransactions(bankId)).toMatchObject([{ id, importKey: null }]);
  });

  it('restores an entry that it turned into a transfer leg', async () => {
    await addCoffeeEntry({ amount: 30000, date: '2026-01-20', categoryId: diningId });
    await calls.undoImport((await importLines(cardId, [BILL_ON_CARD])).id);
    expect(listTransactions(bankId)).toMatchObject([
      { kind: 'expense', purpose: 'ordinary', categoryId: diningId, transferPairId: null },
    ]);
  });

  it('keeps and counts a transaction that was edited', async () => {
    const fileImport = await importLines(bankId, [COFFEE, BILL_FROM_BANK]);
    const [{ id }] = listTransactions(bankId);
    await ana.runCommand('transaction.update', { id, note: 'With Ben' });
    expect(await calls.undoImport(fileImport.id)).toEqual({ keptCount: 1 });
    expect(listTransactions(bankId)).toMatchObject([{ id, note: 'With Ben', importId: null }]);
  });

  it('keeps both legs of a paired transfer that was edited', async () => {
    const bankImport = await importLines(bankId, [BILL_FROM_BANK]);
    const cardImport = await importLines(cardId, [BILL_ON_CARD]);
    await ana.runCommand('transfer.update', { id: listTransactions(bankId)[0].id, note: 'January bill' });
    await calls.undoImport(cardImport.id);
    await calls.undoImport(bankImport.id);
    expect(server.view.listAll('transaction')).toMatchObject([{ kind: 'transfer_out' }, { kind: 'transfer_in' }]);
  });

  it('unlinks the leg that a later import paired with its row', async () => {
    const bankImport = await importLines(bankId, [BILL_FROM_BANK]);
    await importLines(cardId, [BILL_ON_CARD]);
    await calls.undoImport(bankImport.id);
    expect(server.view.listAll('transaction')).toMatchObject([{ accountId: cardId, transferPairId: null }]);
  });

  it('hands a transaction that a later import matched over to that import', async () => {
    const bankImport = await importLines(bankId, [BILL_FROM_BANK], { 2: { action: 'transfer', accountId: cardId } });
    const cardImport = await importLines(cardId, [BILL_ON_CARD]);
    await calls.undoImport(bankImport.id);
    expect(server.view.listAll('transaction')).toMatchObject([{ importId: cardImport.id, transferPairId: null }]);
  });

  it('restores an entry that two imports matched, if the earlier one is undone first', async () => {
    await addCoffeeEntry({ date: '2026-01-15' });
    const firstImport = await importLines(bankId, [COFFEE]);
    const secondImport = await importLines(bankId, ['2026-01-15,Coffee Bar Ltd,-4.00']);
    await calls.undoImport(firstImport.id);
    await calls.undoImport(secondImport.id);
    expect(listTransactions(bankId)).toMatchObject([{ note: 'Coffee', importKey: null }]);
  });

  it('does nothing the second time', async () => {
    const { id } = await importLines(bankId, [COFFEE]);
    await calls.undoImport(id);
    await importLines(bankId, [COFFEE]);
    await calls.undoImport(id);
    expect(getBalance(bankId)).toBe(-400);
  });

  it('refuses a delayed repeat of the undone request', async () => {
    const request = buildCommit(bankId, [COFFEE]);
    await calls.undoImport((await calls.commitStatement(request)).id);
    await expect(calls.commitStatement(request)).rejects.toThrow('This import was undone');
  });

  it('refuses another user', async () => {
    const { id } = await importLines(bankId, [COFFEE]);
    const ben = await server.signUp('Ben');
    await expect(createImportCalls(server, ben.id).undoImport(id)).rejects.toMatchObject({ status: 403 });
  });
});
