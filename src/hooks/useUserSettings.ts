import type { UseMutationResult } from '@tanstack/react-query';
import type { DeletionRequest } from '@/core/deletion/requests';
import type { PasswordChange } from '@/core/users/passwordChange';
import { useOnlineCall } from './useOnlineCall';

export function usePasswordChange(): UseMutationResult<unknown, Error, PasswordChange> {
  return useOnlineCall((api, body) => api.requestJson('/user/password', { body }));
}

export function useDeletionRequest(): UseMutationResult<unknown, Error, DeletionRequest> {
  return useOnlineCall((api, body) => api.requestJson('/user/deletion', { body }));
}

/** An online call, because a cancellation that waited in the queue could arrive after the deletion. */
export function useDeletionCancellation(): UseMutationResult<unknown, Error, void> {
  return useOnlineCall((api) => api.requestJson('/user/deletion/cancel', { body: {} }));
}
