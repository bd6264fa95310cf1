import { useEffect, type ReactNode } from 'react';
import { useOpenNotificationTarget } from '@/src/hooks/useOpenNotificationTarget';
import { usePushChannel, useReminderScheduling, type PushChannel } from '@/src/hooks/usePushChannel';

function ConnectedChannel({ channel }: { channel: PushChannel }): ReactNode {
  const openTarget = useOpenNotificationTarget();
  useReminderScheduling(channel);
  useEffect(() => channel.onReceive(openTarget), [channel, openTarget]);
  return null;
}

/** Schedules the user's reminders on the app's `PushChannel` and opens their targets. Without one it does nothing. */
export function PushChannelBridge(): ReactNode {
  const channel = usePushChannel();
  return channel && <ConnectedChannel channel={channel} />;
}
