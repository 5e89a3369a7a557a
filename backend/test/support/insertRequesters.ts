import { sql } from 'drizzle-orm';
import type { Queryable } from '../../src/database/connection';

/** Creates the drivers `requester1` to `requesterN`, each with a request to `recipientId`. `requester1` sent the newest. */
export async function insertRequesters(
  database: Queryable,
  recipientId: string,
  requestCount: number,
): Promise<void> {
  await database.execute(sql`
    WITH requesters AS (
      SELECT gen_random_uuid() AS id, 'requester' || index AS name,
        timestamptz '2026-01-01Z' - index * interval '1 second' AS created_at
      FROM generate_series(1, ${requestCount}::integer) AS index
    ), new_users AS (
      INSERT INTO users (id, created_at) SELECT id, created_at FROM requesters
    ), new_profiles AS (
      INSERT INTO profiles (user_id, display_name, name_key, search_key, hide_public, created_at)
      SELECT id, name, name, name, false, created_at FROM requesters
    )
    INSERT INTO friendships (first_user_id, second_user_id, requester_id, status, created_at)
    SELECT least(id, ${recipientId}), greatest(id, ${recipientId}), id, 'pending', created_at FROM requesters`);
}
