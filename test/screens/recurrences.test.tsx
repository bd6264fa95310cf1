import { screen, waitFor } from '@testing-library/react-native';
import { addToDate, toLocalDate } from '@/core/dates';
import { createAccount } from '@/test/support/accounts';
import { FakeApi } from '@/test/support/fakeApi';
import { createGroup } from '@/test/support/groups';
import {
  addRepeatingExpense,
  addRepeatingTransaction,
  addRepeatingTransfer,
  postUntil,
} from '@/test/support/recurrences';
import { fillField, pressButton, pressControl, renderApp } from './renderApp';

let api, ana, ben, group, today;
beforeEach(async () => {
  api = new FakeApi();
  ana = await api.signUp('Ana');
  ben = await api.signUp('Ben');
  group = await createGroup(ana, [ben]);
  today = toLocalDate(Date.now());
});

function openGroupList(user = ana) {
  return renderApp(api, user, `/groups/repeating?teamId=${group.id}`);
}

function waitForRecurrence(expectedFields) {
  return waitFor(() => expect(api.view.listAll('recurrence')).toMatchObject([expectedFields]));
}

async function changeAmount(title, amountText) {
  await pressButton(title);
  await pressButton(/^Change the entry/);
  await fillField('Amount', amountText);
  await pressButton('Save');
}

describe("a group's list", () => {
  test('its empty state creates a monthly expense', async () => {
    await openGroupList();
    await pressButton('Create first repeating expense');
    await fillField('Amount', '900');
    await pressButton('Save');
    await waitForRecurrence({ frequency: 'monthly', nextDate: addToDate(today, 1, 'month') });
  });

  test('changes the amount of future expenses', async () => {
    await addRepeatingExpense(ana, group, { date: today });
    await openGroupList();
    await changeAmount(/Rent/, '950');
    expect(await screen.findByText('$950.00')).toBeOnTheScreen();
  });

  test('changes the frequency', async () => {
    await addRepeatingExpense(ana, group, { date: today });
    await openGroupList();
    await pressButton(/Rent/);
    await pressButton(/^Change the schedule/);
    await pressControl('tab', 'Weekly');
    await pressButton('Save');
    await waitForRecurrence({ frequency: 'weekly' });
  });

  test('stops a recurrence after confirming', async () => {
    await addRepeatingExpense(ana, group, { date: today });
    await openGroupList();
    await pressButton(/Rent/);
    await pressButton('Stop repeating');
    await pressButton('Stop');
    expect(await screen.findByText('Nothing repeats yet')).toBeOnTheScreen();
  });

  test('gives a viewer no actions', async () => {
    await addRepeatingExpense(ana, group, { date: today });
    await ana.runCommand('membership.setRole', { id: group.memberIds.Ben, role: 'viewer' });
    await openGroupList(ben);
    await screen.findByText('Rent');
    expect(screen.queryByRole('button', { name: /Rent|Add/ })).toBeNull();
  });
});

describe('a paused recurrence', () => {
  beforeEach(async () => {
    const id = await addRepeatingExpense(ana, group, { date: addToDate(today, -15, 'day'), frequency: 'weekly' });
    await ana.runCommand('team.update', { id: group.id, archived: true });
    await postUntil(api, ana, id, today);
    await ana.runCommand('team.update', { id: group.id, archived: false });
  });

  test('shows its reason when opened from the notification', async () => {
    await renderApp(api, ana, '/home/notifications');
    await pressButton(/^A repeating entry/);
    expect(await screen.findByText(/was not added. This group is archived/)).toBeOnTheScreen();
  });

  test.each([
    ['Add the 2 missed entries', -8],
    ['Skip the 2 missed entries', 6],
  ])('resumes with "%s"', async (choice, expectedDayOffset) => {
    await openGroupList();
    await pressButton('Resume Rent');
    await pressButton(new RegExp(`^${choice}`));
    await waitForRecurrence({ pauseReason: null, nextDate: addToDate(today, expectedDayOffset, 'day') });
  });
});

describe('the personal list', () => {
  let accountId;
  beforeEach(async () => {
    accountId = await createAccount(ana);
  });

  test('its empty state creates a monthly transaction', async () => {
    await renderApp(api, ana, '/finance/repeating');
    await pressButton('Create first repeating entry');
    await fillField('Amount', '15');
    await pressButton('Save');
    await waitForRecurrence({ frequency: 'monthly', accountId });
  });

  test('changes the amount of future income', async () => {
    await addRepeatingTransaction(ana, { accountId, kind: 'income', note: 'Salary', date: today });
    await renderApp(api, ana, '/finance/repeating');
    await changeAmount(/Salary/, '3000');
    expect(await screen.findByText('+$3,000.00')).toBeOnTheScreen();
  });

  test('changes the amount of future transfers', async () => {
    await addRepeatingTransfer(ana, { fromAccountId: accountId, toAccountId: await createAccount(ana), date: today });
    await renderApp(api, ana, '/finance/repeating');
    await changeAmount(/Savings/, '250');
    await waitForRecurrence({ template: { type: 'transfer', amount: 25_000 } });
  });
});
