import { addTransaction, createAccount, getOwnCategoryId } from '@/test/support/accounts';
import {
  buildPreviewForm,
  buildSplitwiseCommit,
  buildSplitwiseCsv,
  buildStatementCsv,
  prepareStatementCommit,
} from '@/test/support/imports';
import { DATE } from '../fixture';
import { OWNER, SIGNED_IN } from '../roles';

const SPLITWISE_CSV = buildSplitwiseCsv(
  `${DATE},Ferry,Bus/train,90.00,EUR,60.00,-30.00,-30.00`,
  `${DATE},Ben paid Ana,Payment,25.00,EUR,-25.00,25.00,0.00`
);
const STATEMENT_CSV = buildStatementCsv(`${DATE},Bakery,-4.50`);

const buildCsvPart = (text) => ({ name: 'export.csv', bytes: Buffer.from(text) });

/** Returns the commit of a one-row statement for a new account. `decide` gets the account's id. */
async function buildStatementRequest(user, decide) {
  const accountId = await createAccount(user);
  const commit = await prepareStatementCommit(user, accountId, STATEMENT_CSV);
  return { body: { ...commit, rows: [{ ...commit.rows[0], decision: await decide(accountId) }] } };
}

export const importRows = [
  { operation: 'GET /export', allowed: SIGNED_IN, buildInput: () => ({}) },
  {
    operation: 'POST /imports/splitwise',
    allowed: SIGNED_IN,
    buildInput: () => ({ form: { file: buildCsvPart(SPLITWISE_CSV) } }),
  },
  {
    operation: 'POST /imports/statement',
    allowed: SIGNED_IN,
    async buildInput({ owner }) {
      const { mapping } = await owner.requestJson('/imports/statement?currency=USD', buildPreviewForm(STATEMENT_CSV));
      return { query: { currency: 'USD' }, form: { file: buildCsvPart(STATEMENT_CSV), mapping } };
    },
  },
  {
    operation: 'POST /imports/statement/commit',
    variant: 'adding a row',
    allowed: OWNER,
    buildInput: ({ owner }) =>
      buildStatementRequest(owner, () => ({ action: 'add', categoryId: getOwnCategoryId(owner, 'Groceries') })),
  },
  {
    operation: 'POST /imports/statement/commit',
    variant: 'matching a row',
    allowed: OWNER,
    buildInput: ({ owner }) =>
      buildStatementRequest(owner, async (accountId) => ({
        action: 'match',
        transactionId: await addTransaction(owner, accountId, { amount: 450, date: DATE }),
      })),
  },
  {
    operation: 'POST /imports/statement/commit',
    variant: 'pairing a row',
    allowed: OWNER,
    buildInput: ({ owner }) =>
      buildStatementRequest(owner, async () => ({
        action: 'pair',
        transactionId: await addTransaction(owner, await createAccount(owner), { kind: 'income', amount: 450 }),
      })),
  },
  {
    operation: 'POST /imports/statement/commit',
    variant: 'making a row a transfer',
    allowed: OWNER,
    buildInput: ({ owner }) =>
      buildStatementRequest(owner, async () => ({ action: 'transfer', accountId: await createAccount(owner) })),
  },
  {
    operation: 'POST /imports/undo',
    allowed: OWNER,
    async buildInput({ owner }) {
      const { body } = await buildStatementRequest(owner, () => ({ action: 'add', categoryId: null }));
      await owner.requestJson('/imports/statement/commit', body);
      return { body: { id: body.id } };
    },
  },
  {
    operation: 'POST /imports/splitwise/commit',
    allowed: SIGNED_IN,
    async buildInput({ owner }) {
      const preview = await owner.requestJson('/imports/splitwise', buildPreviewForm(SPLITWISE_CSV));
      const group = { name: 'Lake trip', kind: 'friends', currency: 'USD' };
      return { body: buildSplitwiseCommit(preview, { group, rates: { EUR: '1.08' }, allowsDuplicate: true }) };
    },
  },
];
