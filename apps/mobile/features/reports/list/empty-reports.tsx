import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button, CardList, DocumentArtwork, EmptyState, Hero, ListRow } from '@/components/ui';
import { RADII } from '@/lib/theme';

/** In a lower window, the steps would push the main action off the screen. */
const MIN_HEIGHT_FOR_STEPS = 700;

export function EmptyReports(): ReactElement {
  const { t } = useTranslation('reports');
  const { height, fontScale } = useWindowDimensions();
  const hasRoomForSteps = height / fontScale >= MIN_HEIGHT_FOR_STEPS;
  return (
    <EmptyState
      title={t('empty.title')}
      text={t('empty.text')}
      artwork={
        <Hero style={{ borderRadius: RADII.full, padding: 24 }}>
          <DocumentArtwork size={108} />
        </Hero>
      }
    >
      {hasRoomForSteps && (
        <CardList>
          <ListRow icon="camera" title={t('empty.pagesTitle')} subtitle={t('empty.pagesText')} />
          <ListRow
            icon="language"
            title={t('empty.languageTitle')}
            subtitle={t('empty.languageText')}
          />
        </CardList>
      )}
      <Button
        variant="primary"
        icon="add"
        label={t('new.title')}
        onPress={() => router.push('/reports/new')}
      />
      <Button
        variant="text"
        label={t('import.link')}
        onPress={() => router.push('/import')}
        style={{ marginTop: -8 }}
      />
    </EmptyState>
  );
}
