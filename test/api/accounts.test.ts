import { randomUUID } from 'node:crypto';
import { getIncomingLegId } from '@/core/accounts/transferCommands';
import { addTransaction, addTransfer, createAccount, listBalances, saveLink } from '@/test/support/accounts';
import { addContribution, createGoal } from '@/test/support/goals';
import { addExpense, addPayment, buildMoney, createGroup } from '@/test/support/groups';
import { startTestServer } from '@/test/support/testServer';

let server, ana, ben;
beforeAll(async () => {
  server = await startTestServer();
  [ana, ben] = await Promise.all(['Ana', 'Ben'].map(server.signUp));
});
afterAll(() => server.stop());

test('an opening balance of COP 214,390,720 survives a sync', async () => {
  const id = await createAccount(ana, { currency: 'COP', openingBalance: 21_439_072_000 });
  expect((await ana.pullView()).get('account', id).openingBalance).toBe(21_439_072_000);
});

test("a card's details survive a sync", async () => {
  const details = {
    type: 'credit',
    openingBalance: -500,
    creditLimit: 500_000,
    lastFourDigits: '0042',
    statementDay: 31,
    dueDay: 9,
  };
  const id = await createAccount(ana, details);
  expect((await ana.pullView()).get('account', id)).toMatchObject(details);
});

test('a transaction survives a sync', async () => {
  const fields = { kind: 'income', amount: 10 ** 13, date: '2026-08-01', note: 'Salary' };
  const id = await addTransaction(ana, await createAccount(ana), fields);
  expect((await ana.pullView()).get('transaction', id)).toMatchObject(fields);
});

test('deleting one leg of a transfer syncs both as null', async () => {
  const id = await addTransfer(ana, await createAccount(ana), await createAccount(ana));
  const { timestamp } = await ana.pullPage(0);

  await ana.runCommand('transaction.delete', { id });

  expect((await ana.pullPage(timestamp)).changes).toEqual(
    expect.arrayContaining([
      { type: 'transaction', id, record: null },
      { type: 'transaction', id: getIncomingLegId(id), record: null },
    ])
  );
});

test('a goal transaction is restored with its contribution', async () => {
  const contributionId = await addContribution(ana, await createGoal(ana), { accountId: await createAccount(ana) });
  const { transactionId: id } = (await ana.pullView()).get('contribution', contributionId);

  await ana.runCommand('transaction.delete', { id });
  await ana.runCommand('transaction.restore', { id });

  expect((await ana.pullView()).get('contribution', contributionId).transactionId).toBe(id);
});

test('a deletion and its undo in one request leave the transaction', async () => {
  const accountId = await createAccount(ana);
  const id = await addTransaction(ana, accountId, { amount: 1000 });

  await ana.pushMutations(
    ['transaction.delete', 'transaction.restore'].map((type) => ({ id: randomUUID(), type, input: { id } }))
  );

  expect(listBalances(await ana.pullView(), accountId)).toEqual([-1000]);
});

test('five devices linking one expense at once debit the account once', async () => {
  const accountId = await createAccount(ana);
  const targetId = await addExpense(ana, await createGroup(ana), { amount: 1000 });

  await Promise.all(
    Array.from({ length: 5 }, () => ana.runCommand('link.save', { targetType: 'expense', targetId, accountId }))
  );

  expect(listBalances(await ana.pullView(), accountId)).toEqual([-1000]);
});

test("a fellow member's sync holds nothing of my accounts, not even an id", async () => {
  const group = await createGroup(ana, [ben]);
  const accountId = await createAccount(ana, { name: 'Private savings', currency: 'CHF' });
  const expenseId = await addExpense(ana, group, { amount: 10_000 });
  const paymentId = await addPayment(ana, group, { from: 'Ben', to: 'Ana', amount: 5000 });
  const debitId = await saveLink(ana, 'expense', expenseId, accountId, 8800);
  const creditId = await saveLink(ana, 'settlement', paymentId, accountId, 4400);
  await ana.runCommand('transaction.update', { id: debitId, note: 'Private note' });
  await ben.runCommand('expense.update', { id: expenseId, money: buildMoney(group, { amount: 12_000 }) });
  await ana.runCommand('transaction.delete', { id: creditId });

  const syncText = JSON.stringify(await ben.pullPage(0));

  expect(syncText).toContain(expenseId);
  for (const privateText of [accountId, debitId, creditId, 'Private', 'CHF', 'account', 'transaction']) {
    expect(syncText).not.toContain(privateText);
  }
});
