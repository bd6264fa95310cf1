import fc from 'fast-check';
import { LIMITS } from '@/core/limits';
import { buildLargeStatementCsv, buildStatementCsv, SPLITWISE_CSV } from '@/test/support/imports';
import { parseCsv } from '../parseCsv';
import { previewStatement } from './preview';

const previewCsv = (csv, mapping?, currency = 'EUR') => previewStatement(parseCsv(csv), currency, mapping);
const listAmounts = ({ rows }) => rows.map(({ amount }) => amount);
const listQuestionFields = ({ questions }) => questions.map(({ field }) => field);

describe('statement layouts', () => {
  const LAYOUTS = {
    'a signed amount': 'Date,Description,Amount\n2026-01-15,Bakery,-12.50\n2026-01-16,Salary,"1,200.00"',
    'upper-case headings': 'DATE,DESCRIPTION,AMOUNT\n15 JAN 2026,Bakery,-12.50\n16 JAN 2026,Salary,1200',
    'debit and credit columns':
      'Date,Details,Debit,Credit,Balance\n15/01/2026,Bakery,12.5,,1\n16/01/2026,Salary,,1200,2',
    'credits before debits': 'Date,Details,Paid in,Paid out\n15/01/2026,Bakery,0.00,12.50\n16/01/2026,Salary,1200,-',
    'negative debits': 'Date,Details,Debit,Credit\n01/15/2026,Bakery,-12.50,\n01/16/2026,Salary,,1200.00',
    'negative credits': 'Date,Details,Debit,Credit\n01/15/2026,Bakery,12.50,\n01/16/2026,Salary,,-1200.00',
    'a direction column': 'Datum;Naam;Af Bij;Bedrag (EUR)\n20260115;Bakery;Af;12,50\n20260116;Salary;Bij;1.200,00',
    'a CR suffix on credits': 'Date,Details,Amount\n15 Jan 2026,Bakery,12.50\n16 Jan 2026,Salary,1200.00 CR',
    'a CR flag column': 'Date,Details,Amount,\n15 Jan 2026,Bakery,12.50,\n16 Jan 2026,Salary,1200.00,CR',
    'parentheses and symbols': 'Date,Payee,Amount\n1/15/26,Bakery,(€12.50)\n1/16/26,Salary,"€1,200.00"',
    'apostrophe grouping': "Date;Libellé;Débit;Crédit\n15.01.26;Bakery;12.50;\n16.01.26;Salary;;1'200.00",
    'title rows':
      'Konto:;DE01\nSaldo:;1,00 EUR\n\nBuchungstag;Beschreibung;Betrag\n15.01.2026;Bakery;-12,50\n\n16.01.2026;Salary;1200,00',
    'a posting date first':
      'Posted Date,Transaction Date,Card No.,Payee,Amount\n2026-01-18,2026-01-15,4411,Bakery,-12.50\n2026-01-19,2026-01-16,4411,Salary,1200',
    'an original amount':
      'Date,Payee,Original amount,Currency,Amount\n2026-01-15,Bakery,-14.00,USD,-12.50\n2026-01-16,Salary,1200,EUR,1200',
    'a separate fee': 'Date,Description,Amount,Fee\n2026-01-15,Bakery,-12.00,0.50\n2026-01-16,Salary,1200,0',
    'gross, fee and net': 'Date,Name,Gross,Fee,Net\n2026-01-15,Bakery,-12.50,0,-12.50\n2026-01-16,Salary,1210,-10,1200',
    'no header': '15-01-2026;Bakery;17-01-2026;-12,50;87,50\n16-01-2026;Salary;17-01-2026;1200,00;1287,50',
    'no header and the balance first': '15-01-2026,4411,Bakery,87.50,-12.50\n16-01-2026,4412,Salary,1287.50,1200.00',
    'no header and two amount columns': '15 Jan 2026,Bakery,€12.50,,€87.50\n16 Jan 2026,Salary,,€1200.00,€1287.50',
    'headings in an unknown language': 'Päivä;Saaja;Määrä\n15.1.2026;Bakery;-12,50\n16.1.2026;Salary;1 200,00',
    'a header repeated on each page':
      'Date,Payee,Amount\n2026-01-15,Bakery,-12.50\nDate,Payee,Amount\n2026-01-16,Salary,1200',
  };

  it.each(Object.entries(LAYOUTS))('reads %s', (_, csv) => {
    expect(previewCsv(csv)).toMatchObject({
      rows: [
        { date: '2026-01-15', description: 'Bakery', amount: -1250 },
        { date: '2026-01-16', description: 'Salary', amount: 120000 },
      ],
      questions: [],
      skipped: [],
    });
  });

  it('reads any amount in any common number format', () => {
    const amountArbitrary = fc.integer({ min: -(10 ** 9), max: 10 ** 9 }).filter((amount) => amount !== 0);
    const localeArbitrary = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'sv-SE');
    fc.assert(
      fc.property(fc.array(amountArbitrary, { minLength: 1 }), localeArbitrary, (amounts, locale) => {
        const lines = amounts.map(
          (amount) => `2026-01-15,Shop,"${(amount / 100).toLocaleString(locale, { minimumFractionDigits: 2 })}"`
        );
        expect(listAmounts(previewCsv(buildStatementCsv(...lines)))).toEqual(amounts);
      })
    );
  });

  it('joins a description that continues in a dateless row', () => {
    const { rows } = previewCsv(buildStatementCsv('2026-01-15,CARD,-1.00', ',Bakery'));
    expect(rows).toMatchObject([{ description: 'CARD · Bakery' }]);
  });

  it('reads a debit with the unusual sign as a reversal', () => {
    const csv = 'Date,Details,Debit,Credit\n2026-01-15,A,5,\n2026-01-15,B,7,\n2026-01-16,B,-7,';
    expect(listAmounts(previewCsv(csv))).toEqual([-500, -700, 700]);
  });

  it('keeps a purchase at a shop named Total', () => {
    const csv = buildStatementCsv('2026-01-15,A,-1', '2026-01-15,B,-2', '2026-01-16,TOTAL,-40');
    expect(listAmounts(previewCsv(csv))).toEqual([-100, -200, -4000]);
  });

  it('reports the currency that the file names', () => {
    expect(previewCsv('Date,Payee,Amount (CHF)\n2026-01-15,Shop,-1').fileCurrency).toBe('CHF');
  });
});

describe('questions', () => {
  const AMBIGUOUS_DATES = buildStatementCsv('01/02/2026,Bakery,-1.00');

  it('asks for the date order and gives no dates until it is answered', () => {
    expect(previewCsv(AMBIGUOUS_DATES)).toMatchObject({
      rows: [{ date: null, amount: -100 }],
      questions: [
        {
          field: 'dateOrder',
          options: [
            { value: 'dayFirst', label: '1 February 2026' },
            { value: 'monthFirst', label: '2 January 2026' },
          ],
        },
      ],
    });
  });

  it('applies the answered date order', () => {
    const preview = previewCsv(AMBIGUOUS_DATES, { dateOrder: 'monthFirst' });
    expect(preview).toMatchObject({ rows: [{ date: '2026-01-02' }], questions: [] });
  });

  it('remembers no date order from a file that needs none', () => {
    const { mapping } = previewCsv(buildStatementCsv('05/05/2026,Bakery,-1.00'));
    expect(listQuestionFields(previewCsv(AMBIGUOUS_DATES, mapping))).toEqual(['dateOrder']);
  });

  it('prefers the date order that the file shows to a remembered one', () => {
    const csv = buildStatementCsv('01/02/2026,A,-1', '13/02/2026,B,-1');
    expect(previewCsv(csv, { dateOrder: 'monthFirst' }).rows[0].date).toBe('2026-02-01');
  });

  it.each([
    ['every amount is positive', buildStatementCsv('2026-01-15,Fuel,36.33')],
    ['most amounts are positive', buildStatementCsv('2026-01-15,A,1', '2026-01-15,B,2', '2026-01-16,C,-3')],
    ['a payment receipt is negative', buildStatementCsv('2026-01-15,A,1', '2026-01-16,PAYMENT - THANK YOU,-3')],
    [
      'the second of two unnamed columns is fuller',
      '2026-01-15,A,9.00,\n'.repeat(2) + '2026-01-16,B,,1.00\n'.repeat(3),
    ],
    ['a purchase is positive', 'Date,Payee,Type,Amount\n2026-01-15,A,Purchase,1\n2026-01-16,B,Payment,-3'],
  ])('asks for the sign if %s', (_, csv) => {
    expect(listQuestionFields(previewCsv(csv))).toEqual(['invertsSign']);
  });

  it('applies the answered sign', () => {
    const preview = previewCsv(buildStatementCsv('2026-01-15,Fuel,36.33'), { invertsSign: true });
    expect(preview).toMatchObject({ rows: [{ amount: -3633 }], questions: [] });
  });

  it('asks for the decimal separator if no amount shows it', () => {
    expect(listQuestionFields(previewCsv(buildStatementCsv('2026-01-15,Rent,-1.200')))).toEqual(['decimalSeparator']);
  });

  it.each([
    ['.', -120],
    [',', -120000],
  ])('applies the answered decimal separator %j', (decimalSeparator, expected) => {
    expect(listAmounts(previewCsv(buildStatementCsv('2026-01-15,Rent,-1.200'), { decimalSeparator }))).toEqual([
      expected,
    ]);
  });

  it('takes the decimal separator from the other amounts', () => {
    const csv = buildStatementCsv('2026-01-15,Rent,-1.200', '2026-01-16,Bakery,"-2,50"');
    expect(listAmounts(previewCsv(csv))).toEqual([-120000, -250]);
  });

  it.each(['JPY', 'JOD'])('needs no question for 1.200 in %s', (currency) => {
    const preview = previewCsv(buildStatementCsv('2026-01-15,Rent,-1.200'), {}, currency);
    expect(preview).toMatchObject({ rows: [{ amount: -1200 }], questions: [] });
  });
});

describe('a requested mapping', () => {
  const CSV = 'Date,Description,Amount,Other\n2026-01-15,Bakery,-1.00,-2.00';

  it('overrides the proposed columns', () => {
    expect(listAmounts(previewCsv(CSV, { amountColumn: 3 }))).toEqual([-200]);
  });

  it('is ignored if it was made for other headings', () => {
    const { mapping } = previewCsv(CSV, { amountColumn: 3, invertsSign: true });
    expect(listAmounts(previewCsv(buildStatementCsv('2026-01-15,Bakery,-1.00'), mapping))).toEqual([-100]);
  });

  it('gives an empty preview, not a refusal, if its columns read nothing', () => {
    expect(previewCsv(CSV, { dateColumn: 1 })).toMatchObject({ rows: [], skipped: [{ line: 2 }] });
  });

  it('is refused if it names a missing column', () => {
    expect(() => previewCsv(CSV, { amountColumn: 9 })).toThrow('This file has only 4 columns');
  });
});

describe('skipped lines', () => {
  const CSV = 'Date,Description,Amount,Status,Currency\n2026-01-15,A,-1.00,Posted,EUR\n2026-01-15,B,-2.00,Posted,EUR';

  it.each([
    ['2026-01-16,Closing balance,97.00', 'It is a balance or a total'],
    [',Total,-3.00', 'It is a balance or a total'],
    ['2026-01-31,Total,-3.00', 'It is a balance or a total'],
    ['2026-01-16,Taxi,-9.00,Pending,EUR', 'still pending'],
    ['2026-01-16,Taxi,-9.00,DECLINED,EUR', 'declined or cancelled'],
    ['2026-01-16,Taxi,-9.00,Posted,GBP', 'It is in GBP, not EUR'],
    ['2026-01-16,Rent,-1,200.00,Posted,EUR', 'more columns'],
    ['2026-02-30,Taxi,-9.00', '“2026-02-30” is not a date'],
    [',Taxi,-9.00', 'It has no date'],
    ['2026-01-16,Taxi,n/a', '“n/a” is not an amount'],
    ['2026-01-16,Taxi,-9.005', 'more decimals than the currency'],
    ['2026-01-16,Taxi,-999999999999999', 'is too large'],
    ['2026-01-16,Card check,0.00', 'empty or zero'],
  ])('lists %s with its reason', (line, reason) => {
    expect(previewCsv(`${CSV}\n${line}`).skipped).toMatchObject([{ line: 4, reason: expect.stringContaining(reason) }]);
  });

  it('lists the rows of a second table instead of reading them with the first one’s columns', () => {
    const { skipped } = previewCsv(`${CSV}\nDate,Payee,Points,Amount\n2026-01-16,Airline,500,-9.00`);
    expect(skipped).toMatchObject([{ line: 5, reason: expect.stringContaining('second table') }]);
  });

  it('lists a summary table above the transactions', () => {
    expect(previewCsv(`Due date,Amount due\n2026-02-05,3.00\n${CSV}`).skipped).toMatchObject([{ line: 2 }]);
  });
});

describe('refusals', () => {
  it.each([
    ['a file with only headings', buildStatementCsv(), 'has headings but no transactions'],
    ['a contact list', 'Name,Email\nAna,ana@example.com', 'no line has both a date and an amount'],
    ['serial dates', buildStatementCsv('46037,Bakery,-1.00'), 'Line 2 has no date'],
    ['a file with only balances', 'Date,Description,Balance\n2026-01-15,Bakery,5.00', 'no column holds the amounts'],
    ['unquoted decimal commas', buildStatementCsv('2026-01-15,Bakery,-12,50'), 'Line 2: It has more columns'],
    ['a Splitwise export', SPLITWISE_CSV, 'This is a Splitwise export'],
  ])('refuses %s', (_, csv, message) => {
    expect(() => previewCsv(csv)).toThrow(message);
  });

  it('refuses one row more than the limit', () => {
    expect(() => previewCsv(buildLargeStatementCsv(LIMITS.importRowCount + 1))).toThrow('more than 50,000 rows');
  });
});
