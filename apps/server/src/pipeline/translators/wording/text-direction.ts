import type { LanguageCode } from '../../languages.js';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const POP_ISOLATE = '\u2069';

const RUN_EDGE = String.raw`[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{N}µ%]`;
const RUN_INTERIOR = String.raw`(?:${RUN_EDGE}|[ .,٫:/+×=<>≤≥–-])`;
const LEFT_TO_RIGHT_RUN = new RegExp(
  `(?:[<>≤≥]=? ?|[−+-])?${RUN_EDGE}(?:${RUN_INTERIOR}{0,200}${RUN_EDGE})?`,
  'gu',
);
const EXISTING_ISOLATE = /([\u2066\u2067][^\u2069]*\u2069)/;

function isRightToLeft(language: LanguageCode): boolean {
  return language === 'ar' || language === 'fa';
}

/** Returns the marks that enclose `sourceLang` text inside `targetLang` text, empty if needless. */
export function getIsolateMarks(
  sourceLang: LanguageCode,
  targetLang: LanguageCode,
): [opening: string, closing: string] {
  if (isRightToLeft(sourceLang) === isRightToLeft(targetLang)) return ['', ''];
  return [isRightToLeft(sourceLang) ? RIGHT_TO_LEFT_ISOLATE : LEFT_TO_RIGHT_ISOLATE, POP_ISOLATE];
}

export function isolateSourceText(
  text: string,
  sourceLang: LanguageCode,
  targetLang: LanguageCode,
): string {
  const [opening, closing] = getIsolateMarks(sourceLang, targetLang);
  return opening + text + closing;
}

/** Keeps "1-0-0", "70-100", "<5" and Latin words in their printed order in Arabic and Persian. */
export function isolateLeftToRightRuns(text: string, language: LanguageCode): string {
  if (!isRightToLeft(language)) return text;
  return text
    .split(EXISTING_ISOLATE)
    .map((part) =>
      EXISTING_ISOLATE.test(part)
        ? part
        : part.replace(LEFT_TO_RIGHT_RUN, `${LEFT_TO_RIGHT_ISOLATE}$&${POP_ISOLATE}`),
    )
    .join('');
}
