import { createBirthYearCheck, findBirthLabelStart, findDates } from './dates.js';
import type { DocumentInput } from './extraction.types.js';
import { buildKeywordSource, foldText, sliceBefore } from './text-matching.js';

const HEADER_LINE_COUNT = 25;
const CONNECTOR = buildKeywordSource('vom, am, den, du, le, on, of, del, de, em, od, от, від, din');

/** Matches a label at the end of the text that precedes a date. */
function compileDateLabel(...keywordLists: string[]): RegExp {
  return new RegExp(
    String.raw`${buildKeywordSource(...keywordLists)}(?:[\s:,|]{0,4}${CONNECTOR})?[\s:,|(]{0,6}$`,
    'u',
  );
}

const REPORT_DATE_LABEL = compileDateLabel(
  '*brief, *bericht, *befund, befunddatum, berichtsdatum, briefdatum, ausgangsdatum, erstellt, erzeugt, ausgedruckt, gedruckt, befund wurde, ausgestellt',
  "report date, date of report, reported, issued, report, letter, date de création, édité, compte rendu, date d'édition",
  'rapor tarihi, fecha del informe, fecha de informe, data referto, data del referto, data wydania, дата выдачи, дата видачі, data eliberării, ημερομηνία έκδοσης, datum nalaza, data do relatório, تاريخ التقرير, تاریخ گزارش',
);
const GENERIC_DATE_LABEL = compileDateLabel(
  'datum, date, tarih, fecha, data, дата, ημερομηνία, التاريخ, تاریخ',
);
const SAMPLING_DATE_LABEL = compileDateLabel(
  '*entnahme, *abnahme, *entnahmedatum, *abnahmedatum, entnommen, abgenommen, labor, laborwerte, laborbefunde, laborparameter',
  'collected, collection date, date of collection, sample date, sampled, drawn, prélèvement, prélevé',
  'numune tarihi, örnek alma tarihi, extracción, toma de muestra, prelievo, pobrania, взятия, забора, забору, recoltării, recoltare, δειγματοληψίας, uzorkovanja, colheita, coleta, سحب العينة, نمونه گیری',
);
const EVENT_DATE_LABEL = compileDateLabel(
  '*untersuchung, untersuchungsdatum, untersuchungstag, op-datum, op-tag, *eingang, eingangsdatum, auftragsdatum, entlassung, entlassdatum, entlassungsdatum',
  'discharge date, date of discharge, discharged, exam date, received, sortie, examen',
);
/** The dateline of a letter, as in `Köln, den 3.4.2026`, or a date alone in its cell. */
const DATELINE_PREFIX = new RegExp(
  String.raw`(?:^|\t)(?:\p{L}[\p{L} .-]{1,30}, ?(?:${CONNECTOR} )?)? {0,4}$`,
  'u',
);
const DATELINE_SUFFIX = /^(?:[ ,.]{0,3}(?:\t|$)|,? \d{1,2}:\d{2})/;

export interface DatedLine {
  lineId: number;
  isoDate: string;
}

interface DateCandidate extends DatedLine {
  textBefore: string;
  isDateline: boolean;
}

function findDateCandidates({ lines, language }: DocumentInput): DateCandidate[] {
  const birthDates = new Set<string>();
  const candidates = lines.flatMap((line, lineIndex) => {
    const text = foldText(line.text);
    const isInHeader = lineIndex < HEADER_LINE_COUNT;
    const dates = findDates(text, language);
    return dates.flatMap(({ start, end, isoDate }) => {
      if (isoDate === null) return [];
      const labelLine = start === 0 ? foldText(lines[lineIndex - 1]?.text.slice(-40) ?? '') : '';
      const textBefore = labelLine + sliceBefore(text, start, 60);
      if (findBirthLabelStart(textBefore, textBefore.length) !== null) birthDates.add(isoDate);
      const isDateline =
        isInHeader &&
        dates.length === 1 &&
        DATELINE_PREFIX.test(sliceBefore(text, start, 60)) &&
        DATELINE_SUFFIX.test(text.slice(end, end + 10));
      return [{ lineId: line.id, isoDate, textBefore, isDateline }];
    });
  });
  const isBirthYear = createBirthYearCheck(candidates.map(({ isoDate }) => isoDate));
  return candidates.filter(
    ({ isoDate, isDateline }) => !birthDates.has(isoDate) && !(isDateline && isBirthYear(isoDate)),
  );
}

export interface DocumentDates {
  documentDate: string | null;
  /** Labelled sampling dates in reading order. */
  samplingDates: DatedLine[];
}

export function extractDocumentDates(input: DocumentInput): DocumentDates {
  const candidates = findDateCandidates(input);
  const header = candidates.filter(({ lineId }) => lineId < HEADER_LINE_COUNT);
  const filterByLabel = (dates: DateCandidate[], label: RegExp): DateCandidate[] =>
    dates.filter(({ textBefore }) => label.test(textBefore));
  // In running text, `Befund vom` and `Vorbefund vom` cite an earlier document.
  const reportDates = filterByLabel(candidates, REPORT_DATE_LABEL).filter(
    ({ textBefore }) => textBefore.length < 50 && !/vorbe|vergleich|previous/.test(textBefore),
  );
  const samplingDates = filterByLabel(candidates, SAMPLING_DATE_LABEL);
  const [documentDate] = [
    ...reportDates.filter(({ lineId }) => lineId < HEADER_LINE_COUNT),
    ...header.filter(({ isDateline }) => isDateline),
    ...filterByLabel(header, GENERIC_DATE_LABEL),
    ...filterByLabel(header, EVENT_DATE_LABEL),
    ...filterByLabel(header, SAMPLING_DATE_LABEL),
    ...reportDates,
  ];
  return { documentDate: documentDate?.isoDate ?? null, samplingDates };
}
