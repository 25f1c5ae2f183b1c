import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/ui';
import type { Database } from '@/lib/database';
import { useLocalQuery } from '@/lib/query';

import { findFailedFileIndex } from '../jobs/page-errors';
import { findReport, getReportFile } from '../reports.repository';
import { TranslationForm, type FailedJob } from './new-translation-screen';
import { createPage } from './pick-pages';

async function findFailedJob(database: Database, reportId: string): Promise<FailedJob | null> {
  const report = await findReport(database, reportId);
  if (!report?.errorCode) return null;
  const files = await Promise.all(
    Array.from({ length: report.fileCount }, (_, index) =>
      getReportFile(database, reportId, index),
    ),
  );
  const removedIndex = findFailedFileIndex(report, files);
  return {
    report,
    errorCode: report.errorCode,
    removedIndex,
    keptPages: files.filter((_, index) => index !== removedIndex).map(createPage),
  };
}

/** The stored pages stay as they are until the changed ones are submitted. */
export function ChangePagesScreen(): ReactElement {
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const jobQuery = useLocalQuery(
    ['failed-job', reportId],
    (database) => findFailedJob(database, reportId),
    { gcTime: 0, staleTime: 'static' },
  );
  if (!jobQuery.data) return <MissingRecordScreen query={jobQuery} />;
  return <TranslationForm failedJob={jobQuery.data} />;
}
