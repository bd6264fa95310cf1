import { z } from 'zod';
import { LIMITS } from '@/core/limits';

const ROW_LIMIT_MESSAGE = `Import at most ${LIMITS.importRowCount.toLocaleString('en')} rows at a time`;

/** The rows of a commit. Validation ends at the first invalid row, because zod would keep an issue for every cell. */
export function createRowListSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  function truncateAfterInvalidRow(rows: unknown): unknown {
    if (!Array.isArray(rows) || rows.length > LIMITS.importRowCount) return rows;
    const invalidIndex = rows.findIndex((row) => !z.validate(rowSchema, row));
    return invalidIndex < 0 ? rows : rows.slice(0, invalidIndex + 1);
  }
  return z.preprocess(truncateAfterInvalidRow, z.array(rowSchema).min(1).max(LIMITS.importRowCount, ROW_LIMIT_MESSAGE));
}
