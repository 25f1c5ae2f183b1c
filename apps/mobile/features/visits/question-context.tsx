import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/ui';
import { useActiveProfile, useProfiles, type Profile } from '@/features/profiles';
import { useReportDetail, type ReportDetail } from '@/features/reports';

export interface QuestionContext {
  profile: Profile;
  reportDetail: ReportDetail | null;
}

interface QuestionContextLoaderProps {
  children: (context: QuestionContext) => ReactElement;
}

/** Loads the report that the route's `reportId` names and its profile, or else the active one. */
export function QuestionContextLoader({ children }: QuestionContextLoaderProps): ReactElement {
  const { reportId = '' } = useLocalSearchParams<{ reportId?: string }>();
  const detailQuery = useReportDetail(reportId);
  const reportDetail = detailQuery.data ?? null;
  const activeProfile = useActiveProfile();
  const reportProfile = useProfiles().data?.find(({ id }) => id === reportDetail?.report.profileId);

  if (reportId && !reportDetail) return <MissingRecordScreen query={detailQuery} />;
  return children({ profile: reportProfile ?? activeProfile, reportDetail });
}
