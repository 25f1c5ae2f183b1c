import type { SqlExecutor, SqlValue } from '@/lib/database';

/** These describe one installation. Every other table is exported. */
const EXCLUDED_TABLE_NAMES = ['migrations', 'outbox_entries', 'sqlite_sequence'];

/** Keys of `stored_values` that describe one installation, or cache the server's answers. */
const EXCLUDED_VALUE_KEYS = [
  'account',
  'capabilities',
  'has_opened_exact_alarm_settings',
  'last-export-date',
  'reminder_snoozes',
];

const MAX_PARAMETERS_PER_INSERT = 5_000;

export interface Column {
  name: string;
  type: string;
  isPrimaryKey: boolean;
}

/** Read from the app's own schema, so its names are safe in SQL. */
export interface Table {
  name: string;
  columns: Column[];
}

export interface TableData {
  table: Table;
  /** The columns of `table` that each row has a value for, in order. */
  columns: Column[];
  /** A BLOB's cell holds the path of its archive entry. */
  rows: SqlValue[][];
}

export type TableRecord = Record<string, SqlValue>;

/** Lists parents before their children, in the order of the migrations. */
export async function listExportedTables(executor: SqlExecutor): Promise<Table[]> {
  const rows = await executor.getAll<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY rowid",
  );
  const tables: Table[] = [];
  for (const { name } of rows.filter((row) => !EXCLUDED_TABLE_NAMES.includes(row.name))) {
    const columns = await executor.getAll<{ name: string; type: string; pk: number }>(
      'SELECT name, type, pk FROM pragma_table_info(?)',
      [name],
    );
    tables.push({
      name,
      columns: columns.map(({ pk, ...column }) => ({ ...column, isPrimaryKey: pk > 0 })),
    });
  }
  return tables;
}

export function toRecords({ columns, rows }: TableData): TableRecord[] {
  return rows.map((row) =>
    Object.fromEntries(columns.map(({ name }, index) => [name, row[index] ?? null])),
  );
}

function listBlobIndexes(columns: Column[]): number[] {
  return columns.flatMap(({ type }, index) => (type === 'BLOB' ? [index] : []));
}

function omitExcludedValues(tableData: TableData): TableData {
  if (tableData.table.name !== 'stored_values') return tableData;
  const keyIndex = tableData.columns.findIndex(({ name }) => name === 'key');
  const rows = tableData.rows.filter((row) => !EXCLUDED_VALUE_KEYS.includes(String(row[keyIndex])));
  return { ...tableData, rows };
}

/**
 * Reads in pages, since the native module holds a whole result in its own, smaller heap. Replaces
 * each BLOB with the path that `writeBlob` returns.
 */
export async function readTable(
  executor: SqlExecutor,
  table: Table,
  writeBlob: (bytes: Uint8Array, record: TableRecord) => Promise<string>,
): Promise<TableData> {
  const { columns } = table;
  const blobIndexes = listBlobIndexes(columns);
  const pageSize = blobIndexes.length > 0 ? 1 : 2_000;
  const rows: SqlValue[][] = [];
  let records: TableRecord[] = [];
  do {
    records = await executor.getAll<TableRecord>(
      `SELECT rowid AS row_id, * FROM "${table.name}" WHERE rowid > ? ORDER BY rowid LIMIT ?`,
      [records.at(-1)?.row_id ?? Number.MIN_SAFE_INTEGER, pageSize],
    );
    for (const record of records) {
      const row = columns.map(({ name }) => record[name] ?? null);
      for (const index of blobIndexes) {
        const value = row[index];
        if (value instanceof Uint8Array) row[index] = await writeBlob(value, record);
      }
      rows.push(row);
    }
  } while (records.length === pageSize);
  return omitExcludedValues({ table, columns, rows });
}

/** Keeps each existing row with the same key, and returns the number of inserted rows. */
export async function insertMissingRows(
  transaction: SqlExecutor,
  tableData: TableData,
  readBlob: (path: string) => Promise<Uint8Array>,
): Promise<number> {
  const { table, columns, rows } = omitExcludedValues(tableData);
  const blobIndexes = listBlobIndexes(columns);
  const batchSize =
    blobIndexes.length > 0 ? 1 : Math.floor(MAX_PARAMETERS_PER_INSERT / columns.length);
  const columnList = columns.map(({ name }) => `"${name}"`).join();
  const placeholders = `(${columns.map(() => '?').join()})`;
  let insertedRowCount = 0;
  for (let offset = 0; offset < rows.length; offset += batchSize) {
    const batch = rows.slice(offset, offset + batchSize);
    const parameters = batch.flat();
    // A batch with a BLOB has one row, so a column's index is also its parameter's.
    for (const index of blobIndexes) {
      const path = parameters[index];
      if (typeof path === 'string') parameters[index] = await readBlob(path);
    }
    insertedRowCount += await transaction.run(
      `INSERT INTO "${table.name}" (${columnList})
       VALUES ${batch.map(() => placeholders).join()} ON CONFLICT DO NOTHING`,
      parameters,
    );
  }
  return insertedRowCount;
}

/** SQLite cannot disable triggers. If `task` rejects, the rollback restores them. */
export async function runWithoutTriggers<Result>(
  transaction: SqlExecutor,
  task: () => Promise<Result>,
): Promise<Result> {
  const triggers = await transaction.getAll<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_master WHERE type = 'trigger' ORDER BY rowid",
  );
  for (const { name } of triggers) await transaction.run(`DROP TRIGGER "${name}"`);
  const result = await task();
  for (const { sql } of triggers) await transaction.run(sql);
  return result;
}

/** Lists the columns with a foreign key to `parentTableName`. */
export function listReferences(
  executor: SqlExecutor,
  parentTableName: string,
): Promise<{ tableName: string; columnName: string }[]> {
  return executor.getAll(
    `SELECT tables.name AS tableName, foreign_keys."from" AS columnName
     FROM sqlite_master AS tables, pragma_foreign_key_list(tables.name) AS foreign_keys
     WHERE tables.type = 'table' AND foreign_keys."table" = ?`,
    [parentTableName],
  );
}
