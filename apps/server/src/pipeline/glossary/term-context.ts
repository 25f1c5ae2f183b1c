import type { TermMatch } from './glossary.types.js';

const CONTEXT_LENGTH = 20;
const TUMOUR_CONCEPT_ID = /tnm|cancer|carcinoma|tumour|sarcoma|resection-margin/;
/** Outside oncology, `G3` is a stage of kidney disease or a number of pregnancies. */
const GRADE_CODE = /^G\d$/;

/** A following word that gives the term a meaning other than that of its concept. */
const MEANING_CHANGING_SUFFIXES: Partial<Record<string, RegExp>> = {
  corpus: /^ (?:alien|lute|callos|vitre|cavernos|ciliar|spongios|striat)/i,
  'diabetes-mellitus': /^ (?:ins[ií]pid)/i,
  'parkinsons-disease': /^[ -]White/i,
};

/** Removes the matches whose concept the rest of `text` contradicts or does not support. */
export function filterByContext(matches: TermMatch[], text: string): TermMatch[] {
  const hasTumourTerm = matches.some(({ conceptId }) => TUMOUR_CONCEPT_ID.test(conceptId));
  return matches.filter(({ conceptId, start, end }) => {
    if (conceptId === 'grading' && GRADE_CODE.test(text.slice(start, end))) return hasTumourTerm;
    return !MEANING_CHANGING_SUFFIXES[conceptId]?.test(text.slice(end, end + CONTEXT_LENGTH));
  });
}
