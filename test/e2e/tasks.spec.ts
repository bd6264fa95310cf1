import { MINUTE_MS } from '@/core/dates';
import { getPersonalBoardId, getProjectBoardId } from '@/core/tasks/boards';
import { buildPng } from '@/test/support/attachments';
import { addOpenTask, createStudio } from '@/test/support/business';
import { addPersonalTask } from '@/test/support/tasks';
import { expect, getButton, getField, getTab, getVisibleText, test } from './fixtures';

const getColumn = (page, name) => page.getByRole('group', { name, exact: true });
const getCard = (scope, title) => scope.getByRole('button', { name: new RegExp(`^${title}`) });
const getProjectBoardPath = ({ project }) => `/tasks/board/${getProjectBoardId(project.id)}`;

async function getCenter(locator) {
  await expect(locator).toBeInViewport();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags `card` to the right edge of the window and holds it there until the last column has scrolled into view. */
async function dragToLastColumn(page, card) {
  const { x, y } = await getCenter(card);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(page.viewportSize().width - 5, y, { steps: 15 });
  await expect(getColumn(page, 'Done')).toBeInViewport({ ratio: 0.9 });
  await page.mouse.up();
}

/** Touches the screen at `start`. Playwright's own touchscreen can only tap. */
async function startTouch(page, start) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [start]);
  return {
    async moveToX(endX, stepCount = 15) {
      for (let step = 1; step <= stepCount; step++) {
        await dispatchTouch('touchMove', [{ x: start.x + ((endX - start.x) * step) / stepCount, y: start.y }]);
      }
    },
    endTouch: () => dispatchTouch('touchEnd', []),
  };
}

async function openPersonalBoard(server, openApp, contextOptions) {
  const ana = await server.signUp('Ana');
  await addPersonalTask(ana);
  return openApp(ana, `/tasks/board/${getPersonalBoardId(ana.id)}`, contextOptions);
}

test('check 7: a task dragged to Done is submitted, and its history lists the submission and the approval', async ({
  server,
  openApp,
}) => {
  const studio = await createStudio(server);
  const taskId = await addOpenTask(studio);
  const memberPage = await openApp(studio.member, getProjectBoardPath(studio));

  await dragToLastColumn(memberPage, getCard(memberPage, 'Write copy'));
  await expect(getCard(getColumn(memberPage, 'Done'), 'Write copy')).toContainText('Submitted');

  const managerPage = await openApp(studio.manager, '/more/approvals');
  await getVisibleText(managerPage, 'Write copy').click();
  await expect(managerPage).toHaveURL(new RegExp(`/task/${taskId}`));
  await getButton(managerPage, /^Approve:/).click();

  await getCard(memberPage, 'Write copy').click();
  await expect(getVisibleText(memberPage, 'Mia approved it')).toBeVisible();
  await expect(
    getVisibleText(memberPage, 'You moved it from To do to Done and submitted it for approval')
  ).toBeVisible();
});

test('check 10: a task created offline shows as pending, and reaches another member after reconnecting', async ({
  server,
  openApp,
}) => {
  const studio = await createStudio(server);
  const memberPage = await openApp(studio.member, getProjectBoardPath(studio));
  const managerPage = await openApp(studio.manager, getProjectBoardPath(studio));
  await expect(getButton(memberPage, 'Add task')).toBeVisible();

  await memberPage.context().setOffline(true);
  await getButton(memberPage, 'Add task').click();
  await getField(memberPage, 'Title').fill('Order banners');
  await getButton(memberPage, 'Save').click();
  await expect(getCard(memberPage, 'Order banners')).toContainText('Pending sync');
  await expect(getVisibleText(managerPage, 'No tasks yet')).toBeVisible();

  await memberPage.context().setOffline(false);
  await expect(getCard(managerPage, 'Order banners')).toBeVisible();
  await expect(getCard(memberPage, 'Order banners')).not.toContainText('Pending sync');
});

test('two offline edits merge by field, and the history notes the field that both changed', async ({
  server,
  openApp,
}) => {
  const studio = await createStudio(server);
  const taskPath = `/tasks/task/${await addOpenTask(studio)}`;
  const memberPage = await openApp(studio.member, taskPath);
  const managerPage = await openApp(studio.manager, taskPath);
  for (const page of [memberPage, managerPage]) {
    await getButton(page, 'Edit').click();
    await page.context().setOffline(true);
  }

  await getField(memberPage, 'Title').fill('Earlier');
  await getTab(memberPage, 'Urgent').click();
  await getButton(memberPage, 'Save').click();
  await expect(getVisibleText(memberPage, 'Pending sync')).toBeVisible();
  await getField(managerPage, 'Title').fill('Later');
  await getButton(managerPage, 'Save').click();
  for (const page of [managerPage, memberPage]) await page.context().setOffline(false);

  for (const page of [memberPage, managerPage]) {
    await expect(page.getByText(/^Two edits overlapped\. Kept title/)).toBeVisible();
    await expect(getVisibleText(page, 'Urgent')).toBeVisible();
  }
});

test('a photo attached in the editor reaches a teammate', async ({ server, openApp }) => {
  const studio = await createStudio(server);
  const memberPage = await openApp(studio.member, getProjectBoardPath(studio));

  await getButton(memberPage, 'Add task').click();
  await getField(memberPage, 'Title').fill('Order banners');
  await getButton(memberPage, 'Add photo or file').click();
  const fileChooser = memberPage.waitForEvent('filechooser');
  await getButton(memberPage, 'Choose a photo').click();
  await (await fileChooser).setFiles({ name: 'sketch.png', mimeType: 'image/png', buffer: buildPng() });
  await expect(getButton(memberPage, /^Remove sketch/)).toBeVisible();
  await getButton(memberPage, 'Save').click();

  const viewerPage = await openApp(studio.viewer, getProjectBoardPath(studio));
  await getCard(viewerPage, 'Order banners').click();
  await expect(getButton(viewerPage, /^View sketch/)).toBeVisible();
});

test('a mouse drag in a wide window moves the card without opening it', async ({ server, openApp }) => {
  const page = await openPersonalBoard(server, openApp, { viewport: { width: 1600, height: 900 } });
  const start = await getCenter(getCard(page, 'Call the bank'));
  const end = await getCenter(getColumn(page, 'In progress'));

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 15 });
  await page.mouse.up();

  await expect(getCard(getColumn(page, 'In progress'), 'Call the bank')).toBeVisible();
});

test('the Enter key opens a focused card', async ({ server, openApp }) => {
  const page = await openPersonalBoard(server, openApp);

  await getCard(page, 'Call the bank').press('Enter');

  await expect(getVisibleText(page, 'You created this task')).toBeVisible();
});

test.describe('on a touch screen', () => {
  const TOUCH_CONTEXT_OPTIONS = { hasTouch: true, isMobile: true };

  test('a long press drags the card to a column that was off the screen', async ({ server, openApp }) => {
    const page = await openPersonalBoard(server, openApp, TOUCH_CONTEXT_OPTIONS);

    const touch = await startTouch(page, await getCenter(getCard(page, 'Call the bank')));
    // The drag preview is a second copy of the card.
    await expect(getVisibleText(page, 'Call the bank')).toHaveCount(2);
    await touch.moveToX(page.viewportSize().width - 5);
    await expect(getColumn(page, 'Done')).toBeInViewport({ ratio: 0.9 });
    await touch.endTouch();

    await expect(getCard(getColumn(page, 'Done'), 'Call the bank')).toBeVisible();
  });

  test('a swipe across a card scrolls the board and leaves the card in its column', async ({ server, openApp }) => {
    const page = await openPersonalBoard(server, openApp, TOUCH_CONTEXT_OPTIONS);
    const start = await getCenter(getCard(page, 'Call the bank'));
    // With timers paused, a slow machine cannot turn the swipe into a long press.
    await page.clock.pauseAt(Date.now() + MINUTE_MS);

    const touch = await startTouch(page, start);
    await touch.moveToX(5);
    await touch.endTouch();
    await page.clock.resume();

    await expect(getColumn(page, 'To do')).not.toBeInViewport({ ratio: 0.9 });
    await expect(getCard(getColumn(page, 'To do'), 'Call the bank')).toBeAttached();
  });

  test('a tap opens the card', async ({ server, openApp }) => {
    const page = await openPersonalBoard(server, openApp, TOUCH_CONTEXT_OPTIONS);

    await getCard(page, 'Call the bank').tap();

    await expect(getVisibleText(page, 'You created this task')).toBeVisible();
  });
});
