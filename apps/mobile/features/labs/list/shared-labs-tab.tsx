import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollContent } from '@/components/ui';

import { useSharedLabValues } from '../labs.queries';
import { selectLatestValues } from '../series';
import { LabList } from './lab-list';

/** The read-only Labs tab of another member's profile. */
export function SharedLabsTab({ profileId }: { profileId: string }): ReactElement {
  const { t } = useTranslation('labs');
  const labValues = useSharedLabValues(profileId);
  if (labValues.length === 0) {
    return (
      <ScrollContent>
        <EmptyState icon="flask" title={t('title')} text={t('empty.sharedText')} />
      </ScrollContent>
    );
  }
  return <LabList key={profileId} latestValues={selectLatestValues(labValues)} />;
}
