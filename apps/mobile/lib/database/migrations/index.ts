import type { Migration } from '../database.types';
import coreSql from './20270110230000-core';
import reportsSql from './20270110230100-reports';

/** Applied in this order. A released migration is never edited. */
export const MIGRATIONS: Migration[] = [
  { name: '20270110230000-core', sql: coreSql },
  { name: '20270110230100-reports', sql: reportsSql },
];
