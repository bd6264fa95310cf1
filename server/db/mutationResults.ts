import type { MutationResult } from '@/core/sync/protocol';
import { queryPrepared, type Connection } from './client';

export async function selectMutationResults(
  connection: Connection,
  userId: string,
  mutationIds: readonly string[]
): Promise<Map<string, MutationResult>> {
  // The lateral join forces one primary key lookup per id, even if table statistics are stale.
  const text = `
    select result.* from unnest($2::uuid[]) as mutation(id)
    cross join lateral (
      select id, status, message from mutation_results where user_id = $1 and id = mutation.id limit 1
    ) as result`;
  const rows = await queryPrepared<{ id: string; status: number; message: string | null }>(connection, text, [
    userId,
    mutationIds,
  ]);
  return new Map(rows.map(({ id, status, message }) => [id, { id, status, message: message ?? undefined }]));
}

export async function insertMutationResults(
  connection: Connection,
  userId: string,
  results: readonly MutationResult[]
): Promise<void> {
  const text = `
    insert into mutation_results (user_id, id, status, message)
    select $1, * from json_to_recordset($2) as source(id uuid, status smallint, message text)`;
  if (results.length > 0) await queryPrepared(connection, text, [userId, JSON.stringify(results)]);
}
