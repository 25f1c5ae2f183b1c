import type { LanguageCode } from '../../languages.js';
import { findDates } from '../dates.js';
import { buildKeywordSource, findSpans } from '../text-matching.js';

export interface TableHeader {
  /** Number of result columns: the current one and any previous ones. */
  resultColumnCount: number;
  /** Index of the current result among the result columns. */
  currentResultIndex: number;
  isRangeBeforeResult: boolean;
  hasUnitColumn: boolean;
  /** Set if the result columns are headed by dates. */
  takenAt: string | null;
}

function compileColumnLabel(...keywordLists: string[]): RegExp {
  return new RegExp(buildKeywordSource(...keywordLists), 'gu');
}

const PARAMETER_LABEL = compileColumnLabel(
  'untersuchung*, analyse*, analyt, parameter, bezeichnung, test*, analyte, item, examen*, tetkik, prueba, esame, badanie, показатель, исследование, показник, analiza, εξέταση, pretraga, exame, الفحص, التحليل, آزمایش',
);
const RESULT_LABEL = compileColumnLabel(
  'ergebnis*, ergeb-, wert, messwert, resultat*, aktuell*, result, results, value, current, sonuç, resultado*, risultat*, esito, wynik, результат, rezultat*, αποτέλεσμα, النتيجة, نتیجه',
);
const PREVIOUS_LABEL = compileColumnLabel(
  'vorwert*, vorbefund*, vorergebnis*, letzter wert, previous result*, previous, prior, last result, résultat* antérieur*, antériorité*, antérieur*, önceki, anterior, precedente, poprzedni, предыдущий, попередній',
);
const RANGE_LABEL = compileColumnLabel(
  'referen*, ref., norm, normwert*, normal*, normbereich, richtwert*, range, referans*, riferimento, norma, норма, референ*, referință, αναφοράς, المرجعي*, الطبيعي*, مرجع, طبیعی',
);
const UNIT_LABEL = compileColumnLabel(
  'einheit*, dimension, unit, units, unité*, birim*, unidad*, unità, jedn*, ед., единицы, одиниці, um, μονάδ*, jedinica, الوحدة, واحد',
);

/** Returns the column layout if `foldedText` is the header row of a lab table. */
export function parseTableHeader(foldedText: string, language: LanguageCode): TableHeader | null {
  if (foldedText.length > 200 || /\p{L}{4}\.$/u.test(foldedText)) return null;
  const previousColumns = findSpans(foldedText, PREVIOUS_LABEL);
  const resultColumn = findSpans(foldedText, RESULT_LABEL).find(({ start }) =>
    previousColumns.every((previous) => start < previous.start || start >= previous.end),
  );
  const [rangeColumn] = findSpans(foldedText, RANGE_LABEL);
  const [unitColumn] = findSpans(foldedText, UNIT_LABEL);
  const [parameterColumn] = findSpans(foldedText, PARAMETER_LABEL);
  const dates = findDates(foldedText, language);
  const labelCount = [resultColumn, rangeColumn, unitColumn, parameterColumn, dates[1]].filter(
    Boolean,
  ).length;
  const hasMeasurement = /(?<![\d./:])\d{1,6}(?:[.,]\d{1,3})?(?![\d./:-])/.test(foldedText);
  if (labelCount < 2 || (hasMeasurement && dates.length === 0)) return null;

  const layout = {
    isRangeBeforeResult:
      (rangeColumn?.start ?? Infinity) < ((resultColumn ?? dates[0])?.start ?? 0),
    hasUnitColumn: unitColumn !== undefined,
  };
  if (resultColumn === undefined && previousColumns.length === 0 && dates.length > 0) {
    const isoDates = dates.map(({ isoDate }) => isoDate ?? '');
    const latestDate = isoDates.toSorted().at(-1) ?? '';
    return {
      ...layout,
      resultColumnCount: dates.length,
      currentResultIndex: isoDates.lastIndexOf(latestDate),
      takenAt: latestDate || null,
    };
  }
  return {
    ...layout,
    resultColumnCount: previousColumns.length + 1,
    currentResultIndex: previousColumns.filter(({ start }) => start < (resultColumn?.start ?? 0))
      .length,
    takenAt: null,
  };
}
