import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useAttachmentRuntime } from './useAttachmentRuntime';
import { useAppRuntime, useUserRuntime } from './useRuntime';
import { showErrorToast } from './useToast';

const SIGN_OUT_TIMEOUT_MS = 5_000;

/** Sends the queues, then clears this device. If edits or files remain unsent, `confirmLoss` decides whether to go on. */
export function useSignOut(
  confirmLoss: (unsentCount: number) => Promise<boolean>
): UseMutationResult<void, Error, void> {
  const { sessions, preferences } = useAppRuntime();
  const { api, replica, sync } = useUserRuntime();
  const attachments = useAttachmentRuntime();
  return useMutation<void, Error>({
    async mutationFn() {
      await sync.syncNow().catch(noop);
      const unsentUploadCount = await attachments.flushUploads(SIGN_OUT_TIMEOUT_MS);
      const unsentEditCount = replica.listUnsentMutations().length + replica.state.getState().refusedEntries.length;
      const unsentCount = unsentEditCount + unsentUploadCount;
      if (unsentCount > 0 && !(await confirmLoss(unsentCount))) return;

      sync.dispose();
      // A storage error must not leave the user signed in.
      await attachments.discardUploads().catch(console.error);
      // Offline, the tokens are only removed from this device, and expire on the server.
      await api.requestJson('/auth/sign-out', { body: {}, timeoutMs: SIGN_OUT_TIMEOUT_MS }).catch(noop);
      await replica.clearStorage({ keepsQueue: false });
      preferences.setState({ lastChoices: {} });
      await sessions.clearSession({ wasExpired: false });
    },
    onError: showErrorToast,
  });
}
