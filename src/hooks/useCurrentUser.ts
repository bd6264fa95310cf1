import type { User } from '@/core/users/records';
import { useRecord } from './useRecordView';
import { useUserRuntime } from './useRuntime';

export function useUserId(): string {
  return useUserRuntime().userId;
}

/** The signed-in user's profile. Screens mount only once it is loaded. */
export function useCurrentUser(): User {
  const userId = useUserId();
  const user = useRecord('user', userId);
  if (!user) throw new Error(`user ${userId} is not in the replica`);
  return user;
}
