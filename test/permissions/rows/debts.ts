import { randomUUID } from 'node:crypto';
import { hashTerms } from '@/core/debts/terms';
import { uploadFile } from '@/test/support/attachments';
import {
  addDebtPayment,
  addDisputeNote,
  buildDebtPayment,
  createDebt,
  createDraftDebt,
  createSentDebt,
  createSignedDebt,
} from '@/test/support/debts';
import { SIGNED_IN } from '../roles';

// The owner lends to the member. Roles in a group give no access to a debt.
const LENDER = ['owner'];
const BORROWER = ['member'];
const PARTIES = [...LENDER, ...BORROWER];

const TERMS = { amount: 60_000, currency: 'EUR', dueAt: '2027-06-01' };

async function createDebtWithProof({ owner, member }) {
  const id = await createSignedDebt(owner, member);
  return { id, proofId: (await uploadFile(member, { parentType: 'debt', parentId: id })).body.id };
}

export const debtRows = [
  {
    operation: 'debt.create',
    allowed: SIGNED_IN,
    buildInput: () => ({
      id: randomUUID(),
      direction: 'lent',
      counterpartyName: 'Rosa',
      counterpartyEmail: 'rosa@example.com',
      ...TERMS,
    }),
  },
  {
    operation: 'POST /debts/send',
    allowed: LENDER,
    async buildInput({ owner, member }) {
      return { body: { id: await createDraftDebt(owner, member), email: member.email } };
    },
  },
  {
    operation: 'debt.activate',
    allowed: LENDER,
    buildInput: async ({ owner, member }) => ({ id: await createDraftDebt(owner, member) }),
  },
  {
    operation: 'debt.rename',
    variant: 'of a name-only counterparty',
    allowed: LENDER,
    buildInput: async ({ owner }) => ({ id: await createDebt(owner), counterpartyName: 'Aunt Rosa' }),
  },
  {
    operation: 'debt.rename',
    variant: 'of a registered counterparty',
    allowed: [],
    buildInput: async ({ owner, member }) => ({ id: await createSentDebt(owner, member), counterpartyName: 'Rosa' }),
  },
  {
    operation: 'debt.update',
    allowed: PARTIES,
    buildInput: async ({ owner, member }) => ({ id: await createSignedDebt(owner, member), terms: TERMS }),
  },
  {
    operation: 'debt.sign',
    allowed: PARTIES,
    async buildInput({ owner, member }) {
      const id = await createSentDebt(owner, member);
      return { id, hash: hashTerms((await owner.pullView()).get('debt', id)) };
    },
  },
  {
    operation: 'debt.remind',
    variant: 'to sign',
    allowed: PARTIES,
    buildInput: async ({ owner, member }) => ({ id: await createSentDebt(owner, member) }),
  },
  {
    operation: 'debt.delete',
    variant: 'unsigned',
    allowed: PARTIES,
    buildInput: async ({ owner, member }) => ({ id: await createSentDebt(owner, member) }),
  },
  {
    operation: 'debt.delete',
    variant: 'signed by both',
    allowed: [],
    conflicting: PARTIES,
    buildInput: async ({ owner, member }) => ({ id: await createSignedDebt(owner, member) }),
  },
  {
    operation: 'debtPayment.create',
    allowed: PARTIES,
    async buildInput(fixture) {
      const { id, proofId } = await createDebtWithProof(fixture);
      return { ...buildDebtPayment(id, 100), proofId };
    },
  },
  {
    operation: 'debtPayment.delete',
    allowed: LENDER,
    async buildInput({ owner, member }) {
      return { id: await addDebtPayment(member, await createSignedDebt(owner, member), 1_000) };
    },
  },
  { operation: 'debt.settle', allowed: LENDER, buildInput: createDebtWithProof },
  {
    operation: 'disputeNote.create',
    allowed: PARTIES,
    async buildInput({ owner, member }) {
      return { id: randomUUID(), debtId: await createSignedDebt(owner, member), text: 'The amount is wrong' };
    },
  },
  {
    operation: 'debt.resolve',
    variant: 'disputed by the borrower',
    allowed: BORROWER,
    async buildInput({ owner, member }) {
      const id = await createSignedDebt(owner, member);
      await addDisputeNote(member, id);
      return { id };
    },
  },
];
