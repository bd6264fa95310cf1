import get from 'lodash/get';
import { isCleanRefusal, PermissionHarness } from '@/test/permissions/harness';
import { listIdPaths, replaceAtPath } from '@/test/permissions/inputPaths';
import { listCallableRows, toTestCases } from '@/test/permissions/table';

const harness = new PermissionHarness();
beforeAll(() => harness.start());
afterAll(() => harness.stop());

/** Returns the paths in `input` of the ids of records that at least `minUserCount` users can see. */
async function listRecordPaths(input, minUserCount) {
  const paths = listIdPaths(input);
  const userCounts = await harness.countAudiences(paths.map((path) => get(input, path)));
  return paths.filter((path) => userCounts.get(get(input, path)) >= minUserCount);
}

/** Sends `input` once per path, with the id that `foreignInput` has there. Describes each call that was not refused. */
async function listViolations(row, input, foreignInput, paths) {
  const violations = [];
  for (const path of paths) {
    const mixedInput = replaceAtPath(input, path, get(foreignInput, path));
    const result = await harness.callOperation(harness.users[row.allowed[0]], row.operation, mixedInput);
    if (!isCleanRefusal(result)) violations.push(`${path.join('.')}: status ${result.status} (${result.message})`);
  }
  return violations;
}

describe.each(listCallableRows())('%s', (_feature, rows) => {
  let strangers;
  beforeAll(async () => {
    await harness.replaceUsers();
    strangers = await harness.signUpUsers();
  });

  describe.each(toTestCases(rows.filter((row) => !row.changesCredentials)))('%s', (_title, row) => {
    let input;
    beforeAll(async () => {
      input = await harness.buildInput(row);
    });

    test("refuses the id of a stranger's record", async () => {
      const foreignInput = await harness.buildInput(row, strangers);
      const violations = await listViolations(row, input, foreignInput, await listRecordPaths(foreignInput, 1));
      // After the stranger's own call, the ids that it gave to new records are taken too.
      await harness.callOperation(strangers[row.allowed[0]], row.operation, foreignInput);
      violations.push(...(await listViolations(row, input, foreignInput, await listRecordPaths(foreignInput, 1))));

      expect(violations).toEqual([]);
    });

    test("refuses to mix ids from two of the caller's groups or debts", async () => {
      const sharedPaths = await listRecordPaths(input, 2);
      if (sharedPaths.length < 2) return;

      expect(await listViolations(row, input, await harness.buildInput(row), sharedPaths)).toEqual([]);
    });
  });
});
