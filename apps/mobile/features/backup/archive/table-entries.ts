import { z } from 'zod';

import type { SqlValue } from '@/lib/database';

import type { Column, Table, TableData } from '../tables.repository';
import { ArchiveError } from './archive-error';
import { decodeJson, encodeJson, parseJson } from './json';
import type { ArchiveEntries } from './zip-archive';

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

function getBlobPath({ table, columns }: TableData, row: SqlValue[]): string {
  const key = row.filter((_, index) => columns[index]?.isPrimaryKey).join('_');
  const mediaType = row[columns.findIndex(({ name }) => name === 'media_type')];
  return `${table.name}/${encodeURIComponent(key)}.${getFileExtension(mediaType)}`;
}

/** Writes one JSON file per table. A BLOB becomes a file, and its cell holds that file's path. */
export function encodeTables(tables: TableData[]): ArchiveEntries {
  const entries: ArchiveEntries = new Map();
  for (const tableData of tables) {
    const rows = tableData.rows.map((row) =>
      row.map((value) => {
        if (!(value instanceof Uint8Array)) return value;
        const path = getBlobPath(tableData, row);
        entries.set(path, value);
        return path;
      }),
    );
    const columns = tableData.columns.map(({ name }) => name);
    entries.set(getTablePath(tableData.table), encodeJson({ columns, rows }));
  }
  return entries;
}

/** Removes a BLOB's file from `entries`, so that a second row cannot multiply its bytes. */
function decodeValue(value: unknown, column: Column, entries: ArchiveEntries): SqlValue {
  if (value === null && !column.isPrimaryKey) return null;
  if (typeof value === 'number' && (column.type === 'INTEGER' || column.type === 'REAL')) {
    return value;
  }
  if (typeof value === 'string' && column.type === 'TEXT') {
    if (JSON_COLUMN_PATTERN.test(column.name)) parseJson(value);
    return value;
  }
  if (typeof value === 'string' && column.type === 'BLOB') {
    const bytes = entries.get(value);
    entries.delete(value);
    if (bytes) return bytes;
  }
  throw new ArchiveError('damaged', `Column ${column.name} has a value that is no ${column.type}`);
}

function decodeTable(table: Table, bytes: Uint8Array, entries: ArchiveEntries): TableData {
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
    return columns.map((column, index) => decodeValue(row[index], column, entries));
  });
  return { table, columns, rows };
}

/** Validates every row. The result refers to `tables` and their columns, never to archive names. */
export function decodeTables(entries: ArchiveEntries, tables: Table[]): TableData[] {
  const knownPaths = new Set(tables.map(getTablePath));
  for (const path of entries.keys()) {
    if (path.startsWith(TABLE_PATH_PREFIX) && !knownPaths.has(path)) {
      throw new ArchiveError('newer_version', `${path} is not a known table`);
    }
  }
  return tables.flatMap((table) => {
    const bytes = entries.get(getTablePath(table));
    return bytes ? [decodeTable(table, bytes, entries)] : [];
  });
}
