import { DELETION_GRACE_DAYS } from '@/core/deletion/requests';
import type { MailContent } from './mailer';

export function createDeletionRequestedMail(settingsLink: string): MailContent {
  return {
    subject: 'Your Tallykin data will be deleted',
    paragraphs: [
      `You asked us to delete your Tallykin data. ${DELETION_GRACE_DAYS} days after your request, we delete your login, your personal records and your files, and remove your name from what you share with others.`,
      `Until then you can cancel in Settings:\n${settingsLink}`,
      'If you did not ask for this, cancel the request and change your password.',
    ],
  };
}

export function createDeletionCompletedMail(): MailContent {
  return {
    subject: 'Your Tallykin data has been deleted',
    paragraphs: [
      'As you asked, we have deleted your login, your personal records and your files, and removed your name from what you shared with others.',
    ],
  };
}
