import type { LanguageCode } from '../../languages.js';
import type { Passage } from '../translator.types.js';
import { findCues, type TextRange } from '../wording/cues.js';
import { getPhrases } from '../wording/phrases.js';

export type AssertionKind = 'negation' | 'uncertainty' | 'exclusion' | 'history' | 'relative';

/** Words that negate, doubt or date a term, or name a relative, so that it is no current finding. */
export interface Assertion extends TextRange {
  kind: AssertionKind;
  /** The words of the range, with an ellipsis where a long clause was cut. */
  excerpt: string;
}

interface Cue extends TextRange {
  kind: AssertionKind;
  /** The words that the cue refers to. */
  target: 'following' | 'preceding' | 'self';
}

export const ASSERTION_KINDS_BY_CONCEPT_ID: Partial<Record<string, AssertionKind>> = {
  suspected: 'uncertainty',
  'most-likely': 'uncertainty',
  'differential-diagnosis': 'uncertainty',
  'no-evidence': 'negation',
  'exclusion-of': 'exclusion',
  'status-post': 'history',
};

const CLAUSE_BOUNDARY =
  /[,;:،؛](?!\d)|[()\t]|(?<=\p{L}{2}|\d{2}|[°%²)])[.!?](?= [\p{Lu}\p{Lo}])|\.(?= (?:Eine?|Der|Die|Das|Es) )|\.$/gu;
const QUESTION_MARK = /(?<=\p{L})[?؟]/gu;
const CONTENT = /[\p{L}\p{N}]/u;
const ABBREVIATED_ADJECTIVE = /^ (?!(?:ab|an|auf|aus|dar|ein|mehr|vor|zu)\.)\p{Ll}+\. $/u;

/** The further a word is from its cue, the less likely the cue refers to it. */
const MAX_SCOPE_WORD_COUNT = 6;
const LIST_ITEM = String.raw`[\p{L}-]+(?: [\p{L}-]+)?`;

/** The dots of "keine chron. Bronchitis" and "keine wesentl. Stenose" end no clause. */
function findClause({ text, terms }: Passage, cue: TextRange): TextRange {
  const boundaries = [...text.matchAll(CLAUSE_BOUNDARY)]
    .map((match) => match.index)
    .filter((index) => !terms.some((term) => term.start <= index && index < term.end))
    .filter((index) => !ABBREVIATED_ADJECTIVE.test(text.slice(cue.end, index + 2)));
  return {
    start: (boundaries.findLast((index) => index < cue.start) ?? -1) + 1,
    end: boundaries.find((index) => index >= cue.end) ?? text.length,
  };
}

/** A cue that fills its clause refers to the one before: "Metastasen: keine", "PTBS (Verdacht)". */
function findCueClause(passage: Passage, cue: TextRange): TextRange {
  const { text } = passage;
  const clause = findClause(passage, cue);
  const separatorIndex = clause.start - 1;
  const fillsClause = !CONTENT.test(
    text.slice(clause.start, cue.start) + text.slice(cue.end, clause.end),
  );
  if (!fillsClause || !/[:(]/.test(text.charAt(separatorIndex))) return clause;
  const { start } = findClause(passage, { start: separatorIndex, end: separatorIndex });
  return { start, end: text.charAt(clause.end) === ')' ? clause.end + 1 : clause.end };
}

function getConjunction(type: 'conjunction' | 'disjunction', language: LanguageCode): string {
  return new Intl.ListFormat(language, { type }).format(['1', '2']).slice(1, -1);
}

/** "Synkopen, Schwindel und Fieber wurden verneint" negates the items before the comma too. */
function findListStart(text: string, clause: TextRange, language: LanguageCode): number {
  const clauseText = text.slice(clause.start, clause.end);
  const endsList = (['conjunction', 'disjunction'] as const).some((type) =>
    clauseText.includes(getConjunction(type, language)),
  );
  if (!endsList) return clause.start;
  const leadingItems = new RegExp(`(?<=^|[,.:;،])(?: ?${LIST_ITEM}[,،])+$`, 'u');
  return leadingItems.exec(text.slice(0, clause.start))?.index ?? clause.start;
}

/** "Kein Fieber, Husten oder Auswurf" negates the items after the comma too. */
function findListEnd(passage: Passage, clause: TextRange, language: LanguageCode): number {
  const disjunction = getConjunction('disjunction', language);
  const trailingItems = new RegExp(`^(?:[,،] ${LIST_ITEM})+,?${disjunction}`, 'u');
  const end = clause.end + (trailingItems.exec(passage.text.slice(clause.end))?.[0].length ?? 0);
  return findClause(passage, { start: end, end }).end;
}

/** A cue covers the rest of its clause, or the whole clause if it follows what it refers to. */
function findScope(passage: Passage, cue: Cue, language: LanguageCode): Assertion {
  const { kind, start, end, target } = cue;
  const { text } = passage;
  const createAssertion = (range: TextRange, prefix = '', suffix = ''): Assertion => ({
    ...range,
    kind,
    excerpt: prefix + text.slice(range.start, range.end).trim() + suffix,
  });
  if (target === 'self') return createAssertion({ start, end });

  const clause = findCueClause(passage, cue);
  // Turkish puts its cues after the term: "pnömoni şüphesi".
  const followsTarget = target === 'preceding' || language === 'tr';
  if (followsTarget || !CONTENT.test(text.slice(end, clause.end))) {
    const cutWord = [...text.slice(clause.start, start).matchAll(/\S+/g)].at(
      -MAX_SCOPE_WORD_COUNT - 1,
    );
    return cutWord
      ? createAssertion(
          { start: clause.start + cutWord.index + cutWord[0].length, end: clause.end },
          '… ',
        )
      : createAssertion({ start: findListStart(text, clause, language), end: clause.end });
  }
  const cutWord = [...text.slice(end, clause.end).matchAll(/\S+/g)].at(MAX_SCOPE_WORD_COUNT);
  return cutWord
    ? createAssertion({ start, end: end + cutWord.index }, '', ' …')
    : createAssertion({ start, end: findListEnd(passage, clause, language) });
}

/** Of two overlapping cues the earlier in this list wins: "nicht ausgeschlossen" is no negation. */
function findAssertionCues({ text, terms }: Passage, language: LanguageCode): Cue[] {
  const { cues } = getPhrases(language);
  const findCuesOfKind = (kind: AssertionKind, list: string[], target: Cue['target']): Cue[] =>
    findCues(text, list, language).map((range) => ({ ...range, kind, target }));
  const hasDiagnosis = terms.some(({ category }) => category === 'diagnosis');
  const termEnds = new Set(terms.map(({ end }) => end));
  // "Pneumonie?" is the question that an examination is to answer.
  const questionMarks = [...text.matchAll(QUESTION_MARK)]
    .filter(({ index }) => termEnds.has(index))
    .map(({ index }): Cue => ({
      kind: 'uncertainty',
      start: index,
      end: index + 1,
      target: 'preceding',
    }));
  const candidates = [
    ...findCuesOfKind('uncertainty', cues.uncertainty, 'following'),
    ...findCuesOfKind('negation', cues.negationAfter, 'preceding'),
    ...findCuesOfKind('negation', cues.negatedWord, 'self'),
    ...terms.flatMap(({ conceptId, start, end }) => {
      const kind = ASSERTION_KINDS_BY_CONCEPT_ID[conceptId];
      return kind ? [{ kind, start, end, target: 'following' as const }] : [];
    }),
    ...findCuesOfKind('negation', cues.negationBefore, 'following'),
    ...(hasDiagnosis ? findCuesOfKind('relative', cues.relative, 'self') : []),
    ...questionMarks,
  ];
  return candidates
    .filter(
      (cue, index) =>
        candidates.findIndex((other) => other.start < cue.end && cue.start < other.end) === index,
    )
    .sort((first, second) => first.start - second.start);
}

/** The first cue of a clause decides its kind: "kein Verdacht auf" is a negation. */
export function findAssertions(passage: Passage, language: LanguageCode): Assertion[] {
  const assertions: Assertion[] = [];
  for (const cue of findAssertionCues(passage, language)) {
    if (cue.start >= (assertions.at(-1)?.end ?? 0))
      assertions.push(findScope(passage, cue, language));
  }
  return assertions;
}
