import type { Database } from '../../common/database.js';

/** `keyColumns` is the table's primary key. Each ciphertext is bound to the row's `id`. */
export const ENCRYPTED_COLUMNS = [
  { table: 'translations', keyColumns: ['id'], column: 'encrypted_result' },
  { table: 'shared_items', keyColumns: ['household_id', 'id'], column: 'encrypted_content' },
  {
    table: 'item_events',
    keyColumns: ['household_id', 'item_id', 'id'],
    column: 'encrypted_content',
  },
] as const;

export type EncryptedColumn = (typeof ENCRYPTED_COLUMNS)[number];

export interface EncryptedRow {
  primaryKey: string[];
  id: string;
  ciphertext: Buffer;
}

const PAGE_SIZE = 200;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

function listPlaceholders(count: number): string {
  return Array.from({ length: count }, (_, index) => `$${index + 1}`).join();
}

export async function* iterateEncryptedRows(
  database: Database,
  { table, keyColumns, column }: EncryptedColumn,
): AsyncGenerator<EncryptedRow> {
  const keyList = keyColumns.join();
  let lastKey: string[] | undefined = keyColumns.map(() => NIL_UUID);
  while (lastKey) {
    const { rows }: { rows: EncryptedRow[] } = await database.query(
      `SELECT ARRAY[${keyList}] AS "primaryKey", id, ${column} AS ciphertext FROM ${table}
       WHERE (${keyList}) > (${listPlaceholders(keyColumns.length)}) AND ${column} IS NOT NULL
       ORDER BY ${keyList} LIMIT ${PAGE_SIZE}`,
      lastKey,
    );
    yield* rows;
    lastKey = rows.at(-1)?.primaryKey;
  }
}

/** Changes nothing if a request has replaced or erased the content since `row` was read. */
export async function replaceCiphertext(
  database: Database,
  { table, keyColumns, column }: EncryptedColumn,
  row: EncryptedRow,
  ciphertext: Buffer,
): Promise<void> {
  const expectedValues = [...row.primaryKey, row.ciphertext];
  await database.query(
    `UPDATE ${table} SET ${column} = $${expectedValues.length + 1}
     WHERE (${keyColumns.join()}, ${column}) = (${listPlaceholders(expectedValues.length)})`,
    [...expectedValues, ciphertext],
  );
}

export async function listStorageKeys(database: Database): Promise<string[]> {
  const { rows } = await database.query<{ storageKey: string }>(
    'SELECT storage_key AS "storageKey" FROM translation_files',
  );
  return rows.map(({ storageKey }) => storageKey);
}

export async function hasStorageKey(database: Database, storageKey: string): Promise<boolean> {
  const { rowCount } = await database.query(
    'SELECT FROM translation_files WHERE storage_key = $1',
    [storageKey],
  );
  return rowCount === 1;
}

/** Moves the scheduled deletion from `nextKey` to `previousKey`, unless the file was deleted. */
export async function replaceStorageKey(
  database: Database,
  previousKey: string,
  nextKey: string,
): Promise<void> {
  await database.query(
    `WITH file AS (
       UPDATE translation_files SET storage_key = $2 WHERE storage_key = $1 RETURNING storage_key
     )
     UPDATE file_deletions SET storage_key = $1, due_at = now()
     WHERE storage_key = (SELECT storage_key FROM file)`,
    [previousKey, nextKey],
  );
}
