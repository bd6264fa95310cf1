import dayjs from 'dayjs';
import { t } from 'i18next';
import { useMemo } from 'react';
import { getCardBill } from '@/core/accounts/cardBills';
import type { RecordView } from '@/core/records/memoryDatabase';
import { getCardBillReminder, getDebtReminder, type DatedReminder } from '@/core/reminders/datedReminders';
import type { Task } from '@/core/tasks/records';
import { DEFAULT_REMINDER_TIME } from '@/src/constants/tasks.config';
import type { ScheduledReminder } from '@/src/services/pushChannel';
import { formatDate, formatMoney } from '@/src/utils/format';
import { useCurrentUser } from './useCurrentUser';
import { useRecordView } from './useRecordView';
import { useOwnUnfinishedTasks } from './useTasks';
import { useToday } from './useToday';

function listTaskReminders(tasks: readonly Task[]): ScheduledReminder[] {
  return tasks.flatMap(({ id, title, remindAt }): ScheduledReminder[] =>
    remindAt === null
      ? []
      : [{ id, targetType: 'task', targetId: id, title: t('tasks:reminders.task'), body: title, fireAt: remindAt }]
  );
}

function toScheduledReminder(
  kind: 'debt' | 'cardBill',
  { sendDate, dueDate, content }: DatedReminder
): ScheduledReminder {
  const { targetType, targetId, subject, amount, currency } = content;
  return {
    id: targetId,
    targetType,
    targetId,
    title: t(`tasks:reminders.${kind}`),
    body: t(`tasks:reminders.${kind}Body`, {
      name: subject,
      amount: formatMoney(amount, currency),
      date: formatDate(dueDate),
    }),
    fireAt: dayjs(`${sendDate} ${DEFAULT_REMINDER_TIME}`).valueOf(),
  };
}

function listDebtReminders(view: RecordView<'debt' | 'debtPayment'>): ScheduledReminder[] {
  return view.listAll('debt').flatMap((debt) => {
    const reminder = getDebtReminder(debt, view.list('debtPayment', 'debtId', debt.id));
    return reminder ? [toScheduledReminder('debt', reminder)] : [];
  });
}

function listCardBillReminders(view: RecordView<'account' | 'transaction'>, today: string): ScheduledReminder[] {
  return view.listAll('account').flatMap((account) => {
    const reminder = getCardBillReminder(account, getCardBill(view, account, today));
    return reminder ? [toScheduledReminder('cardBill', reminder)] : [];
  });
}

/** The signed-in user's task, debt and card bill reminders, past and upcoming. Empty while reminders are muted. */
export function useDeviceReminders(): ScheduledReminder[] {
  const isMuted = useCurrentUser().mutedTopics.includes('reminders');
  const tasks = useOwnUnfinishedTasks();
  const view = useRecordView('debt', 'debtPayment', 'account', 'transaction');
  const today = useToday();
  return useMemo(
    () =>
      isMuted ? [] : [...listTaskReminders(tasks), ...listDebtReminders(view), ...listCardBillReminders(view, today)],
    [isMuted, tasks, view, today]
  );
}
