import { z } from 'zod';
import { newPasswordSchema, passwordSchema } from './credentials';

export const passwordChangeSchema = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
