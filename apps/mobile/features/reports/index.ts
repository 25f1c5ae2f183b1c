export { getTermTitle } from './detail/glossary-rules';
export { ReportContent } from './detail/report-content';
export { ReportScreen } from './detail/report-screen';
export { SourceQuote } from './detail/source-quote';
export { NoteScreen } from './filing/note-screen';
export { FoldersScreen } from './folders/folders-screen';
export { ImportScreen } from './import/import-screen';
export { downloadTranslation } from './import/import.service';
export { REPORT_OUTBOX_HANDLERS } from './jobs/outbox-handlers';
export { useJobPolling } from './jobs/use-job-polling';
export { KIND_APPEARANCES, ReportRow } from './list/report-row';
export { ReportsScreen } from './list/reports-screen';
export { ChangePagesScreen } from './new-translation/change-pages-screen';
export { NewTranslationScreen } from './new-translation/new-translation-screen';
export { ExportSheet } from './printing/export-sheet';
export { markup, type Markup } from './printing/markup';
export {
  createLanguageAttributes,
  printDocument,
  shareDocument,
  type PrintableDocument,
} from './printing/printable-document';
export type { Report, TranslationResult } from './report.types';
export { useReportDetail, useReports, type ReportDetail } from './reports.queries';
export { findReport, findResult, insertReport, saveResult } from './reports.repository';
