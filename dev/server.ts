import { parseSettings } from '@/server/settings';
import { startServer, type RunningServer } from '@/server/startServer';
import { startPriceFeed } from './priceFeed';
import { seedSampleData } from './sampleData';
import { getSampleQuote } from './sampleData/quotes';
import { startSmtpServer, type ReceivedMail } from './smtpServer';

function printMail({ to, subject, text }: ReceivedMail): void {
  console.log(`\n--- Mail to ${to}: ${subject}\n${text}---\n`);
}

/** Starts the real server with the loopback stand-ins handed in, and seeds its database once. */
export async function startDevServer(
  environment: Record<string, string | undefined>,
  webDirectory?: string
): Promise<RunningServer> {
  const smtpServer = await startSmtpServer(printMail);
  const priceFeed = await startPriceFeed(getSampleQuote);
  const settings = parseSettings({
    LOG_LEVEL: 'warn',
    PRICE_FEED_URL: priceFeed.url,
    ...environment,
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Tallykin <hello@tallykin.test>',
  });
  const server = await startServer({ settings, migrationsDirectory: 'server/drizzle', webDirectory });
  await seedSampleData(server.context);

  async function stop(): Promise<void> {
    await server.stop();
    await priceFeed.stop();
    await smtpServer.stop();
  }
  return { ...server, stop };
}
