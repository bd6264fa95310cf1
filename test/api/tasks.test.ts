import { randomUUID } from 'node:crypto';
import { addFinishedTask, addOpenTask, createStudio } from '@/test/support/business';
import { startDevice } from '@/test/support/device';
import { buildChecklist, pullTask } from '@/test/support/tasks';
import { startTestServer } from '@/test/support/testServer';

let server, studio, manager, member, viewer;
beforeAll(async () => {
  server = await startTestServer();
  studio = await createStudio(server);
  ({ manager, member, viewer } = studio);
});
afterAll(() => server.stop());

test('a task with its board, checklist and comments reaches a teammate', async () => {
  const fields = {
    description: 'Two pages',
    priority: 'high',
    labels: ['Web'],
    assigneeIds: [studio.team.memberIds.Ben],
    dueAt: '2027-03-01',
    remindAt: Date.UTC(2027, 1, 28, 9),
  };
  const taskId = await addOpenTask(studio, { ...fields, checklist: buildChecklist('Draft') });
  await member.runCommand('comment.create', { id: randomUUID(), taskId, body: 'Started' });

  const view = await viewer.pullView();

  expect(view.list('board', 'teamId', studio.team.id)).toMatchObject([{ projectId: studio.project.id }]);
  expect(view.get('task', taskId)).toMatchObject(fields);
  expect(view.list('checklistItem', 'taskId', taskId)).toMatchObject([{ text: 'Draft', done: false, order: 0 }]);
  expect(view.list('comment', 'taskId', taskId)).toMatchObject([{ body: 'Started' }]);
});

test("a deleted task and its checklist leave a teammate's device", async () => {
  const id = await addOpenTask(studio, { checklist: buildChecklist('Draft') });
  await viewer.pullView();

  await member.runCommand('task.delete', { id });

  const view = await viewer.pullView();
  expect(view.get('task', id)).toBeUndefined();
  expect(view.list('checklistItem', 'taskId', id)).toEqual([]);
});

describe('the server refuses', () => {
  test.each([
    ['task.approve', {}],
    ['task.reject', { note: 'No' }],
  ])('%s from a member', async (type, fields) => {
    const id = await addFinishedTask(studio);
    const { version } = await pullTask(member, id);

    expect(await member.tryCommand(type, { id, version, ...fields })).toMatchObject({
      status: 403,
      message: 'Not allowed',
    });
  });

  test('an edit from a viewer', async () => {
    const id = await addOpenTask(studio);

    expect((await viewer.tryCommand('task.update', { id, title: 'Mine' })).status).toBe(403);
  });

  test('an edit that sets the status', async () => {
    const id = await addFinishedTask(studio);

    expect((await manager.tryCommand('task.update', { id, status: 'approved' })).status).toBe(400);
  });

  test('an approval of a version that has since changed', async () => {
    const id = await addFinishedTask(studio);
    const { version } = await pullTask(manager, id);
    await member.runCommand('task.update', { id, title: 'Something else' });

    expect(await manager.tryCommand('task.approve', { id, version })).toMatchObject({
      status: 409,
      message: 'This task has changed since you saw it. Review it again.',
    });
  });

  test('the second of two simultaneous decisions', async () => {
    const id = await addFinishedTask(studio);
    const { version } = await pullTask(manager, id);

    const results = await Promise.all([
      manager.tryCommand('task.approve', { id, version }),
      studio.owner.tryCommand('task.reject', { id, version, note: 'No' }),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('two people edit one task offline', () => {
  let id, devices, deviceTime;

  async function startSyncedDevice(user) {
    const device = await startDevice({
      apiUrl: server.url,
      fetch,
      session: user.session,
      getDeviceTime: () => deviceTime,
    });
    await device.syncNow();
    return device;
  }

  /** Queues an edit on each device, the `earlier` one a minute before the `later` one, then syncs in `syncOrder`. */
  async function editOffline(earlierFields, laterFields, syncOrder) {
    deviceTime -= 120_000;
    await devices.earlier.runCommand('task.update', { id, ...earlierFields });
    deviceTime += 60_000;
    await devices.later.runCommand('task.update', { id, ...laterFields });
    for (const name of syncOrder) await devices[name].syncNow();
  }

  beforeEach(async () => {
    id = await addOpenTask(studio);
    deviceTime = Date.now();
    devices = { earlier: await startSyncedDevice(member), later: await startSyncedDevice(manager) };
  });

  describe.each([
    ['earlier', 'later'],
    ['later', 'earlier'],
  ])('and the %s edit syncs before the %s one', (...syncOrder) => {
    test('edits of different fields both survive', async () => {
      await editOffline({ title: 'Edit copy' }, { priority: 'urgent' }, syncOrder);

      expect(await pullTask(viewer, id)).toMatchObject({ title: 'Edit copy', priority: 'urgent' });
    });

    test('the later edit of the same field wins', async () => {
      await editOffline({ title: 'Earlier' }, { title: 'Later' }, syncOrder);

      expect((await pullTask(viewer, id)).title).toBe('Later');
    });

    test('the history notes the conflict with the value that lost', async () => {
      await editOffline({ title: 'Earlier' }, { title: 'Later' }, syncOrder);

      const { records } = await viewer.requestJson(`/activity?entityId=${id}`);

      expect(records.filter(({ action }) => action === 'conflict')).toMatchObject([
        { before: { title: 'Earlier' }, after: { title: 'Later' } },
      ]);
    });

    test('the status follows the move that wins', async () => {
      await editOffline({ column: 'Done' }, { column: 'In progress' }, syncOrder);

      expect(await pullTask(viewer, id)).toMatchObject({ column: 'In progress', status: 'open', submittedAt: null });
    });
  });
});
