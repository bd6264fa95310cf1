import { z } from 'zod';
import { notificationTopicSchema } from '@/core/notifications/records';
import { defineRecord } from '@/core/records/definition';
import { baseRecordSchema, currencySchema, timestampSchema } from '@/core/records/fields';

const userSchema = baseRecordSchema.extend({
  email: z.string(),
  /** Empty until the user completes the profile on first launch. */
  name: z.string(),
  currency: currencySchema,
  /** IANA name reported by the device. Jobs use it to find the user's calendar date. */
  timeZone: z.string(),
  mutedTopics: z.array(notificationTopicSchema),
  deletionRequestedAt: timestampSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const userRecords = {
  user: defineRecord({ schema: userSchema, indexes: [], getScope: ({ id }) => ({ kind: 'user', id }) }),
};
