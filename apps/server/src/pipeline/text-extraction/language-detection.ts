import { eld } from 'eld/extrasmall';

import { LANGUAGE_CODES, type LanguageCode } from '../languages.js';

/** Klarblatt's reports are mostly German, so German wins unless another language clearly leads. */
export const DEFAULT_LANGUAGE: LanguageCode = 'de';
const DEFAULT_LANGUAGE_WEIGHT = 1.05;

/** eld looks only at the first few hundred characters of its input. */
const CHUNK_PATTERN = /.{1,300}(?: |$)/g;
const MAX_CHUNK_COUNT = 100;

eld.setLanguageSubset([...LANGUAGE_CODES]);

/** The most likely language of `text`, judged on all of it, so that a letterhead cannot decide. */
export function detectLanguage(text: string): LanguageCode {
  const words = text.match(/[\p{L}\p{M}]{2,}/gu) ?? [];
  const chunks = words.join(' ').match(CHUNK_PATTERN)?.slice(0, MAX_CHUNK_COUNT) ?? [];
  const totals = new Map<string, number>();
  for (const chunk of chunks) {
    for (const [language, score] of Object.entries(eld.detect(chunk).getScores())) {
      const weight = language === DEFAULT_LANGUAGE ? DEFAULT_LANGUAGE_WEIGHT : 1;
      totals.set(language, (totals.get(language) ?? 0) + score * weight * chunk.length);
    }
  }
  return LANGUAGE_CODES.reduce(
    (best, language) => ((totals.get(language) ?? 0) > (totals.get(best) ?? 0) ? language : best),
    DEFAULT_LANGUAGE,
  );
}
