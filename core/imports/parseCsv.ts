import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import Papa from 'papaparse';
import { Refusal } from '@/core/commands/refusal';
import { LIMITS } from '@/core/limits';
import { isDateCell } from './dateCells';
import { createRowLimitRefusal, type TableRow } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
// Papa records an error for each of these.
const STRAY_QUOTE = /[^,;|\s"]"[^,;|\s"]/;
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 100;
const MAX_LINE_LENGTH = 256 * 1024;
const MAX_COLUMN_COUNT = LIMITS.memberCount + 100;
// Both bounds stop the parser early. They leave room for titles, totals, continuation rows and blank lines.
const MAX_ROW_COUNT = 2 * LIMITS.importRowCount + SAMPLE_ROW_COUNT;
const MAX_LINE_COUNT = 2 * MAX_ROW_COUNT;

/** Picks the delimiter that isolates a date in the most rows. Title rows and decimal commas mislead Papa's guess. */
function chooseDelimiter(text: string): string | undefined {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, newline: '\n', preview: SAMPLE_ROW_COUNT });
    const datedRows = data.filter((cells) => cells.length > 1 && cells.map(normalizeCell).some(isDateCell));
    return { delimiter, cellCount: sumBy(datedRows, 'length') };
  });
  return maxBy(
    scores.filter(({ cellCount }) => cellCount > 0),
    'cellCount'
  )?.delimiter;
}

/** Collapses white space, removes zero-width spaces and direction marks, and narrows full-width numbers. */
function normalizeCell(cell: string): string {
  return cell
    .replace(/[\u200b\u200e\u200f]/g, '')
    .replace(/[＋-９]+/g, (digits) => digits.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
}

function countLineBreaks(cells: readonly string[]): number {
  return sumBy(cells, (cell) => (cell.includes('\n') ? cell.split('\n').length - 1 : 0));
}

function removeBlankLeadingColumns(rows: TableRow[]): TableRow[] {
  const blankCount = rows.reduce((count, { cells }) => Math.min(count, cells.findIndex(Boolean)), MAX_COLUMN_COUNT);
  return blankCount === 0 ? rows : rows.map(({ line, cells }) => ({ line, cells: cells.slice(blankCount) }));
}

/** Unifies line ends, because Papa accepts one kind per file. Refuses what would be slow to parse. */
function normalizeLines(text: string): string {
  const lines = text.split(/\r\n?|\n/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) throw createRowLimitRefusal();
  const longLineIndex = lines.findIndex((line) => line.length > MAX_LINE_LENGTH);
  if (longLineIndex >= 0) throw new Refusal(422, `Line ${longLineIndex + 1} is too long to be a row of a table`);
  if (text.split(STRAY_QUOTE, MAX_LINE_COUNT + 1).length > MAX_LINE_COUNT) {
    throw new Refusal(422, 'This file has too many quotation marks in the middle of its cells to be a CSV file');
  }
  return lines.join('\n');
}

/** Returns the non-blank rows of `csvText`. Refuses a file that is empty, too long or has an unclosed quote. */
export function parseCsv(csvText: string): TableRow[] {
  // Papa reads a quote that follows a space as text.
  const text = normalizeLines(csvText).replace(/([,;]) "/g, '$1"');
  const rows: TableRow[] = [];
  let line = 1;

  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text),
    newline: '\n',
    step({ data, errors }) {
      if (rows.length > MAX_ROW_COUNT) throw createRowLimitRefusal();
      if (data.length > MAX_COLUMN_COUNT) {
        throw new Refusal(422, `Line ${line} has more than ${MAX_COLUMN_COUNT} columns`);
      }
      const lineBreakCount = countLineBreaks(data);
      if (lineBreakCount > 0 && errors.some(({ type }) => type === 'Quotes')) {
        throw new Refusal(422, `Line ${line} has a quotation mark that is not closed. Correct it and try again.`);
      }
      const cells = data.map(normalizeCell);
      if (cells.some(Boolean)) rows.push({ line, cells });
      line += 1 + lineBreakCount;
    },
  });

  if (rows.length === 0) throw new Refusal(422, 'This file is empty');
  return removeBlankLeadingColumns(rows);
}
