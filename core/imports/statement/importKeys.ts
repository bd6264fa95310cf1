import type { StatementRow } from './protocol';
import { toWords } from './vocabulary';

/** 32-bit FNV-1a. It only separates rows of one date and amount, and it must be fast on a phone. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(36);
}

/**
 * Adds the key that identifies each row in any statement that contains it. Equal rows are numbered, so two equal
 * purchases on one day have two keys. Keys are stored, so their format must not change.
 */
export function addImportKeys<Row extends StatementRow>(rows: readonly Row[]): (Row & { importKey: string })[] {
  const occurrenceCounts = new Map<string, number>();
  return rows.map((row) => {
    const contentKey = `${row.date}:${row.amount}:${hashText(toWords(row.description))}`;
    const occurrence = occurrenceCounts.get(contentKey) ?? 0;
    occurrenceCounts.set(contentKey, occurrence + 1);
    return { ...row, importKey: `${contentKey}:${occurrence}` };
  });
}
