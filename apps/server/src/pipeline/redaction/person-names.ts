import { findSpans, sliceBefore, type Span } from '../entity-extraction/text-matching.js';
import type { LanguageCode } from '../languages.js';
import {
  CLOSING_FORMULA,
  COMMON_NOUN,
  DOTTED_TITLE,
  EPONYM_PREFIX,
  EPONYM_SUFFIX,
  GREETING,
  HONORIFIC,
  NAME_LABEL,
  NAME_PARTICLE,
  PARTNER_NOUN,
  PATIENT_INTRODUCTION,
  PATIENT_NOUN,
  ROLE,
  TITLE,
} from './name-keywords.js';
import {
  canBeName,
  isTitle,
  readNameBackward,
  readNameCells,
  readNameForward,
  type Word,
} from './name-tokens.js';
import type { LineText } from './redaction.types.js';

export interface NameLine extends LineText {
  words: Word[];
  /** Offsets at which a birth date, or its label, starts. */
  birthDateStarts: number[];
  startsWithAddress: boolean;
}

interface NameMention {
  words: Word[];
  /** The name may be the patient's, so its other occurrences are masked too. */
  isPropagated: boolean;
}

const SIGNATURE_LINE_COUNT = 8;
const MAX_HEADER_LINE_LENGTH = 120;
const MIN_FUZZY_NAME_LENGTH = 6;

type Introducer = 'honorific' | 'title' | 'patient_noun';

/** In capitals, `MR`, `MS`, `HR` and `DNA` are clinical abbreviations; outside French, so is `M.`. */
function isHonorific({ text, foldedText }: Word, language: LanguageCode): boolean {
  if (text === 'M') return language === 'fr';
  return HONORIFIC.test(foldedText) && /^[\p{Lu}\p{Lo}]\P{Lu}|^(?:MME|HERRN?|FRAU)$/u.test(text);
}

function classifyIntroducer(
  word: Word,
  nextWord: Word | undefined,
  language: LanguageCode,
): Introducer | null {
  const { text, foldedText } = word;
  if (DOTTED_TITLE.test(foldedText)) return nextWord?.gapBefore.startsWith('.') ? 'title' : null;
  if (isHonorific(word, language)) return 'honorific';
  if (TITLE.test(foldedText) && /^[\p{Lu}\p{Lo}]|^(?:gez|dr|dott|врач|лікар)$/u.test(text))
    return 'title';
  return PATIENT_NOUN.test(foldedText) || PARTNER_NOUN.test(foldedText) ? 'patient_noun' : null;
}

/** Finds the names that follow a title, a greeting or a phrase such as `Ihre Patientin`. */
function findIntroducedNames(
  { words, foldedText }: NameLine,
  nextWords: Word[],
  language: LanguageCode,
): NameMention[] {
  return words.flatMap((word, index) => {
    const isGreeting = index === 0 && GREETING.test(word.foldedText);
    const introducer = isGreeting ? 'title' : classifyIntroducer(word, words[index + 1], language);
    if (introducer === null) return [];
    const isLineEnd =
      index === words.length - 1 &&
      (word.text.length <= 4 ? /^\.?\s*$/ : /^\s*$/).test(foldedText.slice(word.end));
    const wrapsToNextLine =
      isLineEnd && (introducer !== 'title' || /^(?:dr|prof)$/.test(word.foldedText));
    const following = wrapsToNextLine ? nextWords : words.slice(index + 1, index + 13);
    const [first] = following;
    const allowedGap = introducer === 'patient_noun' ? /^,? {0,2}\(?$/ : /^(?::? {0,2}|-)$/;
    const isAbbreviated = word.text.length <= 4 || DOTTED_TITLE.test(word.foldedText);
    const gap = isAbbreviated ? first?.gapBefore.replace(/^\./, '') : first?.gapBefore;
    if (
      first === undefined ||
      !allowedGap.test(gap ?? '') ||
      (COMMON_NOUN.test(first.foldedText) && first.text.length > 8)
    )
      return [];

    const name = readNameForward(following, 0, /^\p{Lu}{3}/u.test(first.text));
    // German capitalizes every noun, so `Patientin` alone does not announce a name.
    const isFullName =
      name.length >= (PARTNER_NOUN.test(word.foldedText) ? 1 : 2) &&
      name.every((part) => !part.isClinical && canBeName(part));
    const isAnnounced =
      introducer !== 'patient_noun' ||
      isFullName ||
      PATIENT_INTRODUCTION.test(sliceBefore(foldedText, word.start, 20));
    return isAnnounced
      ? [{ words: name, isPropagated: introducer !== 'title' && !isTitle(first) }]
      : [];
  });
}

function findLabelledNames({ words, foldedText }: NameLine, nextWords: Word[]): NameMention[] {
  const labelEnds = new Set(findSpans(foldedText, NAME_LABEL).map(({ end }) => end));
  if (labelEnds.size === 0) return [];
  const names = words.flatMap((word, index) => {
    const gapLength = Math.min(word.gapBefore.length, 8);
    const followsLabel =
      !/\d/.test(word.gapBefore) &&
      Array.from({ length: gapLength + 1 }, (_, distance) => word.start - distance).some((offset) =>
        labelEnds.has(offset),
      );
    return followsLabel ? [readNameForward(words, index, true)] : [];
  });
  if (labelEnds.has(foldedText.trimEnd().length)) names.push(...readNameCells(nextWords));
  return names
    .filter((name) => !name.every(({ isClinical }) => isClinical))
    .map((name) => ({ words: name, isPropagated: true }));
}

function findNamesBeforeBirthDates(
  { words, text, birthDateStarts }: NameLine,
  previousWords: Word[],
): NameMention[] {
  let wordCount = 0;
  return birthDateStarts.map((birthDateStart) => {
    while ((words[wordCount]?.end ?? Infinity) <= birthDateStart) wordCount += 1;
    const lastWord = words[wordCount - 1];
    if (lastWord === undefined) {
      const lineEnd = previousWords
        .slice(-8)
        .filter(({ foldedText }) => !/^(?:geb|geboren|am)$/.test(foldedText));
      return { words: readNameBackward(lineEnd, lineEnd.length - 1), isPropagated: true };
    }
    const gap = text.slice(lastWord.end, birthDateStart);
    const name = /^[\s,.;(|-]{0,6}$/.test(gap) ? readNameBackward(words, wordCount - 1) : [];
    // A table may give the family name and the given name a cell each.
    const cells =
      gap === '\t' && wordCount <= 4 ? readNameCells(words.slice(0, wordCount), 1).flat() : [];
    return { words: [...cells, ...name], isPropagated: true };
  });
}

/** Whether `name` is written as in a patient header: `FAMILY Given` or `Family, Given`. */
function hasHeaderSpelling(name: Word[]): boolean {
  const capitalsCount = name.filter(({ text }) => /^[\p{Lu}-]{3,}$/u.test(text)).length;
  return (
    name[1]?.gapBefore.includes(',') === true || (capitalsCount > 0 && capitalsCount < name.length)
  );
}

/** Finds names that only their position identifies: in an address, a patient header or a signature. */
function findUnlabelledNames(lines: NameLine[]): NameMention[] {
  let closingIndex = -Infinity;
  return lines.flatMap((line, index) => {
    if (line.text.length > MAX_HEADER_LINE_LENGTH) return [];
    const [previous, next] = [lines[index - 1], lines[index + 1]];
    const isAddressee = next?.startsWithAddress === true && !line.startsWithAddress;
    const isBesideBirthDate = [previous, line, next].some(
      (other) => other && other.birthDateStarts.length > 0,
    );
    const hasRole = [...line.words.slice(1, 5), ...(next?.words.slice(0, 1) ?? [])].some(
      ({ foldedText }) => ROLE.test(foldedText),
    );
    const isSignature =
      (index - closingIndex <= SIGNATURE_LINE_COUNT || hasRole) && !/\d/.test(line.text);
    if (CLOSING_FORMULA.test(line.foldedText)) closingIndex = index;
    if (!isAddressee && !isBesideBirthDate && !isSignature) return [];

    return readNameCells(line.words).flatMap((name) => {
      const isPropagated = isAddressee || (isBesideBirthDate && hasHeaderSpelling(name));
      return isPropagated || isSignature ? [{ words: name, isPropagated }] : [];
    });
  });
}

function findMentions(lines: NameLine[], language: LanguageCode): NameMention[] {
  const patientMentions = lines.flatMap((line, index) => [
    ...findLabelledNames(line, lines[index + 1]?.words ?? []),
    ...findNamesBeforeBirthDates(line, lines[index - 1]?.words ?? []),
  ]);
  const fullNames = patientMentions.filter(({ words }) => words.length >= 2);
  const nameParts = new Set(
    fullNames.flatMap(({ words }) => words.map(({ foldedText }) => foldedText)),
  );
  const introducedMentions = lines
    .flatMap((line, index) => findIntroducedNames(line, lines[index + 1]?.words ?? [], language))
    .map(({ words, isPropagated }) => {
      // In `Frau Muster Krankengymnastik verordnen`, the known family name ends the name.
      const endsEarly =
        isPropagated &&
        language === 'de' &&
        words.length === 2 &&
        nameParts.has(words[0]?.foldedText ?? '');
      return { words: endsEarly ? words.slice(0, 1) : words, isPropagated };
    });
  return [...patientMentions, ...introducedMentions, ...findUnlabelledNames(lines)];
}

/** Returns `name` and its forms with one letter deleted. Names one edit apart share a form. */
function listSpellings(name: string): string[] {
  if (name.length < MIN_FUZZY_NAME_LENGTH || name.length > 30) return [name];
  return [
    name,
    ...Array.from(name.slice(1), (_, index) => name.slice(0, index + 1) + name.slice(index + 2)),
  ];
}

/** Returns the spans of person names for each of `lines`. */
export function findPersonNames(lines: NameLine[], language: LanguageCode): Span[][] {
  const mentions = findMentions(lines, language);
  const mentionedWords = new Set(
    mentions.flatMap(({ words }) =>
      words.filter((word, index) => index > 0 || !isHonorific(word, language)),
    ),
  );
  const knownNames = new Set(
    mentions
      .flatMap(({ words, isPropagated }) => (isPropagated ? words : []))
      .flatMap(({ foldedText }) => [foldedText, ...foldedText.split('-')])
      .filter((name) => name.length >= 3 && !NAME_PARTICLE.test(name) && !PATIENT_NOUN.test(name)),
  );
  const knownSpellings = new Set([...knownNames].flatMap(listSpellings));

  const isKnownName = (word: Word | undefined): boolean => {
    if (word === undefined || !canBeName(word)) return false;
    const name = word.foldedText.replace(/'s$/, '');
    if (knownNames.has(name) || knownNames.has(name.replace(/s$/, ''))) return true;
    return (
      name.length > MIN_FUZZY_NAME_LENGTH &&
      listSpellings(name).some((spelling) => knownSpellings.has(spelling))
    );
  };
  return lines.map(({ words, foldedText }) =>
    words.filter((word, index) => {
      if (mentionedWords.has(word)) return true;
      // In a patient header such as `Weber, Hans`, the given name follows the known family name.
      const isGivenName = index === 1 && word.gapBefore === ', ' && isKnownName(words[0]);
      if (isGivenName && canBeName(word) && !word.isClinical) return true;
      if (!isKnownName(word)) return false;
      if (isKnownName(words[index - 1]) || isKnownName(words[index + 1])) return true;
      return (
        !word.isClinical &&
        !EPONYM_PREFIX.test(sliceBefore(foldedText, word.start, 14)) &&
        !EPONYM_SUFFIX.test(foldedText.slice(word.end, word.end + 16))
      );
    }),
  );
}
