import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import chunk from 'lodash/chunk';
import get from 'lodash/get';
import partition from 'lodash/partition';
import reject from 'lodash/reject';
import { findCommand } from '@/core/commands/registry';
import { BadInputSender } from '@/test/permissions/badInputSender';
import { applyCorruptions, listCorruptions } from '@/test/permissions/corruptions';
import { isRoute, PermissionHarness } from '@/test/permissions/harness';
import { listPaths, replaceAtPath } from '@/test/permissions/inputPaths';
import { listCallableRows, selectDistinctInputRows, toTestCases } from '@/test/permissions/table';

const BATCH_SIZE = 100;
const COMBINATION_COUNT = 5;

const harness = new PermissionHarness();
beforeAll(() => harness.start());
afterAll(() => harness.stop());

/** `stamps` or `base` with any times that the protocol accepts, for some of `fields` and for unknown ones. */
function createStampsArbitrary(fields) {
  const times = fc.constantFrom(0, 1, Date.UTC(2026, 0), Date.UTC(2300, 0), Number.MAX_SAFE_INTEGER);
  return fc.option(fc.dictionary(fc.constantFrom(...fields, 'toString', 'a\0'), times), { nil: undefined });
}

/** True if the server refuses the whole request rather than the one mutation. */
function breaksEnvelope({ title, path, value }) {
  return title.endsWith('__proto__ key') || (path.length === 0 && value === undefined);
}

describe.each(listCallableRows((operation) => !isRoute(operation)))('%s', (_feature, rows) => {
  beforeAll(() => harness.replaceUsers());

  describe.each(toTestCases(selectDistinctInputRows(rows)))('%s', (_title, row) => {
    let sender, wellFormed, malformed;
    beforeAll(async () => {
      sender = await BadInputSender.create(harness, row);
      const { validInput } = sender;
      const corruptions = listCorruptions(validInput, [[], ...listPaths(validInput)]);
      [wellFormed, malformed] = partition(
        corruptions,
        (corruption) => findCommand(row.operation).input.safeParse(applyCorruptions(validInput, [corruption])).success
      );
    });

    test('refuses each malformed input with a 400 and writes nothing', async () => {
      for (const batch of chunk(reject(malformed, breaksEnvelope), BATCH_SIZE)) {
        const mutations = batch.map((corruption) => ({
          id: randomUUID(),
          type: row.operation,
          input: applyCorruptions(sender.validInput, [corruption]),
        }));
        const { body, writtenTables } = await harness.callOperation(sender.caller, 'POST /mutations', {
          body: { mutations },
        });

        expect(body.results.map(({ status }) => status)).toEqual(batch.map(() => 400));
        expect(writtenTables).toEqual([]);
      }
    });

    test('refuses a missing input and a __proto__ key', async () => {
      const attempts = malformed.filter(breaksEnvelope).map((corruption) => ({ corruptions: [corruption] }));
      expect(await sender.listFaults(attempts)).toEqual([]);
    });

    test('refuses an oversized list without validating its items', () => {
      const { validInput } = sender;
      for (const path of listPaths(validInput).filter((path) => Array.isArray(get(validInput, path)))) {
        const input = replaceAtPath(validInput, path, Array(1_001).fill(null));
        expect(findCommand(row.operation).input.safeParse(input).error.issues).toHaveLength(1);
      }
    });

    test('refuses an unknown field, such as a status', () => {
      expect(malformed.map(({ title }) => title)).toContain(': status key');
    });

    test('refuses extreme values cleanly, or saves records that devices can read', async () => {
      const stamps = createStampsArbitrary(Object.keys(sender.validInput));
      const corruptions = fc.array(fc.constantFrom(...wellFormed), { maxLength: 3 });
      const attempts = [
        ...wellFormed.map((corruption) => ({ corruptions: [corruption] })),
        ...fc.sample(fc.record({ corruptions, stamps, base: stamps }), COMBINATION_COUNT),
      ];

      expect(await sender.listFaults(attempts)).toEqual([]);
    });
  });
});
