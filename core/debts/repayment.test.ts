import fc from 'fast-check';
import { recordAttachment } from '@/test/support/attachments';
import {
  addDebtPayment,
  addDisputeNote,
  buildDebtPayment,
  createDebt,
  createSentDebt,
  createSignedDebt,
  signDebt,
  tryEditTerms,
} from '@/test/support/debts';
import { MemoryServer } from '@/test/support/memoryServer';
import { getRemainingAmount } from './status';

let server, lender, borrower, debtId;
beforeEach(async () => {
  server = new MemoryServer();
  [lender, borrower] = await Promise.all(['Ana', 'Ben'].map((name) => server.signUp(name)));
  debtId = await createSignedDebt(lender, borrower, { amount: 50_000 });
});

const getStatus = (id) => server.view.get('debt', id).status;
const getRemainder = (id) =>
  getRemainingAmount(server.view.get('debt', id), server.view.list('debtPayment', 'debtId', id));
const getLastNotification = (user) => server.view.list('notification', 'userId', user.id).at(-1);

/** Returns the id of a new attachment of the debt `parentId`. */
async function attachProof(parentId) {
  return (await recordAttachment(server, borrower.id, { parentType: 'debt', parentId })).id;
}

describe('payments', () => {
  test('a partial payment lowers the remainder and leaves the debt active', async () => {
    await addDebtPayment(borrower, debtId, 20_000);

    expect([getRemainder(debtId), getStatus(debtId)]).toEqual([30_000, 'active']);
  });

  test('the other party is notified of a payment', async () => {
    await addDebtPayment(borrower, debtId, 20_000);

    expect(getLastNotification(lender)).toMatchObject({ type: 'debtPaymentAdded', amount: 20_000, targetId: debtId });
  });

  test('payments that reach the amount settle the debt', async () => {
    await addDebtPayment(borrower, debtId, 20_000);
    await addDebtPayment(lender, debtId, 30_000);

    expect(getStatus(debtId)).toBe('settled');
  });

  test('a payment above the remainder is refused', async () => {
    await addDebtPayment(borrower, debtId, 20_000);

    const result = await lender.tryCommand('debtPayment.create', buildDebtPayment(debtId, 30_001));

    expect(result).toMatchObject({ status: 409, message: 'Only $300.00 is left to repay' });
  });

  test('a debt that awaits signatures takes no payment', async () => {
    const unsignedId = await createSentDebt(lender, borrower);

    expect((await borrower.tryCommand('debtPayment.create', buildDebtPayment(unsignedId, 100))).status).toBe(409);
  });

  test('the lender removing a payment reopens a settled debt', async () => {
    const id = await addDebtPayment(borrower, debtId, 50_000);

    await lender.runCommand('debtPayment.delete', { id });

    expect([getRemainder(debtId), getStatus(debtId)]).toEqual([50_000, 'active']);
  });

  test('the borrower cannot remove a payment', async () => {
    const id = await addDebtPayment(borrower, debtId, 100);

    expect((await borrower.tryCommand('debtPayment.delete', { id })).status).toBe(403);
  });

  test('the borrower removes a payment for a name-only lender', async () => {
    const id = await addDebtPayment(borrower, await createDebt(borrower, { direction: 'borrowed' }), 100);

    expect((await borrower.tryCommand('debtPayment.delete', { id })).status).toBe(200);
  });

  test.each([{ amount: 19_999 }, { currency: 'EUR' }])('the edit %j conflicts with a payment', async (terms) => {
    await addDebtPayment(borrower, debtId, 20_000);

    expect((await tryEditTerms(lender, debtId, terms)).status).toBe(409);
  });

  test('after any payments, the debt is settled exactly when the remainder is zero', () =>
    fc.assert(
      fc.asyncProperty(fc.array(fc.integer({ min: 1, max: 12 })), async (amounts) => {
        const id = await createDebt(lender, { amount: 10 });
        for (const amount of amounts) await lender.tryCommand('debtPayment.create', buildDebtPayment(id, amount));

        expect(getStatus(id)).toBe(getRemainder(id) === 0 ? 'settled' : 'active');
      })
    ));
});

describe('settling with proof', () => {
  test('the lender confirming proof settles the debt', async () => {
    await lender.runCommand('debt.settle', { id: debtId, proofId: await attachProof(debtId) });

    expect([getRemainder(debtId), getStatus(debtId)]).toEqual([0, 'settled']);
  });

  test('the borrower cannot confirm proof', async () => {
    const proofId = await attachProof(debtId);

    expect((await borrower.tryCommand('debt.settle', { id: debtId, proofId })).status).toBe(403);
  });

  test("another debt's attachment is not proof", async () => {
    const proofId = await attachProof(await createDebt(borrower));

    expect((await lender.tryCommand('debt.settle', { id: debtId, proofId })).status).toBe(403);
  });
});

describe('disputes', () => {
  beforeEach(() => addDisputeNote(borrower, debtId));

  test('a note makes an active debt disputed', () => {
    expect(getStatus(debtId)).toBe('disputed');
  });

  test('the disputer resolving returns the debt to active', async () => {
    await borrower.runCommand('debt.resolve', { id: debtId });

    expect(getStatus(debtId)).toBe('active');
  });

  test('the other party cannot resolve', async () => {
    expect((await lender.tryCommand('debt.resolve', { id: debtId })).status).toBe(403);
  });

  test("the debt stays disputed while the other party's note is open", async () => {
    await addDisputeNote(lender, debtId);

    await lender.runCommand('debt.resolve', { id: debtId });

    expect(getStatus(debtId)).toBe('disputed');
  });

  test('an open dispute survives new terms and signatures', async () => {
    await tryEditTerms(lender, debtId, { amount: 40_000 });
    await signDebt(lender, debtId);
    await signDebt(borrower, debtId);

    expect(getStatus(debtId)).toBe('disputed');
  });
});
