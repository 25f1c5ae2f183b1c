import type { MedicalCode } from '../../result.schema.js';
import { compileKeywords, foldText } from '../text-matching.js';

type Certainty = NonNullable<MedicalCode['certainty']>;
type Laterality = NonNullable<MedicalCode['laterality']>;

export const CERTAINTY_BY_MARKER: Record<string, Certainty> = {
  G: 'confirmed',
  V: 'suspected',
  A: 'excluded',
  Z: 'history',
};
export const LATERALITY_BY_MARKER: Record<string, Laterality> = {
  L: 'left',
  R: 'right',
  B: 'both',
};

/** In order of precedence: `nicht ausgeschlossen` contains `ausgeschlossen`. */
const CERTAINTY_KEYWORDS = Object.entries({
  suspected: compileKeywords(
    'v.a., vd.a., verd.a., verd., verdacht*, *verdächtig*, dd, differen*diagnos*, fraglich*, möglich*, wahrscheinlich*, zum ausschluss, nicht ausgeschlossen, nicht sicher ausgeschlossen, nicht auszuschließen, nicht gesichert, nicht bestätigt, susp.',
    'suspect*, suspicion, possible, probable, rule out, r/o, not excluded, not ruled out, cannot be excluded, non exclu*',
    'şüphe*, ön tanı, sospech*, sospett*, podejrzenie, подозрение, підозра, suspiciune, υποψία, sumnja, suspeit*, اشتباه, مشکوک',
  ),
  excluded: compileKeywords(
    'ausschluss*, ausschluß, ausschl., ausgeschlossen*, kein* anhalt*, kein* hinweis*, kein* nachweis*, excluded, ruled out, no evidence, exclu, exclue, exclusion, absence de, pas de',
    'dışlandı, descartad*, esclus*, wykluczon*, исключен*, виключен*, exclus*, αποκλεισ*, isključen*, excluíd*, استبعاد',
  ),
  history: compileKeywords(
    'z.n., zn., zust.n., zustand nach, st.p., st.n., status post, status nach, history of, h/o, s/p, antécédent*, atcd',
    'geçirilmiş, antecedente*, pregress*, esiti di, stan po, przebyt*, состояние после, стан після, ιστορικό, stanje nakon, سابقه',
  ),
  confirmed: compileKeywords('gesichert*, confirmed, confirmé*'),
}) as [Certainty, RegExp][];

const LATERALITY_KEYWORDS = Object.entries({
  both: compileKeywords('bds., beidseit*, beiderseits, beider, bilateral*'),
  left: compileKeywords('links, li., linke*, linksseitig*, left, gauche'),
  right: compileKeywords('rechts, re., rechte*, rechtsseitig*, right, droit, droite'),
}) as [Laterality, RegExp][];

/** Separates diagnoses on one line. A qualifier applies only within its clause. */
const CLAUSE_SEPARATOR =
  /[,;](?!\d)|(?<=\p{L}{5})\. | (?:bei|wegen|infolge|due to) | (?:mit |und )?\(?(?=Z\. ?n\.|V\. ?a\.|DD )(?<=\p{L}{4} (?:mit |und )?\(?)/u;
const NOUN = /\p{Lu}\p{Ll}{3}|\p{Lu}{3}|(?:\p{L}{4,20} ){2}\p{L}{4}$/u;
const TRAILING_QUALIFIER = new RegExp(
  String.raw`^[ ()\]:|\t-]{0,5}(?:${[
    String.raw`(?:(?:wurde|konnte|ist|was|nicht|sicher|not) ){0,3}(?:ausgeschlossen|auszuschlie|gesichert|excluded|ruled out|suspected|exclu|links|rechts|beidseits|bds)\p{L}{0,6}`,
    // Followed by a noun, these would qualify the next diagnosis.
    String.raw`(?:z\. ?n\.|v\. ?a\.|verdacht(?: auf)?|zustand nach|ausschluss)(?= ?(?:[),;\t]|$))`,
  ].join('|')})`,
  'u',
);

export function hasTitleWord(title: string | null, foldedText: string): boolean {
  const words = foldText(title ?? '').match(/\p{L}{7,}/gu) ?? [];
  return words.some((word) => foldedText.includes(word.slice(0, 7)));
}

export function findCertainty(description: string): Certainty | null {
  const certainty = CERTAINTY_KEYWORDS.find(([, keywords]) => keywords.test(description))?.[0];
  return certainty ?? (/^\P{L}{0,8}kein/u.test(description) ? 'excluded' : null);
}

/** Returns the folded clause that follows a code at the start of a line. */
export function getDescriptionAfter(textAfter: string): string {
  return foldText(textAfter.split(CLAUSE_SEPARATOR).find((clause) => clause.trim() !== '') ?? '');
}

/**
 * Returns the folded clause that a code refers to, with any qualifier directly after the code.
 * `textBefore` and `textAfter` end at the neighbouring codes.
 */
export function getDescriptionBefore(
  textBefore: string,
  textAfter: string,
  title: string | null,
): string {
  const clauses = textBefore.replace(/ICD[- ]?(?:10)?(?:-GM)?/, '').split(CLAUSE_SEPARATOR);
  const isDiagnosis = (clause: string): boolean =>
    NOUN.test(clause) || findCertainty(foldText(clause)) !== null;
  // In `KHK, Z.n. Stent (I25.12)`, only the title tells which diagnosis the code belongs to.
  const titleIndex = clauses.findLastIndex((clause) => hasTitleWord(title, foldText(clause)));
  const startIndex = titleIndex >= 0 ? titleIndex : Math.max(0, clauses.findLastIndex(isDiagnosis));
  // A clause without a noun, such as a date or `rechts`, belongs to the diagnosis before it.
  const endIndex = clauses.findIndex((clause, index) => index > startIndex && NOUN.test(clause));
  const description = clauses.slice(startIndex, endIndex < 0 ? undefined : endIndex).join(',');
  return `${foldText(description)} ${TRAILING_QUALIFIER.exec(foldText(textAfter))?.[0] ?? ''}`;
}

export function findLaterality(description: string): Laterality | null {
  const [first, second] = LATERALITY_KEYWORDS.filter(([, keywords]) => keywords.test(description));
  if (first?.[0] === 'both') return 'both';
  return second ? null : (first?.[0] ?? null);
}
