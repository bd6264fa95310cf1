import { recordAttachment } from '@/test/support/attachments';
import { buildMoney } from '@/test/support/groups';
import { createGroupScenario } from '@/test/support/groupScenario';

test('a former member who is taken off an expense loses its attachments', async () => {
  const scenario = await createGroupScenario();
  const { server, users, group } = scenario;
  const id = await scenario.addExpense({ amount: 9_000 });
  await recordAttachment(server, users.A.id, { parentType: 'expense', parentId: id });
  await users.A.runCommand('membership.remove', { id: group.memberIds.B });
  expect((await users.B.pullView()).listAll('attachment')).toHaveLength(1);

  await users.A.runCommand('expense.update', { id, money: buildMoney(group, { amount: 9_000, split: ['A', 'C'] }) });

  expect((await users.B.pullView()).listAll('attachment')).toEqual([]);
});
