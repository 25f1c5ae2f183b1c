import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconButton,
  MissingRecordScreen,
  Row,
  Screen,
  ScreenHeader,
} from '@/components/ui';

import { ExportSheet } from '../printing/export-sheet';
import { createReportDocument } from '../printing/report-document';
import { useReportDetail } from '../reports.queries';
import { ReportContent } from './report-content';
import { ReportMenu } from './report-menu';

export function ReportScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const detailQuery = useReportDetail(reportId);
  const [isExporting, setIsExporting] = useState(false);

  if (!detailQuery.data) return <MissingRecordScreen query={detailQuery} />;
  const { report, result } = detailQuery.data;
  const title = report.title ?? result.title;
  return (
    <Screen
      header={<ScreenHeader trailing={<ReportMenu report={report} />} />}
      footer={
        <Row gap={8} align="stretch">
          <Button
            icon="chatbubbles"
            label={t('detail.questions')}
            onPress={() => router.push(`/questions?reportId=${reportId}`)}
            style={{ flex: 1 }}
          />
          <IconButton
            shape="square"
            icon="share-outline"
            label={t('export.title')}
            onPress={() => setIsExporting(true)}
          />
        </Row>
      }
    >
      <ReportContent title={title} result={result} report={report} />
      {isExporting && (
        <ExportSheet
          description={t('export.description')}
          createDocument={() => createReportDocument({ title, result, note: report.note })}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
}
