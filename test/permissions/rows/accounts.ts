import { randomUUID } from 'node:crypto';
import {
  addTransaction,
  addTransfer,
  buildTransactionInput,
  buildTransferInput,
  createAccount,
  getOwnCategoryId,
  saveLink,
} from '@/test/support/accounts';
import { createHousehold, DATE } from '../fixture';
import { OWNER, SIGNED_IN } from '../roles';

const CARD = {
  name: 'Visa',
  type: 'credit',
  currency: 'EUR',
  openingBalance: -5_000,
  creditLimit: 100_000,
  lastFourDigits: '4242',
  statementDay: 25,
  dueDay: 10,
};

const createTransaction = async (user) => addTransaction(user, await createAccount(user));

/** Returns the id of an expense that the owner paid. */
const createPaidExpense = async (fixture) => (await createHousehold(fixture)).formerExpenseId;

export const accountRows = [
  { operation: 'account.create', allowed: SIGNED_IN, buildInput: () => ({ id: randomUUID(), ...CARD }) },
  {
    operation: 'account.update',
    allowed: OWNER,
    buildInput: async ({ owner }) => ({ id: await createAccount(owner), ...CARD, archived: false }),
  },
  {
    operation: 'account.delete',
    allowed: OWNER,
    buildInput: async ({ owner }) => ({ id: await createAccount(owner) }),
  },
  {
    operation: 'transaction.create',
    allowed: OWNER,
    async buildInput({ owner }) {
      const fields = { purpose: 'ordinary', date: DATE, note: 'Coat', categoryId: getOwnCategoryId(owner, 'Clothes') };
      return buildTransactionInput(await createAccount(owner), fields);
    },
  },
  {
    operation: 'transaction.update',
    allowed: OWNER,
    buildInput: async ({ owner }) => ({
      id: await createTransaction(owner),
      accountId: await createAccount(owner),
      classification: { kind: 'income', purpose: 'refund' },
      amount: 2_000,
      date: DATE,
      note: 'Coat',
      categoryId: getOwnCategoryId(owner, 'Clothes'),
    }),
  },
  {
    operation: 'transaction.delete',
    allowed: OWNER,
    buildInput: async ({ owner }) => ({ id: await createTransaction(owner) }),
  },
  {
    operation: 'transaction.restore',
    allowed: OWNER,
    async buildInput({ owner }) {
      const id = await createTransaction(owner);
      await owner.runCommand('transaction.delete', { id });
      return { id };
    },
  },
  {
    operation: 'transfer.create',
    allowed: OWNER,
    async buildInput({ owner }) {
      const fields = { receivedAmount: 920, date: DATE, note: 'Trip' };
      return buildTransferInput(await createAccount(owner), await createAccount(owner, CARD), fields);
    },
  },
  {
    operation: 'transfer.update',
    allowed: OWNER,
    async buildInput({ owner }) {
      const [fromAccountId, toAccountId] = [await createAccount(owner), await createAccount(owner)];
      const legs = { fromAccountId, toAccountId, amount: 2_000, receivedAmount: null };
      return { id: await addTransfer(owner, fromAccountId, toAccountId), legs, date: DATE, note: 'Trip' };
    },
  },
  {
    operation: 'link.save',
    allowed: OWNER,
    async buildInput(fixture) {
      const accountId = await createAccount(fixture.owner);
      return { targetType: 'expense', targetId: await createPaidExpense(fixture), accountId, amount: 3_010 };
    },
  },
  {
    operation: 'link.attach',
    allowed: OWNER,
    async buildInput(fixture) {
      return {
        id: await createTransaction(fixture.owner),
        targetType: 'expense',
        targetId: await createPaidExpense(fixture),
      };
    },
  },
  {
    operation: 'link.detach',
    allowed: OWNER,
    async buildInput(fixture) {
      const { owner } = fixture;
      return { id: await saveLink(owner, 'expense', await createPaidExpense(fixture), await createAccount(owner)) };
    },
  },
];
