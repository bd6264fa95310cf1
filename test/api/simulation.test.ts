import { runSimulation } from '@/test/simulation/simulate';

const TIMEOUT_MS = 600_000;

let report, logError;
beforeAll(async () => {
  logError = jest.spyOn(console, 'error');
  report = await runSimulation({
    seed: 1,
    operationCount: 2_000,
    maxOperationCount: 10_000,
    userCount: 3,
    concurrency: 1,
    checkpointCount: 4,
  });
}, TIMEOUT_MS);

test('under faults, every device ends equal to the server, no edit is lost or repeated, and money adds up', () => {
  expect(report.failures).toEqual([]);
});

test('the server accepted every command type at least once', () => {
  expect(report.uncoveredTypes).toEqual([]);
});

test('no device logged an error while replaying its queue', () => {
  expect(logError).not.toHaveBeenCalled();
});
