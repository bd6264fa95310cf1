import { parseCsv } from '@/core/imports/parseCsv';
import { previewStatement } from '@/core/imports/statement/preview';
import { sortMembers } from '@/core/teams/access';
import { addTransaction, addTransfer, createAccount } from '@/test/support/accounts';
import { addExpense, addPayment, createGroup } from '@/test/support/groups';
import { MemoryServer } from '@/test/support/memoryServer';
import { createAccountCsv } from './accountCsv';
import { createGroupCsv } from './groupCsv';

const date = '2026-08-01';
const splitLines = (csv) => csv.trim().split('\r\n');

let server, ana;

beforeEach(async () => {
  server = new MemoryServer();
  ana = await server.signUp('Ana');
});

describe('createGroupCsv', () => {
  let ben, group;

  function exportLines() {
    const members = sortMembers(server.view.list('membership', 'teamId', group.id));
    return splitLines(
      createGroupCsv(server.view, { team: server.view.get('team', group.id), members, actor: members[0] })
    );
  }

  beforeEach(async () => {
    ben = await server.signUp('Ben');
    group = await createGroup(ana, [ben]);
  });

  it('lists who paid and who owes, the payments and the balances', async () => {
    await addExpense(ana, group, { amount: 1001, date });
    await addPayment(ana, group, { from: 'Ben', to: 'Ana', amount: 200, date: '2026-08-02' });
    expect(exportLines()).toEqual([
      'Date,Type,Description,Category,Amount,Currency,Rate,Amount in USD,Ana paid,Ana owes,Ben paid,Ben owes',
      '2026-08-01,Expense,Groceries,,10.01,USD,,10.01,10.01,5.01,,5.00',
      '2026-08-02,Payment,Ben paid Ana,,2.00,USD,,2.00,,2.00,2.00,',
      ',Balance,,,,USD,,,3.00,,,3.00',
    ]);
  });

  it('gives a foreign refund in both currencies, as negative numbers', async () => {
    await addExpense(ana, group, { amount: 1000, currency: 'JPY', rate: '0.01', isRefund: true, date });
    expect(exportLines()[1]).toBe('2026-08-01,Refund,Groceries,,-1000,JPY,0.01,-10.00,-10.00,-5.00,,-5.00');
  });

  it('does not count a payment that is not confirmed', async () => {
    await addPayment(ben, group, { from: 'Ben', to: 'Ana', amount: 200, date });
    expect(exportLines()[1]).toBe('2026-08-01,Payment (not confirmed),Ben paid Ana,,2.00,USD,,2.00,,,,');
  });

  it('omits deleted expenses', async () => {
    await ana.runCommand('expense.delete', { id: await addExpense(ana, group, { amount: 1000 }) });
    expect(exportLines().join()).not.toContain('Groceries');
  });
});

describe('createAccountCsv', () => {
  let csv;

  beforeEach(async () => {
    const accountId = await createAccount(ana, { openingBalance: 10000 });
    const savingsId = await createAccount(ana, { name: 'Savings' });
    await addTransaction(ana, accountId, { amount: 1250, date, note: 'Bread, milk' });
    await addTransfer(ana, accountId, savingsId, { amount: 5000, date: '2026-08-02' });
    csv = createAccountCsv(server.view, server.view.get('account', accountId));
  });

  it('lists signed amounts with a running balance', () => {
    expect(splitLines(csv)).toEqual([
      'Date,Description,Category,Type,Other account,Amount,Currency,Balance',
      '2026-08-01,"Bread, milk",,Expense,,-12.50,USD,87.50',
      '2026-08-02,,,Transfer,Savings,-50.00,USD,37.50',
    ]);
  });

  it('can be imported as a statement', () => {
    expect(previewStatement(parseCsv(csv), 'USD').rows).toMatchObject([
      { date, description: 'Bread, milk', amount: -1250 },
      { amount: -5000 },
    ]);
  });
});
