import { addToDate, getMonth, toUtcDate } from '@/core/dates';
import { getPersonalBoardId, getProjectBoardId } from '@/core/tasks/boards';
import { addTransaction, addTransfer, createAccount, getOwnCategoryId, saveLink } from './accounts';
import { addApprovedExpense, addBusinessExpense, addFinishedTask, addOpenTask, createProject } from './business';
import { addDebtPayment, createSentDebt, createSignedDebt } from './debts';
import { addContribution, createGoal } from './goals';
import { addExpense, addPayment, createGroup } from './groups';
import { addHolding, createBrokerage } from './investments';
import { addRepeatingExpense, addRepeatingTransaction } from './recurrences';
import { addPersonalTask, buildChecklist } from './tasks';

// A scenario is `{user, params}`, where `params` holds the values for the links in screenLinks.ts.

const TODAY = toUtcDate(Date.now());

async function addGroupRecords(user, friend) {
  const group = await createGroup(user, [friend, 'Cleo']);
  await addRepeatingExpense(friend, group, { paidBy: friend.name });
  return {
    groupId: group.id,
    expenseId: await addExpense(user, group, { amount: 240_000, note: 'Flights' }),
    settlementId: await addPayment(friend, group, { from: friend.name, to: user.name, amount: 5_000 }),
  };
}

async function addFinanceRecords(user, expenseId) {
  const accountId = await createAccount(user, { openingBalance: 500_000 });
  const cardId = await createAccount(user, {
    name: 'Travel card',
    type: 'credit',
    creditLimit: 300_000,
    statementDay: 15,
    dueDay: 9,
  });
  const goalId = await createGoal(user);
  await addTransaction(user, cardId, { amount: 42_000, date: addToDate(TODAY, -2, 'month') });
  await addTransfer(user, accountId, cardId);
  await addRepeatingTransaction(user, { accountId, date: TODAY });
  await addContribution(user, goalId, { accountId });
  await saveLink(user, 'expense', expenseId, accountId);
  return {
    accountId,
    cardId,
    goalId,
    transactionId: await addTransaction(user, accountId, { categoryId: getOwnCategoryId(user, 'Groceries') }),
    holdingId: await addHolding(user, await createBrokerage(user)),
  };
}

async function addDebtRecords(user, friend) {
  const debtId = await createSignedDebt(user, friend);
  await addDebtPayment(user, debtId, 10_000);
  await createSentDebt(friend, user);
  return { debtId };
}

async function addBusinessRecords(owner, member) {
  const team = await createGroup(owner, [member], { name: 'Studio', kind: 'business', budgetLimit: 500_000 });
  const project = await createProject(owner, team);
  const studio = { owner, member, team, project };
  await addPersonalTask(owner, { dueAt: TODAY });
  await addOpenTask(studio, { priority: 'urgent', labels: ['Launch'], assigneeIds: Object.values(team.memberIds) });
  await addApprovedExpense(studio);
  return {
    teamId: team.id,
    projectId: project.id,
    boardId: getProjectBoardId(project.id),
    taskId: await addFinishedTask(studio, { checklist: buildChecklist('Draft', 'Proofread') }),
    businessExpenseId: await addBusinessExpense(studio),
  };
}

/** A user whose group, accounts, goal, team, project and board have no entries. */
export async function createNoEntriesScenario(server) {
  const user = await server.signUp('Ana');
  const team = await createGroup(user, [], { name: 'Studio', kind: 'business' });
  const params = {
    groupId: (await createGroup(user)).id,
    accountId: await createAccount(user),
    cardId: await createAccount(user, { name: 'Travel card', type: 'credit' }),
    goalId: await createGoal(user),
    teamId: team.id,
    projectId: (await createProject(user, team)).id,
    boardId: getPersonalBoardId(user.id),
  };
  return { user, params };
}

/** A user with entries in every feature. */
export async function createFullScenario(server) {
  const [user, friend] = await Promise.all([server.signUp('Ana'), server.signUp('Ben')]);
  const groupParams = await addGroupRecords(user, friend);
  const params = {
    month: getMonth(TODAY),
    ...groupParams,
    ...(await addFinanceRecords(user, groupParams.expenseId)),
    ...(await addDebtRecords(user, friend)),
    ...(await addBusinessRecords(user, friend)),
  };
  return { user, params };
}
