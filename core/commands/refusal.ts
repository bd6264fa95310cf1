import type { z } from 'zod';

const MAX_MESSAGE_LENGTH = 300;

export type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 410 | 413 | 415 | 422 | 429 | 502 | 503 | 504;

/** An expected rejection with an HTTP status. The user reads `message`, so it is in the user's words. */
export class Refusal extends Error {
  constructor(
    readonly status: RefusalStatus,
    message: string
  ) {
    super(message);
    this.name = 'Refusal';
  }
}

export function assertAllowed(condition: unknown): asserts condition {
  if (!condition) throw new Refusal(403, 'Not allowed');
}

/** Parses `value`, or throws a 400 refusal that names the first invalid field. */
export function parseOrRefuse<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const message = issue?.path.length ? `${issue.message} (${issue.path.join('.')})` : String(issue?.message);
  // The message can quote keys of `value`, and the server stores it.
  throw new Refusal(400, message.slice(0, MAX_MESSAGE_LENGTH).replace(/[\0\ud800-\udfff]/g, '?'));
}
