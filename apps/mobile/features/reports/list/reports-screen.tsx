import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner, QueryFallback, ScrollContent } from '@/components/ui';
import { useActiveProfile } from '@/features/profiles';

import { useReports } from '../reports.queries';
import { EmptyReports } from './empty-reports';
import { ReportList } from './report-list';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const profileId = useActiveProfile().id;
  const reportsQuery = useReports(profileId);
  const reports = reportsQuery.data;

  if (reports?.length)
    return <ReportList key={profileId} profileId={profileId} reports={reports} />;
  return (
    <ScrollContent>
      <OfflineBanner text={t('offline')} />
      {reports ? <EmptyReports /> : <QueryFallback query={reportsQuery} />}
    </ScrollContent>
  );
}
