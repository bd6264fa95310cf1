import { screen } from '@testing-library/react-native';
import { FakeApi } from '@/test/support/fakeApi';
import { addExpense, addPayment, createGroup } from '@/test/support/groups';
import { fillField, pressButton, pressControl, renderApp } from './renderApp';

let api, ana, ben, group;
beforeEach(async () => {
  api = new FakeApi();
  ana = await api.signUp('Ana');
  ben = await api.signUp('Ben');
  group = await createGroup(ana, [ben, 'Cleo']);
});

async function startExpense(amountText) {
  await renderApp(api, ana, `/groups/group/${group.id}`);
  await pressButton('Add expense');
  await fillField('Amount', amountText);
}

describe('the expense form', () => {
  test('Add, the amount and Save make an equal split', async () => {
    await startExpense('100');
    await pressButton('Save');
    await pressControl('tab', 'Balances');

    expect(await screen.findByText('Ben owes you')).toBeOnTheScreen();
    expect(screen.getAllByText('$33.33')).toHaveLength(2);
  });

  test('a note that is the name of a category selects it', async () => {
    await startExpense('100');
    await fillField('Note', 'groceries');

    expect(await screen.findByRole('checkbox', { name: 'Groceries' })).toBeChecked();
  });

  test('exact shares a cent over block saving', async () => {
    await startExpense('10');
    await pressControl('tab', 'Exact');
    await fillField('Share of You', '5');
    await fillField('Share of Ben', '5,01');
    await pressButton('Save');

    expect(await screen.findAllByText('0.01 over')).toHaveLength(2);
    expect(screen.getByText('New expense')).toBeOnTheScreen();
  });

  test('too many decimals are refused under the amount', async () => {
    await startExpense('1.234');
    await pressButton('Save');
    expect(await screen.findByText('USD has 2 decimals')).toBeOnTheScreen();
  });

  test('another currency asks for the rate', async () => {
    await startExpense('100');
    await pressButton('Currency: USD');
    await pressControl('radio', /EUR/);
    await pressButton('Save');
    expect(await screen.findByText('Enter the rate from EUR to USD, or the amount charged')).toBeOnTheScreen();
  });

  test('several payers are saved as one expense', async () => {
    await startExpense('70');
    await pressButton('Paid by: You');
    await pressControl('radio', /Several people/);
    await fillField('Paid by You', '5');
    await fillField('Paid by Ben', '65');
    await pressControl('checkbox', 'Cleo');
    await pressButton('Save');
    await pressControl('tab', 'Balances');

    expect(await screen.findByText('You owe Ben')).toBeOnTheScreen();
    expect(screen.getByText('$30.00')).toBeOnTheScreen();
  });

  test('closing a changed form asks first and can keep the text', async () => {
    await startExpense('42');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(await screen.findByDisplayValue('42')).toBeOnTheScreen();
  });
});

test('an edit appears in the history in words', async () => {
  await renderApp(api, ben, `/groups/expense/${await addExpense(ana, group, { amount: 9000 })}`);
  await pressButton('Edit');
  await fillField('Amount', '120');
  await pressButton('Save');
  expect(await screen.findByText('You changed the amount from $90.00 to $120.00')).toBeOnTheScreen();
});

test('deleting an expense that people have repaid warns first', async () => {
  const id = await addExpense(ana, group, { amount: 9000 });
  await addPayment(ana, group, { from: 'Ben', to: 'Ana', amount: 3000 });
  await renderApp(api, ana, `/groups/expense/${id}`);
  await pressButton('Delete');
  expect(await screen.findByText('People have paid since')).toBeOnTheScreen();
});

test('a deleted expense can be found and restored', async () => {
  await ana.runCommand('expense.delete', { id: await addExpense(ana, group, { amount: 9000, note: 'Paint' }) });
  await renderApp(api, ana, `/groups/group/${group.id}/settings`);
  await pressButton(/Deleted expenses/);
  await pressButton(/Paint/);
  await pressButton('Restore');
  expect(await screen.findByText('You restored this')).toBeOnTheScreen();
});

test('search ignores case and accents', async () => {
  await addExpense(ana, group, { amount: 900, note: 'Café Central' });
  await addExpense(ana, group, { amount: 900, note: 'Paint' });
  await renderApp(api, ana, `/groups/group/${group.id}/search`);

  await fillField('Note, category or amount', 'cafe');

  expect(await screen.findByText('Café Central')).toBeOnTheScreen();
  expect(screen.queryByText('Paint')).toBeNull();
});

test('"Why?" lists the shares behind a debt', async () => {
  await addExpense(ana, group, { amount: 6000, note: 'Paint' });
  await renderApp(api, ben, `/groups/group/${group.id}?tab=balances`);
  await pressButton(/^You owe Ana/);
  expect(await screen.findByText('Paint')).toBeOnTheScreen();
});

test('"Why?" subtracts the paid part of a share', async () => {
  await addExpense(ana, group, { amount: 6000 });
  await addPayment(ana, group, { from: 'Ben', to: 'Ana', amount: 500 });
  await renderApp(api, ben, `/groups/group/${group.id}?tab=balances`);
  await pressButton(/^You owe Ana/);
  expect(await screen.findByText('Already covered')).toBeOnTheScreen();
});

test('a partly paid share shows its remainder', async () => {
  const expenseId = await addExpense(ana, group, { amount: 6000 });
  await addPayment(ana, group, { from: 'Ben', to: 'Ana', amount: 500 });
  await renderApp(api, ben, `/groups/expense/${expenseId}`);
  expect(await screen.findByText('$15.00 left')).toBeOnTheScreen();
});

test('Remind is disabled after a reminder', async () => {
  await addExpense(ana, group, { amount: 6000, split: ['Ben'] });
  await renderApp(api, ana, `/groups/group/${group.id}?tab=balances`);
  await pressButton(/^Remind:/);
  expect(await screen.findByRole('button', { name: /^Reminded:/ })).toBeDisabled();
});

test('a payment above the debt shows the excess', async () => {
  await addExpense(ana, group, { amount: 6000, split: ['Ben'] });
  await renderApp(api, ben, `/groups/group/${group.id}?tab=balances`);
  await pressButton(/^Mark paid/);
  await fillField('Amount', '600');
  expect(await screen.findByText('This is $540.00 more than you owe.')).toBeOnTheScreen();
});

test('a declined claim stays in the list of payments', async () => {
  await addPayment(ben, group, { from: 'Ben', to: 'Ana', amount: 3000 });
  await renderApp(api, ana, `/groups/group/${group.id}/payments`);
  await pressButton(/Ben paid you/);
  await pressButton('Decline');
  await screen.findByText('Decline this payment?');
  await pressButton('Decline');
  await pressButton('Back');
  expect(await screen.findByText(/· Declined/)).toBeOnTheScreen();
});

test('a claim that matches a recorded payment can be merged with it', async () => {
  await addExpense(ana, group, { amount: 3333, split: ['Ben'] });
  for (const recorder of [ben, ana]) await addPayment(recorder, group, { from: 'Ben', to: 'Ana', amount: 3333 });
  await renderApp(api, ana, `/groups/group/${group.id}?tab=balances`);

  await pressButton('Same payment');

  expect(await screen.findByText(/Counted once/)).toBeOnTheScreen();
  expect(screen.getByText('All settled up')).toBeOnTheScreen();
});
