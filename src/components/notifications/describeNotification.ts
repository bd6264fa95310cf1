import { t } from 'i18next';
import {
  TOPIC_BY_NOTIFICATION_TYPE,
  type Notification,
  type NotificationTopic,
  type NotificationType,
} from '@/core/notifications/records';
import type { IconName } from '@/src/components/ui';
import type { Tone } from '@/src/constants/theme';
import { formatMoney, joinDetails } from '@/src/utils/format';

const ICON_BY_TOPIC: Record<NotificationTopic, IconName> = {
  expenses: 'receipt-outline',
  payments: 'swap-horizontal',
  members: 'people-outline',
  tasks: 'checkbox-outline',
  approvals: 'checkmark-done-outline',
  budgets: 'pie-chart-outline',
  debts: 'document-text-outline',
  reminders: 'alarm-outline',
};

/** Types without an entry are `primary`. */
const TONE_BY_TYPE: Partial<Record<NotificationType, Tone>> = {
  paymentConfirmed: 'positive',
  approvalGranted: 'positive',
  debtSettled: 'positive',
  paymentClaimed: 'warning',
  paymentReminder: 'warning',
  approvalRequested: 'warning',
  budgetWarning: 'warning',
  recurrenceStopped: 'warning',
  debtDue: 'warning',
  cardBillDue: 'warning',
  paymentDeclined: 'negative',
  approvalRejected: 'negative',
  budgetReached: 'negative',
  debtDisputed: 'negative',
};

interface NotificationDescription {
  icon: IconName;
  tone: Tone;
  sentence: string;
  /** The subject and the amount. Empty if the notification has neither. */
  details: string;
}

function describeAmount({ type, amount, currency }: Notification): string | undefined {
  if (amount === null || currency === null) return undefined;
  const money = formatMoney(amount, currency);
  return TOPIC_BY_NOTIFICATION_TYPE[type] === 'budgets' ? t('notifications:budgetLimit', { amount: money }) : money;
}

export function describeNotification(notification: Notification): NotificationDescription {
  const { type, actorName, subject } = notification;
  return {
    icon: ICON_BY_TOPIC[TOPIC_BY_NOTIFICATION_TYPE[type]],
    tone: TONE_BY_TYPE[type] ?? 'primary',
    sentence: t(`notifications:sentences.${type}`, { actor: actorName || t('common:someone') }),
    details: joinDetails(subject, describeAmount(notification)),
  };
}
