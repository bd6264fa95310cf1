import { screen, waitFor } from '@testing-library/react-native';
import { shareFile } from '@/src/services/files';
import {
  addApprovedExpense,
  addBusinessExpense,
  addFinishedTask,
  addOpenTask,
  addRejectedExpense,
  approveRecord,
  createProject,
  createStudio,
} from '@/test/support/business';
import { FakeApi } from '@/test/support/fakeApi';
import { HOUR_MS } from '@/core/dates';
import { fillField, pressButton, pressControl, renderApp } from './renderApp';

// The share sheet is a native module.
jest.mock('@/src/services/files', () => ({
  ...jest.requireActual('@/src/services/files'),
  shareFile: jest.fn(async () => {}),
}));

let api, studio;
beforeEach(async () => {
  api = new FakeApi();
  studio = await createStudio(api);
});

const renderProject = (user) => renderApp(api, user, `/more/project/${studio.project.id}`);
const renderExpense = (user, id) => renderApp(api, user, `/more/business-expense/${id}`);

describe('More', () => {
  test('counts the approvals waiting for a manager', async () => {
    await addBusinessExpense(studio);
    await addFinishedTask(studio);

    await renderApp(api, studio.manager, '/more');

    expect(await screen.findByRole('button', { name: /Approvals/ })).toHaveTextContent(/Waiting for you2/);
  });

  test('opens Settings from the profile row', async () => {
    await renderApp(api, studio.member, '/more');

    await pressButton(new RegExp(studio.member.email));

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('Teams', () => {
  test('a new user creates a team with a budget', async () => {
    await renderApp(api, await api.signUp('Noor'), '/more/teams');

    await pressButton('Create first team');
    await fillField('Team name', 'Workshop');
    await fillField('Team budget (optional)', '5000');
    await pressButton('Save');

    expect(await screen.findByText('0% of $5,000.00')).toBeOnTheScreen();
  });

  test('a manager removes the team budget by clearing it', async () => {
    await studio.owner.runCommand('team.update', { id: studio.team.id, budgetLimit: 50_000 });
    await renderApp(api, studio.manager, `/more/team/${studio.team.id}`);

    await pressButton('Edit team');
    await fillField('Team budget (optional)', '');
    await pressButton('Save');

    expect(await screen.findByText('No team budget is set.')).toBeOnTheScreen();
  });

  test('a project is not saved without a budget', async () => {
    await renderApp(api, studio.manager, `/more/team/${studio.team.id}`);

    await pressButton('New project');
    await fillField('Project name', 'Fair');
    await pressButton('Save');

    expect(await screen.findByText('Enter an amount')).toBeOnTheScreen();
  });

  test('a member gets no controls to manage the team', async () => {
    await renderApp(api, studio.member, `/more/team/${studio.team.id}`);

    await screen.findByText('Website');

    expect(screen.queryByRole('button', { name: /Edit team|New project/ })).toBeNull();
  });
});

describe('Project', () => {
  test("a member's expense waits for approval and does not count yet", async () => {
    await renderProject(studio.member);

    await pressButton('Add expense');
    await fillField('Amount', '150');
    await pressButton('Save');

    expect(await screen.findByText('$150.00 more is waiting for approval')).toBeOnTheScreen();
    expect(screen.getByText('0% of $1,000.00')).toBeOnTheScreen();
  });

  test('a budget lowered below the spending shows the amount over', async () => {
    await addApprovedExpense(studio, { amount: 15_000 });
    await renderProject(studio.manager);

    await pressButton('Edit project');
    await fillField('Project budget', '100');
    await pressButton('Save');

    expect(await screen.findByText('$50.00 over')).toBeOnTheScreen();
  });
});

describe('Business expense', () => {
  test('a viewer gets no controls to edit, delete or decide', async () => {
    await renderExpense(studio.viewer, await addBusinessExpense(studio));

    await screen.findByText('Waiting for approval');

    expect(screen.queryByRole('button', { name: /^(Edit|Delete|Approve|Reject)/ })).toBeNull();
  });

  test('changing the rate of an approved expense makes it pending again', async () => {
    const money = { amount: 10_000, currency: 'EUR', rate: '1.1' };
    await renderExpense(studio.member, await addApprovedExpense(studio, { money }));

    await pressButton('Edit');
    await fillField('USD for 1 EUR', '1,2');
    await pressButton('Save');

    expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
    expect(screen.getByText('$120.00 at a rate of 1.2')).toBeOnTheScreen();
  });

  test('the history puts an edit into words', async () => {
    const id = await addBusinessExpense(studio);
    await studio.member.runCommand('businessExpense.update', { id, money: { amount: 900, currency: 'USD' } });

    await renderExpense(studio.owner, id);

    expect(await screen.findByText('Ben changed the amount from $150.00 to $9.00')).toBeOnTheScreen();
  });

  test('a member submits a rejected expense again', async () => {
    await renderExpense(studio.member, await addRejectedExpense(studio));

    await pressButton('Submit again');

    expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  });

  test('a link to a deleted expense says that it is not available', async () => {
    const id = await addBusinessExpense(studio);
    await studio.member.runCommand('businessExpense.delete', { id });

    await renderExpense(studio.member, id);

    expect(await screen.findByText('This is not available')).toBeOnTheScreen();
  });
});

describe('Approvals', () => {
  test('a manager approves a task', async () => {
    const taskId = await addFinishedTask(studio);
    await renderApp(api, studio.manager, '/more/approvals');

    await pressButton('Approve: Write copy');

    await waitFor(() => expect(api.view.get('task', taskId).status).toBe('approved'));
  });

  test('the entry that replaces an approved one ignores a double tap', async () => {
    await addBusinessExpense(studio);
    await addFinishedTask(studio);
    await renderApp(api, studio.manager, '/more/approvals');

    await pressButton('Approve: Hosting');

    expect(screen.getByRole('button', { name: 'Approve: Write copy' })).toBeDisabled();
  });

  test("a member sees the team's queue without buttons", async () => {
    await addBusinessExpense(studio);

    await renderApp(api, studio.member, `/more/approvals?teamId=${studio.team.id}`);

    expect(await screen.findByText('Waiting for a manager')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Approve/ })).toBeNull();
  });
});

describe('Reports', () => {
  test('shows the average turnaround in words', async () => {
    const id = await addBusinessExpense(studio);
    api.clockOffsetMs += 5 * HOUR_MS;
    await approveRecord(studio.owner, 'businessExpense', id);

    await renderApp(api, studio.manager, '/more/reports');

    expect(await screen.findByText('5 hours')).toBeOnTheScreen();
  });

  test('shares the CSV of the chosen project', async () => {
    await createProject(studio.owner, studio.team, { name: 'Fair' });
    await renderApp(api, studio.manager, '/more/reports');

    await pressButton('Project: Fair');
    await pressControl('radio', /Website/);
    await pressButton('Export as CSV');

    expect(shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ mime: 'text/csv', content: expect.stringContaining('Website,Budget,Limit,1000.00') })
    );
  });
});

describe('Business dashboard', () => {
  async function renderDashboard(user) {
    await renderApp(api, user);
    await pressControl('tab', 'Business');
  }

  test('offers a new user to create a team', async () => {
    await renderDashboard(await api.signUp('Noor'));

    expect(await screen.findByRole('button', { name: 'Create first team' })).toBeOnTheScreen();
  });

  test('the approvals tile opens the queue', async () => {
    await addBusinessExpense(studio);
    await renderDashboard(studio.manager);

    await pressButton(/Approvals waiting/);

    expect(await screen.findByRole('button', { name: 'Approve: Hosting' })).toBeOnTheScreen();
  });

  test('the tasks tile opens the only board with open tasks', async () => {
    await addOpenTask(studio);
    await renderDashboard(studio.member);

    await pressButton(/Open tasks/);

    expect(await screen.findByText('Write copy')).toBeOnTheScreen();
  });

  test("the budget opens the team's expenses", async () => {
    await addApprovedExpense(studio);
    await renderDashboard(studio.member);

    await pressButton(/Spent so far/);

    expect(await screen.findByText('Hosting')).toBeOnTheScreen();
  });
});
