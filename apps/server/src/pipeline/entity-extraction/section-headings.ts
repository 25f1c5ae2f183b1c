import { compileKeywords, countWords } from './text-matching.js';

export type SectionKind = 'diagnoses' | 'procedures' | 'medications' | 'lab_values' | 'other';

export interface LineSection {
  kind: SectionKind | null;
  /** The folded heading that the line stands under or begins with. */
  heading: string;
  /** Offset of the line's content, after a heading on the same line. */
  contentStart: number;
}

const MAX_HEADING_WORD_COUNT = 5;

const SECTION_KEYWORDS = Object.entries({
  diagnoses: compileKeywords(
    '*diagnose, *diagnosen, vorerkrankungen, diagnosis, diagnostic, diagnostics, problem list, icd, tanı, tanılar, diagnóstico*, diagnosi, rozpoznani*, диагноз*, діагноз*, διάγνωση, dijagnoz*, التشخيص, تشخیص',
  ),
  procedures: compileKeywords('prozedur*, operation, operationen, eingriff*, ops, procedure*'),
  medications: compileKeywords(
    '*medikation, *medikament, *medikamente, medikamentöse, medikamentenplan, medikationsplan, *therapieempfehlung*, therapievorschlag, arzneimittel, wirkstoff, präparat, medication*, medicines, médicament*, traitement*, ordonnance',
    'ilaç*, medicación, tratamiento, terapia, farmaci, leki, препараты, назначения, ліки, препарати, medicație, tratament, φάρμακα, αγωγή, lijekovi, terapija, medicação, الأدوية, داروها',
  ),
  lab_values: compileKeywords(
    'labor, laborwerte, blutwerte, blutbild, laborbefund*, laborparameter, labs, biologie',
  ),
  other: compileKeywords(
    '*anamnese, *befund, *befunde, verlauf, epikrise, beurteilung, zusammenfassung, procedere, prozedere, vorgehen, maßnahmen, termin*, therapie, empfehlung*, *allergie*, *unverträglichkeit*, ekg, status, grüße*, gruß',
    'history, findings, examination, course, assessment, plan, follow-up, sincerely, regards, antécédents, examen, conclusion, évolution, cordialement',
  ),
}) as [SectionKind, RegExp][];

function findSectionKind(heading: string): SectionKind | undefined {
  // Swiss letters list as-needed medications under `Reserve`. Beside other words it is no heading.
  if (heading.trim() === 'reserve') return 'medications';
  return SECTION_KEYWORDS.find(([, keywords]) => keywords.test(heading))?.[0];
}

/** Assigns each of `foldedTexts` to the nearest heading above it. */
export function assignSections(foldedTexts: string[]): LineSection[] {
  let section: LineSection = { kind: null, heading: '', contentStart: 0 };
  return foldedTexts.map((text) => {
    const colonIndex = text.slice(0, 70).indexOf(':');
    const heading = colonIndex >= 0 ? text.slice(0, colonIndex) : text;
    const isHeadingShaped =
      heading.length < 70 &&
      countWords(heading) <= MAX_HEADING_WORD_COUNT &&
      (colonIndex >= 0 || !/\d.{0,3}\p{L}.*\d|\p{L}\d|\d ?mg|\d-\d|\.$/u.test(heading));
    const kind = isHeadingShaped ? findSectionKind(heading) : undefined;
    if (kind === undefined) return section;
    section = { kind, heading, contentStart: 0 };
    return { ...section, contentStart: colonIndex >= 0 ? colonIndex + 1 : text.length };
  });
}
