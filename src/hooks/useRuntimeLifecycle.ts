import { useEffect, useState } from 'react';
import { clearPriceChecks } from '@/src/services/priceChecks';
import {
  createAppRuntime,
  createUserRuntime,
  type AppDependencies,
  type AppRuntime,
  type UserRuntime,
} from '@/src/services/runtime';
import { startSyncTriggers } from '@/src/services/syncTriggers';
import { useAppRuntime } from './useRuntime';

export type { AppDependencies };

/** Returns a function that rethrows an asynchronous error during render, where the error boundary catches it. */
function useErrorReporter(): (error: unknown) => void {
  const [error, setError] = useState<unknown>(null);
  if (error) throw error;
  return setError;
}

/** Returns null until the stored session and preferences are loaded. */
export function useAppRuntimeLifecycle(dependencies: AppDependencies): AppRuntime | null {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const reportError = useErrorReporter();
  useEffect(() => void createAppRuntime(dependencies).then(setRuntime, reportError), [dependencies, reportError]);
  return runtime;
}

/** Loads the user's replica and syncs it while mounted. Returns null until the cache is loaded. */
export function useUserRuntimeLifecycle(userId: string): UserRuntime | null {
  const appRuntime = useAppRuntime();
  const [runtime, setRuntime] = useState<UserRuntime | null>(null);
  const reportError = useErrorReporter();

  useEffect(
    () => void createUserRuntime(appRuntime, userId).then(setRuntime, reportError),
    [appRuntime, userId, reportError]
  );

  useEffect(() => {
    if (!runtime) return;
    const stopSync = startSyncTriggers(runtime.sync);
    return () => {
      stopSync();
      const isStillSignedIn = appRuntime.sessions.getSession()?.userId === runtime.userId;
      if (isStillSignedIn) return;
      const isDeleted = appRuntime.sessions.isUserDeleted(runtime.userId);
      // The queue belongs to the user, and is sent when they sign in again.
      void runtime.replica.clearStorage({ keepsQueue: !isDeleted });
      void clearPriceChecks(appRuntime.storage, runtime.userId);
      if (isDeleted) appRuntime.preferences.setState({ lastChoices: {} });
    };
  }, [appRuntime, runtime]);

  return runtime;
}
