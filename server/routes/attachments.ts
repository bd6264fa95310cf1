import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { attachmentSchema } from '@/core/attachments/records';
import { parseOrRefuse } from '@/core/commands/refusal';
import { LIMITS } from '@/core/limits';
import { idInputSchema, idSchema } from '@/core/records/fields';
import { loadAttachment, storeAttachment } from '@/server/attachments/attachmentStore';
import type { Api, ServerContext } from '@/server/context';
import { readUploadedFile } from '@/server/http/uploadedFile';

const uploadFieldsSchema = attachmentSchema.pick({ parentType: true, parentId: true }).extend({
  id: idSchema.default(() => randomUUID()),
  /** Replaces the name of the `file` part, which a phone cannot choose. */
  fileName: z.string().optional(),
});

/** Percent-encodes `fileName` as RFC 8187 requires, which is stricter than `encodeURIComponent`. */
function formatContentDisposition(fileName: string): string {
  const encodedName = encodeURIComponent(fileName).replace(
    /['()]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`
  );
  return `attachment; filename*=UTF-8''${encodedName}`;
}

export function registerAttachmentRoutes(api: Api, { database }: ServerContext): void {
  api.post(
    '/attachments',
    {
      schema: {
        summary: 'Attach a file to a record',
        description:
          'Multipart form with `file`, `parentType` and `parentId`, and optionally `fileName` and `id`. Repeating an `id` returns the first upload.',
        consumes: ['multipart/form-data'],
        response: { 200: attachmentSchema.pick({ id: true, fileKey: true, mime: true, sizeBytes: true }) },
      },
    },
    async (request) => {
      const { fields, ...file } = await readUploadedFile(request, LIMITS.attachmentBytes);
      const upload = { ...file, ...parseOrRefuse(uploadFieldsSchema, fields) };
      return storeAttachment(database, request.identity.userId, upload);
    }
  );

  api.get(
    '/attachments/:id',
    { schema: { summary: 'Download an attached file', params: idInputSchema } },
    async ({ identity, params }, reply) => {
      const { bytes, mime, fileName } = await loadAttachment(database, identity.userId, params.id);
      // Together with the global `nosniff` header, these stop a browser from running the file as a page.
      return reply
        .type(mime)
        .header('content-disposition', formatContentDisposition(fileName))
        .header('content-security-policy', "default-src 'none'; sandbox")
        .send(bytes);
    }
  );
}
