import { randomUUID } from 'node:crypto';
import { parseOrRefuse } from '@/core/commands/refusal';
import { addToDate } from '@/core/dates';
import { parseCsv } from '@/core/imports/parseCsv';
import { commitSplitwise } from '@/core/imports/splitwise/commit';
import { previewSplitwise } from '@/core/imports/splitwise/preview';
import { splitwiseCommitSchema } from '@/core/imports/splitwise/protocol';
import { commitStatement } from '@/core/imports/statement/commit';
import { applyDecisions, toCommitRows } from '@/core/imports/statement/plan';
import { previewStatement } from '@/core/imports/statement/preview';
import { statementCommitSchema } from '@/core/imports/statement/protocol';
import { reviewStatement } from '@/core/imports/statement/review';
import { undoImport } from '@/core/imports/undo';
import { toDecimalString } from '@/core/money';

export const SPLITWISE_HEADER = 'Date,Description,Category,Cost,Currency,Ana,Ben,Cleo';

/** Closes with Ana +35.00, Ben +5.00 and Cleo -40.00 in EUR. */
export const SPLITWISE_CSV = `${SPLITWISE_HEADER}

2026-05-01,"Ferry, return",Bus/train,90.00,EUR,60.00,-30.00,-30.00
2026-05-02,Café,Groceries,20.00,EUR,0.00,10.00,-10.00
2026-05-13,Ben paid Ana,Payment,25.00,EUR,-25.00,25.00,0.00

2026-06-30,Total balance, , ,EUR,35.00,5.00,-40.00
`;

export function buildSplitwiseCsv(...lines) {
  return [SPLITWISE_HEADER, ...lines].join('\n');
}

/** Each line is `date,description,amount`. */
export function buildStatementCsv(...lines) {
  return ['Date,Description,Amount', ...lines].join('\n');
}

/** A statement of `rowCount` rows, ten a day from `firstDate`. Every twentieth is money in. */
export function buildLargeStatementCsv(rowCount, firstDate = '2020-01-01') {
  const lines = Array.from({ length: rowCount }, (_, index) => {
    const amount = (100 + ((index * 7_919) % 20_000)) * (index % 20 === 0 ? 1 : -1);
    const date = addToDate(firstDate, Math.floor(index / 10), 'day');
    return `${date},CARD PURCHASE SHOP ${index % 300} REF ${index},${toDecimalString(amount, 'USD')}`;
  });
  return buildStatementCsv(lines.join('\n'));
}

/** The multipart body of a preview call. `content` is a string or bytes. */
export function buildPreviewForm(content, mapping?) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'export.csv');
  if (mapping) form.append('mapping', JSON.stringify(mapping));
  return form;
}

/** The body of `POST /imports/splitwise/commit`, for the file's first person. */
export function buildSplitwiseCommit({ people, rows, balances }, fields = {}) {
  const group = { name: 'Lake trip', kind: 'friends', currency: rows[0].currency };
  return { id: randomUUID(), fileName: 'export.csv', group, people, ownIndex: 0, rates: {}, rows, balances, ...fields };
}

/**
 * The body of `POST /imports/statement/commit`, as the app builds it from the user's records in `view`. Each row
 * gets the proposed decision, unless `decisionsByLine` has one for it.
 */
export function buildStatementCommit(view, accountId, { rows, mapping }, decisionsByLine = {}) {
  const plan = applyDecisions(reviewStatement(view, view.get('account', accountId), rows));
  return {
    id: randomUUID(),
    accountId,
    fileName: 'statement.csv',
    mapping,
    rows: toCommitRows(plan).map((row) => ({ ...row, decision: decisionsByLine[row.line] ?? row.decision })),
  };
}

/** Previews `csv` as the `HttpUser` `user`, and returns the commit request without sending it. */
export async function prepareStatementCommit(user, accountId, csv) {
  const view = await user.pullView();
  const { currency } = view.get('account', accountId);
  const preview = await user.requestJson(`/imports/statement?currency=${currency}`, buildPreviewForm(csv));
  return buildStatementCommit(view, accountId, preview);
}

/** The commit and undo calls on a `MemoryServer`. */
export function createImportCalls(server, userId) {
  return {
    commitSplitwise: (body) =>
      server.runServerCommand(userId, (context) =>
        commitSplitwise(context, parseOrRefuse(splitwiseCommitSchema, body))
      ),
    commitStatement: (body) =>
      server.runServerCommand(userId, (context) =>
        commitStatement(context, parseOrRefuse(statementCommitSchema, body))
      ),
    undoImport: (id) => server.runServerCommand(userId, (context) => undoImport(context, id)),
  };
}

/** Adds the import calls to a `FakeApi`. The part `file` must be the file's text. */
export function addImportRoutes(fakeApi) {
  Object.assign(fakeApi.routes, {
    'POST /imports/splitwise': ({ body }) => previewSplitwise(parseCsv(body.get('file'))),
    'POST /imports/statement': ({ body, query }) =>
      previewStatement(parseCsv(body.get('file')), query.currency, JSON.parse(body.get('mapping') ?? '{}')),
    'POST /imports/splitwise/commit': ({ userId, body }) => createImportCalls(fakeApi, userId).commitSplitwise(body),
    'POST /imports/statement/commit': ({ userId, body }) => createImportCalls(fakeApi, userId).commitStatement(body),
    'POST /imports/undo': ({ userId, body }) => createImportCalls(fakeApi, userId).undoImport(body.id),
  });
}
