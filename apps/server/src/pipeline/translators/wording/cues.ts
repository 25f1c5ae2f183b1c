import { foldText, TOKEN_PATTERN } from '../../glossary/index.js';
import type { LanguageCode } from '../../languages.js';

export interface TextRange {
  start: number;
  end: number;
}

export function isInsideWord(text: string, offset: number): boolean {
  return /^\p{L}{2}$/u.test(text.charAt(offset - 1) + text.charAt(offset));
}

function matchesCueWord(word: string, cueWord: string): boolean {
  const letters = cueWord.replaceAll('*', '');
  const allowsPrefix = cueWord.startsWith('*');
  const allowsSuffix = cueWord.endsWith('*');
  if (allowsPrefix) return allowsSuffix ? word.includes(letters) : word.endsWith(letters);
  return allowsSuffix ? word.startsWith(letters) : word === letters;
}

/** A cue is one or more whole words. `*` at the start or end of a word stands for any letters. */
export function findCues(text: string, cues: string[], language: LanguageCode): TextRange[] {
  const words = [...text.matchAll(TOKEN_PATTERN)].map((match) => ({
    folded: foldText(match[0], language),
    start: match.index,
    end: match.index + match[0].length,
  }));
  const cueWordLists = foldText(cues.join('|'), language)
    .split('|')
    .map((cue) => cue.split(' '));
  return words.flatMap(({ start }, index) => {
    const lengths = cueWordLists
      .filter((cueWords) =>
        cueWords.every((cueWord, offset) => {
          const word = words[index + offset];
          return word !== undefined && matchesCueWord(word.folded, cueWord);
        }),
      )
      .map((cueWords) => cueWords.length);
    const lastWord = lengths.length > 0 ? words[index + Math.max(...lengths) - 1] : undefined;
    return lastWord ? [{ start, end: lastWord.end }] : [];
  });
}

export function hasCue(text: string, cues: string[], language: LanguageCode): boolean {
  return findCues(text, cues, language).length > 0;
}
