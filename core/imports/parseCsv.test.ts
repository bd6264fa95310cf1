import { LIMITS } from '@/core/limits';
import { parseCsv } from './parseCsv';

const parseCells = (text) => parseCsv(text).map(({ cells }) => cells);

describe('parseCsv', () => {
  it.each([';', '\t', '|'])('finds the delimiter %j despite a title and decimal commas', (delimiter) => {
    const text = `Smith, J, account 1,2\n${['2026-01-05', 'Shop, big', '-1,50'].join(delimiter)}`;
    expect(parseCells(text)[1]).toEqual(['2026-01-05', 'Shop, big', '-1,50']);
  });

  it('accepts mixed line ends', () => {
    expect(parseCells('a,1\r\nb,2\rc,3\nd,4')).toHaveLength(4);
  });

  it('counts blank lines and line breaks inside cells in line numbers', () => {
    expect(parseCsv('a,b\n\n"c\nd",e\n,\nf,g').map(({ line }) => line)).toEqual([1, 3, 6]);
  });

  it('reads a quoted cell after a space', () => {
    expect(parseCells('2026-01-05, "Shop, big", "1,200.00"')).toEqual([['2026-01-05', 'Shop, big', '1,200.00']]);
  });

  it('removes blank leading columns', () => {
    expect(parseCells(',Date,Amount\n,2026-01-05,1')[0]).toEqual(['Date', 'Amount']);
  });

  it('narrows full-width numbers', () => {
    expect(parseCells('2026-01-05,－１２．５０')[0][1]).toBe('-12.50');
  });

  it.each([
    ['a file with only blank rows', '\n,,,\n', 'This file is empty'],
    ['an unclosed quote', 'a,b\n2026-01-05,"Shop\n2026-01-06,Cafe', 'Line 2 has a quotation mark that is not closed'],
    ['too many columns', 'a,'.repeat(400), 'Line 1 has more than 300 columns'],
    ['an overlong line', 'a'.repeat(300_000), 'Line 1 is too long'],
    ['too many lines', 'a,b\n'.repeat(5 * LIMITS.importRowCount), 'more than 50,000 rows'],
  ])('refuses %s', (_, text, message) => {
    expect(() => parseCsv(text)).toThrow(message);
  });
});
