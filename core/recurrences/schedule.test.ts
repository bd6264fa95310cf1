import fc from 'fast-check';
import { addToDate } from '@/core/dates';
import { changeSchedule, getFirstDateFrom, listDueDates } from './schedule';

const UNIT_BY_FREQUENCY = { weekly: 'week', monthly: 'month', yearly: 'year' };

function listDates(frequency, anchorDate, lastDate) {
  return listDueDates({ frequency, anchorDate, nextDate: anchorDate }, lastDate);
}

test('monthly from 31 July falls on the last day of each shorter month', () => {
  expect(listDates('monthly', '2026-07-31', '2027-03-31')).toEqual([
    '2026-07-31',
    '2026-08-31',
    '2026-09-30',
    '2026-10-31',
    '2026-11-30',
    '2026-12-31',
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
  ]);
});

test('monthly from 31 July falls on 29 February in a leap year', () => {
  expect(getFirstDateFrom({ frequency: 'monthly', anchorDate: '2027-07-31' }, '2028-02-01')).toBe('2028-02-29');
});

test('yearly from 29 February returns to the 29th in the next leap year', () => {
  expect(listDates('yearly', '2024-02-29', '2028-12-31').slice(-2)).toEqual(['2027-02-28', '2028-02-29']);
});

test('weekly continues across the end of a year', () => {
  expect(listDates('weekly', '2026-12-24', '2027-01-10')).toEqual(['2026-12-24', '2026-12-31', '2027-01-07']);
});

test('property: the nth date is n periods after the anchor', () => {
  const frequencies = fc.constantFrom('weekly', 'monthly', 'yearly');
  fc.assert(
    fc.property(frequencies, fc.nat(3_000), fc.nat(60), (frequency, dayOffset, periodCount) => {
      const anchorDate = addToDate('2020-01-01', dayOffset, 'day');
      const expectedDates = Array.from({ length: periodCount + 1 }, (_, index) =>
        addToDate(anchorDate, index, UNIT_BY_FREQUENCY[frequency])
      );
      expect(listDates(frequency, anchorDate, expectedDates.at(-1))).toEqual(expectedDates);
    })
  );
});

describe('changeSchedule', () => {
  const recurrence = { frequency: 'monthly', anchorDate: '2026-07-31', lastPostedDate: '2026-07-31' };

  test('counts from the new date if it is another day of the month', () => {
    const { anchorDate } = changeSchedule(recurrence, { frequency: 'monthly', nextDate: '2026-08-15' });
    expect(anchorDate).toBe('2026-08-15');
  });

  test('keeps the 31st when skipping to the end of a shorter month', () => {
    const schedule = changeSchedule(recurrence, { frequency: 'monthly', nextDate: '2026-09-30' });
    expect(listDueDates(schedule, '2026-10-31')).toEqual(['2026-09-30', '2026-10-31']);
  });

  test('moves a date that is already posted to the first later one', () => {
    expect(changeSchedule(recurrence, { frequency: 'weekly', nextDate: '2026-07-31' }).nextDate).toBe('2026-08-07');
  });
});
