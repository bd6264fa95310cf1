import { Refusal } from '@/core/commands/refusal';
import { ApiError, NetworkError } from '@/src/services/apiClient';
import { StorageFullError } from '@/src/store/replica';
import { startTestServer } from '@/test/support/testServer';
import { runCheckpoint } from './checkpoint';
import { advanceClock, installClock } from './clock';
import { CrashError } from './crashingStorage';
import { COMMAND_TYPES } from './generators';
import { InputSource, NoCandidateError } from './generators/inputSource';
import { WEIGHTED_OPERATIONS } from './operations';
import { createSimulation, type Simulation } from './setup';
import { readDerivedValues } from './checks/derivedValues';

/** The errors that the app reports to its user, and the simulated crash. Any other error is a failure. */
const EXPECTED_ERRORS = [Refusal, ApiError, NetworkError, StorageFullError, CrashError];

/** The mean time between two operations of one client. Access tokens expire several times even in a short run. */
const OPERATION_INTERVAL_MS = 90_000;

export interface SimulationOptions {
  seed: number;
  operationCount: number;
  /** The run continues up to this count while a command type has not been accepted. Defaults to `operationCount`. */
  maxOperationCount?: number;
  userCount: number;
  /** The number of operations in progress at once. Above 1, their interleaving is not determined by `seed`. */
  concurrency: number;
  /** How many times the faults stop and the invariants are checked. The last time is at the end. */
  checkpointCount: number;
  onCheckpoint?: (completedCount: number) => void;
}

/** Returns false, having changed nothing, if the chosen client shows no record that the operation could act on. */
async function tryRandomOperation(simulation: Simulation): Promise<boolean> {
  const { random, clients, journal } = simulation;
  advanceClock(Math.ceil(OPERATION_INTERVAL_MS / clients.length));
  const operation = random.pickItem(WEIGHTED_OPERATIONS);
  const client = random.pickItem(clients);
  const app = await client.getProcess();
  try {
    await operation({ ...simulation, client, app, source: new InputSource(random, app.view, app.userId) });
  } catch (error) {
    if (error instanceof NoCandidateError) return false;
    const errorClass = EXPECTED_ERRORS.find((candidate) => error instanceof candidate);
    if (errorClass) journal.countEvent(`error ${errorClass.name}`);
    else journal.failures.push(`${client.name}: ${operation.name} threw ${error.stack}`);
  }
  journal.countEvent(`operation ${operation.name}`);

  if ((await client.getProcess()).storage.hasCrashed) {
    journal.countEvent('restart in mid-write');
    const { view, userId } = await client.restartProcess();
    // Builds the projections, as opening the screens does, so that later edits update them incrementally.
    readDerivedValues(view, userId);
  }
  return true;
}

async function runOperations(simulation: Simulation, operationCount: number, concurrency: number) {
  let remainingCount = operationCount;
  async function runWorker() {
    while (remainingCount > 0) {
      remainingCount -= 1;
      if (!(await tryRandomOperation(simulation))) remainingCount += 1;
    }
  }
  await Promise.all(Array.from({ length: concurrency }, runWorker));
}

/** Runs on a throwaway server, and stops at the first checkpoint that has failures. */
export async function runSimulation(options: SimulationOptions) {
  const { seed, operationCount, userCount, concurrency, checkpointCount, onCheckpoint } = options;
  const { maxOperationCount = operationCount } = options;
  const server = await startTestServer();
  const restoreClock = installClock();
  // Nodemailer measures its connection timeout with `Date.now`, which concurrent operations advance.
  server.context.mailer.sendMail = async () => undefined;
  try {
    const simulation = await createSimulation(server, seed, userCount);
    const { failures, eventCounts, acceptedTypes } = simulation.journal;
    const listUncoveredTypes = () => COMMAND_TYPES.filter((type) => !acceptedTypes.has(type));
    const getTargetCount = () => (listUncoveredTypes().length > 0 ? maxOperationCount : operationCount);
    let recordCount = await runCheckpoint(simulation);
    let completedCount = 0;
    while (completedCount < getTargetCount() && failures.length === 0) {
      const count = Math.min(Math.ceil(operationCount / checkpointCount), getTargetCount() - completedCount);
      await runOperations(simulation, count, concurrency);
      recordCount = await runCheckpoint(simulation);
      completedCount += count;
      onCheckpoint?.(completedCount);
    }
    return { failures, uncoveredTypes: listUncoveredTypes(), eventCounts, completedCount, recordCount };
  } finally {
    restoreClock();
    await server.stop();
  }
}
