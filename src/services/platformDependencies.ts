import AsyncStorage from '@react-native-async-storage/async-storage';
import { createId } from '@/src/utils/createId';
import type { AppDependencies } from './runtime';

/** Returns the device's own storage, network and clock. */
export function createPlatformDependencies(apiUrl: string): AppDependencies {
  return {
    apiUrl,
    // Browsers reject `fetch` called as a method of another object.
    fetch: (url, options) => fetch(url, options),
    storage: AsyncStorage,
    createId,
    getDeviceTime: () => Date.now(),
  };
}
