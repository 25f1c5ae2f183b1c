export { ReportScreen } from './detail/report-screen';
export { SourceQuote } from './detail/source-quote';
export { REPORT_OUTBOX_HANDLERS } from './jobs/outbox-handlers';
export { useJobPolling } from './jobs/use-job-polling';
export { ReportsScreen } from './list/reports-screen';
export { NewTranslationScreen } from './new-translation/new-translation-screen';
export type { Report, TranslationResult } from './report.types';
export { useReportDetail, useReports, type ReportDetail } from './reports.queries';
export { insertReport, saveResult } from './reports.repository';
