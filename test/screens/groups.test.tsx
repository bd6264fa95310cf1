import { screen } from '@testing-library/react-native';
import { FakeApi } from '@/test/support/fakeApi';
import { addExpense, createGroup } from '@/test/support/groups';
import { fillField, pressButton, pressControl, renderApp } from './renderApp';

let api, ana, ben;
beforeEach(async () => {
  api = new FakeApi();
  ana = await api.signUp('Ana');
  ben = await api.signUp('Ben');
});

test('a new group opens with the people named in the form', async () => {
  await renderApp(api, ana, '/groups');

  await pressButton('Create first group');
  await fillField('Group name', 'Flat 4');
  await fillField('Person 1', 'Ben');
  await fillField('Person 2', 'Cleo');
  await pressButton('Save');

  expect(await screen.findByText('No expenses yet')).toBeOnTheScreen();
  expect(screen.getByText('Household · 3 members')).toBeOnTheScreen();
});

test('adding a person with an email sends an invitation', async () => {
  await renderApp(api, ana, `/groups/members/${(await createGroup(ana)).id}`);

  await pressButton('Add person');
  await fillField('Name', 'Cleo');
  await fillField('Email (optional)', 'cleo@example.com');
  await pressButton('Add');

  expect(await screen.findByText('Invitation sent to cleo@example.com')).toBeOnTheScreen();
  expect(api.mailedCodes.has('cleo@example.com')).toBe(true);
});

test('an invitation link joins the group in one tap', async () => {
  const group = await createGroup(ana, ['Benjamin']);
  await addExpense(ana, group, { amount: 6000 });
  const { code } = await api.routes['POST /invites']({ userId: ana.id, body: { memberId: group.memberIds.Benjamin } });
  await renderApp(api, ben, `/groups/join?code=${code}`);

  await screen.findByText('You are invited to Maple Street, as Benjamin.');
  await pressButton('Join');

  expect(await screen.findByText('You owe')).toBeOnTheScreen();
});

test('a default split prefills the next expense', async () => {
  await renderApp(api, ana, `/groups/group/${(await createGroup(ana, [ben])).id}`);

  await pressButton('Group settings');
  await pressButton(/Default split/);
  await pressControl('tab', 'Percent');
  await fillField('Percent of You', '70');
  await fillField('Percent of Ben', '30');
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Add expense');
  await fillField('Amount', '10');

  expect(await screen.findByText('$7.00')).toBeOnTheScreen();
});

test("a group's own category can be added", async () => {
  await renderApp(api, ana, `/groups/categories?teamId=${(await createGroup(ana)).id}`);

  await pressButton('New category');
  await fillField('Name', 'Pets');
  await pressControl('radio', 'Icon: paw');
  await pressButton('Save');

  expect(await screen.findByText('Pets')).toBeOnTheScreen();
});

test('a refused edit says "Not allowed" and keeps what was typed', async () => {
  const group = await createGroup(ana, [ben]);
  await renderApp(api, ben, `/groups/group/${group.id}`);
  api.isOffline = true;
  await pressButton('Add expense');
  await fillField('Amount', '12.50');
  await fillField('Note', 'Light bulbs');
  await pressButton('Save');

  await ana.runCommand('membership.setRole', { id: group.memberIds.Ben, role: 'viewer' });
  api.isOffline = false;
  await screen.findByText(/Not allowed/);
  await pressButton('Review');

  expect(await screen.findByText('Light bulbs')).toBeOnTheScreen();
  expect(screen.getByText('$12.50')).toBeOnTheScreen();
});

test('a member who owes money sees why Leave is disabled', async () => {
  const group = await createGroup(ana, [ben]);
  await addExpense(ana, group, { amount: 6000 });
  await renderApp(api, ben, `/groups/members/${group.id}`);

  expect(await screen.findByRole('button', { name: 'Leave' })).toBeDisabled();
  expect(screen.getByText('You still owe $30.00. Settle up before you leave.')).toBeOnTheScreen();
});

test('archiving a group with open balances asks first', async () => {
  const group = await createGroup(ana, [ben]);
  await addExpense(ana, group, { amount: 6000 });
  await renderApp(api, ana, `/groups/group/${group.id}/settings`);

  await pressButton(/Archive group/);

  expect(await screen.findByText('Archive with open balances?')).toBeOnTheScreen();
});

test('a group of name-only members leads to inviting them', async () => {
  const group = await createGroup(ana, ['Cleo']);
  await renderApp(api, ana, `/groups/group/${group.id}`);

  await pressButton('Invite');

  expect(await screen.findByRole('button', { name: /Cleo/ })).toHaveTextContent(/Invite/);
});
