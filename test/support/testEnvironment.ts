import { randomUUID } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '@/dev/database';
import { startSmtpServer } from '@/dev/smtpServer';

class Mailbox {
  mails = [];

  getLastMail(address) {
    const mail = this.mails.findLast(({ to }) => to === address);
    if (!mail) throw new Error(`no mail was sent to ${address}`);
    return mail;
  }

  getLastCode(address) {
    return /^\d{8}$/m.exec(this.getLastMail(address).text)[0];
  }
}

/** Creates a throwaway database and a loopback SMTP server, and returns the server settings that use them. */
export async function createTestEnvironment() {
  const databaseName = `tallykin_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const mailbox = new Mailbox();
  const smtpServer = await startSmtpServer((mail) => mailbox.mails.push(mail));
  return {
    databaseName,
    mailbox,
    settings: {
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: 'http://127.0.0.1',
      SMTP_URL: smtpServer.url,
      MAIL_FROM: 'Tallykin <hello@example.com>',
      PORT: '0',
      LOG_LEVEL: 'error',
    },
    async destroy() {
      await smtpServer.stop();
      await dropDatabase(databaseName);
    },
  };
}
