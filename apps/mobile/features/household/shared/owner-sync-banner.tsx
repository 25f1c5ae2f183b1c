import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { SharedItem } from '@/features/sharing';
import { toClockTime } from '@/lib/dates';
import { useFormatter } from '@/lib/i18n';

export function OwnerSyncBanner({
  item: { ownerName, ownerSyncedAt },
}: {
  item: SharedItem;
}): ReactElement {
  const { t } = useTranslation(['household', 'sharing']);
  const { formatDate } = useFormatter();
  const syncedAt = new Date(ownerSyncedAt);
  return (
    <Banner
      icon="people"
      title={t('sharing:sharedBy', { name: ownerName })}
      text={t('shared.lastSync', {
        name: ownerName,
        date: formatDate(syncedAt, 'dayMonth'),
        time: toClockTime(syncedAt),
      })}
    />
  );
}
