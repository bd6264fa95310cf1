import { attachmentParentTypeSchema, getParentRecordType } from '@/core/attachments/records';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/dates';
import { isCurrentMember } from '@/core/teams/access';
import { postRecurrences } from '@/server/jobs/postRecurrences';
import { sendReminders } from '@/server/jobs/sendReminders';
import { uploadFile } from '@/test/support/attachments';
import type { AppProcess, Client } from './client';
import { generateCall } from './generators';
import { isDraft } from './generators/debts';
import type { InputSource } from './generators/inputSource';
import { pickManagedMember } from './generators/teams';
import type { Simulation } from './setup';

const CLOCK_ERRORS_MS = [0, MINUTE_MS, 5 * HOUR_MS, 400 * DAY_MS];

interface OperationContext extends Simulation {
  client: Client;
  app: AppProcess;
  source: InputSource;
}

async function saveEdit({ app, source, random, journal }: OperationContext) {
  const callCount = random.nextBoolean(0.1) ? 2 : 1;
  const calls = Array.from({ length: callCount }, () => generateCall(source, journal.acceptedTypes));
  await app.replica.dispatch(...calls);
  for (const { type, input } of calls) {
    const mutation = findUnsentMutation(app, input);
    if (mutation) journal.savedIds.add(mutation.id);
    else journal.failures.push(`${type} was reported as saved but is not queued`);
  }
}

function findUnsentMutation(app: AppProcess, input: unknown) {
  return app.replica.listUnsentMutations().find((mutation) => mutation.input === input);
}

async function retryRefusedEdit({ app, source, journal }: OperationContext) {
  const { id, input } = source.pickItem(app.getState().refusedEntries).mutation;
  try {
    await app.replica.retryRefused(id);
    journal.dismissedIds.add(id);
  } finally {
    // A retry can be queued even if the process then crashes.
    const retry = findUnsentMutation(app, input);
    if (retry) journal.recordRetry(id, retry.id);
  }
}

async function discardRefusedEdit({ app, source, journal }: OperationContext) {
  const { id } = source.pickItem(app.getState().refusedEntries).mutation;
  await app.replica.discardMutations([id]);
  journal.dismissedIds.add(id);
}

async function inviteUser({ app, source, random, clients, journal }: OperationContext) {
  const member = pickManagedMember(source, (candidate) => candidate.userId === null || !isCurrentMember(candidate));
  const currentUserIds = source
    .listMembers(member.teamId)
    .filter(isCurrentMember)
    .map(({ userId }) => userId);
  const invitee = source.pickItem(
    clients.filter(({ device: { user } }) =>
      member.userId ? user.id === member.userId : !currentUserIds.includes(user.id)
    )
  );
  await app.syncNow();
  const { code } = await app.api.requestJson('/invites', { body: { memberId: member.id } });
  const isIgnored = random.nextBoolean(0.2);
  if (isIgnored) return;
  await (await invitee.getProcess()).api.requestJson('/invites/accept', { body: { code } });
  journal.countEvent('member joined');
}

async function sendDebt({ app, source, clients, journal }: OperationContext) {
  const { id } = source.pickRecord('debt', isDraft);
  const recipient = source.pickItem(clients.filter(({ device }) => device.user.id !== app.userId));
  await app.syncNow();
  await app.api.requestJson('/debts/send', { body: { id, email: recipient.device.user.email } });
  journal.countEvent('debt sent');
}

async function attachFile({ app, source, journal }: OperationContext) {
  const parentType = source.pickItem(attachmentParentTypeSchema.options);
  const parentId = source.pickRecord(getParentRecordType(parentType)).id;
  const sender = { sendRequest: (path, body) => app.api.requestJson(path, { body }) };
  await app.syncNow();
  await uploadFile(sender, { id: source.createId(), parentType, parentId });
  journal.countEvent('file attached');
}

async function runJobs({ server, random, journal }: OperationContext) {
  const logger = server.context.logger.child({});
  logger.error = ({ err }, message) => void journal.failures.push(`${message}: ${err?.message}`);
  const now = Date.now() + random.nextInteger(0, 7) * DAY_MS;
  await postRecurrences({ ...server.context, logger }, now);
  await sendReminders({ ...server.context, logger }, now);
}

function changeConnectivity({ client, random }: OperationContext) {
  client.device.isOffline = random.nextBoolean(0.25);
}

function changeClock({ client, random }: OperationContext) {
  client.device.clockErrorMs = random.pickItem([-1, 1]) * random.pickItem(CLOCK_ERRORS_MS);
}

/** A full storage has either no space beyond its content, or none even after the cache is dropped. */
function changeStorageCapacity({ client, random }: OperationContext) {
  const { storage } = client.device;
  storage.capacity = random.nextBoolean(0.12) ? random.pickItem([storage.getUsedLength(), 0]) : Infinity;
}

function scheduleCrash({ app, random }: OperationContext) {
  app.storage.remainingWriteCount = random.nextInteger(0, random.pickItem([2, 60]));
}

const syncClient = ({ app }: OperationContext) => app.syncNow();
const restartClient = ({ client }: OperationContext) => client.restartProcess();
const deliverDelayedRequests = ({ network }: OperationContext) => network.deliverDelayedRequests();

const OPERATION_WEIGHTS: [operation: (context: OperationContext) => unknown, weight: number][] = [
  [saveEdit, 800],
  [syncClient, 80],
  [inviteUser, 30],
  [attachFile, 15],
  [sendDebt, 8],
  [retryRefusedEdit, 15],
  [discardRefusedEdit, 40],
  [changeConnectivity, 20],
  [changeStorageCapacity, 15],
  [changeClock, 8],
  [scheduleCrash, 10],
  [restartClient, 3],
  [deliverDelayedRequests, 5],
  [runJobs, 2],
];

/** Holds each operation as many times as its weight. */
export const WEIGHTED_OPERATIONS = OPERATION_WEIGHTS.flatMap(([operation, weight]) => Array(weight).fill(operation));
