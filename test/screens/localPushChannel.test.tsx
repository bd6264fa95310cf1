import { randomUUID } from 'node:crypto';
import * as Notifications from 'expo-notifications';
import { createLocalPushChannel } from '@/dev/localPushChannel';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const target = { targetType: 'task', targetId: randomUUID() };
const response = { notification: { request: { content: { data: target } } } };

let channel;
beforeEach(() => {
  jest.clearAllMocks();
  channel = createLocalPushChannel();
});

test('register resolves to false if permission is denied', async () => {
  jest.mocked(Notifications.requestPermissionsAsync).mockResolvedValueOnce({ granted: false });

  expect(await channel.register()).toBe(false);
});

test('a reminder is scheduled under its id, with its target as data', async () => {
  await channel.schedule({ id: 'reminder-1', title: 'Task reminder', body: 'Call', fireAt: 2_000, ...target });

  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toMatchObject([
    [{ identifier: 'reminder-1', content: { body: 'Call', data: target }, trigger: { type: 'date', date: 2_000 } }],
  ]);
});

test('a null fireAt cancels the reminder', async () => {
  await channel.schedule({ id: 'reminder-1', fireAt: null });

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-1');
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a tap on a notification reports its target', () => {
  const handler = jest.fn();
  channel.onReceive(handler);
  const [listener] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall;

  listener(response);

  expect(handler).toHaveBeenCalledWith(target);
});

test('the tap that launched the app reports its target', () => {
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(response);
  const handler = jest.fn();

  channel.onReceive(handler);

  expect(handler).toHaveBeenCalledWith(target);
});
