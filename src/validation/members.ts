import { z } from 'zod';
import { emailSchema, nameSchema } from '@/core/records/fields';
import { assignableRoleSchema } from '@/core/teams/records';

/** An email field that may be left empty, which gives null. */
export const optionalEmailSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(emailSchema.nullable());

export const newMemberFormSchema = z.object({
  name: nameSchema,
  email: optionalEmailSchema,
  role: assignableRoleSchema,
});
export const inviteFormSchema = z.object({ email: emailSchema });
export const renameFormSchema = z.object({ name: nameSchema });
