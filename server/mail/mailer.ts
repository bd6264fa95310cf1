import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';
import { Refusal } from '@/core/commands/refusal';
import { isLoopbackUrl } from '@/core/urls';
import type { Settings } from '@/server/settings';

const SMTP_TIMEOUT_MS = 8_000;

/** Mail is plain text, so names and notes in it are never interpreted as markup. */
export interface MailContent {
  subject: string;
  paragraphs: string[];
}

export interface Mailer {
  /** Call after the commit. Throws a 502 `Refusal` if the SMTP server does not accept the mail. */
  sendMail(to: string, content: MailContent): Promise<void>;
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings, logger: FastifyBaseLogger): Mailer {
  // Nodemailer reads connection options from the query of the URL.
  const url = new URL(SMTP_URL);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  if (!isLoopbackUrl(SMTP_URL)) {
    url.searchParams.set('requireTLS', 'true');
    url.searchParams.delete('ignoreTLS');
    url.searchParams.delete('opportunisticTLS');
  }
  const transport = createTransport(url.href);

  return {
    async sendMail(to, { subject, paragraphs }) {
      try {
        await transport.sendMail({
          from: MAIL_FROM,
          to,
          subject,
          text: `${[...paragraphs, 'Tallykin'].join('\n\n')}\n`,
        });
      } catch (error) {
        logger.error({ err: error }, 'SMTP delivery failed');
        throw new Refusal(502, 'The email could not be sent. Try again in a moment.');
      }
    },
  };
}
