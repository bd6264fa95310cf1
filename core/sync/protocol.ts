import { z } from 'zod';
import { LIMITS } from '@/core/limits';
import { idSchema } from '@/core/records/fields';
import type { RecordChange } from '@/core/records/registry';
import { expectedCurrenciesSchema } from './expectedCurrencies';

const fieldStampsSchema = z.record(z.string().max(64), z.int().min(0));

export const mutationSchema = z.object({
  id: idSchema,
  type: z.string().max(64),
  input: z.unknown(),
  /** When the user edited each field. */
  stamps: fieldStampsSchema.optional(),
  /** The stamp of each field that the device had seen before the edit. */
  base: fieldStampsSchema.optional(),
  currencies: expectedCurrenciesSchema.optional(),
});
export type Mutation = z.infer<typeof mutationSchema>;

export const pushRequestSchema = z.object({
  mutations: z
    .array(mutationSchema)
    .max(LIMITS.mutationBatchCount, `Send at most ${LIMITS.mutationBatchCount} edits at a time`),
});

const mutationResultSchema = z.object({ id: z.string(), status: z.int(), message: z.string().optional() });
export type MutationResult = z.infer<typeof mutationResultSchema>;

export const pushResponseSchema = z.object({ results: z.array(mutationResultSchema) });
export type PushResponse = z.infer<typeof pushResponseSchema>;

export interface PullResponse {
  changes: RecordChange[];
  /** The cursor for the next pull. */
  timestamp: number;
  hasMore: boolean;
  /** The size of the whole feed, for a progress bar. Present on the first page of a multi-page pull from 0. */
  totalCount?: number;
  serverTime: number;
  /** Changes when the database is restored from a backup, which invalidates every cursor. */
  epoch: string;
}

export const HISTORY_PAGE_SIZE = 100;

/** The `createdAt` and `id` of the last record of the previous page. */
export const historyCursorSchema = z.object({
  beforeTime: z.coerce.number().int().min(0).optional(),
  beforeId: idSchema.optional(),
});
export type HistoryCursor = z.infer<typeof historyCursorSchema>;
