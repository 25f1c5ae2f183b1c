import type { LanguageCode } from '../languages.js';
import type { Word } from './words.js';

/** Decides whether two words that share a stem are forms of one word. */
type InflectionRule = (word: Word, baseForm: Word) => boolean;

const MAX_ENDING_LENGTH = 5;
const MIN_ROOT_LENGTH = 3;
const MIN_DISTINCTIVE_STEM_LENGTH = 5;
const CASE_ENDING = /^(?:[aeiouyаеєиіоуыюяьαεηιουω].{0,3})?$/;
const PLURAL_ENDING = /^e?s$/;

/** Lists the pairs of endings that remain after each possible common root. */
function listEndingPairs(word: string, baseForm: string): [string, string][] {
  const pairs: [string, string][] = [];
  const minRootLength = Math.max(MIN_ROOT_LENGTH, baseForm.length - MAX_ENDING_LENGTH);
  for (let length = minRootLength; length <= baseForm.length; length++) {
    if (!word.startsWith(baseForm.slice(0, length))) break;
    pairs.push([word.slice(length), baseForm.slice(length)]);
  }
  return pairs;
}

/** For languages that inflect only for number and gender, where only a plural ending may drop. */
function createAgreementRule(ending: RegExp): InflectionRule {
  return (word, baseForm) =>
    listEndingPairs(word.folded, baseForm.folded).some(([wordEnding, baseEnding]) =>
      wordEnding === ''
        ? PLURAL_ENDING.test(baseEnding)
        : ending.test(wordEnding) && (baseEnding === '' || ending.test(baseEnding)),
    );
}

/**
 * For languages with cases. `baseEnding` limits what the base form may lose, so that Croatian
 * "lakta" is no form of "laktat", nor Greek "χρόνος" of "χρόνιος".
 */
function createCaseRule(baseEnding = CASE_ENDING): InflectionRule {
  return (word, baseForm) =>
    listEndingPairs(word.folded, baseForm.folded).some(
      (endings) => CASE_ENDING.test(endings[0]) && baseEnding.test(endings[1]),
    );
}

/** Typists omit Croatian diacritics but do not add them: "čista" is not "cista". */
function hasAddedDiacritic(word: Word, baseForm: Word): boolean {
  const baseLetters = baseForm.text.toLowerCase();
  return [...word.text.toLowerCase()].some(
    (letter, index) => /[čćšžđ]/.test(letter) && /[cszd]/.test(baseLetters.charAt(index)),
  );
}

function sharesDistinctiveStem(word: Word, baseForm: Word): boolean {
  return word.keys.some(
    (key) => key.length >= MIN_DISTINCTIVE_STEM_LENGTH && baseForm.keys.includes(key),
  );
}

/** A short stem is too weak alone: German "Leber" and "Leben" share "leb". */
const extendsBaseForm: InflectionRule = (word, baseForm) =>
  sharesDistinctiveStem(word, baseForm) ||
  (baseForm.folded.length > MIN_ROOT_LENGTH && word.folded.startsWith(baseForm.folded));

/** "Passage" is no form of the adjective "passager", nor "Blutbildung" of "Blutbild". */
const isGermanInflection: InflectionRule = (word, baseForm) => {
  const isNounOfAdjective = /^\p{Lu}/u.test(word.text) && /^\p{Ll}/u.test(baseForm.text);
  const isDerivation =
    /ung(?:en)?$/.test(word.folded) !== /ung(?:en)?$/.test(baseForm.folded) ||
    (isNounOfAdjective && !word.folded.startsWith(baseForm.folded.replace(/e[mns]?$/, '')));
  const lengthDifference = Math.abs(word.folded.length - baseForm.folded.length);
  return !isDerivation && lengthDifference < MAX_ENDING_LENGTH && extendsBaseForm(word, baseForm);
};

const hasEnglishEnding = createAgreementRule(/^(?:e?s|y|ies|is|us|um|i|a|ae)$/);

/** A Latin ending needs a long stem: "stenoses" is a form of "stenosis", "tests" not of "testis". */
const isEnglishInflection: InflectionRule = (word, baseForm) =>
  hasEnglishEnding(word, baseForm) &&
  (sharesDistinctiveStem(word, baseForm) ||
    word.folded === `${baseForm.folded}s` ||
    baseForm.folded === `${word.folded}s`);

/** Letters that look like affixes may belong to the term, so the whole term must be present. */
const isArabicInflection: InflectionRule = (word, baseForm) => {
  const bareForm = baseForm.folded.replace(/^ال/, '');
  return ['ه', 'ت', 'ات'].some((ending) => word.folded.includes(bareForm.replace(/ه$/, ending)));
};

const INFLECTION_RULES: Record<LanguageCode, InflectionRule> = {
  de: isGermanInflection,
  en: isEnglishInflection,
  tr: extendsBaseForm,
  fr: createAgreementRule(/^(?:[lvs]?es?|f?s|x|l|ux|f|en|ennes?)$/),
  ar: isArabicInflection,
  es: createAgreementRule(/^(?:[aeo]s?|s)$/),
  it: createAgreementRule(/^(?:h?[ei]|[ao]|io)$/),
  pl: createCaseRule(),
  ru: createCaseRule(),
  uk: createCaseRule(),
  ro: createAgreementRule(/^(?:[aei]{1,3}|ul(?:ui)?|(?:[ei]{1,2}|uri)?(?:le|lor)|uri)$/),
  el: createCaseRule(/^(?:[αεηιουω]σ?|οι|ου|ων|εισ|εωσ|ατα|ατοσ)?$/),
  hr: createCaseRule(/^(?:[aeiou]|a[cknorlm]|en|og|ih|om)?$/),
  fa: (word, baseForm) => word.folded.startsWith(baseForm.folded),
  pt: createAgreementRule(/^(?:[aeo]s?|s|ao|oes|l|is|m|ns)$/),
};

/**
 * Stemmers also remove derivational suffixes, which merges "later" with "lateral" and "médico"
 * with "medicación". So a shared stem only proposes a match, and the language's rule confirms it.
 */
export function isInflectionOf(word: Word, baseForm: Word, language: LanguageCode): boolean {
  if (language === 'hr' && hasAddedDiacritic(word, baseForm)) return false;
  if (word.folded === baseForm.folded) return true;
  return (
    word.keys.some((key) => baseForm.keys.includes(key)) &&
    INFLECTION_RULES[language](word, baseForm)
  );
}
