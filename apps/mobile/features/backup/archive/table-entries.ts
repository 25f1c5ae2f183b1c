import { z } from 'zod';

import type { SqlExecutor, SqlValue } from '@/lib/database';

import {
  listExportedTables,
  readTable,
  type Column,
  type Table,
  type TableData,
  type TableRecord,
} from '../tables.repository';
import { ArchiveError } from './archive-error';
import { decodeJson, encodeJson, parseJson } from './json';
import type { AddEntry, Archive } from './zip-archive';

const TABLE_PATH_PREFIX = 'tables/';
const JSON_COLUMN_PATTERN = /(^|_)json$/;
const EXTENSIONS_BY_MEDIA_TYPE: Record<string, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
  'application/pdf': 'pdf',
};

const tableFileSchema = z.object({
  columns: z.array(z.string()).min(1),
  rows: z.custom<unknown[]>(Array.isArray),
});

function getTablePath(table: Table): string {
  return `${TABLE_PATH_PREFIX}${table.name}.json`;
}

export function getFileExtension(mediaType: unknown): string {
  return EXTENSIONS_BY_MEDIA_TYPE[String(mediaType)] ?? 'bin';
}

function getBlobPath({ name, columns }: Table, record: TableRecord): string {
  const key = columns
    .filter(({ isPrimaryKey }) => isPrimaryKey)
    .map((column) => record[column.name])
    .join('_');
  return `${name}/${encodeURIComponent(key)}.${getFileExtension(record.media_type)}`;
}

/** Writes one JSON file per table. A BLOB becomes a file, and its cell holds that file's path. */
export async function writeTables(transaction: SqlExecutor, addEntry: AddEntry): Promise<void> {
  for (const table of await listExportedTables(transaction)) {
    const { rows } = await readTable(transaction, table, async (bytes, record) => {
      const path = getBlobPath(table, record);
      await addEntry(path, bytes);
      return path;
    });
    const columns = table.columns.map(({ name }) => name);
    await addEntry(getTablePath(table), encodeJson({ columns, rows }));
  }
}

/** Removes a BLOB's path from `unusedPaths`, so that a second row cannot multiply its bytes. */
function decodeValue(value: unknown, column: Column, unusedPaths: Set<string>): SqlValue {
  if (value === null && !column.isPrimaryKey) return null;
  if (typeof value === 'number' && (column.type === 'INTEGER' || column.type === 'REAL')) {
    return value;
  }
  if (typeof value === 'string' && column.type === 'TEXT') {
    if (JSON_COLUMN_PATTERN.test(column.name)) parseJson(value);
    return value;
  }
  if (typeof value === 'string' && column.type === 'BLOB' && unusedPaths.delete(value))
    return value;
  throw new ArchiveError('damaged', `Column ${column.name} has a value that is no ${column.type}`);
}

function decodeTable(table: Table, bytes: Uint8Array, unusedPaths: Set<string>): TableData {
  const tableFile = decodeJson(bytes, tableFileSchema);
  const columns = tableFile.columns.map((columnName) => {
    const column = table.columns.find(({ name }) => name === columnName);
    if (!column) throw new ArchiveError('newer_version', `${table.name} has an unknown column`);
    return column;
  });
  const isKeyMissing = table.columns.some(
    (column) => column.isPrimaryKey && !columns.includes(column),
  );
  if (isKeyMissing || new Set(columns).size < columns.length) {
    throw new ArchiveError('damaged', `${table.name} lacks a key column or repeats a column`);
  }
  const rows = tableFile.rows.map((row) => {
    if (!Array.isArray(row) || row.length !== columns.length) {
      throw new ArchiveError('damaged', `A row of ${table.name} lacks ${columns.length} values`);
    }
    return columns.map((column, index) => decodeValue(row[index], column, unusedPaths));
  });
  return { table, columns, rows };
}

/** Validates every row. The result refers to `tables` and their columns, never to archive names. */
export async function decodeTables(archive: Archive, tables: Table[]): Promise<TableData[]> {
  const knownPaths = new Set(tables.map(getTablePath));
  for (const path of archive.paths) {
    if (path.startsWith(TABLE_PATH_PREFIX) && !knownPaths.has(path)) {
      throw new ArchiveError('newer_version', `${path} is not a known table`);
    }
  }
  const unusedPaths = new Set(archive.paths);
  const decodedTables: TableData[] = [];
  for (const table of tables) {
    const path = getTablePath(table);
    if (!archive.paths.includes(path)) continue;
    decodedTables.push(decodeTable(table, await archive.readEntry(path), unusedPaths));
  }
  return decodedTables;
}
