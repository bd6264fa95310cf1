import { useCallback } from 'react';
import type { Notification } from '@/core/notifications/records';
import { useAppNavigation, type AppNavigation } from './useAppNavigation';

type NotificationTarget = Pick<Notification, 'targetType' | 'targetId'> & Partial<Pick<Notification, 'type'>>;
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

function openTarget(navigation: AppNavigation, { type, targetType, targetId }: NotificationTarget): void {
  if (type === 'recurrenceStopped') {
    // The target is the recurrence's group or account, but only the list shows the reason and the remedy.
    navigation.openScreen('Recurrences', targetType === 'group' ? { teamId: targetId } : undefined);
  } else {
    OPENER_BY_TARGET_TYPE[targetType](navigation, targetId);
  }
}

/** Returns a function with a stable identity that opens the screen a notification or a push reminder refers to. */
export function useOpenNotificationTarget(): (target: NotificationTarget) => void {
  const navigation = useAppNavigation();
  return useCallback((target) => openTarget(navigation, target), [navigation]);
}
