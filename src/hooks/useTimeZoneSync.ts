import noop from 'lodash/noop';
import { useEffect } from 'react';
import { getDeviceTimeZone } from '@/src/utils/locale';
import { useCommand } from './useCommand';
import { useUserRuntime } from './useRuntime';

/** Reports the device's time zone once per launch, so that two devices in different zones do not keep overwriting it. */
export function useTimeZoneSync(): void {
  const { replica, userId } = useUserRuntime();
  const { runCommand } = useCommand();
  useEffect(() => {
    const timeZone = getDeviceTimeZone();
    if (timeZone && timeZone !== replica.database.view.get('user', userId)?.timeZone) {
      runCommand('user.update', { id: userId, timeZone }).catch(noop);
    }
  }, [replica, userId, runCommand]);
}
