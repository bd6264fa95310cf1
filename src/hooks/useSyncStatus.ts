import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { SyncState } from '@/src/services/syncService';
import type { QueueEntry } from '@/src/store/mutationQueue';
import { useUserRuntime } from './useRuntime';
import { showErrorToast } from './useToast';

export type { QueueEntry };

interface SyncStatus extends SyncState {
  pendingCount: number;
  isStorageFull: boolean;
  retrySync: () => void;
}

export function useSyncStatus(): SyncStatus {
  const { sync, replica } = useUserRuntime();
  return {
    isOffline: useStore(sync.state, ({ isOffline }) => isOffline),
    progress: useStore(sync.state, ({ progress }) => progress),
    pendingCount: useStore(replica.state, ({ pendingCount }) => pendingCount),
    isStorageFull: useStore(replica.state, ({ isStorageFull }) => isStorageFull),
    retrySync: () => sync.scheduleSync(0),
  };
}

interface RefusedEdits {
  entries: readonly QueueEntry[];
  retryEntry: (entry: QueueEntry) => void;
  discardEntry: (entry: QueueEntry) => void;
}

export function useRefusedEdits(): RefusedEdits {
  const { sync, replica } = useUserRuntime();
  return {
    entries: useStore(
      replica.state,
      useShallow(({ refusedEntries }) => refusedEntries)
    ),
    retryEntry: ({ mutation }) =>
      void replica.retryRefused(mutation.id).then(() => sync.scheduleSync(0), showErrorToast),
    discardEntry: ({ mutation }) => void replica.discardMutations([mutation.id]).catch(showErrorToast),
  };
}
