import { useCallback } from 'react';
import type { Notification } from '@/core/notifications/records';
import { useAppNavigation, type AppNavigation } from './useAppNavigation';

type NotificationTarget = Pick<Notification, 'targetType' | 'targetId'>;
type TargetOpener = (navigation: AppNavigation, targetId: string) => void;

const OPENER_BY_TARGET_TYPE: Record<NotificationTarget['targetType'], TargetOpener> = {
  group: ({ openScreen }, teamId) => openScreen('Group', { teamId }),
  team: ({ openScreen }, teamId) => openScreen('Team', { teamId }),
  balances: ({ openScreen }, teamId) => openScreen('Group', { teamId, tab: 'balances' }),
  expense: ({ openScreen }, expenseId) => openScreen('Expense', { expenseId }),
  settlement: ({ openScreen }, settlementId) => openScreen('Payment', { settlementId }),
  task: ({ openScreen }, taskId) => openScreen('Task', { taskId }),
  businessExpense: ({ openScreen }, businessExpenseId) => openScreen('BusinessExpense', { businessExpenseId }),
  project: ({ openScreen }, projectId) => openScreen('Project', { projectId }),
  debt: ({ openScreen }, debtId) => openScreen('Debt', { debtId }),
  account: ({ openScreen }, accountId) => openScreen('Account', { accountId }),
};

/** Returns a function with a stable identity that opens the screen a notification or a push reminder refers to. */
export function useOpenNotificationTarget(): (target: NotificationTarget) => void {
  const navigation = useAppNavigation();
  return useCallback(
    ({ targetType, targetId }) => OPENER_BY_TARGET_TYPE[targetType](navigation, targetId),
    [navigation]
  );
}
