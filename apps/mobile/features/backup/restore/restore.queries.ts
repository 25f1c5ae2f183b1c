import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useDependencies } from '@/lib/dependencies';
import { useAppMutation, type Mutation } from '@/lib/query';

import {
  fetchReportGroups,
  queueRestore,
  type GroupAssignment,
  type ReportGroup,
} from './restore.service';

/** Reads once per visit, since the form's fields correspond to the groups. */
export function useReportGroups(): UseQueryResult<ReportGroup[]> {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: ['report-groups'],
    queryFn: () => fetchReportGroups(dependencies),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useQueueRestore(): Mutation<void, GroupAssignment[]> {
  const { t } = useTranslation('backup');
  return useAppMutation(async ({ database }, assignments) => {
    await queueRestore(database, assignments);
    showToast({ text: t('restore.started') });
  });
}
