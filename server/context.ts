import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Database } from './db/client';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** The dependencies of routes and jobs. */
export interface ServerContext {
  settings: Settings;
  database: Database;
  mailer: Mailer;
  logger: FastifyBaseLogger;
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
