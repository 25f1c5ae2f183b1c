import type { DocumentKind, SourceLine } from '../result.schema.js';
import { compileKeywords, countWords, foldText } from './text-matching.js';

const TITLE_LINE_COUNT = 30;
const MAX_TITLE_WORD_COUNT = 8;

const TITLE_KEYWORDS = Object.entries({
  discharge_letter: compileKeywords(
    "entlass*brief, entlass*bericht, verlegungsb*, austrittsbericht, discharge summary, discharge letter, lettre de sortie, compte rendu d'hospitalisation",
    'epikriz, taburcu*, informe de alta, lettera di dimissione, karta informacyjna, выписной эпикриз, выписка, виписка, bilet de externare, bilet de ieșire, εξιτήριο, otpusno pismo, nota de alta, relatório de alta, تقرير خروج, ملخص الخروج, خلاصه پرونده',
  ),
  medication_plan: compileKeywords(
    'medikationsplan, medikamentenplan, einnahmeplan, medication plan, medication list, plan de médication, ordonnance',
    'ilaç planı, ilaç listesi, plan de medicación, piano terapeutico, lista leków, лист назначений, лист призначень, schemă de tratament, πλάνο φαρμάκων, popis lijekova, plano de medicação, خطة الأدوية, برنامه دارویی',
  ),
  surgery_report: compileKeywords(
    'operationsbericht, op bericht, operative report, operative note, operation note, compte rendu opératoire',
    'ameliyat raporu, ameliyat notu, informe quirúrgico, verbale operatorio, protokół operac*, протокол операци*, протокол операції, protocol operator, πρακτικό χειρουργείου, operacijski list, relatório cirúrgico, تقرير العملية, شرح عمل',
  ),
  pathology_report: compileKeywords(
    'institut für pathologie, patholog* befundbericht, patholog* begutachtung, pathologiebefund, histologischer befund, histopatholog*, makroskopie, pathology report, anatomopatholog*',
    'patoloji raporu, anatomía patológica, esame istologico, histopatolog*, гистологическое, гістологічне, ιστολογική, patohistološki, anatomia patológica, تقرير الأنسجة, گزارش پاتولوژی',
  ),
  imaging_report: compileKeywords(
    'radiolog*, röntgenbefund, mrt, ct, magnetresonanztomogra*, computertomogra*, mammogra*, sonogra*befund, mri, x-ray, ultrasound report, irm, scanner thoraci*, scanner abdom*, scanner cérébral, échographie',
    'radyoloji, resonancia, risonanza, rezonans*, мрт, кт, узи, узд, rmn, μαγνητική, αξονική, radiološki, ressonância, الأشعة, رادیولوژی',
  ),
  lab_report: compileKeywords(
    'laborbefund, laborbericht, laborblatt, laboratoriumsmedizin, labordiagnostik, lab report, laboratory report, lab results, examens biologiques, biologie médicale',
    'laboratuvar, análisis clínicos, informe de laboratorio, laboratorio analisi, badań laboratoryjnych, анализ крови, аналіз крові, buletin de analize, εργαστηριακ*, laboratorijski nalaz, análises clínicas, المختبر, آزمایشگاه',
  ),
  doctor_letter: compileKeywords(
    'arztbrief, arztbericht, ambulanzbrief, ambulanzbericht, clinic letter, referral letter, lettre de consultation, compte rendu de consultation',
    'muayene raporu, informe médico, informe de consulta, visita specialistica, konsultacja, заключение врача, консультативний висновок, scrisoare medicală, ιατρική γνωμάτευση, nalaz specijalista, relatório médico, تقرير طبي, گزارش پزشکی',
  ),
}) as [DocumentKind, RegExp][];

const INPATIENT_STAY = compileKeywords(
  'stationär vom, stationär* behandlung, stat.behandlung, stationär* aufenthalt*, stat.aufenthalt*, entlassungsmedikation, entlassmedikation, bei entlassung, entlassen, discharged, on discharge, traitement de sortie',
);
const SALUTATION = compileKeywords(
  'sehr geehrte*, werte* kolleg*, liebe* kolleg*, wir berichten, anamnese, diagnosen, mit freundlichen, dear, cher confrère, chère consœur, sayın, estimad*, egregio, szanown*, уважаем*, шановн*, stimat*, poštovan*, prezad*',
);

export function detectDocumentKind(lines: SourceLine[], labValueLineCount: number): DocumentKind {
  const texts = lines.map((line) => foldText(line.text));
  const titles = texts
    .slice(0, TITLE_LINE_COUNT)
    .filter((text) => countWords(text) <= MAX_TITLE_WORD_COUNT);
  const titleKinds = TITLE_KEYWORDS.filter(([, keywords]) =>
    titles.some((title) => keywords.test(title)),
  ).map(([kind]) => kind);
  const isLetter =
    titleKinds.includes('doctor_letter') || texts.some((text) => SALUTATION.test(text));
  const [titleKind] = titleKinds;

  if (titleKind === 'surgery_report') return titleKind;
  if (isLetter && texts.some((text) => INPATIENT_STAY.test(text))) return 'discharge_letter';
  if (titleKinds.includes('doctor_letter') && titleKind !== 'discharge_letter') {
    return 'doctor_letter';
  }
  if (titleKind) return titleKind;
  if (isLetter) return 'doctor_letter';
  const proseLineCount = texts.filter((text) => countWords(text) > MAX_TITLE_WORD_COUNT).length;
  return labValueLineCount > proseLineCount ? 'lab_report' : 'other';
}
