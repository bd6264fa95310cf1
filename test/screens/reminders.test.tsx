import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { DAY_MS } from '@/core/dates';
import { createDebt } from '@/test/support/debts';
import { FakeApi } from '@/test/support/fakeApi';
import { addPersonalTask, FakePushChannel } from '@/test/support/tasks';
import { renderApp } from './renderApp';

let api, ana, pushChannel;
beforeEach(async () => {
  jest.setSystemTime(dayjs('2030-03-01 12:00').valueOf());
  api = new FakeApi();
  ana = await api.signUp('Ana');
  pushChannel = new FakePushChannel();
});

const startApp = () => renderApp(api, ana, '/tasks', { pushChannel });
const waitForReminders = (expected) => waitFor(() => expect(pushChannel.listReminders()).toMatchObject(expected));

test('permission is not requested while there is nothing to schedule', async () => {
  await addPersonalTask(ana);

  await startApp();

  await screen.findByText('1 open task');
  expect(pushChannel.registerCount).toBe(0);
});

test('a debt is scheduled for 09:00 on its due date', async () => {
  await createDebt(ana, { amount: 10_000, dueAt: '2030-03-10' });

  await startApp();

  await waitForReminders([{ body: 'A debt of $100.00 is due today.', fireAt: dayjs('2030-03-10 09:00').valueOf() }]);
});

test('an unpaid card bill is scheduled three days before it is due', async () => {
  await ana.runCommand('account.create', {
    id: randomUUID(),
    name: 'Travel card',
    type: 'credit',
    currency: 'USD',
    openingBalance: -50_000,
    statementDay: 15,
    dueDay: 10,
  });

  await startApp();

  await waitForReminders([
    { body: 'Travel card: $500.00 is due on 10 Mar.', fireAt: dayjs('2030-03-07 09:00').valueOf() },
  ]);
});

test('the notification that launched the app opens its task', async () => {
  const targetId = await addPersonalTask(ana);
  jest.spyOn(pushChannel, 'onReceive').mockImplementationOnce((handler) => {
    handler({ targetType: 'task', targetId });
    return () => {};
  });

  await startApp();

  expect(await screen.findByText('You created this task')).toBeOnTheScreen();
});

describe('a scheduled task reminder', () => {
  let id;
  beforeEach(async () => {
    const remindAt = Date.now() + DAY_MS;
    id = await addPersonalTask(ana, { remindAt });
    await startApp();
    await waitForReminders([{ body: 'Call the bank', fireAt: remindAt }]);
  });

  test('opens the task when tapped', async () => {
    act(() => pushChannel.openNotification(pushChannel.listReminders()[0]));

    expect(await screen.findByText('You created this task')).toBeOnTheScreen();
  });

  test('is cancelled when another device finishes the task', async () => {
    await ana.runCommand('task.update', { id, column: 'Done' });

    await waitForReminders([]);
  });

  test('is cancelled when another device deletes the task', async () => {
    await ana.runCommand('task.delete', { id });

    await waitForReminders([]);
  });

  test('is cancelled when reminders are muted', async () => {
    await ana.runCommand('user.update', { id: ana.id, mutedTopics: ['reminders'] });

    await waitForReminders([]);
  });

  test('is cancelled on sign-out', async () => {
    api.userIdsByToken.clear();

    await waitForReminders([]);
  });
});
