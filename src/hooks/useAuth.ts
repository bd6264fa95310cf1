import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { z } from 'zod';
import { useStore } from 'zustand';
import { sessionSchema, type setPasswordRequestSchema, type signInRequestSchema } from '@/core/users/credentials';
import { useAppRuntime } from './useRuntime';

export function useSessionStatus(): { userId: string | undefined; wasExpired: boolean } {
  const { state } = useAppRuntime().sessions;
  return {
    userId: useStore(state, ({ session }) => session?.userId),
    wasExpired: useStore(state, ({ wasExpired }) => wasExpired),
  };
}

function useSessionRequest<Body>(path: string): UseMutationResult<void, Error, Body> {
  const { apiClient, sessions } = useAppRuntime();
  return useMutation({
    mutationFn: async (body: Body) =>
      sessions.saveSession(sessionSchema.parse(await apiClient.requestPublicJson(path, { body }))),
  });
}

export function useSignIn(): UseMutationResult<void, Error, z.output<typeof signInRequestSchema>> {
  return useSessionRequest('/auth/sign-in');
}

export function useSetPassword(): UseMutationResult<void, Error, z.output<typeof setPasswordRequestSchema>> {
  return useSessionRequest('/auth/set-password');
}

export function useCodeRequest(): UseMutationResult<unknown, Error, string> {
  const { apiClient } = useAppRuntime();
  return useMutation({ mutationFn: (email: string) => apiClient.requestPublicJson('/auth/code', { body: { email } }) });
}
