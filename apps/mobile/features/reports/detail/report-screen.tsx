import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  MenuSheet,
  MissingRecordScreen,
  navigateBack,
  Screen,
  ScreenHeader,
} from '@/components/ui';

import { DeleteReportSheet } from '../delete-report-sheet';
import { useReportDetail } from '../reports.queries';
import { ReportContent } from './report-content';

export function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const detailQuery = useReportDetail(reportId);
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  if (!detailQuery.data) return <MissingRecordScreen query={detailQuery} />;
  const { report, result } = detailQuery.data;
  const title = report.title ?? result.title;
  return (
    <Screen
      header={
        <ScreenHeader
          trailing={
            <IconButton
              icon="ellipsis-horizontal"
              label={t('moreActions')}
              onPress={() => setOpenSheet('menu')}
            />
          }
        />
      }
    >
      <ReportContent title={title} result={result} report={report} />
      {openSheet === 'menu' && (
        <MenuSheet
          title={title}
          titleLanguage={result.targetLang}
          onClose={closeSheet}
          actions={[
            {
              title: t('delete'),
              icon: 'trash',
              tone: 'danger',
              onPress: () => setOpenSheet('delete'),
            },
          ]}
        />
      )}
      {openSheet === 'delete' && (
        <DeleteReportSheet reportId={reportId} onClose={closeSheet} onDelete={navigateBack} />
      )}
    </Screen>
  );
}
