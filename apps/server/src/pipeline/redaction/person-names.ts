import { findSpans, sliceBefore, type Span } from '../entity-extraction/text-matching.js';
import {
  CLOSING_FORMULA,
  EPONYM_PREFIX,
  EPONYM_SUFFIX,
  GREETING,
  HONORIFIC,
  NAME_LABEL,
  NAME_PARTICLE,
  PATIENT_INTRODUCTION,
  PATIENT_NOUN,
  TITLE,
} from './name-keywords.js';
import {
  canBeName,
  isTitle,
  readNameBackward,
  readNameForward,
  readNameLine,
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
const MIN_FUZZY_NAME_LENGTH = 6;

/** Finds the names that follow a title, a greeting or a phrase such as `Ihre Patientin`. */
function findIntroducedNames({ words, foldedText }: NameLine, nextWords: Word[]): NameMention[] {
  return words.flatMap((word, index) => {
    const isHonorific =
      HONORIFIC.test(word.foldedText) &&
      /^[\p{Lu}\p{Lo}]\P{Lu}|^(?:MME|HERRN?|FRAU)$/u.test(word.text);
    const isStaffTitle =
      TITLE.test(word.foldedText) && (/^[\p{Lu}\p{Lo}]/u.test(word.text) || word.text === 'gez');
    const isPatient = PATIENT_NOUN.test(word.foldedText);
    const isGreeting = index === 0 && GREETING.test(word.foldedText);
    if (!isHonorific && !isStaffTitle && !isPatient && !isGreeting) return [];

    const isLineEnd = index === words.length - 1 && /^[.,:]?\s*$/.test(foldedText.slice(word.end));
    const following =
      isLineEnd && !isStaffTitle && !isGreeting ? nextWords : words.slice(index + 1, index + 13);
    if (
      !(isLineEnd ? /^\s*$/ : isPatient ? /^[.,]? {1,2}$/ : /^\.?:? {0,2}$/).test(
        following[0]?.gapBefore ?? '',
      )
    )
      return [];
    const name = readNameForward(following, 0, /^\p{Lu}{3}/u.test(following[0]?.text ?? ''));
    // German capitalizes every noun, so `Patientin` alone does not announce a name.
    const isIntroduced = PATIENT_INTRODUCTION.test(sliceBefore(foldedText, word.start, 20));
    if (
      isPatient &&
      (name.length < (isIntroduced ? 1 : 2) ||
        (!isIntroduced && name.some((part) => part.isClinical || !canBeName(part))))
    )
      return [];
    const hasTitle = isStaffTitle || (following[0] !== undefined && isTitle(following[0]));
    return [{ words: name, isPropagated: !hasTitle }];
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
  if (labelEnds.has(foldedText.trimEnd().length)) names.push(readNameLine(nextWords));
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
    if (lastWord === undefined)
      return {
        words: readNameBackward(previousWords.slice(-8), Math.min(previousWords.length, 8) - 1),
        isPropagated: true,
      };
    const isAdjacent = /^[\s,.;(|-]{0,6}$/.test(text.slice(lastWord.end, birthDateStart));
    return { words: isAdjacent ? readNameBackward(words, wordCount - 1) : [], isPropagated: true };
  });
}

function findMentions(lines: NameLine[]): NameMention[] {
  let closingIndex = -Infinity;
  return lines.flatMap((line, index) => {
    const nextWords = lines[index + 1]?.words ?? [];
    const isAddressee = lines[index + 1]?.startsWithAddress === true && !line.startsWithAddress;
    const isSignature = index - closingIndex <= SIGNATURE_LINE_COUNT;
    if (line.text.length < 80 && CLOSING_FORMULA.test(line.foldedText)) closingIndex = index;
    return [
      ...findIntroducedNames(line, nextWords),
      ...findLabelledNames(line, nextWords),
      ...findNamesBeforeBirthDates(line, lines[index - 1]?.words ?? []),
      ...(isAddressee || isSignature
        ? [{ words: readNameLine(line.words), isPropagated: isAddressee }]
        : []),
    ];
  });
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
export function findPersonNames(lines: NameLine[]): Span[][] {
  const mentions = findMentions(lines);
  const mentionedWords = new Set(mentions.flatMap(({ words }) => words));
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
