import { defineBatchedQuery } from '../../common/batched-query.repository.js';

export interface VisibleEventRow {
  id: string;
  authorName: string | null;
  isOwn: boolean;
  base64Content: string;
  createdAt: string;
}

export interface VisibleItemRow {
  id: string;
  version: number;
  isOwn: boolean;
  ownerMemberId: string;
  ownerName: string;
  ownerSyncedAt: string;
  updatedAt: string;
  encryptedContent: Buffer;
  events: VisibleEventRow[];
}

/** SQL for the text that `Date.toISOString` gives. It also holds inside JSON, unlike a type parser. */
function formatIsoTimestamp(expression: string): string {
  return `to_char((${expression}) AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * Returns the account's own items and those of the categories that it may read, or none for a
 * stranger.
 */
export const listVisibleItems = defineBatchedQuery<
  [accountId: string, householdId: string],
  VisibleItemRow
>(
  'listVisibleItems',
  `WITH reader AS (
     SELECT call_number, members.*
     FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS call (account_id, household_id, call_number)
     JOIN members USING (account_id, household_id)
   )
   SELECT call_number, item.id, version, item.encrypted_content AS "encryptedContent",
     owner.id = reader.id AS "isOwn", owner.id AS "ownerMemberId", owner.display_name AS "ownerName",
     ${formatIsoTimestamp('owner.synced_at')} AS "ownerSyncedAt",
     ${formatIsoTimestamp('updated_at')} AS "updatedAt",
     to_json(ARRAY(
       SELECT json_build_object(
         'id', event.id,
         'authorName', author_name,
         'isOwn', author_account_id IS NOT DISTINCT FROM reader.account_id,
         'base64Content', encode(event.encrypted_content, 'base64'),
         'createdAt', ${formatIsoTimestamp('created_at')})
       FROM item_events AS event
       WHERE event.household_id = item.household_id AND item_id = item.id
       ORDER BY created_at
     )) AS events
   FROM reader
   JOIN shared_items AS item USING (household_id)
   JOIN members AS owner ON owner.id = owner_member_id
   WHERE category IS NOT NULL AND (owner.id = reader.id OR category = ANY(reader.permissions))
   ORDER BY updated_at, item.id`,
);
