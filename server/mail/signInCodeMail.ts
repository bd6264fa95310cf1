import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@/server/auth/signInCodes';
import type { MailContent } from './mailer';

export function createSignInCodeMail(code: string): MailContent {
  return {
    subject: 'Your Tallykin code',
    paragraphs: [
      'Enter this code in Tallykin to set your password:',
      code,
      `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this email and nothing changes.`,
    ],
  };
}
