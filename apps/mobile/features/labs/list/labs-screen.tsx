import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  EmptyState,
  ListRow,
  QueryFallback,
  ScrollContent,
} from '@/components/ui';
import { useActiveProfile } from '@/features/profiles';

import { useLatestLabValues } from '../labs.queries';
import { LabList } from './lab-list';

export function LabsScreen(): ReactElement {
  const { t } = useTranslation(['labs', 'common']);
  const profileId = useActiveProfile().id;
  const valuesQuery = useLatestLabValues(profileId);
  const openForm = (): void => router.push({ pathname: '/labs/new', params: { profileId } });

  if (!valuesQuery.data) {
    return (
      <ScrollContent>
        <QueryFallback query={valuesQuery} />
      </ScrollContent>
    );
  }
  if (valuesQuery.data.length === 0) {
    return (
      <ScrollContent>
        <EmptyState icon="flask" title={t('empty.title')} text={t('empty.text')}>
          <CardList>
            <ListRow
              icon="document-text"
              tone="teal"
              title={t('empty.reportTitle')}
              subtitle={t('empty.reportText')}
              onPress={() => router.navigate('/')}
            />
          </CardList>
          <Button icon="add" label={t('form.addTitle')} onPress={openForm} />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <LabList
      key={profileId}
      latestValues={valuesQuery.data}
      headerAction={
        <Button
          variant="primary"
          size="compact"
          icon="add"
          label={t('common:add')}
          accessibilityLabel={t('form.addTitle')}
          onPress={openForm}
        />
      }
    />
  );
}
