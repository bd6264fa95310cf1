import { z } from 'zod';
import { defineRecord, getScopeFromFields } from '@/core/records/definition';
import { baseRecordSchema, currencySchema, idSchema } from '@/core/records/fields';

/** What a user can mute in Settings. */
export const notificationTopicSchema = z.enum([
  'expenses',
  'payments',
  'members',
  'tasks',
  'approvals',
  'budgets',
  'debts',
  'reminders',
]);
export type NotificationTopic = z.infer<typeof notificationTopicSchema>;

export const TOPIC_BY_NOTIFICATION_TYPE = {
  expenseAdded: 'expenses',
  expenseChanged: 'expenses',
  expenseDeleted: 'expenses',
  expenseRestored: 'expenses',
  importUndone: 'expenses',
  recurrenceStopped: 'reminders',
  paymentClaimed: 'payments',
  paymentRecorded: 'payments',
  paymentConfirmed: 'payments',
  paymentDeclined: 'payments',
  paymentWithdrawn: 'payments',
  paymentVoided: 'payments',
  paymentReminder: 'payments',
  memberJoined: 'members',
  memberRemoved: 'members',
  roleChanged: 'members',
  taskAssigned: 'tasks',
  taskCommented: 'tasks',
  approvalRequested: 'approvals',
  approvalGranted: 'approvals',
  approvalRejected: 'approvals',
  budgetWarning: 'budgets',
  budgetReached: 'budgets',
  debtReceived: 'debts',
  debtChanged: 'debts',
  debtSigned: 'debts',
  debtPaymentAdded: 'debts',
  debtPaymentRemoved: 'debts',
  debtDisputed: 'debts',
  debtResolved: 'debts',
  debtSettled: 'debts',
  debtReminder: 'debts',
  debtDue: 'reminders',
  taskReminder: 'reminders',
  cardBillDue: 'reminders',
} as const satisfies Record<string, NotificationTopic>;
export type NotificationType = keyof typeof TOPIC_BY_NOTIFICATION_TYPE;

/** The screen that a notification opens. For `group`, `team` and `balances`, `targetId` is a team id. */
export const notificationTargetTypeSchema = z.enum([
  'group',
  'team',
  'balances',
  'expense',
  'settlement',
  'task',
  'businessExpense',
  'project',
  'debt',
  'account',
]);
export type NotificationTargetType = z.infer<typeof notificationTargetTypeSchema>;

export const notificationSchema = baseRecordSchema.extend({
  userId: idSchema,
  type: z.custom<NotificationType>((type) => typeof type === 'string' && type in TOPIC_BY_NOTIFICATION_TYPE),
  targetType: notificationTargetTypeSchema,
  targetId: idSchema,
  read: z.boolean(),
  /** User id. Null, with an empty `actorName`, for reminders and once that user is deleted. */
  actorId: idSchema.nullable(),
  actorName: z.string(),
  /** The note, title or name of the target. Never the name of a person. */
  subject: z.string(),
  amount: z.int().nullable(),
  currency: currencySchema.nullable(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationRecords = {
  notification: defineRecord({
    schema: notificationSchema,
    indexes: ['userId'],
    getScope: getScopeFromFields,
    deviceLimit: 200,
  }),
};
