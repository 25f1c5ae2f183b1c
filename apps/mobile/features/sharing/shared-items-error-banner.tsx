import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { getErrorText } from '@/lib/i18n';
import { useIsOnline } from '@/lib/query';

import { useHouseholdState } from './sharing.queries';

/** For a list that mixes in other members' items, which a failed request would silently omit. */
export function SharedItemsErrorBanner(): ReactElement | null {
  const { t } = useTranslation(['common', 'sharing']);
  const { data, error, refetch } = useHouseholdState();
  const isOnline = useIsOnline();
  if (!isOnline || !error || !data?.household) return null;
  return (
    <Banner
      tone="danger"
      title={t('sharing:shared')}
      text={getErrorText(error)}
      action={{ label: t('retry'), onPress: () => void refetch() }}
    />
  );
}
