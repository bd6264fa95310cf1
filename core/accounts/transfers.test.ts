import fc from 'fast-check';
import sum from 'lodash/sum';
import { addTransfer, buildTransferInput, createAccount, listBalances } from '@/test/support/accounts';
import { MemoryServer } from '@/test/support/memoryServer';
import { getIncomingLegId } from './transferCommands';

let server, view, ana, bankId, cashId;
beforeEach(async () => {
  server = new MemoryServer();
  view = server.view;
  ana = await server.signUp('Ana');
  bankId = await createAccount(ana, { openingBalance: 50_000 });
  cashId = await createAccount(ana, { type: 'cash' });
});

test('a transfer of 200 from a bank of 500 leaves 300 and 200', async () => {
  await addTransfer(ana, bankId, cashId, { amount: 20_000 });
  expect(listBalances(view, bankId, cashId)).toEqual([30_000, 20_000]);
});

describe.each([
  ['outgoing', (id) => id],
  ['incoming', getIncomingLegId],
])('UAH 25,502.40 sent as USD 1,000.00, through its %s leg', (_description, getLegId) => {
  let hryvniaId, id;
  beforeEach(async () => {
    hryvniaId = await createAccount(ana, { currency: 'UAH' });
    id = getLegId(await addTransfer(ana, hryvniaId, cashId, { amount: 2_550_240, receivedAmount: 100_000 }));
  });

  test('deleting restores both balances', async () => {
    await ana.runCommand('transaction.delete', { id });
    expect(listBalances(view, hryvniaId, cashId)).toEqual([0, 0]);
  });

  test('restoring gives each account its own amount', async () => {
    await ana.runCommand('transaction.delete', { id });
    await ana.runCommand('transaction.restore', { id });
    expect(listBalances(view, hryvniaId, cashId)).toEqual([-2_550_240, 100_000]);
  });

  test('new accounts and amounts change both legs', async () => {
    await ana.runCommand('transfer.update', { id, legs: { fromAccountId: cashId, toAccountId: bankId, amount: 700 } });
    expect(listBalances(view, hryvniaId, cashId, bankId)).toEqual([0, -700, 50_700]);
  });

  test('a new date changes both legs', async () => {
    await ana.runCommand('transfer.update', { id, date: '2026-08-01' });
    expect(view.listAll('transaction').map(({ date }) => date)).toEqual(['2026-08-01', '2026-08-01']);
  });

  test('editing the leg alone is refused', async () => {
    expect((await ana.tryCommand('transaction.update', { id, amount: 1 })).status).toBe(422);
  });
});

describe('transfer.create refuses', () => {
  test('two currencies without the received amount', async () => {
    const input = buildTransferInput(bankId, await createAccount(ana, { currency: 'EUR' }));
    expect((await ana.tryCommand('transfer.create', input)).message).toBe('Enter the amount received in EUR');
  });

  test('two amounts in one currency', async () => {
    const input = buildTransferInput(bankId, cashId, { amount: 100, receivedAmount: 101 });
    expect((await ana.tryCommand('transfer.create', input)).status).toBe(422);
  });

  test('one account on both sides', async () => {
    expect((await ana.tryCommand('transfer.create', buildTransferInput(bankId, bankId))).status).toBe(422);
  });

  test("another user's account", async () => {
    const input = buildTransferInput(bankId, await createAccount(await server.signUp('Ben')));
    expect((await ana.tryCommand('transfer.create', input)).status).toBe(403);
  });
});

test.each(['first', 'last'])(
  'of two offline edits through different legs, the later wins whole if it arrives %s',
  async (arrival) => {
    const savingsId = await createAccount(ana);
    const id = await addTransfer(ana, bankId, cashId, { amount: 1000 });
    const earlierEdit = {
      id,
      legs: { fromAccountId: bankId, toAccountId: cashId, amount: 2000 },
      stamp: Date.now() - 2000,
    };
    const laterEdit = {
      id: getIncomingLegId(id),
      legs: { fromAccountId: bankId, toAccountId: savingsId, amount: 1000 },
      stamp: Date.now() - 1000,
    };

    for (const { stamp, ...input } of arrival === 'first' ? [laterEdit, earlierEdit] : [earlierEdit, laterEdit]) {
      await ana.runCommand('transfer.update', input, { stamps: { legs: stamp }, base: { legs: 0 } });
    }

    expect(listBalances(view, bankId, cashId, savingsId)).toEqual([49_000, 0, 1000]);
  }
);

test('no sequence of edits, deletions and restorations of a transfer changes the total', async () => {
  const stepArbitrary = fc.record({
    type: fc.constantFrom('transfer.update', 'transaction.delete', 'transaction.restore'),
    usesIncomingLeg: fc.boolean(),
    amount: fc.integer({ min: 1, max: 10 ** 9 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 8 }), async (steps) => {
      const outgoingId = await addTransfer(ana, bankId, cashId);
      for (const { type, usesIncomingLeg, amount } of steps) {
        const id = usesIncomingLeg ? getIncomingLegId(outgoingId) : outgoingId;
        const legs = { fromAccountId: cashId, toAccountId: bankId, amount };
        await ana.tryCommand(type, type === 'transfer.update' ? { id, legs } : { id });
        expect(sum(listBalances(view, bankId, cashId))).toBe(50_000);
      }
    }),
    { numRuns: 50 }
  );
});
