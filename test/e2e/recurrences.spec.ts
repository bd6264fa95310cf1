import { createGroup } from '@/test/support/groups';
import { expect, getButton, getField, getVisibleText, pickOption, test } from './fixtures';

test('one member sets up monthly rent and another raises it', async ({ server, openApp }) => {
  const ana = await server.signUp('Ana');
  const ben = await server.signUp('Ben');
  const group = await createGroup(ana, [ben]);

  const anaPage = await openApp(ana, `/groups/group/${group.id}`);
  await getButton(anaPage, 'Add expense').click();
  await getField(anaPage, 'Amount').fill('900');
  await getField(anaPage, 'Note').fill('Flat rent');
  await pickOption(anaPage, 'Repeat', 'Monthly');
  await getButton(anaPage, 'Save').click();

  const benPage = await openApp(ben, `/groups/repeating?teamId=${group.id}`);
  await benPage.getByRole('button', { name: 'Flat rent' }).click();
  await benPage.getByRole('button', { name: 'Change the entry' }).click();
  await getField(benPage, 'Amount').fill('950');
  await getButton(benPage, 'Save').click();

  await anaPage.goto(`/groups/repeating?teamId=${group.id}`);
  await expect(getVisibleText(anaPage, '$950.00')).toBeVisible();
});
