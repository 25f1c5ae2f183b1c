import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, MissingRecordScreen } from '@/components/ui';
import { SourceQuote, useReportDetail } from '@/features/reports';
import { useFormatter } from '@/lib/i18n';

import { ImportPreview } from './import-preview';
import { toReportLines } from './report-lines';

export function FromReportScreen(): ReactElement {
  const { t } = useTranslation('medicationImport');
  const { formatDate } = useFormatter();
  const { reportId = '' } = useLocalSearchParams<{ reportId?: string }>();
  const query = useReportDetail(reportId);
  if (!query.data) return <MissingRecordScreen query={query.data === null ? undefined : query} />;

  const { report, result } = query.data;
  const lines = toReportLines(result);
  return (
    <ImportPreview
      source="report"
      profileId={report.profileId}
      lines={lines}
      introduction={
        <Banner
          icon="document-text"
          title={
            result.documentDate
              ? t('report.date', { date: formatDate(result.documentDate) })
              : t('report.noDate')
          }
          text={t('report.text')}
        />
      }
      quotes={lines.map(({ sourceLineId, name }, index) => (
        <SourceQuote key={index} result={result} lineIds={[sourceLineId]} highlightedText={name} />
      ))}
    />
  );
}
