import { getDefaultCategoryId } from '@/core/categories/defaults';
import { getDateFromToday, getSampleId, type Sample, type SampleUser } from './sampleUser';

const EVERYDAY_ID = getSampleId('account:everyday');
const WALLET_ID = getSampleId('account:wallet');
const CARD_ID = getSampleId('account:card');
const BROKERAGE_ID = getSampleId('account:brokerage');

const MONTH_COUNT = 6;

/** Note, category, amount, account, and days before today. Repeated every month with small variations. */
const MONTHLY_EXPENSES = [
  ['Flights', 'Travel', 21_360, CARD_ID, 27],
  ['Gym', 'Health', 4_500, EVERYDAY_ID, 24],
  ['Jacket', 'Clothes', 8_000, CARD_ID, 22],
  ['Phone plan', 'Bills', 3_500, EVERYDAY_ID, 15],
  ['Cinema', 'Entertainment', 2_800, CARD_ID, 11],
  ['Metro pass', 'Transport', 6_400, EVERYDAY_ID, 6],
  ['Lunch', 'Dining', 6_000, CARD_ID, 4],
  ['Farmers market', 'Groceries', 3_250, WALLET_ID, 2],
  ['Coffee', 'Dining', 480, WALLET_ID, 1],
] as const;

/** Destination, amount, and days before today. Each comes from the everyday account. */
const MONTHLY_TRANSFERS = [
  [WALLET_ID, 5_000, 18],
  [BROKERAGE_ID, 50_000, 6],
] as const;

/** The household expenses that Ana paid, and the payments to her by days before today, as `seedGroups` creates them. */
const HOUSEHOLD_BILLS = [
  ['Rent', EVERYDAY_ID],
  ['Weekly shop', CARD_ID],
] as const;
const HOUSEHOLD_REPAYMENTS = [
  ['Ben', 4],
  ['Cleo', 9],
  ['Dev', 14],
] as const;

const getDayOfMonth = (dayOffset: number): number => Number(getDateFromToday(dayOffset).slice(-2));

async function createAccounts(ana: SampleUser): Promise<void> {
  const currency = 'USD';
  await ana.runCommand('account.create', {
    id: EVERYDAY_ID,
    name: 'Everyday',
    type: 'bank',
    currency,
    openingBalance: 124_018,
  });
  await ana.runCommand('account.create', {
    id: WALLET_ID,
    name: 'Wallet',
    type: 'cash',
    currency,
    openingBalance: 6_000,
  });
  await ana.runCommand('account.create', {
    id: CARD_ID,
    name: 'Travel card',
    type: 'credit',
    currency,
    creditLimit: 500_000,
    lastFourDigits: '4821',
    statementDay: getDayOfMonth(-20),
    dueDay: getDayOfMonth(3),
  });
  await ana.runCommand('account.create', {
    id: BROKERAGE_ID,
    name: 'Brokerage',
    type: 'investment',
    currency,
    openingBalance: 150_000,
  });
}

async function seedMonth(ana: SampleUser, monthsAgo: number): Promise<void> {
  const getCategoryId = (name: string): string => getDefaultCategoryId({ kind: 'user', id: ana.id }, name);
  const getIdAndDate = (label: string, daysAgo: number): { id: string; date: string } => ({
    id: getSampleId(`transaction:${label}:${monthsAgo}`),
    date: getDateFromToday(-daysAgo - monthsAgo * 30),
  });
  const addTransfer = (toAccountId: string, amount: number, daysAgo: number): Promise<void> =>
    ana.runCommand('transfer.create', {
      ...getIdAndDate(toAccountId, daysAgo),
      fromAccountId: EVERYDAY_ID,
      toAccountId,
      amount,
    });

  await ana.runCommand('transaction.create', {
    ...getIdAndDate('Salary', 7),
    accountId: EVERYDAY_ID,
    kind: 'income',
    amount: 285_000,
    note: 'Salary',
    categoryId: getCategoryId('Salary'),
  });
  for (const [note, category, baseAmount, accountId, daysAgo] of MONTHLY_EXPENSES) {
    await ana.runCommand('transaction.create', {
      ...getIdAndDate(note, daysAgo),
      accountId,
      kind: 'expense',
      amount: baseAmount + ((monthsAgo * 3) % 4) * 215,
      note,
      categoryId: getCategoryId(category),
    });
  }
  for (const [toAccountId, amount, daysAgo] of MONTHLY_TRANSFERS) await addTransfer(toAccountId, amount, daysAgo);
  // The latest card bill stays unpaid.
  if (monthsAgo > 0) await addTransfer(CARD_ID, 48_000, -2);
}

async function linkHouseholdMonth(ana: SampleUser, monthsAgo: number): Promise<void> {
  for (const [note, accountId] of HOUSEHOLD_BILLS) {
    const targetId = getSampleId(`expense:${note}:${monthsAgo}`);
    await ana.runCommand('link.save', { targetType: 'expense', targetId, accountId });
  }
  for (const [payer, daysAgo] of HOUSEHOLD_REPAYMENTS) {
    const targetId = getSampleId(`payment:${payer}:${daysAgo + monthsAgo * 30}`);
    await ana.runCommand('link.save', { targetType: 'settlement', targetId, accountId: EVERYDAY_ID });
  }
}

export async function seedAccounts({ ana }: Sample): Promise<void> {
  await createAccounts(ana);
  for (let monthsAgo = MONTH_COUNT - 1; monthsAgo >= 0; monthsAgo--) {
    await seedMonth(ana, monthsAgo);
    await linkHouseholdMonth(ana, monthsAgo);
  }
  await ana.runCommand('link.save', {
    targetType: 'expense',
    targetId: getSampleId('expense:train'),
    accountId: CARD_ID,
    amount: 27_915,
  });
  await ana.runCommand('transaction.create', {
    id: getSampleId('transaction:refund'),
    accountId: CARD_ID,
    kind: 'income',
    purpose: 'refund',
    amount: 3_000,
    date: getDateFromToday(-17),
    note: 'Jacket returned',
    categoryId: getDefaultCategoryId({ kind: 'user', id: ana.id }, 'Clothes'),
  });
}
