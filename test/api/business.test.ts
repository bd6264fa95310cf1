import {
  addApprovedExpense,
  addBusinessExpense,
  buildBusinessExpense,
  createStudio,
  listNotifications,
} from '@/test/support/business';
import { startTestServer } from '@/test/support/testServer';

let server, studio;
beforeAll(async () => {
  server = await startTestServer();
  studio = await createStudio(server);
});
afterAll(() => server.stop());

test("a project reaches a viewer's feed", async () => {
  expect((await studio.viewer.pullView()).get('project', studio.project.id)).toMatchObject(studio.project);
});

test("an approved foreign expense beyond 32 bits reaches a viewer's feed", async () => {
  const money = { amount: 21_439_072_000, currency: 'COP', rate: '0.00025', chargedAmount: null };
  const id = await addApprovedExpense(studio, { money, date: '2026-08-01' });

  expect((await studio.viewer.pullView()).get('businessExpense', id)).toMatchObject({
    ...money,
    teamAmount: 5_359_768,
    date: '2026-08-01',
    approvalStatus: 'approved',
    decidedBy: studio.team.memberIds.Ana,
  });
});

test('an outsider pulls no business expense', async () => {
  const outsider = await server.signUp('Olga');
  await addBusinessExpense(studio);

  expect((await outsider.pullView()).listAll('businessExpense')).toEqual([]);
});

test('the server refuses a member who approves', async () => {
  const id = await addBusinessExpense(studio);

  const result = await studio.member.tryCommand('businessExpense.approve', { id, version: 1 });

  expect(result).toMatchObject({ status: 403, message: 'Not allowed' });
});

test('the server refuses a viewer who writes', async () => {
  const result = await studio.viewer.tryCommand('businessExpense.create', buildBusinessExpense(studio));

  expect(result).toMatchObject({ status: 403, message: 'Not allowed' });
});

test('the server refuses an edit that sets the status directly', async () => {
  const id = await addBusinessExpense(studio);

  const result = await studio.owner.tryCommand('businessExpense.update', { id, approvalStatus: 'approved' });

  expect(result.status).toBe(400);
  expect((await studio.owner.pullView()).get('businessExpense', id).approvalStatus).toBe('pending');
});

test('the server refuses a new expense that names its status', async () => {
  const input = buildBusinessExpense(studio, { approvalStatus: 'approved' });

  expect((await studio.member.tryCommand('businessExpense.create', input)).status).toBe(400);
});

test('two simultaneous approvals that together cross 80% store and send one alert', async () => {
  const otherStudio = await createStudio(server);
  const { owner, manager } = otherStudio;
  const firstId = await addBusinessExpense(otherStudio, { amount: 45_000 });
  const secondId = await addBusinessExpense(otherStudio, { amount: 45_000 });

  await Promise.all([
    owner.runCommand('businessExpense.approve', { id: firstId, version: 1 }),
    manager.runCommand('businessExpense.approve', { id: secondId, version: 1 }),
  ]);

  expect((await owner.pullView()).listAll('budgetAlert')).toMatchObject([{ budgetLimit: 100_000, percent: 80 }]);
  expect(await listNotifications(owner, 'budget')).toMatchObject([{ type: 'budgetWarning' }]);
});
