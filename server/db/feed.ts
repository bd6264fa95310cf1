import type { RecordType } from '@/core/records/registry';
import type { FeedEntry } from '@/core/sync/feedEntries';
import { queryPrepared, type Connection } from './client';

export interface FeedRow {
  type: RecordType;
  id: string;
  stamp: number;
  isVisible: boolean;
}

// The upsert locks the clocks in user id order and holds them until commit. A later stamp therefore never becomes
// visible before an earlier one, and a cursor cannot skip a row. The join drops entries of a user being deleted.
const STAMP_ENTRIES_SQL = `
  with entries as (
    select *, row_number() over (partition by "userId") as ordinal
    from json_to_recordset($1) as source("userId" uuid, type text, id uuid, "isVisible" boolean)
  ), counts as (
    select "userId", count(*) as entry_count from entries group by "userId"
  ), clocks as (
    insert into feed_clocks (user_id, clock)
    select "userId", $2::bigint + entry_count from counts
    cross join lateral (select from users where users.id = "userId" limit 1) as existing_user
    order by "userId"
    on conflict (user_id) do update set clock = greatest(feed_clocks.clock, $2::bigint) + excluded.clock - $2::bigint
    returning user_id as "userId", clock
  )
  insert into feed_entries (user_id, record_id, record_type, stamp, is_visible)
  select "userId", id, type, clock - entry_count + ordinal, "isVisible"
  from entries join counts using ("userId") join clocks using ("userId")
  on conflict (record_id, record_type, user_id) do update set stamp = excluded.stamp, is_visible = excluded.is_visible`;

// Restoring a dump recreates the table under a new OID or in another cluster. Point-in-time recovery starts a new
// timeline. Either changes the epoch without a step by the operator.
const FEED_STATE_SQL = `
  select
    md5(concat_ws(':', 'feed_entries'::regclass::oid, system_identifier, timeline_id)) as epoch,
    coalesce((select clock from feed_clocks where user_id = $1), 0) as clock
  from pg_control_system(), pg_control_checkpoint()`;

/** Must be the last write of its transaction, because it locks the clock of every user in the audience. */
export async function stampFeedEntries(connection: Connection, entries: readonly FeedEntry[]): Promise<void> {
  if (entries.length > 0) await queryPrepared(connection, STAMP_ENTRIES_SQL, [JSON.stringify(entries), Date.now()]);
}

export async function selectFeedState(
  connection: Connection,
  userId: string
): Promise<{ epoch: string; clock: number }> {
  const [state] = await queryPrepared<{ epoch: string; clock: number }>(connection, FEED_STATE_SQL, [userId]);
  if (!state) throw new Error('pg_control_system() returned no row');
  return state;
}

export function selectFeedRows(
  connection: Connection,
  userId: string,
  since: number,
  limit: number
): Promise<FeedRow[]> {
  const text = `
    select record_type as type, record_id as id, stamp, is_visible as "isVisible"
    from feed_entries where user_id = $1 and stamp > $2 order by stamp limit $3`;
  return queryPrepared<FeedRow>(connection, text, [userId, since, limit]);
}

export async function countFeedRows(connection: Connection, userId: string): Promise<number> {
  const [row] = await queryPrepared<{ count: number }>(
    connection,
    'select count(*) from feed_entries where user_id = $1',
    [userId]
  );
  return row?.count ?? 0;
}
