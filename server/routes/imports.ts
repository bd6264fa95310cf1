import attempt from 'lodash/attempt';
import { z } from 'zod';
import { parseOrRefuse, Refusal } from '@/core/commands/refusal';
import { commitSplitwise } from '@/core/imports/splitwise/commit';
import { getImportedGroupId } from '@/core/imports/splitwise/group';
import { previewSplitwise } from '@/core/imports/splitwise/preview';
import { splitwiseCommitSchema } from '@/core/imports/splitwise/protocol';
import { commitStatement } from '@/core/imports/statement/commit';
import { previewStatement } from '@/core/imports/statement/preview';
import {
  statementCommitSchema,
  statementMappingSchema,
  type StatementMapping,
} from '@/core/imports/statement/protocol';
import { undoImport } from '@/core/imports/undo';
import { LIMITS } from '@/core/limits';
import { currencySchema, idInputSchema } from '@/core/records/fields';
import type { Api, ServerContext } from '@/server/context';
import { readUploadedFile } from '@/server/http/uploadedFile';
import { loadDataExport } from '@/server/imports/dataExport';
import { readCsvFile } from '@/server/imports/readCsvFile';
import { runServerCommand } from '@/server/sync/writeTransaction';

// A commit carries the rows of a file as JSON, which adds field names and decisions.
const COMMIT_BODY_LIMIT_BYTES = 3 * LIMITS.importBytes;

const requestedMappingSchema = statementMappingSchema.partial().optional();

/** The multipart plugin has already parsed a part that was sent as `application/json`. */
function parseMappingPart(part: unknown): Partial<StatementMapping> | undefined {
  const value: unknown = typeof part === 'string' ? attempt(JSON.parse, part) : part;
  if (value instanceof Error) throw new Refusal(400, 'The mapping part must be a JSON object');
  return parseOrRefuse(requestedMappingSchema, value);
}

export function registerImportRoutes(api: Api, { database }: ServerContext): void {
  api.post(
    '/imports/splitwise',
    { schema: { summary: 'Read the Splitwise export in the multipart part `file`, storing nothing' } },
    async (request) => previewSplitwise(readCsvFile((await readUploadedFile(request, LIMITS.importBytes)).bytes))
  );

  api.post(
    '/imports/statement',
    {
      schema: {
        summary: 'Read the statement in the multipart part `file`, with an optional JSON `mapping`, storing nothing',
        querystring: z.object({ currency: currencySchema }),
      },
    },
    async (request) => {
      const { bytes, fields } = await readUploadedFile(request, LIMITS.importBytes);
      return previewStatement(readCsvFile(bytes), request.query.currency, parseMappingPart(fields.mapping));
    }
  );

  api.post(
    '/imports/splitwise/commit',
    {
      bodyLimit: COMMIT_BODY_LIMIT_BYTES,
      schema: { summary: 'Create a group from a previewed Splitwise export', body: splitwiseCommitSchema },
    },
    ({ identity, body }) =>
      runServerCommand(database, { actorId: identity.userId, scopeIds: [getImportedGroupId(body.id)] }, (context) =>
        commitSplitwise(context, body)
      )
  );

  api.post(
    '/imports/statement/commit',
    {
      bodyLimit: COMMIT_BODY_LIMIT_BYTES,
      schema: { summary: 'Save a previewed statement into an account', body: statementCommitSchema },
    },
    ({ identity, body }) =>
      runServerCommand(database, { actorId: identity.userId }, (context) => commitStatement(context, body))
  );

  api.post('/imports/undo', { schema: { summary: 'Undo an import', body: idInputSchema } }, ({ identity, body }) =>
    runServerCommand(database, { actorId: identity.userId, scopeIds: [getImportedGroupId(body.id)] }, (context) =>
      undoImport(context, body.id)
    )
  );

  api.get('/export', { schema: { summary: 'Get every record that I can see' } }, ({ identity }) =>
    loadDataExport(database, identity.userId)
  );
}
