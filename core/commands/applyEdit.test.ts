import { DAY_MS } from '@/core/dates';
import { createGroupScenario } from '@/test/support/groupScenario';

let scenario, id, now;
beforeEach(async () => {
  scenario = await createGroupScenario(['A', 'B']);
  id = await scenario.addExpense({ amount: 100, note: 'Original', date: '2026-01-01' });
  now = scenario.server.getTime();
});

const editField = (name, field, value, stamp, baseStamp = 0) =>
  scenario.users[name].runCommand(
    'expense.update',
    { id, [field]: value },
    { stamps: { [field]: stamp }, base: { [field]: baseStamp } }
  );
const getExpense = () => scenario.view.get('expense', id);
const listConflicts = () =>
  scenario.view.list('activity', 'entityId', id).filter(({ action }) => action === 'conflict');

test('concurrent edits of different fields both survive without a conflict note', async () => {
  await editField('A', 'note', 'Changed', now - 10);
  await editField('B', 'date', '2026-02-02', now - 20);
  expect(getExpense()).toMatchObject({ note: 'Changed', date: '2026-02-02' });
  expect(listConflicts()).toEqual([]);
});

test.each([
  ['first', ['Later', 10], ['Earlier', 20]],
  ['last', ['Earlier', 20], ['Later', 10]],
])(
  'the later edit wins and the earlier is noted when the later arrives %s',
  async (_order, [firstNote, firstAge], [secondNote, secondAge]) => {
    await editField('A', 'note', firstNote, now - firstAge);
    await editField('B', 'note', secondNote, now - secondAge);
    expect(getExpense().note).toBe('Later');
    expect(listConflicts()).toMatchObject([{ before: { note: 'Earlier' }, after: { note: 'Later' } }]);
  }
);

test('an edit made after seeing the previous one is no conflict, even with a slow clock', async () => {
  await editField('A', 'note', 'First', now);
  await editField('B', 'note', 'Second', now - DAY_MS, now);
  expect(getExpense().note).toBe('Second');
  expect(listConflicts()).toEqual([]);
});

test('a stamp from a fast clock does not beat a later edit', async () => {
  await editField('A', 'note', 'From the future', now + DAY_MS);
  await editField('B', 'note', 'Really later', scenario.server.getTime());
  expect(getExpense().note).toBe('Really later');
});
