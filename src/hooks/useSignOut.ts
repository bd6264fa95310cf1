import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useAppRuntime, useUserRuntime } from './useRuntime';
import { showErrorToast } from './useToast';

const SIGN_OUT_TIMEOUT_MS = 5_000;

/** Sends the queue, then clears this device. If edits remain unsent, `confirmLoss` decides whether to continue. */
export function useSignOut(
  confirmLoss: (unsentCount: number) => Promise<boolean>
): UseMutationResult<void, Error, void> {
  const { sessions, preferences } = useAppRuntime();
  const { api, replica, sync } = useUserRuntime();
  return useMutation<void, Error>({
    async mutationFn() {
      await sync.syncNow().catch(noop);
      const unsentCount = replica.listUnsentMutations().length + replica.state.getState().refusedEntries.length;
      if (unsentCount > 0 && !(await confirmLoss(unsentCount))) return;

      sync.dispose();
      // Offline, the tokens are only removed from this device, and expire on the server.
      await api.requestJson('/auth/sign-out', { body: {}, timeoutMs: SIGN_OUT_TIMEOUT_MS }).catch(noop);
      await replica.clearStorage({ keepsQueue: false });
      preferences.setState({ lastChoices: {} });
      await sessions.clearSession({ wasExpired: false });
    },
    onError: showErrorToast,
  });
}
