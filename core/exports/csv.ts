import Papa from 'papaparse';

/** Pass an amount as its decimal string (`toDecimalString`). Null is an empty cell. */
export type CsvCell = string | number | null;

export const CSV_MIME_TYPE = 'text/csv';

// Without it, Excel reads the file in the system's code page instead of UTF-8.
const BYTE_ORDER_MARK = '\ufeff';

/** Matches text that a spreadsheet would evaluate. A plain negative number is not a formula. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)(\s*[=+\-@]|[\t\r])/;

/** Serializes `rows`, header included, for a spreadsheet. Text that looks like a formula gets a leading apostrophe. */
export function toCsv(rows: readonly (readonly CsvCell[])[]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse([...rows], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
