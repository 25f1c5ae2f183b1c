import { foldText, TOKEN_PATTERN } from '../../glossary/index.js';
import type { LanguageCode } from '../../languages.js';

export interface TextRange {
  start: number;
  end: number;
}

export function isInsideWord(text: string, offset: number): boolean {
  return /^\p{L}{2}$/u.test(text.charAt(offset - 1) + text.charAt(offset));
}

function createCuePattern(cues: string[], language: LanguageCode): RegExp {
  const alternatives = foldText(cues.join('|'), language)
    .split('|')
    .sort((first, second) => second.split(' ').length - first.split(' ').length)
    .map((cue) => cue.replaceAll('*', '[^ ]*'));
  return new RegExp(`(?:${alternatives.join('|')})(?= |$)`, 'y');
}

/** A cue is one or more whole words. `*` at the start or end of a word stands for any letters. */
export function findCues(text: string, cues: string[], language: LanguageCode): TextRange[] {
  if (cues.length === 0) return [];
  const words = [...text.matchAll(TOKEN_PATTERN)];
  const foldedWords = words.map(([word]) => foldText(word, language).replaceAll(' ', ''));
  const foldedText = foldedWords.join(' ');
  const pattern = createCuePattern(cues, language);
  let offset = 0;
  return words.flatMap((firstWord, index) => {
    pattern.lastIndex = offset;
    offset += (foldedWords[index]?.length ?? 0) + 1;
    const cueWordCount = pattern.exec(foldedText)?.[0].split(' ').length;
    const lastWord = cueWordCount ? words[index + cueWordCount - 1] : undefined;
    return lastWord ? [{ start: firstWord.index, end: lastWord.index + lastWord[0].length }] : [];
  });
}

export function hasCue(text: string, cues: string[], language: LanguageCode): boolean {
  return findCues(text, cues, language).length > 0;
}
