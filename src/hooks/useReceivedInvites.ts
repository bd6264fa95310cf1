import { useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { MINUTE_MS } from '@/core/dates';
import type { ReceivedInvite } from '@/core/teams/invites';
import { useOnlineCall } from './useOnlineCall';
import { useUserRuntime } from './useRuntime';

const getQueryKey = (userId: string): string[] => [userId, 'receivedInvites'];

/** The open invitations to the user's address. They are fetched, because the user cannot see those teams yet. */
export function useReceivedInvites(): readonly ReceivedInvite[] {
  const { api, userId } = useUserRuntime();
  const { data } = useQuery({
    queryKey: getQueryKey(userId),
    queryFn: () => api.requestJson<{ invites: ReceivedInvite[] }>('/invites/mine'),
    refetchInterval: MINUTE_MS,
  });
  return data?.invites ?? [];
}

export function useReceivedInviteAcceptance(): UseMutationResult<unknown, Error, ReceivedInvite> {
  const { userId } = useUserRuntime();
  const queryClient = useQueryClient();
  return useOnlineCall((api, { memberId }) =>
    api
      .requestJson('/invites/mine/accept', { body: { memberId } })
      .finally(() => queryClient.invalidateQueries({ queryKey: getQueryKey(userId) }))
  );
}
