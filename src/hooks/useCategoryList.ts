import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import type { Category, CategoryKind } from '@/core/categories/records';
import { useUserId } from './useCurrentUser';
import { useRecordView } from './useRecordView';

/** The categories of a team, or the user's own if `teamId` is null, in list order. Archived ones are included. */
export function useCategoryList(teamId: string | null, kind?: CategoryKind): Category[] {
  const view = useRecordView('category');
  const userId = useUserId();
  const categories = teamId ? view.list('category', 'teamId', teamId) : view.list('category', 'userId', userId);
  return useMemo(
    () =>
      sortBy(
        categories.filter((category) => !kind || category.kind === kind),
        'position'
      ),
    [categories, kind]
  );
}
