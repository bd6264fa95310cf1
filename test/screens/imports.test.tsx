import { screen } from '@testing-library/react-native';
import { pickDocument, shareFile } from '@/src/services/files';
import { createAccount } from '@/test/support/accounts';
import { FakeApi } from '@/test/support/fakeApi';
import { addExpense, createGroup } from '@/test/support/groups';
import { addImportRoutes, buildStatementCsv, SPLITWISE_CSV } from '@/test/support/imports';
import { fillField, pressButton, pressControl, renderApp } from './renderApp';

// The picked file's `uri` is its text.
jest.mock('@/src/services/files', () => ({
  pickDocument: jest.fn(),
  shareFile: jest.fn(async () => {}),
  appendFile: async (formData, { uri }) => formData.append('file', uri),
}));

let fakeApi, ana;

async function chooseFile(text, buttonName = 'Choose file') {
  const file = { uri: text, fileName: 'lake-trip.csv', mime: 'text/csv', sizeBytes: text.length };
  jest.mocked(pickDocument).mockResolvedValueOnce(file);
  await pressButton(buttonName);
}

async function chooseOption(fieldName, optionName) {
  await pressButton(fieldName);
  await pressControl('radio', optionName);
}

beforeEach(async () => {
  fakeApi = new FakeApi();
  addImportRoutes(fakeApi);
  ana = await fakeApi.signUp('Ana');
});

describe('Splitwise import', () => {
  async function submitAsAna() {
    await chooseOption(/^Which one is you/, /Ana/);
    await pressButton('Import group');
  }

  beforeEach(async () => {
    await renderApp(fakeApi, ana, '/groups');
    await pressButton(/Import from Splitwise/);
  });

  it('confirms that the imported balances equal the file’s totals', async () => {
    await chooseFile(SPLITWISE_CSV);
    await submitAsAna();
    expect(await screen.findByText('The balances equal the file’s own totals to the cent.')).toBeOnTheScreen();
  });

  it('asks which person the user is', async () => {
    await chooseFile(SPLITWISE_CSV);
    await pressButton('Import group');
    expect(await screen.findByText('Choose which person you are')).toBeOnTheScreen();
  });

  it('shows what a typed rate does', async () => {
    await chooseFile(`${SPLITWISE_CSV}2026-05-20,Taxi,Taxi,10.00,USD,5.00,-5.00,0.00`);
    await fillField('Value of 1 USD', '0,9155');
    expect(await screen.findByText('$100.00 becomes €91.55')).toBeOnTheScreen();
  });

  it('notices a file that was imported before', async () => {
    await chooseFile(SPLITWISE_CSV);
    await submitAsAna();
    await screen.findByText('Lake trip is imported');
    await chooseFile(SPLITWISE_CSV, 'Choose another file');
    expect(await screen.findByText(/You already imported this Splitwise group/)).toBeOnTheScreen();
  });

  it('names what is wrong with a file', async () => {
    await chooseFile(buildStatementCsv('2026-01-15,Bakery,-4.00'));
    expect(await screen.findByText(/This is not a Splitwise export/)).toBeOnTheScreen();
  });

  it('keeps the choices if the server cannot be reached', async () => {
    await chooseFile(SPLITWISE_CSV);
    await screen.findByText('Closing balances');
    fakeApi.isOffline = true;
    await submitAsAna();
    await screen.findByText(/Tallykin cannot reach the server/);
    expect(await screen.findByRole('button', { name: 'Which one is you?: Ana' })).toBeOnTheScreen();
  });

  it('asks before leaving with unsaved choices', async () => {
    await chooseFile(SPLITWISE_CSV);
    await fillField('Group name', 'Summer');
    await pressButton('Back');
    expect(await screen.findByText('Leave this import?')).toBeOnTheScreen();
  });
});

describe('statement import', () => {
  const BAKERY_CSV = buildStatementCsv('2026-01-15,Bakery,-4.00');

  async function confirmImport() {
    await pressButton(/^Import \d+ row/);
    await screen.findByText('Statement imported');
  }

  beforeEach(async () => {
    const accountId = await createAccount(ana);
    await createAccount(ana, { name: 'Savings' });
    await renderApp(fakeApi, ana, `/finance/account/${accountId}/import`);
  });

  it('saves dates in the order that the user answers', async () => {
    await chooseFile(buildStatementCsv('01/02/2026,Bakery,-4.00'));
    await pressButton('2 January 2026');
    await confirmImport();
    expect(fakeApi.view.listAll('transaction')).toMatchObject([{ date: '2026-01-02' }]);
  });

  it('remembers the answer for the account', async () => {
    await chooseFile(buildStatementCsv('2026-01-15,Bakery,4.00'));
    await pressButton('Money out');
    await confirmImport();
    await chooseFile(buildStatementCsv('2026-02-15,Fuel,30.00'), 'Choose another file');
    expect(await screen.findByRole('button', { name: /−\$30\.00/ })).toBeOnTheScreen();
  });

  it('swaps money in and out', async () => {
    await chooseFile(BAKERY_CSV);
    await pressControl('switch', 'Swap money in and out');
    expect(await screen.findByRole('button', { name: /\+\$4\.00/ })).toBeOnTheScreen();
  });

  it('reads the file again with corrected columns', async () => {
    await chooseFile('Date,Description,Amount,Charged\n2026-01-15,Bakery,-4.00,-4.40');
    await pressButton(/Columns/);
    await chooseOption('Amount: Amount', /Charged/);
    await pressButton('Apply');
    expect(await screen.findByRole('button', { name: /−\$4\.40/ })).toBeOnTheScreen();
  });

  it('marks a row as a transfer', async () => {
    await chooseFile(BAKERY_CSV);
    await pressButton(/Bakery/);
    await chooseOption(/^Save as/, /Transfer to Savings/);
    await pressButton('Done');
    await confirmImport();
    expect(fakeApi.view.listAll('transaction')).toMatchObject([{ kind: 'transfer_out' }, { kind: 'transfer_in' }]);
  });

  it('lists a skipped line with its reason', async () => {
    await chooseFile(`${BAKERY_CSV}\nPending,Taxi,-9.00`);
    await pressButton(/1 line skipped/);
    expect(await screen.findByText('It is still pending at the bank')).toBeOnTheScreen();
  });

  it('undoes the import from its result', async () => {
    await chooseFile(BAKERY_CSV);
    await confirmImport();
    await pressButton('Undo import');
    await pressButton('Undo');
    await screen.findByText('Import undone');
    expect(fakeApi.view.listAll('transaction')).toEqual([]);
  });
});

it('exports a group from its settings', async () => {
  const group = await createGroup(ana, ['Ben']);
  await addExpense(ana, group, { amount: 1000 });
  await renderApp(fakeApi, ana, `/groups/group/${group.id}/settings`);
  await pressButton(/Export as CSV/);
  expect(shareFile).toHaveBeenCalledWith({
    fileName: expect.stringMatching(/^Maple Street .*\.csv$/),
    mime: 'text/csv',
    content: expect.stringContaining('Groceries'),
  });
});
