import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import noop from 'lodash/noop';
import type { UserApi } from '@/src/services/apiClient';
import { useUserRuntime } from './useRuntime';

/**
 * Wraps an API call that writes records on the server. The queue is sent first, so the server knows everything the
 * user sees, and the result is pulled before the call resolves.
 */
export function useOnlineCall<Input, Result>(
  sendRequest: (api: UserApi, input: Input) => Promise<Result>
): UseMutationResult<Result, Error, Input> {
  const { api, sync } = useUserRuntime();
  return useMutation({
    async mutationFn(input: Input) {
      await sync.syncNow();
      const result = await sendRequest(api, input);
      // The call has succeeded. If this pull fails, a later one brings the records.
      await sync.syncNow().catch(noop);
      return result;
    },
  });
}
