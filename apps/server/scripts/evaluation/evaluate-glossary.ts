import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  loadGlossary,
  needsExplanation,
  TOKEN_PATTERN,
  type TermMatch,
} from '../../src/pipeline/glossary/index.js';
import { formatShare, listBasePaths } from './evaluation-files.js';

interface Occurrence {
  start: number;
  end: number;
}

const INFLECTIONAL_ENDING = '(?:e[mnrs]?|[ns])?';

/** Matches an abbreviation as printed, and a lemma in any case with an inflectional ending. */
async function readJargonPatterns(jargonFile: string): Promise<RegExp[]> {
  const rows = (await readFile(jargonFile, 'utf8')).trim().split(/\r?\n/).slice(1);
  return (['abbreviation', 'term'] as const).map((kind) => {
    const lemmas = rows
      .map((row) => row.split('\t'))
      .filter((fields) => fields[1] === kind)
      .map(([lemma = '']) => lemma.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'))
      .sort((first, second) => second.length - first.length);
    const ending = kind === 'term' ? INFLECTIONAL_ENDING : '';
    return new RegExp(
      `(?<!\\p{L})(?:${lemmas.join('|')})${ending}(?!\\p{L})`,
      kind === 'term' ? 'giu' : 'gu',
    );
  });
}

function findOccurrences(text: string, pattern: RegExp): Occurrence[] {
  return [...text.matchAll(pattern)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function overlaps(first: Occurrence, second: Occurrence): boolean {
  return first.start < second.end && second.start < first.end;
}

function isWhollyCovered({ start, end }: Occurrence, matches: TermMatch[]): boolean {
  const overlapping = matches.filter((match) => overlaps(match, { start, end }));
  // The tolerance of one character is an abbreviation's final dot.
  return (
    overlapping.some((match) => match.start <= start) &&
    overlapping.some((match) => match.end >= end - 1)
  );
}

/** Prints the share of labelled jargon, and of all other words, that the glossary explains. */
export async function evaluateGlossary(dataDirectory: string): Promise<void> {
  const lettersDirectory = join(dataDirectory, 'letters');
  const jargonPatterns = await readJargonPatterns(join(lettersDirectory, 'jargon.tsv'));
  const letterPaths = await listBasePaths(lettersDirectory, '.txt');
  const glossary = loadGlossary();
  const counts = { jargon: 0, explained: 0, whollyExplained: 0, everyday: 0, explainedEveryday: 0 };

  for (const letterPath of letterPaths) {
    const text = await readFile(`${letterPath}.txt`, 'utf8');
    const matches = glossary.findTerms(text, 'de').filter(needsExplanation);
    const jargon = jargonPatterns.flatMap((pattern) => findOccurrences(text, pattern));
    const everydayWords = findOccurrences(text, TOKEN_PATTERN).filter(
      (word) =>
        /\p{L}/u.test(text.charAt(word.start)) && !jargon.some((term) => overlaps(term, word)),
    );
    // An everyday word inside a term that also holds jargon, as in "Diabetes Typ 2", is no error.
    const everydayMatches = matches.filter(
      (match) => !jargon.some((term) => overlaps(term, match)),
    );
    counts.jargon += jargon.length;
    counts.explained += jargon.filter((term) =>
      matches.some((match) => overlaps(match, term)),
    ).length;
    counts.whollyExplained += jargon.filter((term) => isWhollyCovered(term, matches)).length;
    counts.everyday += everydayWords.length;
    counts.explainedEveryday += everydayWords.filter((word) =>
      everydayMatches.some((match) => overlaps(match, word)),
    ).length;
  }

  console.log(`Glossary, ${letterPaths.length} German letters`);
  console.log(
    `  Jargon explained wholly or in part: ${formatShare(counts.explained, counts.jargon)}`,
  );
  console.log(`  Jargon explained wholly: ${formatShare(counts.whollyExplained, counts.jargon)}`);
  console.log(`  Other words explained: ${formatShare(counts.explainedEveryday, counts.everyday)}`);
}
