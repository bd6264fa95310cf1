import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { Refusal } from '@/core/commands/refusal';

export function formatByteCount(byteCount: number): string {
  const kilobytes = byteCount / 1024;
  return kilobytes < 1024 ? `${kilobytes} KB` : `${kilobytes / 1024} MB`;
}

/** Answers every error with `{message}`. Only unexpected errors are logged, and their details are never sent. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (error instanceof Refusal) return reply.code(error.status).send({ message: error.message });
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    const field = issue?.instancePath.slice(1).replaceAll('/', '.');
    return reply.code(400).send({ message: field ? `${issue?.message} (${field})` : issue?.message });
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = formatByteCount(request.routeOptions.bodyLimit);
    return reply.code(413).send({ message: `This request is larger than ${limit}` });
  }
  if (error.statusCode && error.statusCode < 500) return reply.code(error.statusCode).send({ message: error.message });
  request.log.error({ err: error }, 'request failed');
  return reply.code(500).send({ message: 'Something went wrong on the server. Try again.' });
}
