import { randomUUID } from 'node:crypto';
import { Refusal } from '@/core/commands/refusal';
import { hashTerms } from '@/core/debts/terms';
import {
  addDebtPayment,
  addDisputeNote,
  createDraftDebt,
  createSentDebt,
  createSignedDebt,
  DEFAULT_TERMS,
  signDebt,
} from '@/test/support/debts';
import { startTestServer } from '@/test/support/testServer';

let server, lender, borrower;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  [lender, borrower] = await Promise.all(['Ana', 'Ben'].map(server.signUp));
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.stop());

test('a debt syncs with its signatures, payments and dispute notes', async () => {
  const id = await createSignedDebt(lender, borrower, { dueAt: '2027-03-01' });
  await addDebtPayment(lender, id, 20_000);
  await addDisputeNote(lender, id, 'The rest is late');

  const view = await borrower.pullView();

  expect(view.get('debt', id)).toMatchObject({ amount: 50_000, dueAt: '2027-03-01', status: 'disputed' });
  expect(view.list('debtSignature', 'debtId', id)).toHaveLength(2);
  expect(view.list('debtPayment', 'debtId', id)).toMatchObject([{ amount: 20_000 }]);
  expect(view.list('disputeNote', 'debtId', id)).toMatchObject([{ text: 'The rest is late' }]);
});

test('the counterparty is mailed a link to the debt', async () => {
  const id = await createSentDebt(lender, borrower);

  expect(server.mailbox.getLastMail(borrower.email).text).toContain(`http://127.0.0.1/finance/debt/${id}`);
});

test('a debt sent to an unregistered address stays a draft', async () => {
  const id = await createDraftDebt(lender, borrower);

  const response = await lender.sendRequest('/debts/send', { id, email: 'unregistered@example.com' });

  expect(response.status).toBe(404);
  expect((await lender.pullView()).get('debt', id).status).toBe('draft');
});

test('a retry after a failed mail delivers the link without a second notification', async () => {
  const request = { id: await createDraftDebt(lender, borrower), email: borrower.email };
  jest.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(new Refusal(502, 'SMTP failure'));
  expect((await lender.sendRequest('/debts/send', request)).status).toBe(502);

  await lender.requestJson('/debts/send', request);

  expect(server.mailbox.getLastMail(borrower.email).text).toContain(request.id);
  expect((await borrower.pullView()).listAll('notification')).toHaveLength(1);
});

test('sending is throttled after 50 calls', async () => {
  const request = { id: await createDraftDebt(lender, borrower), email: 'unregistered@example.com' };
  for (let callCount = 0; callCount < 50; callCount++) await lender.sendRequest('/debts/send', request);

  expect((await lender.sendRequest('/debts/send', request)).status).toBe(429);
});

test('concurrent signatures activate the debt', async () => {
  const id = await createSentDebt(lender, borrower);

  await Promise.all([signDebt(lender, id), signDebt(borrower, id)]);

  expect((await lender.pullView()).get('debt', id).status).toBe('active');
});

test('an edit and a new signature in one batch replace the old signatures', async () => {
  const id = await createSignedDebt(lender, borrower);
  const terms = { ...DEFAULT_TERMS, amount: 60_000 };
  const hash = hashTerms({ id, lenderId: lender.id, borrowerId: borrower.id, ...terms });

  await lender.pushMutations([
    { id: randomUUID(), type: 'debt.update', input: { id, terms } },
    { id: randomUUID(), type: 'debt.sign', input: { id, hash } },
  ]);

  expect((await borrower.pullView()).list('debtSignature', 'debtId', id)).toMatchObject([{ userId: lender.id, hash }]);
});
