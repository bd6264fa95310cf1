import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { InviteSummary } from '@/core/teams/invites';
import { useOnlineCall } from './useOnlineCall';
import { useUserRuntime } from './useRuntime';

export interface Invite {
  code: string;
  link: string;
}

/** Issues a new code for a member, which invalidates their previous one. With an `email` it is also mailed. */
export function useInviteCreation(): UseMutationResult<Invite, Error, { memberId: string; email?: string }> {
  return useOnlineCall((api, body) => api.requestJson<Invite>('/invites', { body }));
}

export function useInviteAcceptance(): UseMutationResult<InviteSummary, Error, { code: string }> {
  return useOnlineCall((api, body) => api.requestJson<InviteSummary>('/invites/accept', { body }));
}

export function useInvitePreview(code: string | undefined): UseQueryResult<InviteSummary> {
  const { api, userId } = useUserRuntime();
  return useQuery({
    queryKey: [userId, 'invite', code],
    queryFn: () => api.requestJson<InviteSummary>('/invites/preview', { body: { code } }),
    enabled: Boolean(code),
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
}
