import { addNetworkStateListener } from 'expo-network';
import noop from 'lodash/noop';
import { AppState } from 'react-native';
import type { SyncService } from './syncService';

/** Polls while the app is in the foreground and syncs on every change of connectivity. Returns a stop function. */
export function startSyncTriggers(sync: SyncService): () => void {
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') sync.startPolling();
    if (appState === 'background') {
      sync.stopPolling();
      // Sends an edit made just before the user left the app.
      sync.syncNow().catch(noop);
    }
  });
  const networkSubscription = addNetworkStateListener(() => sync.scheduleSync(0));
  sync.startPolling();

  return () => {
    appStateSubscription.remove();
    networkSubscription.remove();
    sync.dispose();
  };
}
