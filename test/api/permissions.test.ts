import difference from 'lodash/difference';
import { COMMANDS } from '@/core/commands/registry';
import { PermissionHarness } from '@/test/permissions/harness';
import { EVERYONE } from '@/test/permissions/roles';
import { ROWS_BY_FEATURE, toTestCases } from '@/test/permissions/table';

const harness = new PermissionHarness();
beforeAll(() => harness.start());
afterAll(() => harness.stop());

const OUTCOME_BY_STATUS = { 401: 'unauthenticated', 403: 'refused', 404: 'refused', 409: 'conflict' };

function getExpectedOutcome({ allowed, conflicting = [] }, role) {
  if (allowed.includes(role)) return 'allowed';
  if (conflicting.includes(role)) return 'conflict';
  return role === 'signedOut' ? 'unauthenticated' : 'refused';
}

async function getOutcome(row, role, input) {
  const { status, message, writtenTables } = await harness.callOperation(harness.users[role], row.operation, input);
  if (status < 300) return 'allowed';
  if (writtenTables.length > 0) return `status ${status} after writing to ${writtenTables}`;
  return OUTCOME_BY_STATUS[status] ?? `status ${status}: ${message}`;
}

test('every command and route has a row', async () => {
  const { paths } = (await harness.server.sendRequest('/openapi.json')).body;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`)
  );
  const operations = Object.values(ROWS_BY_FEATURE).flatMap((rows) => rows.map(({ operation }) => operation));

  expect([...new Set(operations)].sort()).toEqual([...Object.keys(COMMANDS), ...routes].sort());
});

describe.each(Object.entries(ROWS_BY_FEATURE))('%s', (_feature, rows) => {
  beforeAll(() => harness.replaceUsers());

  test.each(toTestCases(rows))('%s', async (_title, row) => {
    const outcomes = {};
    // The refused roles share an input with the first allowed one, whose success proves that it was valid.
    let input;
    for (const role of [...difference(EVERYONE, row.allowed), ...row.allowed]) {
      input ??= await harness.buildInput(row);
      outcomes[role] = await getOutcome(row, role, input);
      if (outcomes[role] === 'allowed' && !row.operation.startsWith('GET ')) input = undefined;
    }
    if (row.changesCredentials) await harness.replaceUsers();

    expect(outcomes).toEqual(Object.fromEntries(EVERYONE.map((role) => [role, getExpectedOutcome(row, role)])));
  });
});
