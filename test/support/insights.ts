import { getDefaultCategoryId } from '@/core/categories/defaults';
import { addToDate, toLocalDate } from '@/core/dates';
import { addTransaction, createAccount, getOwnCategoryId } from './accounts';
import { addExpense, createGroup } from './groups';

/**
 * Gives `user` this month: a salary of 2,000.00, own groceries of 40.00, and half of the group's groceries of 60.00
 * and rent of 900.00, which they paid. Last month the group paid only the rent.
 */
export async function createSpendingHistory(user) {
  const date = toLocalDate(Date.now());
  const accountId = await createAccount(user);
  await addTransaction(user, accountId, {
    kind: 'income',
    amount: 200_000,
    categoryId: getOwnCategoryId(user, 'Salary'),
    date,
  });
  await addTransaction(user, accountId, {
    amount: 4_000,
    categoryId: getOwnCategoryId(user, 'Groceries'),
    note: 'Bakery',
    date,
  });

  const group = await createGroup(user, ['Ben']);
  const getCategoryId = (name) => getDefaultCategoryId({ kind: 'team', id: group.id }, name);
  const rent = { amount: 90_000, categoryId: getCategoryId('Rent'), note: 'Landlord' };
  await addExpense(user, group, { ...rent, date: addToDate(date, -1, 'month') });
  await addExpense(user, group, { ...rent, date });
  await addExpense(user, group, { amount: 6_000, categoryId: getCategoryId('Groceries'), note: 'Weekly shop', date });
  return group;
}
