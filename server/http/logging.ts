import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

/** Keeps secrets and user data out of the log. */
export const LOG_SERIALIZERS = {
  // The query string of an invitation link holds its code.
  req: (request: FastifyRequest) => ({
    method: request.method,
    url: request.url.split('?')[0],
    remoteAddress: request.ip,
  }),
  err(error: Error) {
    // Drizzle puts the query parameters in its message, and pg puts the failing row in `detail`.
    const source = error instanceof DrizzleQueryError && error.cause ? error.cause : error;
    return { type: source.name, message: source.message, stack: source.stack ?? '' };
  },
};
