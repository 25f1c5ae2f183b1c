import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Column } from '@/components/ui';
import { useLocalQuery } from '@/lib/query';
import { GUTTER } from '@/lib/theme';

import { isRestoreQueued } from './restore.service';

/** Says that reports are still missing, so that an unfinished restore is no empty list. */
export function RestoreBanner(): ReactElement | null {
  const { t } = useTranslation('backup');
  if (!useLocalQuery(['restore-queued'], isRestoreQueued).data) return null;
  return (
    <Column style={{ paddingHorizontal: GUTTER, paddingVertical: 4 }}>
      <Banner icon="cloud-download" text={t('restorePending')} />
    </Column>
  );
}
