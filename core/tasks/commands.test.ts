import { randomUUID } from 'node:crypto';
import { addOpenTask, createStudio, listNotifications } from '@/test/support/business';
import { MemoryServer } from '@/test/support/memoryServer';
import { addPersonalTask, buildChecklist } from '@/test/support/tasks';
import { getPersonalBoardId, getProjectBoardId } from './boards';
import { boardTasks, checklistItemsInOrder } from './lists';
import { TASK_LIMITS } from './records';
import { listResponsibleUserIds } from './responsibility';

let server, studio, owner, member, viewer, memberIds;
beforeEach(async () => {
  server = new MemoryServer();
  studio = await createStudio(server);
  ({ owner, member, viewer } = studio);
  ({ memberIds } = studio.team);
});

const getTask = (id) => server.view.get('task', id);
const listActivity = (id) => server.view.list('activity', 'entityId', id);

function tryCreateTask(user, fields = {}) {
  return user.tryCommand('task.create', {
    id: randomUUID(),
    boardId: getProjectBoardId(studio.project.id),
    title: 'Write copy',
    ...fields,
  });
}

describe('boards', () => {
  test('a new user has one personal board', async () => {
    const user = await server.signUp('Olga');

    expect((await user.pullView()).listAll('board')).toMatchObject([
      { userId: user.id, columns: ['To do', 'In progress', 'Done'] },
    ]);
  });

  test("a task on another user's personal board is refused", async () => {
    expect((await tryCreateTask(owner, { boardId: getPersonalBoardId(member.id) })).status).toBe(403);
  });

  test('a personal task is not synced to teammates', async () => {
    await addPersonalTask(member);

    expect((await owner.pullView()).listAll('task')).toEqual([]);
  });

  test('a removed member loses the project board and its tasks', async () => {
    await addOpenTask(studio);
    await member.pullView();

    await owner.runCommand('membership.remove', { id: memberIds.Ben });

    const view = await member.pullView();
    expect(view.list('board', 'teamId', studio.team.id)).toEqual([]);
    expect(view.listAll('task')).toEqual([]);
  });

  test('tasks sort by priority, then by due date', async () => {
    await addPersonalTask(member, { title: 'Undated' });
    await addPersonalTask(member, { title: 'Later', dueAt: '2027-03-02' });
    await addPersonalTask(member, { title: 'Sooner', dueAt: '2027-03-01' });
    await addPersonalTask(member, { title: 'Urgent', priority: 'urgent' });

    const tasks = server.view.project(boardTasks, getPersonalBoardId(member.id));

    expect(tasks.map(({ title }) => title)).toEqual(['Urgent', 'Sooner', 'Later', 'Undated']);
  });
});

describe('input validation', () => {
  test.each([
    ['a blank title', { title: '  ' }, 400],
    ['a title of 201 characters', { title: 'a'.repeat(201) }, 400],
    ['a description of 20,001 characters', { description: 'a'.repeat(20_001) }, 400],
    ['an unknown priority', { priority: 'critical' }, 400],
    ['an invalid due date', { dueAt: '2027-02-30' }, 400],
    ['a status', { status: 'approved' }, 400],
    ['an unknown column', { column: 'Backlog' }, 422],
    ['an assignee outside the team', { assigneeIds: [randomUUID()] }, 403],
  ])('a new task with %s is refused', async (_name, fields, expectedStatus) => {
    expect((await tryCreateTask(member, fields)).status).toBe(expectedStatus);
  });

  test('assigning a viewer is refused', async () => {
    expect((await tryCreateTask(member, { assigneeIds: [memberIds.Vic] })).status).toBe(409);
  });

  test('labels are trimmed and deduplicated', async () => {
    const id = await addOpenTask(studio, { labels: ['Copy', ' Copy ', 'Web'] });

    expect(getTask(id).labels).toEqual(['Copy', 'Web']);
  });

  test('a former member can stay among the assignees of an edited task', async () => {
    const id = await addOpenTask(studio, { assigneeIds: [memberIds.Ben] });
    await owner.runCommand('membership.remove', { id: memberIds.Ben });

    const result = await owner.tryCommand('task.update', { id, assigneeIds: [memberIds.Ben, memberIds.Mia] });

    expect(result.status).toBe(200);
  });
});

describe('a viewer', () => {
  test('cannot create a task', async () => {
    expect((await tryCreateTask(viewer)).status).toBe(403);
  });

  test.each([
    ['task.update', (taskId) => ({ id: taskId, column: 'Done' })],
    ['task.delete', (taskId) => ({ id: taskId })],
    ['comment.create', (taskId) => ({ id: randomUUID(), taskId, body: 'Hello' })],
    ['checklistItem.create', (taskId) => ({ id: randomUUID(), taskId, text: 'Edit' })],
    ['checklistItem.update', (_taskId, itemId) => ({ id: itemId, done: true })],
    ['checklistItem.delete', (_taskId, itemId) => ({ id: itemId })],
  ])('cannot run %s', async (type, buildInput) => {
    const checklist = buildChecklist('Draft');
    const taskId = await addOpenTask(studio, { checklist });

    expect((await viewer.tryCommand(type, buildInput(taskId, checklist[0].id))).status).toBe(403);
  });
});

describe('history', () => {
  test.each([
    ['title', 'Edit copy'],
    ['description', 'Two pages'],
    ['column', 'In progress'],
    ['priority', 'urgent'],
    ['labels', ['Web']],
    ['dueAt', '2027-03-01'],
    ['remindAt', Date.UTC(2027, 2, 1)],
  ])('a change of %s is logged with both values', async (field, value) => {
    const id = await addOpenTask(studio);
    const previousValue = getTask(id)[field];

    await member.runCommand('task.update', { id, [field]: value });

    expect(listActivity(id)).toMatchObject([
      { action: 'updated', actorId: member.id, before: { [field]: previousValue }, after: { [field]: value } },
    ]);
  });

  test('an edit that changes nothing is not logged', async () => {
    const id = await addOpenTask(studio);

    await member.runCommand('task.update', { id, title: 'Write copy', column: 'To do' });

    expect(listActivity(id)).toEqual([]);
  });

  test("ticking a checklist item is logged in the task's history", async () => {
    const checklist = buildChecklist('Draft');
    const id = await addOpenTask(studio, { checklist });

    await member.runCommand('checklistItem.update', { id: checklist[0].id, done: true });

    expect(listActivity(id)).toMatchObject([{ action: 'updated', after: { text: 'Draft', done: true } }]);
  });
});

describe('checklist', () => {
  test('a new item goes last, also after a deletion', async () => {
    const checklist = buildChecklist('Outline', 'Draft');
    const taskId = await addOpenTask(studio, { checklist });

    await member.runCommand('checklistItem.delete', { id: checklist[0].id });
    await member.runCommand('checklistItem.create', { id: randomUUID(), taskId, text: 'Edit' });

    expect(server.view.project(checklistItemsInOrder, taskId).map(({ text }) => text)).toEqual(['Draft', 'Edit']);
  });

  test('an item beyond the limit is refused', async () => {
    const checklist = buildChecklist(...Array(TASK_LIMITS.checklistItemCount).fill('Step'));
    const taskId = await addOpenTask(studio, { checklist });

    const result = await member.tryCommand('checklistItem.create', { id: randomUUID(), taskId, text: 'Extra' });

    expect(result.status).toBe(422);
  });
});

describe('notifications', () => {
  test('only a newly added assignee is notified', async () => {
    const id = await addOpenTask(studio, { assigneeIds: [memberIds.Ana] });

    await member.runCommand('task.update', { id, assigneeIds: [memberIds.Ana, memberIds.Mia] });

    expect(await listNotifications(owner, 'taskAssigned')).toHaveLength(1);
    expect(await listNotifications(studio.manager, 'taskAssigned')).toMatchObject([{ targetId: id, actorName: 'Ben' }]);
  });

  test('a comment notifies the assignees except its author', async () => {
    const taskId = await addOpenTask(studio, { assigneeIds: [memberIds.Ana, memberIds.Ben] });

    await member.runCommand('comment.create', { id: randomUUID(), taskId, body: 'Started' });

    expect(await listNotifications(owner, 'taskCommented')).toHaveLength(1);
    expect(await listNotifications(member, 'taskCommented')).toEqual([]);
  });

  test('a comment does not notify an assignee who was removed from the team', async () => {
    const taskId = await addOpenTask(studio, { assigneeIds: [memberIds.Ben] });
    await owner.runCommand('membership.remove', { id: memberIds.Ben });

    await owner.runCommand('comment.create', { id: randomUUID(), taskId, body: 'Who takes this?' });

    expect(await listNotifications(member, 'taskCommented')).toEqual([]);
  });
});

describe('listResponsibleUserIds', () => {
  const listUserIds = (id) => listResponsibleUserIds(getTask(id), server.view.listAll('membership'));

  test('returns the assignees', async () => {
    expect(listUserIds(await addOpenTask(studio, { assigneeIds: [memberIds.Ana] }))).toEqual([owner.id]);
  });

  test('returns the creator of an unassigned task', async () => {
    expect(listUserIds(await addOpenTask(studio))).toEqual([member.id]);
  });

  test('returns the creator once the only assignee is removed', async () => {
    const id = await addOpenTask(studio, { assigneeIds: [memberIds.Mia] });

    await owner.runCommand('membership.remove', { id: memberIds.Mia });

    expect(listUserIds(id)).toEqual([member.id]);
  });
});

describe('deletion', () => {
  test('deletes the checklist, comments and history', async () => {
    const id = await addOpenTask(studio, { checklist: buildChecklist('Draft') });
    await member.runCommand('comment.create', { id: randomUUID(), taskId: id, body: 'Started' });

    await member.runCommand('task.delete', { id });

    expect(['task', 'checklistItem', 'comment'].flatMap(server.view.listAll)).toEqual([]);
    expect(listActivity(id)).toEqual([]);
  });

  test("a member cannot delete another member's task", async () => {
    const id = await addOpenTask({ ...studio, member: owner });

    expect((await member.tryCommand('task.delete', { id })).status).toBe(403);
  });

  test('an edit of a deleted task is refused with the reason', async () => {
    const id = await addOpenTask(studio);
    await owner.runCommand('task.delete', { id });

    const result = await member.tryCommand('task.update', { id, title: 'Edit copy' });

    expect(result.message).toBe('This task was deleted, so your change was not saved');
  });
});
