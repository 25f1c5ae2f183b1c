import type { LanguageCode } from '@/lib/i18n';

import { findAnalyteId, getParameterName, listSearchNames } from '../analytes/analyte-lookup';
import { loadAnalytes } from '../analytes/load-analytes';
import type { LabReading } from '../lab.types';
import { normalizeName } from '../series';

const MAX_SUGGESTION_COUNT = 8;

export type Suggestion = Pick<
  LabReading,
  'parameter' | 'analyteId' | 'unit' | 'refLow' | 'refHigh'
>;

/** Lower is better; `Infinity` is no match. */
function getMatchRank(names: string[], searchName: string): number {
  if (names.includes(searchName)) return 0;
  if (names.some((name) => name.startsWith(searchName))) return 1;
  return names.some((name) => name.includes(searchName)) ? 2 : Infinity;
}

/**
 * The profile's own series with their last unit and range, then known analytes. Those have
 * neither, because the app never supplies a range.
 */
export function listSuggestions(
  searchText: string,
  latestValues: Suggestion[],
  language: LanguageCode,
): Suggestion[] {
  const searchName = normalizeName(searchText);
  const ownAnalyteIds = new Set(latestValues.map(({ analyteId }) => analyteId));
  const otherAnalytes = (searchName === '' ? [] : loadAnalytes(language))
    .filter(({ id }) => !ownAnalyteIds.has(id))
    .map(({ id, name }) => ({
      parameter: name,
      analyteId: id,
      unit: null,
      refLow: null,
      refHigh: null,
    }));

  return [...latestValues, ...otherAnalytes]
    .map((suggestion) => ({
      suggestion,
      rank: getMatchRank(listSearchNames(suggestion, language), searchName),
    }))
    .filter(({ rank }) => rank !== Infinity)
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ suggestion }) => ({
      ...suggestion,
      parameter: getParameterName(suggestion, language),
    }));
}

/** The series that `name` denotes; `null` if there is none, or one in each of several units. */
export function findNamedSeries(
  name: string,
  latestValues: Suggestion[],
  language: LanguageCode,
): Suggestion | null {
  const analyteId = findAnalyteId(name, language);
  const [series = null, ...otherSeries] = latestValues.filter(
    (labValue) =>
      labValue.analyteId === analyteId &&
      (analyteId !== null || normalizeName(labValue.parameter) === normalizeName(name)),
  );
  return otherSeries.length === 0 ? series : null;
}
