import type { GlossaryEntry, TermMatch } from './glossary.types.js';
import { foldText } from './spelling.js';
import type { TermIndex } from './term-index.js';
import type { Token } from './words.js';

const MIN_REMAINDER_LENGTH = 3;

/** Shorter terms occur inside unrelated words ("Stent" in "Assistent"), except the listed ones. */
const MIN_COMPONENT_LENGTH = 6;
const SHORT_COMPONENT =
  /^(?:odem|zyste|tumor|polyp|ulkus|kolon|sigma|venen?$|aorta|myom|leber(?=.{0,1}$))/;

/** A term after one of these prefixes no longer has its own meaning. */
const MEANING_CHANGING_PREFIX = /(?:^(?:nicht|non|anti|pseudo|hypo|hyper|dys)|un)$/;

function findComponent(text: string, index: TermIndex): GlossaryEntry | null {
  if (/^\p{M}/u.test(text)) return null;
  const entry = index.findWord(text);
  if (!entry || entry.category === 'qualifier') return null;
  const isDistinctive =
    (text.length >= MIN_COMPONENT_LENGTH && entry.term.length >= MIN_COMPONENT_LENGTH) ||
    SHORT_COMPONENT.test(foldText(text, 'de'));
  return isDistinctive ? entry : null;
}

function createMatch(entry: GlossaryEntry, start: number, end: number): TermMatch {
  return { conceptId: entry.conceptId, category: entry.category, start, end };
}

function findHead({ text, start, end }: Token, index: TermIndex): TermMatch | null {
  for (let offset = MIN_REMAINDER_LENGTH; offset < text.length - MIN_REMAINDER_LENGTH; offset++) {
    const entry = findComponent(text.slice(offset), index);
    if (!entry) continue;
    const prefix = text.slice(0, offset).toLowerCase();
    return MEANING_CHANGING_PREFIX.test(prefix) ? null : createMatch(entry, start + offset, end);
  }
  return null;
}

/** A modifier is not inflected. It may only add a linking "s" or "n". */
function isModifierForm(text: string, { category, term, variants }: GlossaryEntry): boolean {
  const folded = foldText(text, 'de');
  // "Lympho" and "Thrombo" are short for cell counts, but not in "Thrombophilie".
  if (category === 'analyte' && folded.endsWith('o')) return false;
  return [term, ...variants]
    .map((form) => foldText(form, 'de'))
    .some((form) =>
      [form, form.replace(/e$/, 'en'), form.replace(/(?<=ion|ung|tat)$/, 's')].includes(folded),
    );
}

function findModifier(token: Token, maxLength: number, index: TermIndex): TermMatch | null {
  for (let length = maxLength; length > MIN_REMAINDER_LENGTH; length--) {
    const text = token.text.slice(0, length);
    const entry = findComponent(text, index);
    if (!entry || !isModifierForm(text, entry)) continue;
    // Brand names resemble the start of other words: "Concor" and "konkordant".
    const isTooShort =
      entry.category === 'ingredient' && token.text.length - length < MIN_COMPONENT_LENGTH;
    return isTooShort ? null : createMatch(entry, token.start, token.start + length);
  }
  return null;
}

/** Finds the terms at the start and at the end of a German compound that has no entry itself. */
export function findCompoundTerms(token: Token, index: TermIndex): TermMatch[] {
  const head = findHead(token, index);
  const maxModifierLength = head
    ? head.start - token.start
    : token.text.length - MIN_REMAINDER_LENGTH - 1;
  return [findModifier(token, maxModifierLength, index), head].filter((match) => match !== null);
}
