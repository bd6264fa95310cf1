import { Refusal } from '@/core/commands/refusal';
import { LIMITS } from '@/core/limits';

/** A non-blank row of a CSV file. Cells are trimmed, and `line` is the 1-based line on which the row starts. */
export interface TableRow {
  line: number;
  cells: readonly string[];
}

export interface SkippedLine {
  line: number;
  /** A sentence for the user. */
  reason: string;
  /** The start of the line's content. */
  text: string;
}

/** The outcome of reading a cell or row that cannot be imported. */
export interface Rejection {
  reason: string;
}

const MAX_EXCERPT_LENGTH = 120;

/** Returns an empty string if `column` is null or beyond the end of the row. */
export function getCell(row: TableRow | undefined, column: number | null): string {
  return column === null ? '' : (row?.cells[column] ?? '');
}

/** Never ends on half of a surrogate pair, which PostgreSQL cannot store. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

export function toSkippedLine({ line, cells }: TableRow, reason: string): SkippedLine {
  return { line, reason, text: truncateText(cells.filter(Boolean).join(' · '), MAX_EXCERPT_LENGTH) };
}

export function createRowLimitRefusal(): Refusal {
  const limit = LIMITS.importRowCount.toLocaleString('en');
  return new Refusal(413, `This file has more than ${limit} rows. Export a shorter period.`);
}

/** Refuses a file with no usable row, or with more than the limit. */
export function assertRowCount(rowCount: number, skipped: readonly SkippedLine[]): void {
  if (rowCount > LIMITS.importRowCount) throw createRowLimitRefusal();
  if (rowCount > 0) return;
  const [first] = skipped;
  const cause = first ? `Line ${first.line}: ${first.reason}.` : 'It has no rows below its headings.';
  throw new Refusal(422, `Nothing in this file can be imported. ${cause}`);
}
