import { useMemo } from 'react';
import { getBalances, type Balances } from '@/core/balances/balances';
import { useRecordView } from './useRecordView';

export function useBalances(teamId: string): Balances {
  const view = useRecordView('expense', 'settlement');
  return useMemo(() => getBalances(view, teamId), [view, teamId]);
}
