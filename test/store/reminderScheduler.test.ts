import { ReminderScheduler } from '@/src/services/reminderScheduler';
import { MemoryStorage } from '@/test/support/memoryStorage';
import { FakePushChannel } from '@/test/support/tasks';

let channel, storage, now, scheduler;
const createScheduler = () => new ReminderScheduler(channel, storage, () => now);
beforeEach(() => {
  channel = new FakePushChannel();
  storage = new MemoryStorage();
  now = 1_000;
  scheduler = createScheduler();
});

function buildReminder(fields = {}) {
  return {
    id: 'task-1',
    targetType: 'task',
    targetId: 'task-1',
    title: 'Task reminder',
    body: 'Call',
    fireAt: 2_000,
    ...fields,
  };
}

test('schedules an upcoming reminder', async () => {
  await scheduler.setReminders([buildReminder()]);

  expect(channel.listReminders()).toEqual([buildReminder()]);
});

test('does not ask for permission while no reminder is upcoming', async () => {
  await scheduler.setReminders([buildReminder({ fireAt: 500 })]);

  expect(channel.registerCount).toBe(0);
});

test('schedules nothing if permission is denied', async () => {
  channel.isPermissionGranted = false;

  await scheduler.setReminders([buildReminder()]);

  expect(channel.listReminders()).toEqual([]);
});

test('asks for permission once per run of the app', async () => {
  channel.isPermissionGranted = false;

  await scheduler.setReminders([buildReminder()]);
  await scheduler.setReminders([buildReminder({ fireAt: 3_000 })]);

  expect(channel.registerCount).toBe(1);
});

test('does not schedule an unchanged reminder again', async () => {
  await scheduler.setReminders([buildReminder()]);
  const scheduleSpy = jest.spyOn(channel, 'schedule');

  await scheduler.setReminders([buildReminder()]);

  expect(scheduleSpy).not.toHaveBeenCalled();
});

test('replaces a reminder whose time changed', async () => {
  await scheduler.setReminders([buildReminder()]);

  await scheduler.setReminders([buildReminder({ fireAt: 3_000 })]);

  expect(channel.listReminders()).toMatchObject([{ fireAt: 3_000 }]);
});

test('cancels a reminder that was moved into the past', async () => {
  await scheduler.setReminders([buildReminder()]);

  await scheduler.setReminders([buildReminder({ fireAt: 500 })]);

  expect(channel.listReminders()).toEqual([]);
});

test('after a restart, cancels a reminder that no longer exists', async () => {
  await scheduler.setReminders([buildReminder()]);

  await createScheduler().setReminders([]);

  expect(channel.listReminders()).toEqual([]);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('keeps a due reminder that the system has not delivered yet', async () => {
  await scheduler.setReminders([buildReminder()]);
  now = 2_001;

  await scheduler.setReminders([buildReminder()]);

  expect(channel.listReminders()).toHaveLength(1);
});

test('schedules only the 60 earliest reminders', async () => {
  const reminders = Array.from({ length: 70 }, (_, index) =>
    buildReminder({ id: `task-${index}`, fireAt: 2_000 + index })
  );

  await scheduler.setReminders([...reminders].reverse());

  expect(channel.listReminders()).toEqual(reminders.slice(0, 60));
});
