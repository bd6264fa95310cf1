import { createContext, useContext } from 'react';
import type { AppRuntime, UserRuntime } from '@/src/services/runtime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);
export const UserRuntimeContext = createContext<UserRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = useContext(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime must be called inside AppRuntimeContext');
  return runtime;
}

export function useUserRuntime(): UserRuntime {
  const runtime = useContext(UserRuntimeContext);
  if (!runtime) throw new Error('useUserRuntime must be called inside UserRuntimeContext');
  return runtime;
}
