import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount, useCreditBalance } from '@/features/account';
import { useDependencies } from '@/lib/dependencies';
import { useLocalQuery } from '@/lib/query';

import { listRunningJobs, requeueUnknownJobs } from './jobs.repository';
import { pollRunningJobs, resumeJobsWaitingForCredit } from './jobs.service';

const POLL_INTERVAL_MS = 1_000;
const ERROR_POLL_INTERVAL_MS = 5_000;

/** Follows running jobs, and resumes those that waited for a credit. */
export function useJobPolling(): void {
  const dependencies = useDependencies();
  const accountId = useAccount().data?.id;
  const hasCredit = useCreditBalance() > 0;
  const runningJobs = useLocalQuery(['running-jobs'], listRunningJobs).data ?? [];

  useQuery({
    queryKey: ['job-polling'],
    queryFn: () => pollRunningJobs(dependencies),
    enabled: runningJobs.length > 0,
    refetchInterval: ({ state }) => (state.error ? ERROR_POLL_INTERVAL_MS : POLL_INTERVAL_MS),
    retry: false,
    notifyOnChangeProps: [],
  });

  useEffect(() => {
    if (hasCredit) void resumeJobsWaitingForCredit(dependencies.database);
  }, [hasCredit, dependencies]);

  useEffect(() => {
    if (accountId) void requeueUnknownJobs(dependencies.database);
  }, [accountId, dependencies]);
}
