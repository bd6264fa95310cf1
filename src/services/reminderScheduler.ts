import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { listKeys, type KeyValueStorage } from '@/src/store/keyValueStorage';
import type { PushChannel, ScheduledReminder } from './pushChannel';

const KEY_PREFIX = 'reminder:';
/** iOS keeps at most 64 pending notifications per app. */
const MAX_SCHEDULED_COUNT = 60;

/**
 * Keeps a `PushChannel` in step with a list of reminders. The operating system holds a reminder across restarts, so
 * the `fireAt` of each one scheduled is stored under `reminder:<id>` until it is cancelled.
 */
export class ReminderScheduler {
  private readonly mutex = new Mutex();
  /** What this process has scheduled. A new process schedules again, because a browser's timers do not persist. */
  private readonly scheduledById = new Map<string, ScheduledReminder>();
  private isPermitted: boolean | undefined;

  constructor(
    private readonly channel: PushChannel,
    private readonly storage: KeyValueStorage,
    private readonly getTime: () => number
  ) {}

  /**
   * Schedules the upcoming `reminders` and cancels all others. Include those whose time has passed, so that one
   * which the operating system delivers late is not cancelled.
   */
  setReminders(reminders: readonly ScheduledReminder[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.cancelObsoleteReminders(reminders);
      await this.scheduleUpcomingReminders(reminders);
    });
  }

  private async cancelObsoleteReminders(reminders: readonly ScheduledReminder[]): Promise<void> {
    const fireTimesById = new Map(reminders.map(({ id, fireAt }) => [id, fireAt]));
    for (const key of await listKeys(this.storage, KEY_PREFIX)) {
      const id = key.slice(KEY_PREFIX.length);
      const fireAt = this.scheduledById.get(id)?.fireAt ?? Number(await this.storage.getItem(key));
      if (fireTimesById.get(id) === fireAt) continue;
      await this.channel.schedule({ id, fireAt: null });
      this.scheduledById.delete(id);
      await this.storage.multiRemove([key]);
    }
  }

  private async scheduleUpcomingReminders(reminders: readonly ScheduledReminder[]): Promise<void> {
    const upcoming = reminders.filter(({ fireAt }) => fireAt > this.getTime());
    if (upcoming.length === 0) return;
    this.isPermitted ??= await this.channel.register();
    if (!this.isPermitted) return;

    for (const reminder of sortBy(upcoming, 'fireAt').slice(0, MAX_SCHEDULED_COUNT)) {
      if (isEqual(this.scheduledById.get(reminder.id), reminder)) continue;
      // The key is written first, so that an interruption never leaves a reminder that cannot be cancelled.
      await this.storage.setItem(KEY_PREFIX + reminder.id, String(reminder.fireAt));
      await this.channel.schedule(reminder);
      this.scheduledById.set(reminder.id, reminder);
    }
  }
}
