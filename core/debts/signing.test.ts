import { createHash } from 'node:crypto';
import { DAY_MS } from '@/core/dates';
import {
  createDebt,
  createDraftDebt,
  createSentDebt,
  createSignedDebt,
  DEFAULT_TERMS,
  sendDebtInMemory,
  signDebt,
  tryEditTerms,
} from '@/test/support/debts';
import { MemoryServer } from '@/test/support/memoryServer';
import { hashTerms, serializeTerms } from './terms';

let server, lender, borrower, outsider;
beforeEach(async () => {
  server = new MemoryServer();
  [lender, borrower, outsider] = await Promise.all(['Ana', 'Ben', 'Olga'].map((name) => server.signUp(name)));
});

const getDebt = (id) => server.view.get('debt', id);
const listSignatures = (id) => server.view.list('debtSignature', 'debtId', id);
const listNotificationTypes = (user) => server.view.list('notification', 'userId', user.id).map(({ type }) => type);

describe('creating and sending', () => {
  test('a debt with a name-only counterparty is active at once', async () => {
    expect(getDebt(await createDebt(lender)).status).toBe('active');
  });

  test('the counterparty does not see a draft', async () => {
    const id = await createDraftDebt(lender, borrower);

    expect(getDebt(id).status).toBe('draft');
    expect((await borrower.pullView()).get('debt', id)).toBeUndefined();
  });

  test('a sent debt reaches the counterparty and awaits signatures', async () => {
    const id = await createSentDebt(lender, borrower);

    expect((await borrower.pullView()).get('debt', id).status).toBe('awaiting_signature');
    expect(listNotificationTypes(borrower)).toEqual(['debtReceived']);
  });

  test('the borrower can be the creator', async () => {
    const id = await createSentDebt(borrower, lender, { direction: 'borrowed' });

    expect(getDebt(id)).toMatchObject({ lenderId: lender.id, borrowerId: borrower.id });
  });

  test('a debt cannot be sent to its creator', async () => {
    await expect(createSentDebt(lender, lender)).rejects.toMatchObject({ status: 422 });
  });

  test('a sent debt cannot be sent to a second user', async () => {
    const id = await createSentDebt(lender, borrower);

    await expect(sendDebtInMemory(server, lender.id, { id, email: outsider.email })).rejects.toMatchObject({
      status: 409,
    });
  });

  test('an activated draft is a name-only debt', async () => {
    const id = await createDraftDebt(lender, borrower);

    await lender.runCommand('debt.activate', { id });

    expect(getDebt(id)).toMatchObject({ status: 'active', borrowerId: null, counterpartyEmail: null });
  });

  test('a sent debt cannot be activated without signatures', async () => {
    const id = await createSentDebt(lender, borrower);

    expect((await lender.tryCommand('debt.activate', { id })).status).toBe(409);
  });
});

describe('signing', () => {
  test('the hash is the SHA-256 of the canonical terms', () => {
    const debt = { id: 'd', lenderId: 'l', borrowerId: 'b', amount: 500, currency: 'USD', dueAt: '2027-02-01' };
    const expectedText = '["tallykin-debt-v1","d","l","b",500,"USD","2027-02-01"]';

    expect(serializeTerms(debt)).toBe(expectedText);
    expect(hashTerms(debt)).toBe(createHash('sha256').update(expectedText).digest('hex'));
  });

  test('one party signing twice does not activate the debt', async () => {
    const id = await createSentDebt(lender, borrower);

    await signDebt(lender, id);
    await signDebt(lender, id);

    expect(getDebt(id).status).toBe('awaiting_signature');
  });

  test('both signatures activate the debt', async () => {
    expect(getDebt(await createSignedDebt(lender, borrower)).status).toBe('active');
  });

  test('a signature of terms that have since changed is refused', async () => {
    const id = await createSentDebt(lender, borrower);
    const staleHash = hashTerms(getDebt(id));
    await tryEditTerms(lender, id, { amount: 90_000 });

    expect(await borrower.tryCommand('debt.sign', { id, hash: staleHash })).toMatchObject({
      status: 409,
      message: 'The terms of this debt have changed. Read the new terms, then sign again.',
    });
  });
});

describe('editing', () => {
  test.each([{ amount: 60_000 }, { currency: 'EUR' }, { dueAt: '2027-03-01' }])(
    'the edit %j clears both signatures',
    async (terms) => {
      const id = await createSignedDebt(lender, borrower);

      await tryEditTerms(lender, id, terms);

      expect(listSignatures(id)).toEqual([]);
      expect(getDebt(id).status).toBe('awaiting_signature');
    }
  );

  test('the other party is notified of an edit', async () => {
    await tryEditTerms(borrower, await createSentDebt(lender, borrower), { amount: 100 });

    expect(listNotificationTypes(lender)).toEqual(['debtChanged']);
  });

  test('saving unchanged terms keeps the signatures', async () => {
    const id = await createSignedDebt(lender, borrower);

    await lender.runCommand('debt.update', { id, terms: DEFAULT_TERMS });

    expect(listSignatures(id)).toHaveLength(2);
  });

  test('an edited draft stays a draft', async () => {
    const id = await createDraftDebt(lender, borrower);

    await tryEditTerms(lender, id, { amount: 100 });

    expect(getDebt(id)).toMatchObject({ status: 'draft', amount: 100 });
  });

  test('concurrent edits of the terms merge as one field', async () => {
    const id = await createSentDebt(lender, borrower);
    const base = { terms: 0 };

    await tryEditTerms(lender, id, { amount: 60_000 }, { base, stamps: { terms: 2_000 } });
    await tryEditTerms(borrower, id, { dueAt: '2027-03-01' }, { base, stamps: { terms: 1_000 } });

    expect(getDebt(id)).toMatchObject({ amount: 60_000, dueAt: null });
  });

  test('the status is not an editable field', async () => {
    const id = await createSentDebt(lender, borrower);

    expect((await lender.tryCommand('debt.update', { id, terms: DEFAULT_TERMS, status: 'active' })).status).toBe(400);
  });

  test('a counterparty with a login cannot be renamed', async () => {
    const id = await createSentDebt(lender, borrower);

    expect((await lender.tryCommand('debt.rename', { id, counterpartyName: 'Benji' })).status).toBe(403);
  });
});

describe('deleting', () => {
  test('a debt with one signature is deleted for both parties', async () => {
    const id = await createSentDebt(lender, borrower);
    await signDebt(lender, id);

    await borrower.runCommand('debt.delete', { id });

    expect((await lender.pullView()).get('debt', id)).toBeUndefined();
    expect(listSignatures(id)).toEqual([]);
  });

  test('neither party can delete a debt that both signed', async () => {
    const id = await createSignedDebt(lender, borrower);

    expect((await lender.tryCommand('debt.delete', { id })).status).toBe(409);
    expect((await borrower.tryCommand('debt.delete', { id })).status).toBe(409);
  });

  test('clearing the signatures with an edit does not make the debt deletable', async () => {
    const id = await createSignedDebt(lender, borrower);
    await tryEditTerms(borrower, id, { amount: 1 });

    expect((await borrower.tryCommand('debt.delete', { id })).status).toBe(409);
  });
});

describe('reminding', () => {
  test('a reminder notifies the other party', async () => {
    await lender.runCommand('debt.remind', { id: await createSignedDebt(lender, borrower) });

    expect(listNotificationTypes(borrower)).toContain('debtReminder');
  });

  test.each([
    [0, 409],
    [DAY_MS, 200],
  ])('a second reminder after %i ms has status %i', async (elapsedMs, expectedStatus) => {
    const id = await createSignedDebt(lender, borrower);
    await lender.runCommand('debt.remind', { id });
    server.clockOffsetMs = elapsedMs;

    expect((await lender.tryCommand('debt.remind', { id })).status).toBe(expectedStatus);
  });
});

describe('a user who is not a party', () => {
  test('receives no record of the debt', async () => {
    await createSignedDebt(lender, borrower);

    const view = await outsider.pullView();

    expect([...view.listAll('debt'), ...view.listAll('debtSignature')]).toEqual([]);
  });

  test('cannot sign', async () => {
    const id = await createSentDebt(lender, borrower);

    expect((await outsider.tryCommand('debt.sign', { id, hash: hashTerms(getDebt(id)) })).status).toBe(403);
  });

  test.each(['debt.activate', 'debt.remind', 'debt.resolve', 'debt.delete'])('cannot run %s', async (type) => {
    const id = await createSentDebt(lender, borrower);

    expect((await outsider.tryCommand(type, { id })).status).toBe(403);
  });
});
