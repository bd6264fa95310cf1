import { toCsv, type CsvCell } from './csv';

function serializeRow(row: CsvCell[]): string {
  return toCsv([row]).trim();
}

describe('toCsv', () => {
  it('starts with a byte order mark and ends each row with CRLF', () => {
    expect(toCsv([['Name'], ['Zoë']])).toBe('\ufeffName\r\nZoë\r\n');
  });

  it('quotes cells that contain commas, quotes or line breaks', () => {
    expect(serializeRow(['a,b', 'say "hi"', 'x\ny'])).toBe('"a,b","say ""hi""","x\ny"');
  });

  it.each(['=1+1', '+49 30', '@SUM(A1)', '-1+1', ' =1', '=1\n2'])('escapes the formula %j', (text) => {
    expect(serializeRow([text])).toBe(`"'${text}"`);
  });

  it('leaves negative numbers unescaped', () => {
    expect(serializeRow(['-12.50', -3])).toBe('-12.50,-3');
  });

  it('writes null as an empty cell', () => {
    expect(serializeRow(['a', null, 'b'])).toBe('a,,b');
  });
});
