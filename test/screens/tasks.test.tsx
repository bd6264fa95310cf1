import { act, screen, waitFor, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getPersonalBoardId, getProjectBoardId } from '@/core/tasks/boards';
import { addFinishedTask, addOpenTask, createStudio } from '@/test/support/business';
import { FakeApi } from '@/test/support/fakeApi';
import { buildChecklist } from '@/test/support/tasks';
import { fillField, pressButton, pressControl, renderApp } from './renderApp';

let api, studio;
beforeEach(async () => {
  api = new FakeApi();
  studio = await createStudio(api);
});

const openProjectBoard = (user) => renderApp(api, user, `/tasks/board/${getProjectBoardId(studio.project.id)}`);
const openTask = (user, taskId) => renderApp(api, user, `/tasks/task/${taskId}`);

describe('boards', () => {
  test('the Tasks tab opens a project board', async () => {
    await addOpenTask(studio);
    await renderApp(api, studio.member, '/tasks');

    await pressButton(/^Website/);

    expect(await screen.findByText('Write copy')).toBeOnTheScreen();
  });

  test('an empty board creates the first task', async () => {
    await renderApp(api, studio.member, `/tasks/board/${getPersonalBoardId(studio.member.id)}`);

    await pressButton('Create first task');
    await fillField('Title', 'Call the bank');
    await pressButton('Save');

    expect(within(await screen.findByLabelText('To do')).getByText('Call the bank')).toBeOnTheScreen();
  });

  test('a card shows the priority, labels, assignee, checklist count and due date from the editor', async () => {
    await openProjectBoard(studio.member);

    await pressButton('Add task');
    await fillField('Title', 'Write copy');
    await pressControl('tab', 'Urgent');
    await fillField('Labels', 'Web, Copy,');
    await pressButton('Assign');
    await pressControl('radio', /Mia/);
    await pressButton('Due date: None');
    await pressButton('Today');
    await pressButton('Add item');
    await fillField('Item 1', 'Draft');
    await pressButton('Save');

    const card = within(await screen.findByRole('button', { name: /^Write copy/ }));
    for (const text of ['Urgent', 'Web', 'Copy', '0/1', 'Due today']) expect(card.getByText(text)).toBeOnTheScreen();
    expect(card.getByLabelText('Assigned to Mia')).toBeOnTheScreen();
  });

  test.each([
    ['a released drag moves the card', State.END, 'Done'],
    ['a cancelled drag leaves the card in its column', State.CANCELLED, 'To do'],
  ])('%s', async (_name, endState, expectedColumn) => {
    const taskId = await addOpenTask(studio);
    await openProjectBoard(studio.member);
    await screen.findByText('Write copy');

    await act(async () =>
      fireGestureHandler(getByGestureTestId(`longPressDrag:${taskId}`), [
        { state: State.BEGAN },
        { state: State.ACTIVE, absoluteX: 100, translationX: 0 },
        { state: State.ACTIVE, translationX: 580 },
        { state: endState, translationX: 580 },
      ])
    );
    await act(() => jest.advanceTimersByTimeAsync(1_000));

    expect(within(screen.getByLabelText(expectedColumn)).getByText('Write copy')).toBeOnTheScreen();
  });

  test('a viewer has no Add task button', async () => {
    await addOpenTask(studio);

    await openProjectBoard(studio.viewer);

    await screen.findByText('Write copy');
    expect(screen.queryByRole('button', { name: 'Add task' })).toBeNull();
  });
});

describe('the editor', () => {
  beforeEach(async () => {
    await openTask(studio.member, await addOpenTask(studio, { checklist: buildChecklist('Outline', 'Draft') }));
    await pressButton('Edit');
  });

  test.each([
    ['Title', '', 'Enter a title'],
    ['Labels', 'a'.repeat(31), 'Use at most 30 characters'],
  ])('shows the error of an invalid %s field', async (label, text, expectedError) => {
    await fillField(label, text);
    await pressButton('Save');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  test('moves the task with the column field', async () => {
    await pressButton('Column: To do');
    await pressControl('radio', 'Done');
    await pressButton('Save');

    expect(await screen.findByText('You moved it from To do to Done and submitted it for approval')).toBeOnTheScreen();
  });

  test('sets a reminder from a picked date and time', async () => {
    await pressButton('Reminder: None');
    await pressButton('Tomorrow');
    await pressControl('radio', '14');
    await pressControl('radio', '30');
    await pressButton('Done');
    await pressButton('Save');

    expect(await screen.findByText('You set the reminder to Tomorrow, 14:30')).toBeOnTheScreen();
  });

  test('renames a checklist item', async () => {
    await fillField('Item 2', 'First draft');
    await pressButton('Save');

    expect(await screen.findByText('You changed the checklist item “Draft” to “First draft”')).toBeOnTheScreen();
  });

  test('removes a checklist item', async () => {
    await pressButton('Remove item 1');
    await pressButton('Save');

    expect(await screen.findByText('You removed “Outline” from the checklist')).toBeOnTheScreen();
    expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
  });

  test("keeps a teammate's change that arrives while it is open", async () => {
    const [{ id }] = api.view.listAll('task');
    await studio.manager.runCommand('task.update', { id, priority: 'urgent' });
    await screen.findByText(/Mia changed the priority/, { includeHiddenElements: true });

    await fillField('Title', 'Edit copy');
    await pressButton('Save');

    await waitFor(() => expect(api.view.get('task', id)).toMatchObject({ title: 'Edit copy', priority: 'urgent' }));
  });
});

describe('the detail screen', () => {
  test('ticks a checklist item', async () => {
    await openTask(studio.member, await addOpenTask(studio, { checklist: buildChecklist('Outline', 'Draft') }));

    await pressControl('checkbox', 'Draft');

    expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
    expect(screen.getByText('You ticked “Draft”')).toBeOnTheScreen();
  });

  test('adds a checklist item', async () => {
    await openTask(studio.member, await addOpenTask(studio));

    await pressButton('Add item');
    await fillField('Item', 'Draft');
    await pressButton('Save');

    expect(await screen.findByRole('checkbox', { name: 'Draft' })).toBeOnTheScreen();
  });

  test('adds a comment', async () => {
    await openTask(studio.member, await addOpenTask(studio));

    await pressButton('Add comment');
    await fillField('Comment', 'Started today');
    await pressButton('Send');

    expect(await screen.findByText('Started today')).toBeOnTheScreen();
  });

  test('lets a member submit but not approve', async () => {
    await openTask(studio.member, await addOpenTask(studio));

    await pressButton('Submit for approval');

    expect(await screen.findByText('Submitted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Approve:/ })).toBeNull();
  });

  test('lets a manager approve', async () => {
    await openTask(studio.manager, await addFinishedTask(studio));

    await pressButton(/^Approve:/);

    expect(await screen.findByText('You approved it')).toBeOnTheScreen();
  });

  test('lets a manager reject with a note', async () => {
    await openTask(studio.manager, await addFinishedTask(studio, { column: 'In progress' }));

    await pressButton(/^Reject with note:/);
    await fillField('Note', 'Add the prices');
    await pressButton('Reject');

    expect(await screen.findByText('You rejected it and returned it to In progress')).toBeOnTheScreen();
    expect(screen.getByText('Add the prices')).toBeOnTheScreen();
  });

  test('deletes the task after confirmation', async () => {
    await openTask(studio.member, await addOpenTask(studio));

    await pressButton('Delete');
    await screen.findByText('Delete this task?');
    await pressButton('Delete');

    await waitFor(() => expect(api.view.listAll('task')).toEqual([]));
  });

  test('offers a viewer no action', async () => {
    await openTask(studio.viewer, await addOpenTask(studio));

    await screen.findByText('Write copy');

    expect(screen.queryAllByRole('button', { name: /^(Edit|Delete|Add|Submit)/ })).toEqual([]);
  });

  test('describes each changed field in the history', async () => {
    const id = await addOpenTask(studio, { labels: ['Web'] });
    await studio.manager.runCommand('task.update', {
      id,
      priority: 'high',
      labels: [],
      assigneeIds: [studio.team.memberIds.Ana],
    });

    await openTask(studio.member, id);

    expect(
      await screen.findByText(
        'Mia changed the priority from Medium to High; removed the labels (Web); set the assignees to Ana'
      )
    ).toBeOnTheScreen();
  });

  test('describes a conflict in the history', async () => {
    const id = await addOpenTask(studio);
    await studio.manager.runCommand('task.update', { id, title: 'Earlier' });
    await studio.member.runCommand('task.update', { id, title: 'Later' }, { base: { title: 0 } });

    await openTask(studio.member, id);

    expect(await screen.findByText('Two edits overlapped. Kept title “Later”, not title “Earlier”.')).toBeOnTheScreen();
  });

  test('explains a link to a deleted task', async () => {
    const id = await addOpenTask(studio);
    await studio.member.runCommand('task.delete', { id });

    await openTask(studio.member, id);

    expect(await screen.findByText('This is not available')).toBeOnTheScreen();
  });
});
