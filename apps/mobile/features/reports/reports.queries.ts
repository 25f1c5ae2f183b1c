import type { UseQueryResult } from '@tanstack/react-query';

import { useAppMutation, useLocalQuery, type Mutation } from '@/lib/query';

import type { Report, TranslationResult } from './report.types';
import { deleteReport, findReport, findResult, listReports } from './reports.repository';

export interface ReportDetail {
  report: Report;
  result: TranslationResult;
}

export function useReports(profileId: string): UseQueryResult<Report[]> {
  return useLocalQuery(['reports', profileId], (database) => listReports(database, profileId));
}

/** `data` is `null` when the report does not exist or has no result. */
export function useReportDetail(reportId: string): UseQueryResult<ReportDetail | null> {
  return useLocalQuery(['report', reportId], async (database) => {
    const [report, result] = await Promise.all([
      findReport(database, reportId),
      findResult(database, reportId),
    ]);
    return report && result && { report, result };
  });
}

export function useDeleteReport(): Mutation<void, string> {
  return useAppMutation(({ database }, reportId) => deleteReport(database, reportId));
}
