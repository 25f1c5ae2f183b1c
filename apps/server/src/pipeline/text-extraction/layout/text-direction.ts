const RIGHT_TO_LEFT_LETTERS = /(?=\p{L})\p{Script_Extensions=Arabic}/gu;
const LEFT_TO_RIGHT_LETTERS = /[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}]/gu;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function hasRightToLeftLetter(text: string): boolean {
  return countMatches(text, RIGHT_TO_LEFT_LETTERS) > 0;
}

export function isMostlyRightToLeft(text: string): boolean {
  return countMatches(text, RIGHT_TO_LEFT_LETTERS) > countMatches(text, LEFT_TO_RIGHT_LETTERS);
}

/**
 * Converts `words` from visual (left to right) into logical order. In a cell with Arabic script,
 * the order is reversed, except within runs of words that contain Latin letters.
 */
export function sortWordsLogically(words: readonly string[]): string[] {
  if (!words.some(hasRightToLeftLetter)) return [...words];
  const runs: string[][] = [];
  let isInLeftToRightRun = false;
  for (const word of words) {
    const isLeftToRight = countMatches(word, LEFT_TO_RIGHT_LETTERS) > 0;
    if (isInLeftToRightRun && !hasRightToLeftLetter(word)) {
      runs.at(-1)?.push(word);
    } else {
      runs.push([word]);
      isInLeftToRightRun = isLeftToRight && !hasRightToLeftLetter(word);
    }
  }
  return runs.reverse().flat();
}
