import type { LanguageCode } from '@/lib/i18n';

import type { LabReading } from '../lab.types';
import { normalizeName } from '../series';
import { loadAnalytes, type Analyte } from './load-analytes';

type NamedReading = Pick<LabReading, 'analyteId' | 'parameter'>;

interface AnalyteIndex {
  analytesById: Map<string, Analyte>;
  /** The normalized name and synonyms of each analyte. */
  namesById: Map<string, string[]>;
}

const indexesByLanguage = new Map<LanguageCode, AnalyteIndex>();

function getIndex(language: LanguageCode): AnalyteIndex {
  let index = indexesByLanguage.get(language);
  if (!index) {
    const analytes = loadAnalytes(language);
    index = {
      analytesById: new Map(analytes.map((analyte) => [analyte.id, analyte])),
      namesById: new Map(
        analytes.map(({ id, name, synonyms }) => [id, [name, ...synonyms].map(normalizeName)]),
      ),
    };
    indexesByLanguage.set(language, index);
  }
  return index;
}

/** Users type names in their own language, or copy them from a German or English report. */
function listInputLanguages(language: LanguageCode): LanguageCode[] {
  return [...new Set<LanguageCode>([language, 'de', 'en'])];
}

export function findAnalyte(analyteId: string | null, language: LanguageCode): Analyte | null {
  return getIndex(language).analytesById.get(analyteId ?? '') ?? null;
}

/** Returns `null` for an unknown name, and for a synonym of several analytes. */
export function findAnalyteId(name: string, language: LanguageCode): string | null {
  const normalizedName = normalizeName(name);
  for (const inputLanguage of listInputLanguages(language)) {
    const matches = [...getIndex(inputLanguage).namesById].filter(([, names]) =>
      names.includes(normalizedName),
    );
    if (matches.length === 1) return matches[0]?.[0] ?? null;
    if (matches.length > 1)
      return matches.find(([, names]) => names[0] === normalizedName)?.[0] ?? null;
  }
  return null;
}

/** The analyte's name in `language`, or the printed name where the analyte is unknown. */
export function getParameterName(
  { analyteId, parameter }: NamedReading,
  language: LanguageCode,
): string {
  const name = findAnalyte(analyteId, language)?.name;
  // A first word with a capital, as in `pH` or `fT3`, keeps its case.
  return (
    name?.replace(/^\p{Ll}(?!\S*\p{Lu})/u, (letter) => letter.toLocaleUpperCase(language)) ??
    parameter
  );
}

/** The normalized names under which a search finds the reading. */
export function listSearchNames(
  { analyteId, parameter }: NamedReading,
  language: LanguageCode,
): string[] {
  const analyteNames = listInputLanguages(language).flatMap(
    (inputLanguage) => getIndex(inputLanguage).namesById.get(analyteId ?? '') ?? [],
  );
  return [normalizeName(parameter), ...analyteNames];
}
