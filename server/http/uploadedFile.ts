import type { FastifyRequest } from 'fastify';
import { Refusal } from '@/core/commands/refusal';
import { formatByteCount } from './errors';

export interface UploadedFile {
  bytes: Buffer;
  fileName: string;
  /** The other parts of the form, unvalidated. */
  fields: Record<string, unknown>;
}

const MAX_FIELD_COUNT = 10;

/** Reads a multipart request with one part named `file`. Refuses a file above `maxBytes` and a malformed body. */
export async function readUploadedFile(request: FastifyRequest, maxBytes: number): Promise<UploadedFile> {
  const fields: Record<string, unknown> = {};
  let file: Omit<UploadedFile, 'fields'> | undefined;
  try {
    for await (const part of request.parts({ limits: { fileSize: maxBytes, files: 1, fields: MAX_FIELD_COUNT } })) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      // Despite its declared type, `filename` is undefined for an unnamed application/octet-stream part.
      else file = { bytes: await part.toBuffer(), fileName: part.filename ?? '' };
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new Refusal(413, `This file is larger than ${formatByteCount(maxBytes)}`);
    }
    throw new Refusal(400, 'The request must be multipart/form-data with one file');
  }
  if (!file) throw new Refusal(400, 'Choose a file to send');
  return { ...file, fields };
}
