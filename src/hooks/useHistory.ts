import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import type { Activity } from '@/core/activity/records';
import type { BaseRecord } from '@/core/records/fields';
import type { RecordType } from '@/core/records/registry';
import { HISTORY_PAGE_SIZE, type HistoryCursor } from '@/core/sync/protocol';
import { useRecordView } from './useRecordView';
import { useUserRuntime } from './useRuntime';

export interface History<Entry> {
  /** Newest first. */
  entries: Entry[];
  /** Undefined if there is nothing older, or the server cannot be reached. */
  loadOlder: (() => void) | undefined;
}

/** Merges the recent records on the device with the pages that `path` serves. */
export function usePagedHistory<Entry extends BaseRecord>(
  path: string,
  query: Record<string, string>,
  localEntries: readonly Entry[]
): History<Entry> {
  const { api, userId } = useUserRuntime();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [userId, path, query],
    queryFn: async ({ pageParam }: { pageParam: HistoryCursor }) =>
      (await api.requestJson<{ records: Entry[] }>(path, { query: { ...query, ...pageParam } })).records,
    initialPageParam: {},
    getNextPageParam: (page): HistoryCursor | undefined => {
      const lastEntry = page[HISTORY_PAGE_SIZE - 1];
      return lastEntry && { beforeTime: lastEntry.createdAt, beforeId: lastEntry.id };
    },
    placeholderData: keepPreviousData,
  });
  return {
    entries: orderBy(unionBy(localEntries, data?.pages.flat(), 'id'), 'createdAt', 'desc'),
    loadOlder: hasNextPage ? () => void fetchNextPage() : undefined,
  };
}

export function useActivityHistory(entityType: RecordType, entityId: string): History<Activity> {
  const view = useRecordView('activity');
  const localEntries = view.list('activity', 'entityId', entityId).filter((entry) => entry.entityType === entityType);
  return usePagedHistory('/activity', { entityType, entityId }, localEntries);
}
