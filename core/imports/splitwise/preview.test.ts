import { buildSplitwiseCsv, buildStatementCsv, SPLITWISE_CSV } from '@/test/support/imports';
import { parseCsv } from '../parseCsv';
import { suggestGroupName } from './group';
import { previewSplitwise } from './preview';
import { compareWithFileTotals } from './verification';

const FERRY = '2026-05-01,Ferry,General,90.00,EUR,60.00,-30.00,-30.00';

const previewCsv = (csv) => previewSplitwise(parseCsv(csv));

describe('previewSplitwise', () => {
  it('reads people, expenses and payments', () => {
    expect(previewCsv(SPLITWISE_CSV)).toMatchObject({
      people: ['Ana', 'Ben', 'Cleo'],
      rows: [
        { line: 3, kind: 'expense', description: 'Ferry, return', amount: 9000, nets: [6000, -3000, -3000] },
        { kind: 'expense', category: 'Groceries', date: '2026-05-02' },
        { kind: 'payment', nets: [-2500, 2500, 0] },
      ],
    });
  });

  it.each([
    ['no change', SPLITWISE_CSV],
    ['a note above the header', `Note: does not include group simplification\n\n${SPLITWISE_CSV}`],
    ['blank rows saved as commas', SPLITWISE_CSV.replaceAll('\n\n', '\n,,,,,,,\n')],
    ['semicolons and decimal commas', SPLITWISE_CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['lower-case currencies', SPLITWISE_CSV.replaceAll('EUR', 'eur')],
    ['local dates', SPLITWISE_CSV.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3.$2.$1')],
    ['German headings', SPLITWISE_CSV.replace(/^.*Currency/, 'Datum,Beschreibung,Kategorie,Kosten,Währung')],
  ])('gives the closing balances of a file with %s', (_, csv) => {
    const balances = { EUR: { Ana: 3500, Ben: 500, Cleo: -4000 } };
    expect(previewCsv(csv)).toMatchObject({ balances, fileTotals: balances, skipped: [] });
  });

  it.each(['PAYMENT', 'Zahlung', 'Pago'])('reads the category %s as a payment', (category) => {
    expect(previewCsv(buildSplitwiseCsv(`2026-05-01,x,${category},5,EUR,5,-5,0`)).rows[0].kind).toBe('payment');
  });

  it('keeps currencies apart', () => {
    const { balances } = previewCsv(buildSplitwiseCsv(FERRY, '2026-05-02,Taxi,Taxi,10.00,USD,-5.00,5.00,0.00'));
    expect(balances).toEqual({ EUR: { Ana: 6000, Ben: -3000, Cleo: -3000 }, USD: { Ana: -500, Ben: 500, Cleo: 0 } });
  });

  it('sums yen with decimals before rounding the balances', () => {
    const line = '2026-05-01,Ramen,General,1000.00,JPY,666.67,-333.33,-333.34';
    expect(previewCsv(buildSplitwiseCsv(line, line, line)).balances.JPY).toEqual({
      Ana: 2000,
      Ben: -1000,
      Cleo: -1000,
    });
  });

  it('numbers people who have the same name', () => {
    expect(previewCsv(SPLITWISE_CSV.replace('Cleo', 'Ben')).people).toEqual(['Ana', 'Ben', 'Ben (2)']);
  });

  it.each([
    ['2026-05-02,x,General,9.00,EUR,6.00,-3.00,-3.01', 'do not add up to zero'],
    ['2026-05-02,x,General,9.00,EUR,0.00,0.00,0.00', 'does not show who paid'],
    ['2026-05-02,x,General,9.00,BTC,6.00,-3.00,-3.00', 'does not support the currency BTC'],
    ['2026-05-02,x,General,,EUR,6.00,-3.00,-3.00', 'It has no cost'],
    ['2026-05-02,x,General,9.00,EUR,six,-3.00,-3.00', '“six” is not an amount'],
    ['soon,x,General,9.00,EUR,6.00,-3.00,-3.00', '“soon” is not a date'],
  ])('skips %s with its reason', (line, reason) => {
    const { skipped } = previewCsv(buildSplitwiseCsv(FERRY, line));
    expect(skipped).toMatchObject([{ line: 3, reason: expect.stringContaining(reason) }]);
  });

  it.each([
    ['a bank statement', buildStatementCsv('2026-01-15,Bakery,-1.00'), 'This is not a Splitwise export'],
    ['a file with only headings', buildSplitwiseCsv(), 'headings but no expenses'],
    ['amounts with an open separator', buildSplitwiseCsv('2026-05-01,x,General,5.000,EUR,5.000,-5.000,0'), '“5.000”'],
    ['dates in an open order', buildSplitwiseCsv('01/02/2026,x,General,5,EUR,5,-5,0'), 'comes first in 01/02/2026'],
  ])('refuses %s', (_, csv, message) => {
    expect(() => previewCsv(csv)).toThrow(message);
  });
});

describe('compareWithFileTotals', () => {
  it.each([
    ['equal', SPLITWISE_CSV],
    ['different', SPLITWISE_CSV.replace(/.*Café.*\n/, '')],
    ['absent', buildSplitwiseCsv(FERRY)],
  ])('reports totals that are %s', (expected, csv) => {
    expect(compareWithFileTotals(previewCsv(csv))).toBe(expected);
  });
});

describe('suggestGroupName', () => {
  it.each(['lake-trip_2026-06-30_export.csv', 'lake-trip_2026-06-30_export (1).csv', 'Lake trip.csv'])(
    'takes the name from %s',
    (fileName) => expect(suggestGroupName(fileName)).toBe('Lake trip')
  );
});
