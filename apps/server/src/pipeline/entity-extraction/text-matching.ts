/** UTF-16 offsets into one line; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export const WORD_END = String.raw`(?![\p{L}\d])`;

const LETTER_VARIANTS: Record<string, string> = { ı: 'i', ł: 'l', ς: 'σ', ی: 'ي', ک: 'ك', μ: 'µ' };

/** Replaces Arabic-script digits and typographic punctuation by ASCII. Preserves all offsets. */
export function normalizeText(text: string): string {
  return text
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u00a0\u2009\u202f]/g, ' ')
    .replace(/[’٬]/g, "'")
    .replaceAll('⁄', '/')
    .replaceAll('٫', '.')
    .replaceAll('،', ',')
    .replaceAll('٪', '%');
}

/** Applies `normalizeText`, lowercases and removes diacritics. Preserves all offsets. */
export function foldText(text: string): string {
  return normalizeText(text)
    .replace(/[\u00c0-\u1fff]/g, (character) => {
      const baseLetter = character.normalize('NFD').charAt(0).toLowerCase();
      return LETTER_VARIANTS[baseLetter] ?? baseLetter;
    })
    .toLowerCase();
}

function convertKeywordToSource(keyword: string): string {
  return foldText(keyword)
    .replace(/[()+?[\]]/g, '\\$&')
    .replaceAll(' ', '[ -]{1,2}')
    .replace(/\.(?!$)/g, '\\. ?')
    .replace(/\.$/, '\\.?')
    .replaceAll('ß', '(?:ß|ss)')
    .replaceAll('*', '\\p{L}{0,24}');
}

/**
 * Builds a regular expression source that matches whole keywords in folded text.
 * Each of `keywordLists` is comma-separated. `*` stands for any letters, and a final `.` is optional.
 */
export function buildKeywordSource(...keywordLists: string[]): string {
  const alternatives = keywordLists
    .flatMap((keywordList) => keywordList.split(','))
    .map((keyword) => keyword.trim())
    .sort((first, second) => second.length - first.length)
    .map(convertKeywordToSource);
  return String.raw`(?<!\p{L})(?:${alternatives.join('|')})(?:(?<=\.)|(?!\p{L}))`;
}

/** Compiles `buildKeywordSource(...keywordLists)` to a stateless pattern for folded text. */
export function compileKeywords(...keywordLists: string[]): RegExp {
  return new RegExp(buildKeywordSource(...keywordLists), 'u');
}

/** Returns the span of every match of the global `pattern`, or of its group `value` (flag `d`). */
export function findSpans(text: string, pattern: RegExp): Span[] {
  return Array.from(text.matchAll(pattern), (match) => {
    const [start, end] = match.indices?.groups?.value ?? [
      match.index,
      match.index + match[0].length,
    ];
    return { start, end };
  });
}

/** Returns at most `length` characters before `offset`. Bounded context keeps the rules linear. */
export function sliceBefore(text: string, offset: number, length: number): string {
  return text.slice(Math.max(0, offset - length), offset);
}

export function countWords(text: string): number {
  return text.match(/\p{L}{2,}/gu)?.length ?? 0;
}
