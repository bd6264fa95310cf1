import { randomUUID } from 'node:crypto';
import { toUtcDate } from '@/core/dates';
import { getProjectBoardId } from '@/core/tasks/boards';
import { createGroup } from './groups';

/** Returns `{id, teamId, name, budgetLimit, requireApproval}`. By default, 1,000.00 with approval required. */
export async function createProject(manager, team, fields = {}) {
  const input = {
    id: randomUUID(),
    teamId: team.id,
    name: 'Website',
    budgetLimit: 100_000,
    requireApproval: true,
    ...fields,
  };
  await manager.runCommand('project.create', input);
  return input;
}

/** Creates a USD team of new users, Ana (owner), Mia (manager), Ben (member) and Vic (viewer), with one project. */
export async function createStudio(server, teamFields = {}) {
  const [owner, manager, member, viewer] = await Promise.all(
    ['Ana', 'Mia', 'Ben', 'Vic'].map((name) => server.signUp(name))
  );
  const team = await createGroup(owner, [manager, member, viewer], { name: 'Studio', kind: 'business', ...teamFields });
  await owner.runCommand('membership.setRole', { id: team.memberIds.Mia, role: 'manager' });
  await owner.runCommand('membership.setRole', { id: team.memberIds.Vic, role: 'viewer' });
  return { owner, manager, member, viewer, team, project: await createProject(owner, team) };
}

/** Builds the input of `businessExpense.create`. By default, Ben pays 150.00 in the studio's project. */
export function buildBusinessExpense({ team, project, member }, { amount = 15_000, ...fields } = {}) {
  return {
    id: randomUUID(),
    teamId: team.id,
    projectId: project.id,
    money: { amount, currency: team.currency },
    payerId: team.memberIds[member.name],
    date: toUtcDate(Date.now()),
    note: 'Hosting',
    ...fields,
  };
}

/** Adds an expense as the studio's member, and returns its id. */
export async function addBusinessExpense(studio, fields = {}) {
  const input = buildBusinessExpense(studio, fields);
  await studio.member.runCommand('businessExpense.create', input);
  return input.id;
}

/** Approves the current version of a task or a business expense. */
export async function approveRecord(manager, recordType, id) {
  const { version } = (await manager.pullView()).get(recordType, id);
  await manager.runCommand(`${recordType}.approve`, { id, version });
}

export async function addApprovedExpense(studio, fields = {}) {
  const id = await addBusinessExpense(studio, fields);
  await approveRecord(studio.owner, 'businessExpense', id);
  return id;
}

export async function addRejectedExpense(studio, fields = {}) {
  const id = await addBusinessExpense(studio, fields);
  await studio.owner.runCommand('businessExpense.reject', { id, version: 1, note: 'No receipt' });
  return id;
}

export async function addOpenTask({ member, project }, fields = {}) {
  const id = randomUUID();
  await member.runCommand('task.create', {
    id,
    boardId: getProjectBoardId(project.id),
    title: 'Write copy',
    ...fields,
  });
  return id;
}

/** Adds a task that the studio's member has moved to the last column, and returns its id. */
export async function addFinishedTask(studio, fields = {}) {
  const id = await addOpenTask(studio, fields);
  await studio.member.runCommand('task.update', { id, column: 'Done' });
  return id;
}

/** Returns the notifications of `user` whose type starts with `typePrefix`, oldest first. */
export async function listNotifications(user, typePrefix) {
  return (await user.pullView()).listAll('notification').filter(({ type }) => type.startsWith(typePrefix));
}
