import { normalizeForSearch } from '@/lib/text-normalization';

import type { LabReading, LabValue } from './lab.types';

/** Folds a parameter name so that case, diacritics and punctuation do not matter. */
export function normalizeName(name: string): string {
  return normalizeForSearch(name).replace(/[^\p{L}\p{N}%#+]/gu, '');
}

/** Folding case is safe within one analyte: none is measured in both `G/l` and `g/l`. */
function normalizeUnit(unit: string): string {
  return unit
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s^]/g, '')
    .replace(/μ|mc(?=g)/g, 'u')
    .replace(/,/g, '.');
}

/** A series is one analyte in one unit. */
export function getSeriesKey({
  analyteId,
  parameter,
  unit,
}: Pick<LabReading, 'analyteId' | 'parameter' | 'unit'>): string {
  const analyteKey = analyteId ?? `name:${normalizeName(parameter) || parameter}`;
  return `${analyteKey}|${normalizeUnit(unit ?? '')}`;
}

/** `values` must be sorted newest first. */
export function selectLatestValues(values: LabValue[]): LabValue[] {
  return [...new Map([...values].reverse().map((value) => [value.seriesKey, value])).values()];
}
