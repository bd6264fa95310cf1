import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@/server/auth/signInCodes';
import type { MailContent } from './mailer';

export function createSignInCodeMail(code: string, hasAccount: boolean): MailContent {
  return {
    subject: 'Your Tallykin code',
    paragraphs: [
      hasAccount
        ? 'You already have a Tallykin account. Enter this code to replace its password, which signs your other devices out:'
        : 'Welcome to Tallykin. Enter this code to create your account:',
      code,
      `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this email and nothing changes.`,
    ],
  };
}
