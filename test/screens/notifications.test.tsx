import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import orderBy from 'lodash/orderBy';
import { notifyUsers } from '@/core/notifications/notifyUsers';
import { TOPIC_BY_NOTIFICATION_TYPE } from '@/core/notifications/records';
import { HISTORY_PAGE_SIZE } from '@/core/sync/protocol';
import { describeNotification } from '@/src/components/notifications/describeNotification';
import { FakeApi } from '@/test/support/fakeApi';
import { addExpense, addPayment, createGroup } from '@/test/support/groups';
import { pressButton, renderApp } from './renderApp';

let api, ana, ben, group;
beforeEach(async () => {
  api = new FakeApi();
  ana = await api.signUp('Ana');
  ben = await api.signUp('Ben');
  group = await createGroup(ana, [ben]);
});

function listUnread(user) {
  return api.view.list('notification', 'userId', user.id).filter(({ read }) => !read);
}

test.each(Object.keys(TOPIC_BY_NOTIFICATION_TYPE))('%s has a sentence, also without an actor', (type) => {
  const { sentence } = describeNotification({ type, actorName: '', subject: '', amount: null, currency: null });
  expect(sentence).toMatch(/^[A-Z][^{}]* [^{}]+$/);
});

test('the empty list says what will appear', async () => {
  await renderApp(api, ben, '/home/notifications');
  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('the bell counts unread notifications and opens the list', async () => {
  await addExpense(ana, group, { amount: 4_000, note: 'Pizza' });
  await renderApp(api, ben);
  await pressButton('Notifications, 1 unread');
  expect(await screen.findByRole('button', { name: /^Ana added an expense · Pizza · \$40.00/ })).toBeOnTheScreen();
});

test('tapping a claim opens the payment', async () => {
  await addPayment(ben, group, { from: 'Ben', to: 'Ana', amount: 2_000 });
  await renderApp(api, ana, '/home/notifications');
  await pressButton(/^Ben marked a payment as paid/);
  expect(await screen.findByRole('button', { name: /^Confirm/ })).toBeOnTheScreen();
});

test('tapping a notification marks only that one as read', async () => {
  await addExpense(ana, group, { amount: 4_000, note: 'Pizza' });
  await addExpense(ana, group, { amount: 900, note: 'Milk' });
  await renderApp(api, ben, '/home/notifications');
  await pressButton(/Pizza/);
  await waitFor(() => expect(listUnread(ben)).toMatchObject([{ subject: 'Milk' }]));
});

test('"Mark all read" clears the badge', async () => {
  await addExpense(ana, group, { amount: 4_000 });
  await renderApp(api, ben, '/home/notifications');
  await pressButton('Mark all read');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

describe('with more notifications than the device keeps', () => {
  beforeEach(async () => {
    const content = { type: 'expenseAdded', targetType: 'expense', targetId: randomUUID(), subject: '' };
    for (let index = 0; index < 230; index++) {
      await api.runServerCommand(ana.id, (context) => notifyUsers(context, [ben.id], content));
    }
    api.routes['GET /notifications'] = ({ userId, query: { beforeTime = Infinity } }) => {
      const notifications = orderBy(api.view.list('notification', 'userId', userId), 'createdAt', 'desc');
      return { records: notifications.filter(({ createdAt }) => createdAt < beforeTime).slice(0, HISTORY_PAGE_SIZE) };
    };
    await renderApp(api, ben, '/home/notifications');
    await screen.findByText('200 unread');
    await pressButton('Show older');
    await pressButton('Show older');
  });

  test('"Show older" fetches the rest', async () => {
    expect(await screen.findByText('230 unread')).toBeOnTheScreen();
  });

  test('"Mark all read" includes the fetched ones', async () => {
    await screen.findByText('230 unread');
    await pressButton('Mark all read');
    await waitFor(() => expect(listUnread(ben)).toEqual([]));
    expect(screen.queryByText(/\d+ unread/)).toBeNull();
  });
});
