import { z } from 'zod';
import { LIMITS } from '@/core/limits';
import { emailSchema } from '@/core/records/fields';

export const SIGN_IN_CODE_LENGTH = 8;

export const passwordSchema = z
  .string()
  .min(1, 'Enter your password')
  .max(LIMITS.passwordMaxLength, `Use at most ${LIMITS.passwordMaxLength} characters`);
export const newPasswordSchema = z
  .string()
  .min(LIMITS.passwordMinLength, `Use at least ${LIMITS.passwordMinLength} characters`)
  .max(LIMITS.passwordMaxLength, `Use at most ${LIMITS.passwordMaxLength} characters`);

// A code copied from a mail often includes spaces.
const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the email`);

export const codeRequestSchema = z.object({ email: emailSchema });
export const setPasswordRequestSchema = z.object({ email: emailSchema, code: codeSchema, password: newPasswordSchema });
export const signInRequestSchema = z.object({ email: emailSchema, password: passwordSchema });

export const sessionSchema = z.object({ token: z.string(), refreshToken: z.string(), userId: z.string() });
export type Session = z.infer<typeof sessionSchema>;
