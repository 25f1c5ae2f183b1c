import type { DocumentInput } from '../extraction.types.js';
import type { MedicalCode } from '../../result.schema.js';
import { assignSections, type LineSection } from '../section-headings.js';
import {
  buildKeywordSource,
  countWords,
  foldText,
  normalizeText,
  sliceBefore,
  WORD_END,
  type Span,
} from '../text-matching.js';
import type { CodeCatalog, CodeSystem } from './code-catalog.js';
import {
  CERTAINTY_BY_MARKER,
  findCertainty,
  findLaterality,
  getDescriptionAfter,
  getDescriptionBefore,
  hasTitleWord,
  LATERALITY_BY_MARKER,
} from './code-qualifiers.js';

const CONTEXT_LENGTH = 160;

const ICD = String.raw`(?<letter>[A-Z1l|])(?<category>\d{2})(?:(?:\.|(?<=[A-Z]\d\d),)(?<subcategory>\d{1,2})-?|\.-)?[+*†!#]?`;
const OPS = String.raw`(?<ops>[135689]-\d{2}[\da-z](?:\.[\da-z]{1,2})?)`;
// A marker is followed neither by a word, as in `A. carotis`, nor by an abbreviation such as `V. a.`.
const MARKERS = String.raw`(?:[ \t]?\(?(?<side1>[LRB])(?=[ ,]?[GVAZ]${WORD_END}))?(?:[ ,\t]?\(?(?<certainty>[GVAZ])(?!\. ?\p{Ll}|-))?(?:[ ,:\t]?\(?(?<side2>[LRB])(?!\. ?\p{Ll}|-))?`;
const CODE_PATTERN = new RegExp(
  String.raw`(?<![\p{L}\d/]|\d[.,-]|\p{L}-)(?:${ICD}|${OPS})${MARKERS}(?![\p{L}\d]|[.,]\d|-\p{L}|/\d)`,
  'gu',
);

const NON_CODE_LABEL = new RegExp(
  String.raw`${buildKeywordSource(
    '*station, *zimmer, *raum, *haus, gebäude, ebene, bett, ambulanz, vitamin*, vit., hla, *virus, coenzym, perzentil*, version, nr., *nummer, tel., din, typ, formular, muster',
    'ward, room, building, bed, chambre, salle, bâtiment',
  )}[ :.-]{0,3}$`,
  'u',
);
const MEASUREMENT_SUFFIX =
  /^ ?(?:%|°|\p{L}{0,4}\/\p{L}|(?:[mµkc]?[gml]|mmhg|ms|ie|euro?)(?!\p{L}))/u;
/** Vitamins, antigens, vertebrae, percentiles and evoked potentials that are also valid codes. */
const HOMONYM = /^(?:B1[29]|B27|Q10|T1[0-2]|P\d\d)$/;
const SYSTEM_LABELS: Record<CodeSystem, RegExp> = {
  'ICD-10-GM': /(?<!\p{L})(?:[il1]cd|cim|cie|cid|мкб|мкх|mkb)[- ]?(?:10|code|kode|:|$)|icd ?$/u,
  OPS: /(?<!\p{L})ops(?!\p{L})/u,
};

interface CodeCandidate extends Span {
  system: CodeSystem;
  code: string;
  title: string | null;
  /** OCR read the leading `I` as `1`, `l` or `|`. */
  isRepaired: boolean;
  certaintyMarker: string;
  lateralityMarker: string;
}

function findCandidates(text: string, catalog: CodeCatalog): CodeCandidate[] {
  return Array.from(text.matchAll(CODE_PATTERN), (match) => {
    const { ops, letter = '', category, subcategory, certainty, side1, side2 } = match.groups ?? {};
    const isRepaired = /[1l|]/.test(letter);
    const system = ops ? 'OPS' : 'ICD-10-GM';
    const code =
      ops ?? `${isRepaired ? 'I' : letter}${category}${subcategory ? `.${subcategory}` : ''}`;
    return {
      start: match.index,
      end: match.index + match[0].length,
      system,
      code,
      title: catalog.findTitle(system, code),
      isRepaired,
      certaintyMarker: certainty ?? '',
      lateralityMarker: side1 ?? side2 ?? '',
    };
  });
}

/** Decides from the context whether `candidate` is a code, rather than a ward, a range or a value. */
function isCodeInContext(
  candidate: CodeCandidate,
  foldedText: string,
  section: LineSection,
): boolean {
  const { system, code, title, start, end } = candidate;
  const before = sliceBefore(foldedText, start, CONTEXT_LENGTH);
  const after = foldedText.slice(end, end + CONTEXT_LENGTH);
  if (NON_CODE_LABEL.test(before.slice(-40)) || MEASUREMENT_SUFFIX.test(after)) return false;

  const isEnclosed = /[([][^()[\]]{0,40}[,;/] ?$|[([] ?$/.test(before) && /^ ?[)\],;/]/.test(after);
  const isLineStart = /^[\s\d.)•*-]{0,6}$/.test(before) || start <= section.contentStart + 1;
  const isDelimited =
    isEnclosed || isLineStart || (/[,;:\t-] ?$/.test(before) && /^ ?(?:[,;\t]|\.?$)/.test(after));
  const hasSubcategory = code.includes('.');
  const isLabelled = SYSTEM_LABELS[system].test(before.slice(-12));
  const isInSection =
    section.kind === (system === 'OPS' ? 'procedures' : 'diagnoses') ||
    SYSTEM_LABELS[system].test(before);
  const isDescribed = hasTitleWord(title, `${before} ${after}`);
  if (isLabelled) return true;

  if (system === 'OPS') {
    if (hasSubcategory && (/[a-z]/.test(code) || isInSection)) return true;
    return (
      isDelimited &&
      (isDescribed || (title !== null && (isInSection || (hasSubcategory && isEnclosed))))
    );
  }
  if (candidate.isRepaired) {
    if (!hasSubcategory) return isDelimited && isInSection && isDescribed;
    if (isInSection) return isDelimited || isDescribed || candidate.certaintyMarker !== '';
    return isDescribed && isDelimited;
  }
  const hasCertainty =
    candidate.certaintyMarker !== '' || findCertainty(before.slice(-14)) !== null;
  if (hasSubcategory) return isInSection || isDelimited || hasCertainty || title !== null;
  if (HOMONYM.test(code)) return isInSection && candidate.certaintyMarker !== '';
  if (isInSection)
    return isDelimited || isDescribed || (title !== null && (hasCertainty || after.trim() === ''));
  return title !== null && ((isDelimited && isDescribed) || hasCertainty);
}

/** Whether the diagnosis before the first code of a line began on the line above. */
function continuesLineAbove(leadingText: string, textAbove: string): boolean {
  const isCodeAlone = countWords(leadingText) === 0 && /[([] ?$/.test(leadingText);
  const isAboveUnfinished = /(?: \p{Ll}{2,30}e[nmrs]?|,|-|V\. ?a\.|Z\. ?n\.| auf| nach)$/u.test(
    textAbove,
  );
  const isListItem = /^\s*(?:[-•*]|\d{1,2}[.)])/.test(leadingText);
  return isCodeAlone || (isAboveUnfinished && !isListItem && !/[A-Z1]\d\d/.test(textAbove));
}

/** Returns the folded wording that describes each of the `candidates` of one line. */
function describeCandidates(
  candidates: CodeCandidate[],
  text: string,
  textAbove: string,
  contentStart: number,
): string[] {
  const leadingText = text.slice(contentStart, candidates[0]?.start ?? 0);
  const isCodeFirst = countWords(leadingText) === 0 && !/[([] ?$/.test(leadingText);
  let description = '';
  return candidates.map(({ start, end, title }, index) => {
    const textBefore = text.slice(
      Math.max(candidates[index - 1]?.end ?? 0, start - CONTEXT_LENGTH),
      start,
    );
    const textAfter = text.slice(
      end,
      Math.min(candidates[index + 1]?.start ?? Infinity, end + CONTEXT_LENGTH),
    );
    if (isCodeFirst) {
      const qualifier =
        index === 0 ? textBefore : (/(?:V\. ?a\.|Z\. ?n\.) ?$/.exec(textBefore)?.[0] ?? '');
      return `${foldText(qualifier)} ${getDescriptionAfter(textAfter)}`;
    }
    // In `V.a. X (A00.0, B00.0)`, both codes share one description.
    if (index > 0 && !/\p{L}/u.test(textBefore)) return description;
    const isWrapped = index === 0 && continuesLineAbove(leadingText, textAbove);
    description = getDescriptionBefore(
      isWrapped ? `${textAbove} ${textBefore}` : textBefore,
      textAfter,
      title,
    );
    return description;
  });
}

export function extractCodes(
  { lines, language }: DocumentInput,
  catalog: CodeCatalog,
): MedicalCode[] {
  const foldedTexts = lines.map((line) => foldText(line.text));
  const usesGermanModification =
    language === 'de' || foldedTexts.some((text) => text.includes('10-gm'));
  const codesByKey = new Map<string, MedicalCode>();

  for (const [lineId, section] of assignSections(foldedTexts).entries()) {
    const text = normalizeText(lines[lineId]?.text ?? '');
    const textAbove = lines[lineId - 1]?.text.slice(-CONTEXT_LENGTH).trimEnd() ?? '';
    const candidates = findCandidates(text, catalog).filter((candidate) =>
      isCodeInContext(candidate, foldedTexts[lineId] ?? '', section),
    );
    const descriptions = describeCandidates(candidates, text, textAbove, section.contentStart);

    for (const [index, { system, code, title, ...markers }] of candidates.entries()) {
      const description = descriptions[index] ?? '';
      const certainty =
        system === 'OPS'
          ? null
          : (CERTAINTY_BY_MARKER[markers.certaintyMarker] ??
            findCertainty(description) ??
            findCertainty(section.heading));
      const laterality =
        LATERALITY_BY_MARKER[markers.lateralityMarker] ?? findLaterality(description);
      // Five-character codes have other meanings in other countries' modifications.
      const hasGermanTitle = usesGermanModification || !/\.\d\d/.test(code);
      const key = [code, certainty, laterality].join();
      if (codesByKey.has(key)) continue;
      codesByKey.set(key, {
        system,
        code,
        title: hasGermanTitle ? title : null,
        certainty,
        laterality,
        sourceLineId: lineId,
      });
    }
  }
  return [...codesByKey.values()];
}
