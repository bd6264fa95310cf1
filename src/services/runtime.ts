import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/src/store/keyValueStorage';
import { loadPreferenceStore, type Preferences } from '@/src/store/preferenceStore';
import { Replica } from '@/src/store/replica';
import { SessionStore } from '@/src/store/sessionStore';
import { ApiClient, createUserApi, type UserApi } from './apiClient';
import type { PushChannel } from './pushChannel';
import { SyncService } from './syncService';

// Smaller differences are network latency, and are not worth a storage write.
const CLOCK_TOLERANCE_MS = 1_000;

/** What an entry point hands to the app. */
export interface AppDependencies {
  apiUrl: string;
  fetch: typeof fetch;
  storage: KeyValueStorage;
  createId: () => string;
  getDeviceTime: () => number;
  pushChannel?: PushChannel;
}

/** The services that live as long as the app. */
export interface AppRuntime extends AppDependencies {
  apiClient: ApiClient;
  sessions: SessionStore;
  preferences: StoreApi<Preferences>;
}

/** The services that live as long as one user is signed in. */
export interface UserRuntime {
  userId: string;
  api: UserApi;
  replica: Replica;
  sync: SyncService;
}

export async function createAppRuntime(dependencies: AppDependencies): Promise<AppRuntime> {
  const sessions = new SessionStore(dependencies.storage);
  const [preferences] = await Promise.all([loadPreferenceStore(dependencies.storage), sessions.loadSession()]);
  return {
    ...dependencies,
    sessions,
    preferences,
    apiClient: new ApiClient(dependencies.apiUrl, dependencies.fetch, sessions),
  };
}

export async function createUserRuntime(
  { apiClient, storage, createId, getDeviceTime, preferences }: AppRuntime,
  userId: string
): Promise<UserRuntime> {
  const getTime = (): number => getDeviceTime() + preferences.getState().clockOffsetMs;

  function correctClock(serverTime: number): void {
    if (Math.abs(serverTime - getTime()) > CLOCK_TOLERANCE_MS)
      preferences.setState({ clockOffsetMs: serverTime - getDeviceTime() });
  }

  const api = createUserApi(apiClient, userId);
  const replica = new Replica({ userId, storage, createId, getTime });
  await replica.load();
  return { userId, api, replica, sync: new SyncService(api, replica, correctClock) };
}
