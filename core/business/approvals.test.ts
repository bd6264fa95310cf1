import {
  addApprovedExpense,
  addBusinessExpense,
  addFinishedTask,
  addOpenTask,
  addRejectedExpense,
  createProject,
  createStudio,
  listNotifications,
} from '@/test/support/business';
import { MemoryServer } from '@/test/support/memoryServer';
import { listApprovals } from './approvalQueue';

const NEW_MONEY = { amount: 20_000, currency: 'USD' };

let server, studio;
beforeEach(async () => {
  server = new MemoryServer();
  studio = await createStudio(server);
});

const getExpense = (id) => server.view.get('businessExpense', id);
const updateExpense = (id, fields) => studio.member.runCommand('businessExpense.update', { id, ...fields });

describe('a new expense', () => {
  test('is pending in a project that requires approval', async () => {
    expect(getExpense(await addBusinessExpense(studio)).approvalStatus).toBe('pending');
  });

  test('needs no approval in a project that requires none', async () => {
    const { id: projectId } = await createProject(studio.owner, studio.team, { requireApproval: false });

    expect(getExpense(await addBusinessExpense(studio, { projectId })).approvalStatus).toBe('none');
  });

  test('needs no approval without a project', async () => {
    expect(getExpense(await addBusinessExpense(studio, { projectId: null })).approvalStatus).toBe('none');
  });

  test.each([
    ['owner', 1],
    ['manager', 1],
    ['viewer', 0],
  ])('sends the %s %i approval requests', async (role, expectedCount) => {
    await addBusinessExpense(studio);

    expect(await listNotifications(studio[role], 'approvalRequested')).toHaveLength(expectedCount);
  });
});

describe('a decision', () => {
  test.each([
    ['owner', 200],
    ['manager', 200],
    ['member', 403],
    ['viewer', 403],
  ])('by the %s returns %i', async (role, expectedStatus) => {
    const id = await addBusinessExpense(studio);

    expect((await studio[role].tryCommand('businessExpense.approve', { id, version: 1 })).status).toBe(expectedStatus);
  });

  test('is refused if the expense changed after the version seen', async () => {
    const id = await addBusinessExpense(studio);
    await updateExpense(id, { money: NEW_MONEY });

    expect((await studio.owner.tryCommand('businessExpense.approve', { id, version: 1 })).status).toBe(409);
  });

  test('is refused if another manager has already decided', async () => {
    const { id, version } = getExpense(await addRejectedExpense(studio));

    expect((await studio.manager.tryCommand('businessExpense.approve', { id, version })).status).toBe(409);
  });

  test('to reject needs a note', async () => {
    const id = await addBusinessExpense(studio);

    expect((await studio.owner.tryCommand('businessExpense.reject', { id, version: 1, note: ' ' })).status).toBe(400);
  });

  test('to reject stores the note and the manager', async () => {
    expect(getExpense(await addRejectedExpense(studio))).toMatchObject({
      approvalStatus: 'rejected',
      rejectionNote: 'No receipt',
      decidedBy: studio.team.memberIds.Ana,
    });
  });

  test.each([
    ['approvalGranted', addApprovedExpense],
    ['approvalRejected', addRejectedExpense],
  ])('sends the creator %s', async (type, addDecidedExpense) => {
    const targetId = await addDecidedExpense(studio);

    expect(await listNotifications(studio.member, 'approval')).toMatchObject([{ type, targetId }]);
  });
});

describe('an approved expense', () => {
  let id;
  beforeEach(async () => {
    id = await addApprovedExpense(studio);
  });

  test('is pending again after its money changes', async () => {
    await updateExpense(id, { money: NEW_MONEY });

    expect(getExpense(id)).toMatchObject({ approvalStatus: 'pending', decidedAt: null, decidedBy: null });
  });

  test('is pending again after its payer changes', async () => {
    await updateExpense(id, { payerId: studio.team.memberIds.Mia });

    expect(getExpense(id).approvalStatus).toBe('pending');
  });

  test.each([
    [true, 'pending'],
    [false, 'none'],
  ])('moved to a project with requireApproval %s has the status %s', async (requireApproval, expectedStatus) => {
    const project = await createProject(studio.owner, studio.team, { requireApproval });

    await updateExpense(id, { projectId: project.id });

    expect(getExpense(id).approvalStatus).toBe(expectedStatus);
  });

  test('stays approved after its note and date change', async () => {
    await updateExpense(id, { note: 'Hosting for 2026', date: '2026-01-05' });

    expect(getExpense(id).approvalStatus).toBe('approved');
  });

  test('stays approved if the same money is saved again', async () => {
    await updateExpense(id, { money: { amount: 15_000, currency: 'USD' } });

    expect(getExpense(id).approvalStatus).toBe('approved');
  });

  test('cannot be submitted again', async () => {
    expect((await studio.member.tryCommand('businessExpense.resubmit', { id })).status).toBe(409);
  });
});

test('a rejected expense can be submitted again', async () => {
  const id = await addRejectedExpense(studio);

  await studio.member.runCommand('businessExpense.resubmit', { id });

  expect(getExpense(id)).toMatchObject({ approvalStatus: 'pending', rejectionNote: null });
});

test('editing a pending expense sends no second approval request', async () => {
  await updateExpense(await addBusinessExpense(studio), { money: NEW_MONEY });

  expect(await listNotifications(studio.owner, 'approvalRequested')).toHaveLength(1);
});

describe('the approval queue', () => {
  const listQueuedIds = () => listApprovals(server.view, [studio.team.id]).map(({ id }) => id);

  test('holds tasks and expenses in order of submission', async () => {
    const ids = [await addBusinessExpense(studio), await addFinishedTask(studio), await addBusinessExpense(studio)];

    expect(listQueuedIds()).toEqual(ids);
  });

  test('omits records that are decided or were never submitted', async () => {
    await addApprovedExpense(studio);
    await addRejectedExpense(studio);
    await addOpenTask(studio);

    expect(listQueuedIds()).toEqual([]);
  });
});
