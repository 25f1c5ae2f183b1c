import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, OfflineState, QueryFallback, ScrollContent } from '@/components/ui';
import { useHouseholdState } from '@/features/sharing';
import { useIsOnline } from '@/lib/query';
import { selectSharedProfile } from '@/store/shared-profile';

function FallbackMessage(): ReactElement {
  const { t } = useTranslation('household');
  const query = useHouseholdState();
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineState />;
  // Eviction resets `dataUpdatedAt`, so the items are then unknown rather than absent.
  if (!query.isSuccess || query.dataUpdatedAt === 0) return <QueryFallback query={query} />;
  return <EmptyState icon="people" title={t('shared.emptyTitle')} text={t('shared.emptyText')} />;
}

/** Says why a shared profile's tab has no items: offline, loading, failed or nothing shared. */
export function SharedItemsFallback(): ReactElement {
  const { t } = useTranslation('household');
  return (
    <ScrollContent>
      <FallbackMessage />
      <Button
        variant="text"
        label={t('shared.backToOwn')}
        onPress={() => selectSharedProfile(null)}
      />
    </ScrollContent>
  );
}
