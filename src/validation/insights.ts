import { z } from 'zod';
import { FLOW_KINDS } from '@/core/insights/cashFlow';
import { currencySchema } from '@/core/records/fields';

/** The params of the InsightEntries screen, which can come from a mistyped link. */
export const entryParamsSchema = z.object({
  flowKind: z.enum(FLOW_KINDS),
  month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  currency: currencySchema,
  /** "none" for entries without a category. */
  categoryId: z.string(),
});
export type EntryParams = z.infer<typeof entryParamsSchema>;
