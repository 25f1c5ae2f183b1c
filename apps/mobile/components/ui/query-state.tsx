import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCodeText, getErrorText } from '@/lib/i18n';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Screen, ScreenHeader } from './screen';
import { SkeletonList } from './skeleton';

export function OfflineState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline"
      tone="warning"
      title={t('needsConnection')}
      text={getErrorCodeText('network_unavailable')}
    />
  );
}

/** What a query without data shows: a skeleton, the offline state, or its error with a retry. */
export function QueryFallback({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  if (query.isPaused) return <OfflineState />;
  if (!query.isError) return <SkeletonList />;
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t('loadFailed')}
      text={getErrorText(query.error)}
    >
      <Button
        variant="secondary"
        icon="refresh"
        label={t('retry')}
        onPress={() => void query.refetch()}
      />
    </EmptyState>
  );
}

/** The screen of a record that is loading, failed to load or, without `query`, does not exist. */
export function MissingRecordScreen({ query }: { query?: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader />}>
      {query && !query.isSuccess ? (
        <QueryFallback query={query} />
      ) : (
        <EmptyState icon="search" title={t('notFound.title')} text={t('notFound.text')} />
      )}
    </Screen>
  );
}
