import type { LanguageCode } from '../../languages.js';
import type { Passage } from '../translator.types.js';
import { findCues, type TextRange } from '../wording/cues.js';
import { getPhrases } from '../wording/phrases.js';

export type AssertionKind = 'negation' | 'uncertainty' | 'exclusion' | 'history';

/** A clause that negates, doubts or dates a term, so that the term is no current finding. */
export interface Assertion extends TextRange {
  kind: AssertionKind;
}

export const ASSERTION_KINDS_BY_CONCEPT_ID: Partial<Record<string, AssertionKind>> = {
  suspected: 'uncertainty',
  'most-likely': 'uncertainty',
  'differential-diagnosis': 'uncertainty',
  'no-evidence': 'negation',
  'exclusion-of': 'exclusion',
  'status-post': 'history',
};

const CLAUSE_BOUNDARY = /[,;:،؛](?!\d)|[()\t]|(?<=\p{L}{4})\.(?= \p{Lu})|\.$/gu;
const CONTENT = /[\p{L}\p{N}]/u;

function findClause(text: string, cue: TextRange): TextRange {
  const boundaries = [...text.matchAll(CLAUSE_BOUNDARY)].map((match) => match.index);
  return {
    start: (boundaries.findLast((index) => index < cue.start) ?? -1) + 1,
    end: boundaries.find((index) => index >= cue.end) ?? text.length,
  };
}

/** A cue covers the rest of its clause, or the whole clause if it follows what it refers to. */
function findScope(text: string, cue: Assertion, followsTarget: boolean): Assertion {
  const clause = findClause(text, cue);
  const endsClause = !CONTENT.test(text.slice(cue.end, clause.end));
  const start = followsTarget || endsClause ? clause.start : cue.start;
  return { kind: cue.kind, start, end: clause.end };
}

export function findAssertions({ text, terms }: Passage, language: LanguageCode): Assertion[] {
  const { cues } = getPhrases(language);
  const findScopes = (
    kind: AssertionKind,
    cueList: string[],
    followsTarget: boolean,
  ): Assertion[] =>
    findCues(text, cueList, language).map((cue) =>
      findScope(text, { ...cue, kind }, followsTarget),
    );

  // In order of precedence: "nicht ausgeschlossen" is an uncertainty, not a negation.
  const candidates = [
    ...findScopes('uncertainty', cues.uncertainty, false),
    ...terms.flatMap(({ conceptId, start, end }) => {
      const kind = ASSERTION_KINDS_BY_CONCEPT_ID[conceptId];
      return kind ? [findScope(text, { kind, start, end }, false)] : [];
    }),
    ...findScopes('negation', cues.negationAfter, true),
    ...findScopes('negation', cues.negationBefore, false),
  ];
  return keepOnePerClause(candidates, findCues(text, cues.uncertainty, language), text, language);
}

/**
 * Keeps the first candidate of each clause. A negation in front of it takes precedence, as in
 * "kein Verdacht auf", unless its cue is part of an uncertainty cue, as in "nicht ausgeschlossen".
 */
function keepOnePerClause(
  candidates: Assertion[],
  uncertaintyCues: TextRange[],
  text: string,
  language: LanguageCode,
): Assertion[] {
  const leadingNegations = findCues(
    text,
    getPhrases(language).cues.negationBefore,
    language,
  ).filter(
    (cue) => !uncertaintyCues.some(({ start, end }) => cue.start >= start && cue.start < end),
  );
  const assertionsByClauseEnd = new Map<number, Assertion>();
  for (const candidate of candidates) {
    const current = assertionsByClauseEnd.get(candidate.end);
    const isLeadingNegation = leadingNegations.some(
      (cue) => cue.start === candidate.start && cue.start < (current?.start ?? 0),
    );
    if (!current || isLeadingNegation) assertionsByClauseEnd.set(candidate.end, candidate);
  }
  return [...assertionsByClauseEnd.values()].sort((first, second) => first.start - second.start);
}
