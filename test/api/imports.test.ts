import { randomUUID } from 'node:crypto';
import iconv from 'iconv-lite';
import { getAccountBalance } from '@/core/accounts/balances';
import { getBalances } from '@/core/balances/balances';
import { LIMITS } from '@/core/limits';
import { getRecordDefinition } from '@/core/records/registry';
import { getCreatorMemberId } from '@/core/teams/teamCommands';
import { createAccount } from '@/test/support/accounts';
import { addExpense, createGroup } from '@/test/support/groups';
import {
  buildLargeStatementCsv,
  buildPreviewForm,
  buildSplitwiseCommit,
  buildStatementCsv,
  prepareStatementCommit,
  SPLITWISE_CSV,
} from '@/test/support/imports';
import { startTestServer } from '@/test/support/testServer';

const STATEMENT_PATH = '/imports/statement?currency=USD';
const STATEMENT_CSV = buildStatementCsv('2026-01-15,Café Müller,-4.00', '2026-01-16,Salary,900.00');

let server, ana;

async function importSplitwiseGroup() {
  const preview = await ana.requestJson('/imports/splitwise', buildPreviewForm(SPLITWISE_CSV));
  return ana.requestJson('/imports/splitwise/commit', buildSplitwiseCommit(preview));
}

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ana = await server.signUp('Ana');
});
afterAll(() => server.stop());

describe('previews', () => {
  it.each([
    ['UTF-8', 'utf8', false],
    ['UTF-8 with a byte order mark', 'utf8', true],
    ['UTF-16LE', 'utf16le', true],
    ['UTF-16BE', 'utf16be', true],
    ['Windows-1252', 'win1252', false],
  ])('reads a statement in %s', async (_, encoding, addBOM) => {
    const form = buildPreviewForm(iconv.encode(STATEMENT_CSV, encoding, { addBOM }));
    expect((await ana.requestJson(STATEMENT_PATH, form)).rows).toEqual([
      { line: 2, date: '2026-01-15', amount: -400, description: 'Café Müller' },
      { line: 3, date: '2026-01-16', amount: 90000, description: 'Salary' },
    ]);
  });

  it('applies the mapping part', async () => {
    const { rows } = await ana.requestJson(STATEMENT_PATH, buildPreviewForm(STATEMENT_CSV, { invertsSign: true }));
    expect(rows[0].amount).toBe(400);
  });

  it('stores nothing', async () => {
    const { timestamp } = await ana.pullPage(0);
    await ana.requestJson('/imports/splitwise', buildPreviewForm(SPLITWISE_CSV));
    await ana.requestJson(STATEMENT_PATH, buildPreviewForm(STATEMENT_CSV));
    expect((await ana.pullPage(timestamp)).changes).toEqual([]);
  });

  it.each([
    ['an empty file', '', 422, 'This file is empty'],
    ['a PDF', '%PDF-1.7', 415, 'This is a PDF'],
    ['a workbook', 'PK\x03\x04', 415, 'This is a spreadsheet'],
    ['binary data', Buffer.from([1, 0, 2, 0, 0, 3]), 415, 'This is not a CSV file'],
    ['an oversized file', Buffer.alloc(LIMITS.importBytes + 1, 'a'), 413, 'larger than 10 MB'],
  ])('names the cause for %s', async (_, content, status, message) => {
    const response = await ana.sendRequest('/imports/splitwise', buildPreviewForm(content));
    expect(response).toMatchObject({ status, body: { message: expect.stringContaining(message) } });
  });

  it.each(['{', '{"dateColumn":-1}', '[]'])('refuses the mapping %s', async (mapping) => {
    const form = buildPreviewForm(STATEMENT_CSV);
    form.append('mapping', mapping);
    expect((await ana.sendRequest(STATEMENT_PATH, form)).status).toBe(400);
  });

  it('requires a session', async () => {
    expect((await server.sendRequest(STATEMENT_PATH, buildPreviewForm(STATEMENT_CSV))).status).toBe(401);
  });
});

describe('a Splitwise import', () => {
  it('is pulled with the balances of the file', async () => {
    const { groupId } = await importSplitwiseGroup();
    expect(getBalances(await ana.pullView(), groupId).get(getCreatorMemberId(groupId))).toBe(3500);
  });

  it('is undone together with its group', async () => {
    const { id, groupId } = await importSplitwiseGroup();
    await ana.requestJson('/imports/undo', { id });
    expect(await server.queryRows('select id from teams where id = $1', [groupId])).toEqual([]);
  });
});

describe('a statement import', () => {
  it('saves 5,000 rows', async () => {
    const accountId = await createAccount(ana);
    await ana.requestJson(
      '/imports/statement/commit',
      await prepareStatementCommit(ana, accountId, buildLargeStatementCsv(5_000))
    );
    expect((await ana.pullView()).list('transaction', 'accountId', accountId)).toHaveLength(5_000);
  });

  it('is saved once if the request is sent twice at the same time', async () => {
    const accountId = await createAccount(ana);
    const request = await prepareStatementCommit(ana, accountId, STATEMENT_CSV);
    await Promise.all([request, request].map((body) => ana.requestJson('/imports/statement/commit', body)));
    const view = await ana.pullView();
    expect(getAccountBalance(view, view.get('account', accountId))).toBe(89600);
  });

  it('is pulled with its mapping', async () => {
    const request = await prepareStatementCommit(ana, await createAccount(ana), STATEMENT_CSV);
    await ana.requestJson('/imports/statement/commit', request);
    expect((await ana.pullView()).get('import', request.id).mapping).toEqual(request.mapping);
  });

  it('leaves only the matched entry when it is undone', async () => {
    const accountId = await createAccount(ana);
    const entry = { id: randomUUID(), accountId, kind: 'expense', amount: 400, date: '2026-01-14' };
    await ana.runCommand('transaction.create', entry);
    const request = await prepareStatementCommit(ana, accountId, STATEMENT_CSV);
    await ana.requestJson('/imports/statement/commit', request);
    await ana.requestJson('/imports/undo', { id: request.id });
    expect((await ana.pullView()).listAll('transaction')).toMatchObject([{ ...entry, importKey: null }]);
  });
});

describe('GET /export', () => {
  it('includes more history than a device keeps', async () => {
    const id = await createAccount(ana);
    const editCount = getRecordDefinition('activity').deviceLimit + 1;
    await ana.pushMutations(
      Array.from({ length: editCount }, (_, index) => ({
        id: randomUUID(),
        type: 'account.update',
        input: { id, name: `Account ${index}` },
      }))
    );
    const { records } = await ana.requestJson('/export');
    expect(records.activity.filter(({ entityId }) => entityId === id)).toHaveLength(editCount);
  });

  it('includes shared records but not another member’s private ones', async () => {
    const ben = await server.signUp('Ben');
    const expenseId = await addExpense(ben, await createGroup(ben, [ana]), { amount: 1000 });
    await createAccount(ben);
    const { records } = await ana.requestJson('/export');
    expect(records).toMatchObject({ user: [{ id: ana.id }], expense: [{ id: expenseId }], account: [] });
  });
});
