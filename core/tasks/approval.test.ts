import fc from 'fast-check';
import {
  addFinishedTask,
  addOpenTask,
  approveRecord,
  createProject,
  createStudio,
  listNotifications,
} from '@/test/support/business';
import { MemoryServer } from '@/test/support/memoryServer';
import { addPersonalTask, buildChecklist, rejectTask } from '@/test/support/tasks';
import { isUnfinished } from './status';

let server, studio, owner, manager, member;
beforeEach(async () => {
  server = new MemoryServer();
  studio = await createStudio(server);
  ({ owner, manager, member } = studio);
});

const getTask = (id) => server.view.get('task', id);

test('a personal task in the last column is done', async () => {
  const id = await addPersonalTask(member, { column: 'Done' });

  expect(getTask(id)).toMatchObject({ status: 'done', completedAt: expect.any(Number) });
});

test('the last column completes a task in a project without approval', async () => {
  const project = await createProject(owner, studio.team, { requireApproval: false });

  const id = await addFinishedTask({ ...studio, project });

  expect(getTask(id)).toMatchObject({ status: 'done', submittedAt: null, finishedBy: studio.team.memberIds.Ben });
});

test('the last column submits a task in a project with approval', async () => {
  const id = await addFinishedTask(studio);

  expect(getTask(id)).toMatchObject({ status: 'submitted', submittedAt: expect.any(Number), completedAt: null });
});

test('a submission notifies the owner and the managers only', async () => {
  await addFinishedTask(studio);

  const requests = server.view.listAll('notification').filter(({ type }) => type === 'approvalRequested');

  expect(requests.map(({ userId }) => userId)).toEqual([owner.id, manager.id]);
});

test('an approval completes the task', async () => {
  const id = await addFinishedTask(studio);

  await approveRecord(manager, 'task', id);

  expect(getTask(id)).toMatchObject({
    status: 'approved',
    decidedAt: expect.any(Number),
    completedAt: expect.any(Number),
  });
});

test('a decision notifies the assignees and the submitter', async () => {
  const id = await addFinishedTask(studio, { assigneeIds: [studio.team.memberIds.Ana] });

  await approveRecord(manager, 'task', id);

  expect(await listNotifications(owner, 'approvalGranted')).toHaveLength(1);
  expect(await listNotifications(member, 'approvalGranted')).toHaveLength(1);
});

test.each(['To do', 'In progress'])('a rejection returns a task that came from "%s" to that column', async (column) => {
  const id = await addFinishedTask(studio, { column });

  await rejectTask(manager, id);

  expect(getTask(id)).toMatchObject({ status: 'rejected', column });
});

test('a rejection returns a task created in the last column to the first', async () => {
  const id = await addOpenTask(studio, { column: 'Done' });

  await rejectTask(manager, id);

  expect(getTask(id).column).toBe('To do');
});

test('the note of a rejection becomes a comment', async () => {
  const id = await addFinishedTask(studio);

  await rejectTask(manager, id, 'Add the prices');

  expect(server.view.list('comment', 'taskId', id)).toMatchObject([
    { body: 'Add the prices', authorId: studio.team.memberIds.Mia, isRejection: true },
  ]);
});

test('a rejection without a note is refused', async () => {
  const id = await addFinishedTask(studio);

  expect((await manager.tryCommand('task.reject', { id, version: getTask(id).version, note: ' ' })).status).toBe(400);
});

test('a rejected task can be submitted again', async () => {
  const id = await addFinishedTask(studio);
  await rejectTask(manager, id);

  await member.runCommand('task.update', { id, column: 'Done' });

  expect(getTask(id)).toMatchObject({ status: 'submitted', decidedAt: null });
});

test('moving an approved task out of the last column reopens it', async () => {
  const id = await addFinishedTask(studio);
  await approveRecord(manager, 'task', id);

  await member.runCommand('task.update', { id, column: 'In progress' });

  expect(getTask(id)).toMatchObject({ status: 'open', completedAt: null, decidedAt: null });
});

test('an edit that repeats the last column keeps the approval', async () => {
  const id = await addFinishedTask(studio);
  await approveRecord(manager, 'task', id);

  await member.runCommand('task.update', { id, column: 'Done' });

  expect(getTask(id).status).toBe('approved');
});

test('an approval of a task that is not submitted is refused', async () => {
  const id = await addOpenTask(studio);

  expect((await manager.tryCommand('task.approve', { id, version: getTask(id).version })).status).toBe(409);
});

test('an approval is refused if the checklist changed since', async () => {
  const checklist = buildChecklist('Draft');
  const id = await addFinishedTask(studio, { checklist });
  const { version } = getTask(id);

  await member.runCommand('checklistItem.delete', { id: checklist[0].id });

  expect((await manager.tryCommand('task.approve', { id, version })).status).toBe(409);
});

test('after any moves and decisions, a task is unfinished exactly when it is outside the last column', async () => {
  const stepsArbitrary = fc.array(fc.constantFrom('To do', 'In progress', 'Done', 'approve', 'reject'));
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const id = await addOpenTask(studio);
      for (const step of steps) {
        const { version } = getTask(id);
        if (step === 'approve') await manager.tryCommand('task.approve', { id, version });
        else if (step === 'reject') await manager.tryCommand('task.reject', { id, version, note: 'No' });
        else await member.runCommand('task.update', { id, column: step });

        expect(isUnfinished(getTask(id))).toBe(getTask(id).column !== 'Done');
      }
    })
  );
});
