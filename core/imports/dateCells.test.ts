import { isDateCell, listPossibleDateOrders, readDateCell } from './dateCells';

describe('readDateCell', () => {
  it.each([
    '2026-03-07',
    '2026/3/7',
    '2026.03.07.',
    '20260307',
    '07/03/2026',
    '7.3.26',
    '07-03-2026',
    '07032026',
    '07 Mar 2026',
    '07-MAR-26',
    '07MAR2026',
    '7. März 2026',
    '7 de marzo de 2026',
    'March 7th, 2026',
    'Sat, 07 Mar 2026',
    '2026年3月7日',
    '2026-03-07T23:59:00-08:00',
    '2026-03-07T00:00:00.000Z',
    '07/03/2026 6:50 PM',
  ])('reads %s', (cell) => {
    expect(readDateCell(cell, 'dayFirst')).toEqual({ date: '2026-03-07' });
  });

  it('reads the month first when told to', () => {
    expect(readDateCell('07/03/2026', 'monthFirst')).toEqual({ date: '2026-07-03' });
  });
});

describe('isDateCell', () => {
  it.each(['2026-02-30', '31/31/2026', '12.50', '1.234,56', '-1.10.20', '45123', 'May', ''])('rejects %j', (cell) => {
    expect(isDateCell(cell)).toBe(false);
  });
});

describe('listPossibleDateOrders', () => {
  it.each([
    ['a day above 12 comes first', ['01/02/2026', '13/02/2026'], ['dayFirst']],
    ['a day above 12 comes second', ['01/02/2026', '01/13/2026'], ['monthFirst']],
    ['no day is above 12', ['01/02/2026', '03/02/2026'], ['dayFirst', 'monthFirst']],
    ['the dates contradict each other', ['13/02/2026', '02/13/2026'], ['dayFirst', 'monthFirst']],
    ['two-digit years come last', ['25.08.23', '26.08.23'], ['dayFirst']],
    ['two-digit years may come first', ['24/01/15', '24/01/16'], ['dayFirst', 'yearFirst']],
  ])('handles a file where %s', (_, cells, expected) => {
    expect(listPossibleDateOrders(cells)).toEqual(expected);
  });

  it('returns one order if every order gives the same dates', () => {
    expect(listPossibleDateOrders(['01/01/2026', '2026-02-03'])).toHaveLength(1);
  });
});
