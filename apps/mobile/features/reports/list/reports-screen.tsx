import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardListItem,
  Column,
  LIST_CONTENT_STYLE,
  OfflineBanner,
  QueryFallback,
  ScrollContent,
  SectionHeader,
} from '@/components/ui';
import { useActiveProfile } from '@/features/profiles';

import { JobCard } from '../jobs/job-card';
import { useReports } from '../reports.queries';
import { EmptyReports } from './empty-reports';
import { ReportRow } from './report-row';
import { ReportsHero } from './reports-hero';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const reportsQuery = useReports(useActiveProfile().id);
  const reports = reportsQuery.data;

  if (!reports?.length) {
    return (
      <ScrollContent>
        <OfflineBanner text={t('offline')} />
        {reports ? <EmptyReports /> : <QueryFallback query={reportsQuery} />}
      </ScrollContent>
    );
  }

  const doneReports = reports.filter(({ status }) => status === 'done');
  const unfinishedReports = reports.filter(({ status }) => status !== 'done');
  return (
    <FlashList
      data={doneReports}
      keyExtractor={({ id }) => id}
      contentContainerStyle={LIST_CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Column gap={16} style={{ paddingBottom: 12 }}>
          <OfflineBanner text={t('offline')} />
          <ReportsHero />
          <SectionHeader title={t('listTitle')} />
          {unfinishedReports.map((report) => (
            <JobCard key={report.id} report={report} />
          ))}
        </Column>
      }
      renderItem={({ item, index }) => (
        <CardListItem index={index} itemCount={doneReports.length}>
          <ReportRow report={item} />
        </CardListItem>
      )}
    />
  );
}
