import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import {
  addApprovedExpense,
  addBusinessExpense,
  addRejectedExpense,
  approveRecord,
  createStudio,
  listNotifications,
} from '@/test/support/business';
import { MemoryServer } from '@/test/support/memoryServer';
import { getSpending, getUsedPercent } from './budgets';

let server, studio;
beforeEach(async () => {
  server = new MemoryServer();
  studio = await createStudio(server);
});

const getProjectSpending = ({ team, project }) => getSpending(server.view, team.id, project.id);
const listAlertTypes = async (user) => (await listNotifications(user, 'budget')).map(({ type }) => type);

test.each([
  [85_000, 85],
  [79_999, 79],
  [99_999, 99],
  [125_000, 125],
])('%i of 100000 is %i percent', (spentAmount, expectedPercent) => {
  expect(getUsedPercent(spentAmount, 100_000)).toBe(expectedPercent);
});

describe('spending', () => {
  test('sums approved expenses, keeps pending ones apart and ignores rejected ones', async () => {
    const addByStatus = { approved: addApprovedExpense, pending: addBusinessExpense, rejected: addRejectedExpense };
    const expenseArbitrary = fc.record({
      amount: fc.integer({ min: 1, max: 10 ** 13 }),
      status: fc.constantFrom(...Object.keys(addByStatus)),
    });

    const property = fc.asyncProperty(fc.array(expenseArbitrary), async (expenses) => {
      const otherStudio = await createStudio(server);
      const sumAmounts = (status) =>
        sumBy(
          expenses.filter((expense) => expense.status === status),
          'amount'
        );
      // The first read creates the projection, so that every later write updates it incrementally.
      getProjectSpending(otherStudio);

      for (const { amount, status } of expenses) await addByStatus[status](otherStudio, { amount });

      expect(getProjectSpending(otherStudio)).toEqual({
        spentAmount: sumAmounts('approved'),
        pendingAmount: sumAmounts('pending'),
      });
    });
    await fc.assert(property, { numRuns: 25 });
  });

  test('of a team includes expenses without a project', async () => {
    await addApprovedExpense(studio, { amount: 700 });
    await addBusinessExpense(studio, { amount: 50, projectId: null });

    expect(getSpending(server.view, studio.team.id, null).spentAmount).toBe(750);
  });

  test('counts a foreign amount at the rate entered', async () => {
    await addApprovedExpense(studio, { money: { amount: 10_000, currency: 'EUR', rate: '1.085' } });

    expect(getProjectSpending(studio).spentAmount).toBe(10_850);
  });
});

describe('with a project budget of 1,000.00', () => {
  test.each([
    [[79_999], []],
    [[80_000], ['budgetWarning']],
    [[70_000, 15_000, 5_000], ['budgetWarning']],
    [
      [80_000, 20_000, 10_000],
      ['budgetWarning', 'budgetReached'],
    ],
    [[120_000, 100], ['budgetReached']],
  ])('approving %j sends %j', async (amounts, expectedTypes) => {
    for (const amount of amounts) await addApprovedExpense(studio, { amount });

    expect(await listAlertTypes(studio.manager)).toEqual(expectedTypes);
  });

  test('the approving manager is alerted too', async () => {
    await addApprovedExpense(studio, { amount: 85_000 });

    expect(await listNotifications(studio.owner, 'budget')).toMatchObject([
      { type: 'budgetWarning', targetType: 'project', targetId: studio.project.id, actorId: null },
    ]);
  });

  test('a member is not alerted', async () => {
    await addApprovedExpense(studio, { amount: 85_000 });

    expect(await listAlertTypes(studio.member)).toEqual([]);
  });

  test('a pending expense sends no alert', async () => {
    await addBusinessExpense(studio, { amount: 85_000 });

    expect(await listAlertTypes(studio.manager)).toEqual([]);
  });

  test('editing and approving an expense again does not repeat the alert', async () => {
    const id = await addApprovedExpense(studio, { amount: 85_000 });

    await studio.member.runCommand('businessExpense.update', { id, money: { amount: 86_000, currency: 'USD' } });
    await approveRecord(studio.owner, 'businessExpense', id);

    expect(await listAlertTypes(studio.manager)).toEqual(['budgetWarning']);
  });

  test('a raised limit has its own alerts', async () => {
    await addApprovedExpense(studio, { amount: 85_000 });

    await studio.owner.runCommand('project.update', { id: studio.project.id, budgetLimit: 200_000 });
    await addApprovedExpense(studio, { amount: 85_000 });

    expect(await listAlertTypes(studio.manager)).toEqual(['budgetWarning', 'budgetWarning']);
  });

  test('lowering the limit to the amount spent sends the 100% alert', async () => {
    await addApprovedExpense(studio, { amount: 50_000 });

    await studio.owner.runCommand('project.update', { id: studio.project.id, budgetLimit: 50_000 });

    expect(await listAlertTypes(studio.manager)).toEqual(['budgetReached']);
  });
});

test("a team's budget alerts on the sum of all its expenses", async () => {
  await studio.owner.runCommand('team.update', { id: studio.team.id, budgetLimit: 50_000 });

  await addApprovedExpense(studio, { amount: 30_000 });
  await addBusinessExpense(studio, { amount: 10_000, projectId: null });

  expect(await listNotifications(studio.manager, 'budget')).toMatchObject([
    { type: 'budgetWarning', targetType: 'team', targetId: studio.team.id },
  ]);
});
