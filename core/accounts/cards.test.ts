import fc from 'fast-check';
import { addToDate } from '@/core/dates';
import { addTransaction, addTransfer, createAccount, listBalances, pullCashFlow } from '@/test/support/accounts';
import { MemoryServer } from '@/test/support/memoryServer';
import { findLastSourceAccountId, getCardBill } from './cardBills';
import { computeCardStatement } from './statement';

const CARD = { type: 'credit', openingBalance: 0, statementDay: 15, dueDay: 9 };
const PURCHASES = [
  { kind: 'expense', amount: 50_000, date: '2026-01-15' },
  { kind: 'expense', amount: 60_000, date: '2026-01-16' },
];

const buildPayment = (amount) => ({ kind: 'transfer_in', amount, date: '2026-01-31' });

describe('computeCardStatement', () => {
  test('only what was owed on the statement day is due', () => {
    expect(computeCardStatement(CARD, PURCHASES, '2026-01-31')).toEqual({
      statementDate: '2026-01-15',
      dueDate: '2026-02-09',
      amountDue: 50_000,
    });
  });

  test.each([
    [20_000, 30_000],
    [50_000, 0],
    [200_000, 0],
  ])('a payment of %i leaves %i due', (amount, expectedAmountDue) => {
    expect(computeCardStatement(CARD, [...PURCHASES, buildPayment(amount)], '2026-01-31').amountDue).toBe(
      expectedAmountDue
    );
  });

  test('the unpaid part carries into the next statement', () => {
    expect(computeCardStatement(CARD, [...PURCHASES, buildPayment(20_000)], '2026-02-15').amountDue).toBe(90_000);
  });

  test('the opening debt is due', () => {
    expect(computeCardStatement({ ...CARD, openingBalance: -700 }, [], '2026-01-31').amountDue).toBe(700);
  });

  test.each([
    [31, 20, '2026-03-01', '2026-02-28', '2026-03-20'],
    [31, 20, '2028-02-29', '2028-02-29', '2028-03-20'],
    [5, 25, '2026-01-04', '2025-12-05', '2025-12-25'],
    [31, 30, '2026-02-01', '2026-01-31', '2026-02-28'],
  ])('statement day %i and due day %i on %s give %s and %s', (statementDay, dueDay, today, statementDate, dueDate) => {
    expect(computeCardStatement({ ...CARD, statementDay, dueDay }, [], today)).toMatchObject({
      statementDate,
      dueDate,
    });
  });

  test('the statement is at most a month old and precedes its due date', () => {
    const dayArbitrary = fc.integer({ min: 1, max: 31 });
    fc.assert(
      fc.property(dayArbitrary, dayArbitrary, fc.nat(1500), (statementDay, dueDay, dayOffset) => {
        const today = addToDate('2026-01-01', dayOffset, 'day');
        const { statementDate, dueDate } = computeCardStatement({ ...CARD, statementDay, dueDay }, [], today);
        return addToDate(today, -31, 'day') < statementDate && statementDate <= today && statementDate < dueDate;
      })
    );
  });

  test.each([{ type: 'bank' }, { statementDay: null }, { dueDay: null }])(
    'an account with %j has no statement',
    (fields) => {
      expect(computeCardStatement({ ...CARD, ...fields }, PURCHASES, '2026-01-31')).toBeNull();
    }
  );
});

describe('getCardBill', () => {
  const { view } = new MemoryServer();
  const card = { ...CARD, id: 'card', openingBalance: -500, createdAt: Date.parse('2026-01-01T12:00') };

  test.each([
    ['2026-02-05', 'open'],
    ['2026-02-06', 'dueSoon'],
    ['2026-02-09', 'dueSoon'],
    ['2026-02-10', 'overdue'],
  ])('on %s a bill due on 9 February is %s', (today, expectedStatus) => {
    expect(getCardBill(view, card, today).status).toBe(expectedStatus);
  });

  test('a bill that fell due before the card was added is left out', () => {
    expect(getCardBill(view, { ...card, createdAt: Date.parse('2026-02-10T12:00') }, '2026-02-10')).toBeNull();
  });
});

describe('purchases of 700 and 300, with the bill paid from the bank', () => {
  let server, ana, bankId, cardId;
  beforeAll(async () => {
    server = new MemoryServer();
    ana = await server.signUp('Ana');
    bankId = await createAccount(ana);
    cardId = await createAccount(ana, { type: 'credit' });
    await addTransaction(ana, cardId, { amount: 70_000 });
    await addTransaction(ana, cardId, { amount: 30_000 });
    await addTransfer(ana, bankId, cardId, { amount: 100_000 });
  });

  test('count as spending once, and not as income', async () => {
    expect(await pullCashFlow(ana)).toEqual({ spending: 100_000, income: 0 });
  });

  test('leave the card at zero', () => {
    expect(listBalances(server.view, cardId)).toEqual([0]);
  });

  test('make the bank the source of the next payment', () => {
    expect(findLastSourceAccountId(server.view, cardId)).toBe(bankId);
  });
});
