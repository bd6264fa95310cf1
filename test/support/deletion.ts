import { randomUUID } from 'node:crypto';
import { getPersonalBoardId } from '@/core/tasks/boards';
import { uploadFile } from './attachments';
import { addApprovedExpense, addFinishedTask, createProject } from './business';
import { addDebtPayment, addDisputeNote, createDebt, createDraftDebt, createSignedDebt } from './debts';
import { addContribution, createGoal } from './goals';
import { addExpense, addPayment, createGroup } from './groups';

const DATE = '2026-08-01';

/** Runs `<type>.create` with a new id, and returns the id. */
async function createRecord(user, type, fields) {
  const id = randomUUID();
  await user.runCommand(`${type}.create`, { id, ...fields });
  return id;
}

/** Uploads an image whose file name contains the user's name, and returns the attachment's id. */
export async function uploadNamedImage(user, parentType, parentId) {
  const id = randomUUID();
  const { status } = await uploadFile(user, { id, parentType, parentId, name: `${user.name}.png` });
  if (status >= 400) throw new Error(`the upload to ${parentType} ${parentId} returned status ${status}`);
  return id;
}

/** Imports a statement whose only row matches `transactionId`, an expense of 5.00. */
async function importMatchingStatement(user, accountId, transactionId) {
  const fileName = `${user.name}.csv`;
  const body = new FormData();
  body.append('file', new Blob([`Date,Description,Amount\n${DATE},Bakery,-5.00\n`]), fileName);
  const { mapping, rows } = await user.requestJson('/imports/statement?currency=USD', body);
  const matchedRows = rows.map((row) => ({ ...row, decision: { action: 'match', transactionId } }));
  await user.requestJson('/imports/statement/commit', {
    id: randomUUID(),
    accountId,
    fileName,
    mapping,
    rows: matchedRows,
  });
}

async function createPersonalRecords(user) {
  const accountId = await createRecord(user, 'account', { name: user.name, type: 'investment', currency: 'USD' });
  const entryId = await createRecord(user, 'transaction', { accountId, kind: 'expense', amount: 500, date: DATE });
  await createRecord(user, 'recurrence', { frequency: 'monthly', entryType: 'transaction', entryId });
  await importMatchingStatement(user, accountId, entryId);
  const holdingId = await createRecord(user, 'holding', { accountId, symbol: 'ACME', quantity: '1', costBasis: 100 });
  await createRecord(user, 'trade', { holdingId, side: 'buy', quantity: '1', amount: 100, date: DATE, usesCash: true });
  await addContribution(user, await createGoal(user), { accountId });

  const taskId = await createRecord(user, 'task', { boardId: getPersonalBoardId(user.id), title: user.email });
  await createRecord(user, 'checklistItem', { taskId, text: 'Call' });
  await createRecord(user, 'comment', { taskId, body: 'Called' });
  await uploadNamedImage(user, 'task', taskId);
}

async function createGroupRecords(user, friend) {
  const group = await createGroup(user, [friend]);
  const entryId = await addExpense(user, group, { amount: 9_000 });
  await createRecord(user, 'recurrence', { frequency: 'monthly', entryType: 'expense', entryId });
  await uploadNamedImage(user, 'expense', entryId);
  await addPayment(user, group, { from: friend.name, to: user.name, amount: 1_000 });

  const soloGroup = await createGroup(user, ['Rosa']);
  await uploadNamedImage(user, 'expense', await addExpense(user, soloGroup, { amount: 500 }));

  await user.requestJson('/invites', { memberId: (await createGroup(user, [friend, 'Invitee'])).memberIds.Invitee });
  const invitingGroup = await createGroup(friend, [user.name]);
  await friend.requestJson('/invites', { memberId: invitingGroup.memberIds[user.name], email: user.email });
}

async function createBusinessRecords(user, friend) {
  const team = await createGroup(friend, [user], { kind: 'business' });
  const studio = { owner: friend, member: user, team, project: await createProject(friend, team) };
  await addApprovedExpense(studio, { amount: 90_000, payerId: team.memberIds[user.name] });
  const taskId = await addFinishedTask(studio, { assigneeIds: [team.memberIds[user.name]] });
  await createRecord(user, 'comment', { taskId, body: 'Ready' });
}

async function createDebtRecords(user, friend) {
  const debtId = await createSignedDebt(user, friend);
  await addDebtPayment(user, debtId, 100);
  await addDisputeNote(user, debtId);
  await uploadNamedImage(user, 'debt', debtId);
  await createSignedDebt(friend, user);
  await createDraftDebt(friend, user);
  await createDebt(user);
}

/** Gives `user` a record of every type, sharing groups, teams and debts with `friend`. Both are HTTP users. */
export async function createRecordOfEveryType(user, friend) {
  await createPersonalRecords(user);
  await createGroupRecords(user, friend);
  await createBusinessRecords(user, friend);
  await createDebtRecords(user, friend);
}

/** Returns the names of all tables, the job queue's included, with a row that contains `text`. */
export async function findTablesContaining(server, text) {
  const tables = await server.queryRows(`
    select format('%I.%I', schemaname, tablename) as name
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
  const tableNames = [];
  for (const { name } of tables) {
    const rows = await server.queryRows(`select from ${name} as entry where entry::text ilike $1`, [`%${text}%`]);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}
