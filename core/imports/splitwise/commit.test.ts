import fc from 'fast-check';
import { getBalances } from '@/core/balances/balances';
import { toDecimalString } from '@/core/money';
import { getRecordDefinition } from '@/core/records/registry';
import { sortMembers } from '@/core/teams/access';
import { recordAttachment } from '@/test/support/attachments';
import { addExpense, addPayment } from '@/test/support/groups';
import { buildSplitwiseCommit, buildSplitwiseCsv, createImportCalls, SPLITWISE_CSV } from '@/test/support/imports';
import { MemoryServer } from '@/test/support/memoryServer';
import { parseCsv } from '../parseCsv';
import { previewSplitwise } from './preview';
import { verifyImportedBalances } from './verification';

const EURO_GROUP = { name: 'Lake trip', kind: 'friends', currency: 'EUR' };

let server, ana, calls;

const buildCommit = (csv, fields?) => buildSplitwiseCommit(previewSplitwise(parseCsv(csv)), fields);

/** Returns the group in the shape that the group builders take, with its `importId`. */
async function importGroup(csv = SPLITWISE_CSV, fields?) {
  const { id: importId, groupId } = await calls.commitSplitwise(buildCommit(csv, fields));
  const members = sortMembers(server.view.list('membership', 'teamId', groupId));
  const memberIds = Object.fromEntries(members.map(({ id, name }) => [name, id]));
  return { id: groupId, currency: server.view.get('team', groupId).currency, memberIds, importId };
}

function listBalances({ id, memberIds }) {
  const balances = getBalances(server.view, id);
  return Object.values(memberIds).map((memberId) => balances.get(memberId) ?? 0);
}

const listAll = (type) => server.view.listAll(type);
const listAmounts = (entries) => entries.map(({ amount }) => amount);

beforeEach(async () => {
  server = new MemoryServer();
  ana = await server.signUp('Ana');
  calls = createImportCalls(server, ana.id);
});

describe('committing a Splitwise export', () => {
  it('gives the balances of the file', async () => {
    expect(listBalances(await importGroup())).toEqual([3500, 500, -4000]);
  });

  it('makes the chosen person the owner and the others name-only members', async () => {
    const group = await importGroup(SPLITWISE_CSV.replace('Ana,Ben,Cleo', 'Dan,Ben,Ana S.'), { ownIndex: 2 });
    expect(listAll('membership')).toMatchObject([
      { name: 'Ana', role: 'owner', userId: ana.id },
      { name: 'Dan', userId: null },
      { name: 'Ben', userId: null },
    ]);
    expect(listBalances(group)).toEqual([-4000, 3500, 500]);
  });

  it('makes a removed person a former member', async () => {
    await importGroup(SPLITWISE_CSV.replace('Cleo', 'Cleo (removed)'));
    expect(listAll('membership')[2]).toMatchObject({ name: 'Cleo', status: 'removed' });
  });

  it('reuses a category of the same name and creates the others', async () => {
    await importGroup();
    const categories = listAll('expense').map(({ categoryId }) => server.view.get('category', categoryId));
    expect(categories).toMatchObject([{ name: 'Bus/train' }, { name: 'Groceries', position: 0 }]);
  });

  it.each([
    ['one payer', '40.00,EUR,25.00,-10.00,-15.00', [4000], [1500, 1000, 1500]],
    ['a payer with no share', '30.00,EUR,30.00,-30.00,0.00', [3000], [3000]],
    ['two payers', '30.00,EUR,5.00,5.00,-10.00', [1500, 1500], [1000, 1000, 1000]],
    ['a refund', '-30.00,EUR,-20.00,10.00,10.00', [-3000], [-1000, -1000, -1000]],
    ['a cost below its nets', '0.00,EUR,10.00,-10.00,0.00', [1000], [1000]],
  ])('derives payers and shares for %s', async (_, cells, paidAmounts, shares) => {
    await importGroup(buildSplitwiseCsv(`2026-05-01,x,General,${cells}`));
    const [expense] = listAll('expense');
    expect([listAmounts(expense.paidAmounts), listAmounts(expense.shares)]).toEqual([paidAmounts, shares]);
  });

  it('saves a payment to two people as two confirmed payments', async () => {
    const { memberIds } = await importGroup(buildSplitwiseCsv('2026-05-01,x,Payment,15.00,EUR,15.00,-10.00,-5.00'));
    expect(listAll('settlement')).toMatchObject([
      { fromId: memberIds.Ana, toId: memberIds.Ben, amount: 1000, status: 'confirmed' },
      { fromId: memberIds.Ana, toId: memberIds.Cleo, amount: 500, status: 'confirmed' },
    ]);
  });

  it.each([
    ['Ben S. paid Ana K.', ''],
    ['For the ferry', 'For the ferry'],
  ])('gives a payment described as %j the note %j', async (description, note) => {
    await importGroup(buildSplitwiseCsv(`2026-05-01,${description},Payment,5.00,EUR,-5.00,5.00,0.00`));
    expect(listAll('settlement')).toMatchObject([{ note }]);
  });

  it('writes one activity entry and no notification', async () => {
    const group = await importGroup();
    expect(server.view.list('activity', 'teamId', group.id)).toHaveLength(1);
    expect(listAll('notification')).toEqual([]);
  });

  it('creates one group for a repeated request', async () => {
    const request = buildCommit(SPLITWISE_CSV);
    await calls.commitSplitwise(request);
    await calls.commitSplitwise(request);
    expect(listAll('team')).toHaveLength(1);
  });

  it('refuses the same content a second time', async () => {
    await importGroup();
    await expect(importGroup(SPLITWISE_CSV.toUpperCase())).rejects.toThrow('already imported');
  });

  it('imports the same content again once that is confirmed', async () => {
    await importGroup();
    await importGroup(SPLITWISE_CSV, { allowsDuplicate: true });
    expect(listAll('team')).toHaveLength(2);
  });

  it.each([
    ['a person who is not in the file', { ownIndex: 3 }],
    ['too few people for its rows', { people: ['Ana', 'Ben'] }],
    ['balances that do not cancel out', { balances: { EUR: { Ana: 1 } } }],
    ['no balances', { balances: {} }],
  ])('refuses a request with %s', async (_, fields) => {
    await expect(importGroup(SPLITWISE_CSV, fields)).rejects.toMatchObject({ status: 400 });
  });
});

describe('other currencies', () => {
  const SETTLED_IN_DOLLARS = buildSplitwiseCsv(
    '2026-05-01,Taxi,Taxi,10.00,USD,6.67,-3.33,-3.34',
    '2026-05-02,Ben paid Ana,Payment,3.33,USD,-3.33,3.33,0.00',
    '2026-05-03,Cleo paid Ana,Payment,3.34,USD,-3.34,0.00,3.34'
  );
  const CONVERSION = { group: EURO_GROUP, rates: { USD: '0.9155' } };

  it('keeps a settled currency at zero', async () => {
    expect(listBalances(await importGroup(SETTLED_IN_DOLLARS, CONVERSION))).toEqual([0, 0, 0]);
  });

  it('keeps the original amount and adds one visible rounding entry', async () => {
    await importGroup(SETTLED_IN_DOLLARS, CONVERSION);
    expect(listAll('expense')).toMatchObject([
      { amount: 1000, currency: 'USD', rate: '0.9155', groupAmount: 916 },
      { amount: 1, currency: 'EUR', note: 'Rounding of imported USD amounts', date: '2026-05-03' },
    ]);
  });

  it('keeps the original amount of a payment in its note', async () => {
    await importGroup(SETTLED_IN_DOLLARS, CONVERSION);
    expect(listAll('settlement')[0]).toMatchObject({ amount: 305, note: 'USD 3.33' });
  });

  it('saves nothing if a rate is missing', async () => {
    await expect(importGroup(SETTLED_IN_DOLLARS, { group: EURO_GROUP })).rejects.toThrow('rate from USD to EUR');
    expect(listAll('team')).toEqual([]);
  });

  describe('for any history', () => {
    const netArbitrary = fc.integer({ min: -50_000, max: 50_000 });
    const lineArbitrary = fc
      .tuple(
        fc.constantFrom('General', 'Payment'),
        fc.constantFrom('EUR', 'USD', 'JPY'),
        netArbitrary,
        netArbitrary.filter((net) => net !== 0),
        netArbitrary
      )
      .map(([category, currency, cost, first, second]) => {
        const nets = [first, second, 0 - first - second].map((net) => toDecimalString(net, 'EUR'));
        return `2026-05-01,x,${category},${toDecimalString(cost, 'EUR')},${currency},${nets}`;
      });
    const historyArbitrary = fc.record({
      csv: fc.array(lineArbitrary, { minLength: 1 }).map((lines) => buildSplitwiseCsv(...lines)),
      choices: fc.nat(2).map((ownIndex) => ({
        group: EURO_GROUP,
        rates: { USD: '0.9155', JPY: '0.0031' },
        ownIndex,
        allowsDuplicate: true,
      })),
    });

    it('the balances equal the converted closing balances', () =>
      fc.assert(
        fc.asyncProperty(historyArbitrary, async ({ csv, choices }) => {
          const { id } = await importGroup(csv, choices);
          const { people } = verifyImportedBalances(
            previewSplitwise(parseCsv(csv)),
            choices,
            id,
            getBalances(server.view, id)
          );
          expect(people.map(({ balance }) => balance)).toEqual(people.map(({ fileTotal }) => fileTotal));
        })
      ));

    it.each(['expense', 'settlement'])('every %s passes its record schema', async (type) => {
      for (const { csv, choices } of fc.sample(historyArbitrary, 50)) await importGroup(csv, choices);
      expect(listAll(type).filter((record) => !getRecordDefinition(type).schema.safeParse(record).success)).toEqual([]);
    });
  });
});

describe('undoing a Splitwise import', () => {
  let group;

  beforeEach(async () => {
    group = await importGroup();
  });

  it('removes an untouched group from the user’s devices', async () => {
    await ana.pullView();
    await calls.undoImport(group.importId);
    const view = await ana.pullView();
    const types = ['membership', 'category', 'expense', 'settlement', 'activity'];
    expect([...view.listAll('team'), ...types.flatMap((type) => view.list(type, 'teamId', group.id))]).toEqual([]);
  });

  it('lets the file be imported again', async () => {
    await calls.undoImport(group.importId);
    expect(listBalances(await importGroup())).toEqual([3500, 500, -4000]);
  });

  it('keeps the group and an expense that was added since', async () => {
    const id = await addExpense(ana, group, { amount: 300 });
    await calls.undoImport(group.importId);
    expect((await ana.pullView()).listAll('expense')).toMatchObject([{ id }]);
  });

  it('keeps and counts an expense that was edited', async () => {
    const [{ id }] = listAll('expense');
    await ana.runCommand('expense.update', { id, note: 'Night ferry' });
    expect(await calls.undoImport(group.importId)).toEqual({ keptCount: 1 });
    expect(listAll('expense')).toMatchObject([{ id, importId: null }]);
  });

  it('keeps an expense that has a receipt', async () => {
    const [{ id }] = listAll('expense');
    await recordAttachment(server, ana.id, { parentType: 'expense', parentId: id });
    expect(await calls.undoImport(group.importId)).toEqual({ keptCount: 1 });
  });

  it('deletes the receipt of an expense that was already deleted', async () => {
    const [{ id }] = listAll('expense');
    await recordAttachment(server, ana.id, { parentType: 'expense', parentId: id });
    await ana.runCommand('expense.delete', { id });
    await calls.undoImport(group.importId);
    expect(listAll('attachment')).toEqual([]);
  });

  it('keeps a payment that named an imported expense, without that reference', async () => {
    await addPayment(ana, group, { from: 'Cleo', to: 'Ana', amount: 3000, expenseId: listAll('expense')[0].id });
    await calls.undoImport(group.importId);
    expect(listAll('settlement')).toMatchObject([{ amount: 3000, expenseId: null }]);
  });

  it('tells a member who has joined since', async () => {
    const ben = await server.signUp('Ben');
    await ben.joinTeam(group.memberIds.Ben, ana);
    await calls.undoImport(group.importId);
    expect((await ben.pullView()).listAll('notification')).toMatchObject([
      { type: 'importUndone', targetId: group.id },
    ]);
  });

  it('refuses an importer who no longer manages the group', async () => {
    const ben = await server.signUp('Ben');
    await ben.joinTeam(group.memberIds.Ben, ana);
    await ana.runCommand('team.transferOwnership', { id: group.id, memberId: group.memberIds.Ben });
    await ben.runCommand('membership.setRole', { id: group.memberIds.Ana, role: 'member' });
    await expect(calls.undoImport(group.importId)).rejects.toMatchObject({ status: 403 });
  });
});
