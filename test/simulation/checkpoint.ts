import sumBy from 'lodash/sumBy';
import { RECORD_TYPES } from '@/core/records/registry';
import { checkDerivedValues, readDerivedValues } from './checks/derivedValues';
import { checkAcceptedEdits, checkSavedEdits } from './checks/edits';
import { checkMoney } from './checks/money';
import { checkReplica } from './checks/replicas';
import { loadServerRecords, selectVisibleRecords } from './checks/serverRecords';
import type { Client } from './client';
import type { Simulation } from './setup';

/** Two minutes of polling. */
const MAX_RECOVERY_SYNC_COUNT = 24;

async function syncUntilCached(client: Client) {
  const app = await client.getProcess();
  for (let count = 0; count < MAX_RECOVERY_SYNC_COUNT; count++) {
    await app.syncNow();
    if (!app.getState().isStorageFull) return;
  }
}

/** Ends every fault except wrong clocks, and syncs twice: to push every queue, then to pull the others' edits. */
async function recoverFromFaults({ network, clients }: Simulation) {
  network.isReliable = true;
  await network.deliverDelayedRequests();
  for (const client of clients) {
    client.device.isOffline = false;
    client.device.storage.capacity = Infinity;
    (await client.getProcess()).storage.remainingWriteCount = Infinity;
  }
  for (const client of [...clients, ...clients]) await syncUntilCached(client);
  network.isReliable = false;
}

async function checkClient(client: Client, expectedView): Promise<string[]> {
  const app = await client.getProcess();
  const failures = [...checkReplica(app, expectedView), ...checkDerivedValues(app.view, expectedView, app.userId)];
  const restarted = await client.restartProcess();
  for (const failure of checkReplica(restarted, expectedView)) failures.push(`after a restart, ${failure}`);
  // Builds the projections, so that the next checkpoint compares incrementally updated ones.
  readDerivedValues(restarted.view, restarted.userId);
  return failures.map((failure) => `${client.name}: ${failure}`);
}

async function listRefusedIds(clients: Client[]): Promise<string[]> {
  const apps = await Promise.all(clients.map((client) => client.getProcess()));
  return apps.flatMap((app) => app.getState().refusedEntries.map(({ mutation }) => mutation.id));
}

/** Adds every violated invariant to the journal, and returns the number of records on the server. */
export async function runCheckpoint(simulation: Simulation): Promise<number> {
  const { server, clients, journal } = simulation;
  const addFailures = (failures: Iterable<string>) =>
    Array.from(failures).forEach((failure) => journal.failures.push(failure));
  await recoverFromFaults(simulation);

  const database = await loadServerRecords(server);
  addFailures(checkMoney(database.view));
  addFailures(checkAcceptedEdits(journal, database.view));
  addFailures(checkSavedEdits(journal, new Set(await listRefusedIds(clients))));

  const viewsByUserId = await selectVisibleRecords(database);
  for (const client of clients) addFailures(await checkClient(client, viewsByUserId.get(client.device.user.id)));
  return sumBy(RECORD_TYPES, (type) => database.view.listAll(type).length);
}
