import { randomUUID } from 'node:crypto';
import { getProjectBoardId } from '@/core/tasks/boards';
import { addBusinessExpense, createStudio } from '@/test/support/business';
import { createGroup } from '@/test/support/groups';
import { MemoryServer } from '@/test/support/memoryServer';

let server, studio;
beforeEach(async () => {
  server = new MemoryServer();
  studio = await createStudio(server);
});

const buildProject = (fields = {}) => ({
  id: randomUUID(),
  teamId: studio.team.id,
  name: 'Fair',
  budgetLimit: 500,
  ...fields,
});

test('a new project has a board', () => {
  expect(server.view.get('board', getProjectBoardId(studio.project.id)).projectId).toBe(studio.project.id);
});

test.each([
  ['manager', 200],
  ['member', 403],
  ['viewer', 403],
])('project.create by a %s returns %i', async (role, expectedStatus) => {
  expect((await studio[role].tryCommand('project.create', buildProject())).status).toBe(expectedStatus);
});

test('a member cannot switch approval off', async () => {
  const result = await studio.member.tryCommand('project.update', { id: studio.project.id, requireApproval: false });

  expect(result.status).toBe(403);
});

test('a budget of zero is refused', async () => {
  expect((await studio.owner.tryCommand('project.create', buildProject({ budgetLimit: 0 }))).status).toBe(400);
});

test('a household group cannot have a project', async () => {
  const household = await createGroup(studio.owner);

  expect((await studio.owner.tryCommand('project.create', buildProject({ teamId: household.id }))).status).toBe(422);
});

test("a project fixes the team's currency", async () => {
  expect((await studio.owner.tryCommand('team.update', { id: studio.team.id, currency: 'EUR' })).status).toBe(409);
});

test('switching approval off leaves a pending expense pending', async () => {
  const expenseId = await addBusinessExpense(studio);

  await studio.owner.runCommand('project.update', { id: studio.project.id, requireApproval: false });

  expect(server.view.get('businessExpense', expenseId).approvalStatus).toBe('pending');
});
