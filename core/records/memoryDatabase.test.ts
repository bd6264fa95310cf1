import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { MemoryDatabase } from './memoryDatabase';
import { defineSortedList, defineTotals } from './projections';

const totals = defineTotals('transaction', 'accountId', ({ amount }, addToTotal) => addToTotal('sum', amount));
const sortedByAmount = defineSortedList('transaction', 'accountId', (a, b) => a.amount - b.amount);

const writeArbitrary = fc.record({
  id: fc.constantFrom('1', '2', '3', '4', '5'),
  fields: fc.option(
    fc.record({ accountId: fc.constantFrom('bank', 'cash', null), amount: fc.integer({ min: 1, max: 3 }) })
  ),
  isFollowedByRead: fc.boolean(),
});

test('indexes and projections equal a full scan after any sequence of writes', () => {
  fc.assert(
    fc.property(fc.array(writeArbitrary, { minLength: 20, maxLength: 40 }), (writes) => {
      const database = new MemoryDatabase();
      const { view } = database;
      for (const { id, fields, isFollowedByRead } of writes) {
        database.applyChanges([{ type: 'transaction', id, record: fields && { id, ...fields } }]);
        if (!isFollowedByRead) continue;
        const expected = view.listAll('transaction').filter(({ accountId }) => accountId === 'bank');
        expect(sortBy(view.list('transaction', 'accountId', 'bank'), 'id')).toEqual(sortBy(expected, 'id'));
        expect(view.project(sortedByAmount, 'bank')).toEqual(sortBy(expected, 'amount', 'id'));
        expect(view.project(totals, 'bank').get('sum') ?? 0).toBe(sumBy(expected, 'amount'));
      }
    })
  );
});

test('a write visits only the written record, whatever the size of the history', () => {
  const contribute = jest.fn();
  const projection = defineTotals('transaction', 'accountId', contribute);
  const toChange = (id) => ({ type: 'transaction', id, record: { id, accountId: 'bank' } });
  const database = new MemoryDatabase();
  database.applyChanges(Array.from({ length: 1000 }, (_, index) => toChange(String(index))));
  database.view.project(projection, 'bank');
  contribute.mockClear();

  database.applyChanges([toChange('new')]);
  database.view.project(projection, 'bank');

  expect(contribute).toHaveBeenCalledTimes(1);
});
