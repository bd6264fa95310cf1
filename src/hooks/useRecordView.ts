import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
import type { MemoryDatabase, RecordView } from '@/core/records/memoryDatabase';
import { isRecordType, type RecordOf, type RecordType } from '@/core/records/registry';
import { useUserRuntime } from './useRuntime';

/** Re-renders when the snapshot changes. A screen that is not focused catches up when it regains focus. */
function useReplicaSnapshot<Snapshot>(getSnapshot: () => Snapshot): Snapshot {
  const { replica } = useUserRuntime();
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromReplica = replica.state.subscribe(() => {
        if (navigation?.isFocused() ?? true) onChange();
      });
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      return () => {
        unsubscribeFromReplica();
        unsubscribeFromFocus?.();
      };
    },
    [replica, navigation]
  );
  return useSyncExternalStore(subscribe, getSnapshot);
}

function createViewGetter(database: MemoryDatabase, types: readonly RecordType[]): () => RecordView {
  let cached = { revision: -1, view: database.view };
  return () => {
    const revision = types.reduce((sum, type) => sum + database.getRevision(type), 0);
    if (revision !== cached.revision) cached = { revision, view: { ...database.view } };
    return cached.view;
  };
}

/** Returns a view of `types` whose identity changes whenever one of their records does. For use in domain hooks. */
export function useRecordView<Type extends RecordType>(...types: Type[]): RecordView<Type> {
  const { database } = useUserRuntime().replica;
  const typeList = types.join();
  const getView = useMemo(
    () => createViewGetter(database, typeList.split(',').filter(isRecordType)),
    [database, typeList]
  );
  return useReplicaSnapshot(getView);
}

export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined
): RecordOf<Type> | undefined {
  const { database } = useUserRuntime().replica;
  return useReplicaSnapshot(() => database.view.get(type, id));
}

/** True while the record has an edit that the server has not confirmed. */
export function useIsPending(type: RecordType, id: string): boolean {
  const { database } = useUserRuntime().replica;
  return useReplicaSnapshot(() => database.isPending(type, id));
}
