import { useEffect, useMemo } from 'react';
import type { PushChannel } from '@/src/services/pushChannel';
import { ReminderScheduler } from '@/src/services/reminderScheduler';
import { useUserId } from './useCurrentUser';
import { useDeviceReminders } from './useDeviceReminders';
import { useAppRuntime } from './useRuntime';

export type { PushChannel };

/** The channel that the entry point handed in, if any. */
export function usePushChannel(): PushChannel | undefined {
  return useAppRuntime().pushChannel;
}

// The server still adds each reminder to the notifications list, so the user is not interrupted.
const logSchedulingError = (error: unknown): void => console.warn('scheduling reminders failed', error);

/** Keeps the signed-in user's reminders scheduled on `channel`, and cancels them on sign-out. */
export function useReminderScheduling(channel: PushChannel): void {
  const { storage, sessions, getDeviceTime } = useAppRuntime();
  const userId = useUserId();
  const reminders = useDeviceReminders();
  const scheduler = useMemo(
    () => new ReminderScheduler(channel, storage, getDeviceTime),
    [channel, storage, getDeviceTime]
  );

  useEffect(() => void scheduler.setReminders(reminders).catch(logSchedulingError), [scheduler, reminders]);

  useEffect(
    () => () => {
      const isSignedOut = sessions.getSession()?.userId !== userId;
      if (isSignedOut) scheduler.setReminders([]).catch(logSchedulingError);
    },
    [scheduler, sessions, userId]
  );
}
