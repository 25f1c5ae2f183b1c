import type { Database } from '../../common/database.js';
import type { ItemKey } from './shared-items.repository.js';

export interface EventRow {
  id: string;
  itemId: string;
  authorAccountId: string | null;
  authorName: string | null;
  encryptedContent: Buffer;
}

/** Keeps the first event with a given id. */
export async function insertEvent(
  database: Database,
  householdId: string,
  event: EventRow,
): Promise<void> {
  const { itemId, id, authorAccountId, authorName, encryptedContent } = event;
  await database.query(
    `INSERT INTO item_events
       (household_id, item_id, id, author_account_id, author_name, encrypted_content)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
    [householdId, itemId, id, authorAccountId, authorName, encryptedContent],
  );
}

export async function deleteEvents(database: Database, item: ItemKey): Promise<void> {
  await database.query('DELETE FROM item_events WHERE household_id = $1 AND item_id = $2', [
    item.householdId,
    item.id,
  ]);
}

export async function anonymizeEvents(database: Database, accountId: string): Promise<void> {
  await database.query(
    'UPDATE item_events SET author_account_id = NULL, author_name = NULL WHERE author_account_id = $1',
    [accountId],
  );
}
