import { z } from 'zod';
import { isSecureHttpUrl } from '@/core/urls';
import { priceFeedSettingsShape } from './prices/settings';

/** A failure at start-up. Its one-line message tells the operator what to fix. */
export class StartupError extends Error {}

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('must be set, such as postgres://user:password@localhost/tallykin')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be set to the address that users open, such as https://tallykin.example.com',
    })
    .transform((url) => url.replace(/\/+$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be set, such as smtps://user:password@mail.example.com' }),
  MAIL_FROM: z
    .string('must be set, such as "Tallykin <hello@example.com>"')
    .includes('@', 'must contain an email address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be a number')
    .int('must be an integer')
    .min(0, 'must be from 0 to 65535')
    .max(65535, 'must be from 0 to 65535')
    .default(3000),
  /** `true`, `false`, or a comma-separated list of proxy addresses. */
  TRUST_PROXY: z.union([z.stringbool(), z.string()]).default(false),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'], 'must be silent, error, warn, info or debug')
    .default('info'),
  ...priceFeedSettingsShape,
});
export type Settings = z.infer<typeof settingsSchema>;

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  throw new StartupError(result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('; '));
}

export function assertEncryptedPublicUrl({ PUBLIC_URL }: Settings): void {
  if (!isSecureHttpUrl(PUBLIC_URL))
    throw new StartupError(`PUBLIC_URL must use https unless it is a loopback address, received ${PUBLIC_URL}`);
}
