import { screen } from '@testing-library/react-native';
import { FakeApi } from '@/test/support/fakeApi';
import { addExpense, createGroup } from '@/test/support/groups';
import { createSpendingHistory } from '@/test/support/insights';
import { pressButton, pressControl, renderApp } from './renderApp';

let fakeApi, user, group;

beforeEach(async () => {
  fakeApi = new FakeApi();
  user = await fakeApi.signUp('Ana');
  group = await createSpendingHistory(user);
});

describe('personal insights', () => {
  const openInsights = (viewer = user) => renderApp(fakeApi, viewer, '/finance/insights');

  test('show what is left of the income', async () => {
    await openInsights();
    expect(await screen.findByText('$1,480.00')).toBeOnTheScreen();
  });

  test('describe the donut to screen readers', async () => {
    await openInsights();
    expect(await screen.findByLabelText('By category: Rent 86.5%, Groceries 13.5%')).toBeOnTheScreen();
  });

  test('name the biggest change', async () => {
    await openInsights();
    expect(await screen.findByRole('button', { name: /^Up from/ })).toHaveTextContent(
      /Groceries.*Up from \$0\.00.*\+\$70\.00/
    );
  });

  test("list a category's transactions and group shares", async () => {
    await openInsights();
    await pressButton('13.5%');
    expect(await screen.findByRole('button', { name: 'Weekly shop' })).toHaveTextContent(
      /Weekly shop.*\$30\.00.*your share/
    );
    expect(screen.getByRole('button', { name: 'Bakery' })).toHaveTextContent(/Bakery.*\$40\.00/);
  });

  test('switch to the month of a pressed bar', async () => {
    await openInsights();
    await pressControl('radio', /Spending \$450\.00/);
    expect(await screen.findByLabelText('By category: Rent 100%')).toBeOnTheScreen();
  });

  test('switch to another currency', async () => {
    await addExpense(user, await createGroup(user, ['Ben'], { currency: 'EUR' }), { amount: 5_000 });
    await openInsights();
    await pressControl('checkbox', 'EUR · €25.00 spent');
    expect(await screen.findByRole('button', { name: 'No category' })).toHaveTextContent(/No category.*€25\.00/);
  });

  test('offer a new user their first expense', async () => {
    await openInsights(await fakeApi.signUp('Cleo'));
    expect(await screen.findByRole('button', { name: 'Create first expense' })).toBeOnTheScreen();
  });

  test('reject a link with an unknown currency', async () => {
    await renderApp(fakeApi, user, '/finance/insights/spending/2026-03/ABC/none');
    expect(await screen.findByText('This is not available')).toBeOnTheScreen();
  });
});

describe('group insights', () => {
  beforeEach(() => renderApp(fakeApi, user, `/groups/group/${group.id}?tab=insights`));

  test('show who paid and who consumed', async () => {
    const [paidRow, shareRow] = await screen.findAllByRole('button', { name: 'You' });
    expect(paidRow).toHaveTextContent(/\$960\.00/);
    expect(shareRow).toHaveTextContent(/\$480\.00/);
  });

  test("open a category's expenses of the selected month", async () => {
    await pressButton('Rent');
    expect(await screen.findAllByText('Landlord')).toHaveLength(1);
    expect(screen.queryByText('Weekly shop')).toBeNull();
  });

  test('show an empty state for a month without expenses', async () => {
    await pressButton('Next month');
    expect(await screen.findByText(/^Nothing in/)).toBeOnTheScreen();
  });
});
