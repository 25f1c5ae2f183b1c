import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/ui';
import { useAppointment, type Appointment } from '@/features/appointments';
import { useActiveProfile, useProfiles, type Profile } from '@/features/profiles';
import { useReportDetail, type ReportDetail } from '@/features/reports';

export interface QuestionContext {
  profile: Profile;
  reportDetail: ReportDetail | null;
  appointment: Appointment | null;
}

interface QuestionContextLoaderProps {
  children: (context: QuestionContext) => ReactElement;
}

/** Loads the route's `reportId` or `appointmentId` and its profile, or else the active profile. */
export function QuestionContextLoader({ children }: QuestionContextLoaderProps): ReactElement {
  const { reportId = '', appointmentId = '' } = useLocalSearchParams<{
    reportId?: string;
    appointmentId?: string;
  }>();
  const detailQuery = useReportDetail(reportId);
  const reportDetail = detailQuery.data ?? null;
  const appointmentQuery = useAppointment(appointmentId);
  const appointment = appointmentQuery.data ?? null;
  const activeProfile = useActiveProfile();
  const profileId = (appointment ?? reportDetail?.report)?.profileId;
  const profile = useProfiles().data?.find(({ id }) => id === profileId) ?? activeProfile;

  if (reportId && !reportDetail) return <MissingRecordScreen query={detailQuery} />;
  if (appointmentId && !appointment) return <MissingRecordScreen query={appointmentQuery} />;
  return children({ profile, reportDetail, appointment });
}
