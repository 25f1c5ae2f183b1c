import type { Migration } from '../database.types';
import coreSql from './20270110230000-core';
import reportsSql from './20270110230100-reports';
import medicationsSql from './20270110230200-medications';
import scanningSql from './20270110230210-scanning';
import labsSql from './20270110230220-labs';
import appointmentsSql from './20270110230230-appointments';
import pharmacySql from './20270110230240-pharmacy';
import visitsSql from './20270110230250-visits';
import sharingSql from './20270110230300-sharing';

/** Applied in this order. A released migration is never edited. */
export const MIGRATIONS: Migration[] = [
  { name: '20270110230000-core', sql: coreSql },
  { name: '20270110230100-reports', sql: reportsSql },
  { name: '20270110230200-medications', sql: medicationsSql },
  { name: '20270110230210-scanning', sql: scanningSql },
  { name: '20270110230220-labs', sql: labsSql },
  { name: '20270110230230-appointments', sql: appointmentsSql },
  { name: '20270110230240-pharmacy', sql: pharmacySql },
  { name: '20270110230250-visits', sql: visitsSql },
  { name: '20270110230300-sharing', sql: sharingSql },
];
