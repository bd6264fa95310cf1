import { parseCsv } from '@/core/imports/parseCsv';
import { previewSplitwise } from '@/core/imports/splitwise/preview';
import { splitwiseCommitSchema } from '@/core/imports/splitwise/protocol';
import { BadInputSender } from '@/test/permissions/badInputSender';
import { listCorruptions } from '@/test/permissions/corruptions';
import { isCleanRefusal, isRoute, PermissionHarness } from '@/test/permissions/harness';
import { listCallableRows, selectDistinctInputRows, toTestCases } from '@/test/permissions/table';
import { buildSplitwiseCommit, SPLITWISE_CSV } from '@/test/support/imports';
import { addPersonalTask } from '@/test/support/tasks';

const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data; boundary=b';

const FILE_HEADER = 'Content-Disposition: form-data; name="file"; filename="a.csv"';
const buildPart = (header, content = 'a,b') => `--b\r\n${header}\r\n\r\n${content}\r\n`;
const buildField = (name, content, extraHeader = '') =>
  buildPart(`Content-Disposition: form-data; name="${name}"${extraHeader}`, content);
const buildMultipart = (...parts) => `${parts.join('')}--b--\r\n`;

/** `[content type, body]` by name. */
const MALFORMED_BODIES = {
  'empty JSON': [JSON_TYPE, ''],
  'truncated JSON': [JSON_TYPE, '{"id": "'],
  'JSON null': [JSON_TYPE, 'null'],
  'JSON with a raw NUL': [JSON_TYPE, '{"id": "\0"}'],
  'JSON with invalid UTF-8': [JSON_TYPE, Buffer.from('{"id": "\xff\xfe"}', 'latin1')],
  'JSON with an infinite number': [JSON_TYPE, '{"id": 1e999}'],
  'JSON nested 30,000 deep': [JSON_TYPE, '['.repeat(30_000) + ']'.repeat(30_000)],
  'plain text': ['text/plain', 'id'],
  'unknown content type': ['application/xml', '<id/>'],
  'invalid content type': [';;;', '{}'],
  'multipart without a boundary': ['multipart/form-data', buildMultipart(buildPart(FILE_HEADER))],
  'multipart with another boundary': ['multipart/form-data; boundary=c', buildMultipart(buildPart(FILE_HEADER))],
  'empty multipart': [MULTIPART_TYPE, ''],
  'multipart truncated in a header': [MULTIPART_TYPE, '--b\r\nContent-Disposi'],
  'multipart truncated in a file': [MULTIPART_TYPE, buildPart(FILE_HEADER)],
  'multipart truncated in a field': [MULTIPART_TYPE, buildField('id')],
  'part without headers': [MULTIPART_TYPE, buildMultipart(buildPart(''))],
  'part without a name': [MULTIPART_TYPE, buildMultipart(buildPart('Content-Disposition: form-data'))],
  'part named __proto__': [MULTIPART_TYPE, buildMultipart(buildField('__proto__'), buildPart(FILE_HEADER))],
  'part with invalid JSON': [MULTIPART_TYPE, buildMultipart(buildField('id', '{', `\r\nContent-Type: ${JSON_TYPE}`))],
  'two files': [MULTIPART_TYPE, buildMultipart(buildPart(FILE_HEADER).repeat(2))],
  '500 fields': [MULTIPART_TYPE, buildMultipart(buildField('id').repeat(500), buildPart(FILE_HEADER))],
};

const listMalformedQueries = (name) => [
  `${name}`,
  `${name}=%`,
  `${name}=%ed%a0%80`,
  `${name}=1&${name}=2`,
  `${name}[]=1`,
];

const harness = new PermissionHarness();
beforeAll(() => harness.start());
afterAll(() => harness.stop());

function sendRawRequest(user, path, { headers, ...options } = {}) {
  return harness.trackWrites(async () => {
    const response = await fetch(harness.server.url + path, {
      ...options,
      headers: { ...headers, authorization: `Bearer ${user.session.token}` },
    });
    return { status: response.status, message: (await response.json()).message };
  });
}

describe.each(listCallableRows(isRoute))('%s', (_feature, featureRows) => {
  beforeAll(() => harness.replaceUsers());

  const rows = selectDistinctInputRows(featureRows);
  const listRowsOfMethod = (method) => toTestCases(rows.filter(({ operation }) => operation.startsWith(method)));

  test.each(toTestCases(rows))(
    '%s refuses each corrupted input cleanly, or saves readable records',
    async (_title, row) => {
      const sender = await BadInputSender.create(harness, row);
      const attempts = listCorruptions(sender.validInput).map((corruption) => ({ corruptions: [corruption] }));

      expect(await sender.listFaults(attempts)).toEqual([]);
    }
  );

  for (const [title, row] of listRowsOfMethod('POST')) {
    test(`${title} answers a malformed body without a server error`, async () => {
      const faults = [];
      for (const [name, [contentType, body]] of Object.entries(MALFORMED_BODIES)) {
        const options = { method: 'POST', headers: { 'content-type': contentType }, body };
        const result = await sendRawRequest(harness.users.owner, row.operation.split(' ')[1], options);
        if (result.status >= 300 && !isCleanRefusal(result)) faults.push(`${name} => status ${result.status}`);
      }
      if (row.changesCredentials) await harness.replaceUsers();

      expect(faults).toEqual([]);
    });
  }

  for (const [title, row] of listRowsOfMethod('GET')) {
    test(`${title} answers a malformed URL without a server error`, async () => {
      const { query } = await harness.buildInput(row);
      const path = row.operation.split(' ')[1].replace('{id}', '%ed%a0%80');
      const faults = [];
      for (const search of [...Object.keys(query ?? {}), '__proto__'].flatMap(listMalformedQueries)) {
        const result = await sendRawRequest(harness.users.owner, `${path}?${search}`);
        if (result.status >= 300 && !isCleanRefusal(result)) faults.push(`${search} => status ${result.status}`);
      }

      expect(faults).toEqual([]);
    });
  }
});

describe('inputs that no single corruption produces', () => {
  beforeAll(() => harness.replaceUsers());

  const preview = previewSplitwise(parseCsv(SPLITWISE_CSV));
  const commitSplitwise = (fields) =>
    harness.users.owner.sendRequest(
      '/imports/splitwise/commit',
      buildSplitwiseCommit(preview, { allowsDuplicate: true, ...fields })
    );

  test('a file part without a file name is stored', async () => {
    const { owner } = harness.users;
    const body = buildMultipart(
      buildField('file', '%PDF-1.4', '\r\nContent-Type: application/octet-stream'),
      buildField('parentType', 'task'),
      buildField('parentId', await addPersonalTask(owner))
    );
    const options = { method: 'POST', headers: { 'content-type': MULTIPART_TYPE }, body };

    expect((await sendRawRequest(owner, '/attachments', options)).status).toBe(200);
  });

  test('a Splitwise person named "constructor" who has no balance is imported', async () => {
    const { status } = await commitSplitwise({
      group: { name: 'Lake trip', kind: 'friends', currency: 'USD' },
      rates: { EUR: '1.08' },
      people: ['Ana', 'Ben', 'constructor'],
      balances: { EUR: {} },
    });
    expect(status).toBe(200);
  });

  test('Splitwise balances that need a rounding entry above the amount limit are refused', async () => {
    const { status, body } = await commitSplitwise({ balances: { EUR: { Ana: -1e13, Ben: 1e13 } } });
    expect([status, body.message]).toEqual([422, 'The EUR balances of this file are too large']);
  });

  test('an object with 1,000 keys is refused before it is validated', async () => {
    const { status, body } = await commitSplitwise({ rates: { ...Array(1_000).fill('1') } });
    expect([status, body.message]).toEqual([400, 'An object in this request has more than 256 fields']);
  });

  test('validation of imported rows ends at the first invalid one', () => {
    const commit = buildSplitwiseCommit(preview, { rows: [preview.rows[0], null, null] });
    expect(splitwiseCommitSchema.safeParse(commit).error.issues).toMatchObject([{ path: ['rows', 1] }]);
  });
});
