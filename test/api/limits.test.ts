import { randomUUID } from 'node:crypto';
import { buildTransactionInput, createAccount } from '@/test/support/accounts';
import { PDF_BYTES, uploadFile } from '@/test/support/attachments';
import { createGroup } from '@/test/support/groups';
import { buildPreviewForm, buildStatementCsv, prepareStatementCommit } from '@/test/support/imports';
import { addPersonalTask } from '@/test/support/tasks';
import { startTestServer } from '@/test/support/testServer';

// The documented limits are repeated here as literals, so that changing a constant fails a test.
const MEGABYTE = 1024 * 1024;
const STATEMENT_LINE = '2026-08-01,Bakery,-4.50\n';
const BLANK_LINE = `${' '.repeat(1_000)}\n`;

let server, ana, accountId, taskId;
beforeAll(async () => {
  server = await startTestServer();
  ana = await server.signUp('Ana');
  accountId = await createAccount(ana);
  taskId = await addPersonalTask(ana);
});
afterAll(() => server.stop());

const toResult = ({ status, body }) => ({ status, message: body.message });
const tryRequest = async (path, body) => toResult(await ana.sendRequest(path, body));
const tryTransaction = (fields) => ana.tryCommand('transaction.create', buildTransactionInput(accountId, fields));
const tryStatement = (content) => tryRequest('/imports/statement?currency=USD', buildPreviewForm(content));

/** `trySize` sends a request of that size, which is valid in every other way. */
const LIMIT_CASES = [
  {
    subject: 'an amount',
    limit: 10 ** 13,
    refusal: { status: 400, message: 'This amount is too large (amount)' },
    trySize: (amount) => tryTransaction({ amount }),
  },
  {
    subject: 'the members of a group',
    limit: 200,
    refusal: { status: 422, message: 'A group can have at most 200 members' },
    async trySize(memberCount) {
      const group = await createGroup(ana, Array(memberCount - 2).fill('Ben'));
      return ana.tryCommand('membership.create', { id: randomUUID(), teamId: group.id, name: 'Cleo' });
    },
  },
  {
    subject: 'the characters of a note',
    limit: 2_000,
    refusal: { status: 400, message: 'Use at most 2000 characters (note)' },
    trySize: (length) => tryTransaction({ note: 'x'.repeat(length) }),
  },
  {
    subject: 'the characters of a comment',
    limit: 2_000,
    refusal: { status: 400, message: 'Use at most 2000 characters (body)' },
    trySize: (length) => ana.tryCommand('comment.create', { id: randomUUID(), taskId, body: 'x'.repeat(length) }),
  },
  {
    subject: 'the characters of a task description',
    limit: 20_000,
    refusal: { status: 400, message: 'Use at most 20000 characters (description)' },
    trySize: (length) => ana.tryCommand('task.update', { id: taskId, description: 'x'.repeat(length) }),
  },
  {
    subject: 'the edits of a push',
    limit: 500,
    refusal: { status: 400, message: 'Send at most 500 edits at a time (mutations)' },
    trySize(editCount) {
      const mutation = { id: randomUUID(), type: 'notification.markRead', input: { ids: [] } };
      return tryRequest('/mutations', { mutations: Array(editCount).fill(mutation) });
    },
  },
  {
    subject: 'the bytes of a push',
    limit: 5 * MEGABYTE,
    refusal: { status: 413, message: 'This request is larger than 5 MB' },
    trySize(byteCount) {
      const paddingLength = byteCount - JSON.stringify({ mutations: [], padding: '' }).length;
      return tryRequest('/mutations', { mutations: [], padding: 'x'.repeat(paddingLength) });
    },
  },
  {
    subject: 'the bytes of an attachment',
    limit: 10 * MEGABYTE,
    refusal: { status: 413, message: 'This file is larger than 10 MB' },
    async trySize(byteCount) {
      const bytes = Buffer.concat([PDF_BYTES], byteCount);
      return toResult(await uploadFile(ana, { bytes, parentType: 'task', parentId: taskId }));
    },
  },
  {
    subject: 'the bytes of an imported file',
    limit: 10 * MEGABYTE,
    refusal: { status: 413, message: 'This file is larger than 10 MB' },
    trySize: (byteCount) => tryStatement(buildStatementCsv(STATEMENT_LINE).padEnd(byteCount, BLANK_LINE)),
  },
  {
    subject: 'the rows of an imported file',
    limit: 50_000,
    refusal: { status: 413, message: expect.stringContaining('50,000 rows') },
    trySize: (rowCount) => tryStatement(buildStatementCsv(STATEMENT_LINE.repeat(rowCount))),
  },
  {
    subject: 'the rows of a committed import',
    limit: 50_000,
    refusal: { status: 400, message: 'Import at most 50,000 rows at a time (rows)' },
    async trySize(rowCount) {
      const commit = await prepareStatementCommit(ana, await createAccount(ana), buildStatementCsv(STATEMENT_LINE));
      const skippedRows = Array(rowCount - 1).fill({ ...commit.rows[0], decision: { action: 'skip' } });
      return tryRequest('/imports/statement/commit', { ...commit, rows: commit.rows.concat(skippedRows) });
    },
  },
];

describe.each(LIMIT_CASES)('$subject', ({ limit, refusal, trySize }) => {
  test(`can reach ${limit}`, async () => {
    expect(await trySize(limit)).toMatchObject({ status: 200 });
  });

  test(`cannot exceed ${limit}`, async () => {
    expect(await trySize(limit + 1)).toMatchObject(refusal);
  });
});
