import { randomUUID } from 'node:crypto';
import { buildPng, uploadFile } from '@/test/support/attachments';
import { addBusinessExpense, addOpenTask } from '@/test/support/business';
import { createSentDebt } from '@/test/support/debts';
import { addExpense, addPayment } from '@/test/support/groups';
import { addPersonalTask } from '@/test/support/tasks';
import { createBusiness, createHousehold } from '../fixture';
import { MANAGERS, OWNER, READERS, WRITERS } from '../roles';

/** Who uploads to each kind of parent, who downloads from it, and who deletes a file that `uploader` attached. */
const PARENTS = [
  {
    variant: 'an expense',
    parentType: 'expense',
    createParent: async (fixture) =>
      addExpense(fixture.owner, await createHousehold(fixture), { amount: 900, split: OWNER }),
    uploader: 'member',
    allowed: { upload: WRITERS, download: READERS, delete: WRITERS },
  },
  {
    variant: 'an expense that names the former member',
    parentType: 'expense',
    createParent: async (fixture) => (await createHousehold(fixture)).formerExpenseId,
    uploader: 'owner',
    allowed: { upload: WRITERS, download: [...READERS, 'former'], delete: MANAGERS },
  },
  {
    variant: 'a payment by the former member',
    parentType: 'payment',
    async createParent(fixture) {
      return addPayment(fixture.former, await createHousehold(fixture), { from: 'former', to: 'owner', amount: 900 });
    },
    uploader: 'former',
    allowed: { upload: [...WRITERS, 'former'], download: [...READERS, 'former'], delete: [...MANAGERS, 'former'] },
  },
  {
    variant: 'a business expense',
    parentType: 'businessExpense',
    createParent: async (fixture) => addBusinessExpense(await createBusiness(fixture)),
    uploader: 'owner',
    allowed: { upload: WRITERS, download: READERS, delete: MANAGERS },
  },
  {
    variant: 'a project task',
    parentType: 'task',
    createParent: async (fixture) => addOpenTask(await createBusiness(fixture)),
    uploader: 'owner',
    allowed: { upload: WRITERS, download: READERS, delete: MANAGERS },
  },
  {
    variant: 'a personal task',
    parentType: 'task',
    createParent: ({ owner }) => addPersonalTask(owner),
    uploader: 'owner',
    allowed: { upload: OWNER, download: OWNER, delete: OWNER },
  },
  {
    variant: 'a debt',
    parentType: 'debt',
    createParent: ({ owner, member }) => createSentDebt(owner, member),
    uploader: 'member',
    allowed: { upload: ['owner', 'member'], download: ['owner', 'member'], delete: ['member'] },
  },
];

export const attachmentRows = PARENTS.flatMap(({ variant, parentType, createParent, uploader, allowed }) => {
  async function createAttachment(fixture) {
    return (await uploadFile(fixture[uploader], { parentType, parentId: await createParent(fixture) })).body.id;
  }

  return [
    {
      operation: 'POST /attachments',
      variant,
      allowed: allowed.upload,
      async buildInput(fixture) {
        const file = { name: 'upload.png', bytes: buildPng() };
        return {
          form: { file, id: randomUUID(), fileName: 'a.png', parentType, parentId: await createParent(fixture) },
        };
      },
    },
    {
      operation: 'GET /attachments/{id}',
      variant,
      allowed: allowed.download,
      buildInput: async (fixture) => ({ params: { id: await createAttachment(fixture) } }),
    },
    {
      operation: 'attachment.delete',
      variant: `${variant}, attached by the ${uploader}`,
      allowed: allowed.delete,
      buildInput: async (fixture) => ({ id: await createAttachment(fixture) }),
    },
  ];
});
