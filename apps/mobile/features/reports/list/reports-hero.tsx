import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button, Column, DocumentArtwork, Hero, Row, Text } from '@/components/ui';

const MIN_WIDTH_FOR_ARTWORK = 350;

export function ReportsHero(): ReactElement {
  const { t } = useTranslation('reports');
  const { width, fontScale } = useWindowDimensions();
  return (
    <Hero>
      <Row gap={4}>
        <Column isFlexible gap={6}>
          <Text variant="headline" color="onPrimary">
            {t('hero.title')}
          </Text>
          <Text variant="caption" color="onPrimary">
            {t('hero.text')}
          </Text>
          <Button
            variant="onHero"
            size="compact"
            icon="camera"
            label={t('new.title')}
            onPress={() => router.push('/reports/new')}
            style={{ marginTop: 8, maxWidth: '100%' }}
          />
        </Column>
        {width / fontScale >= MIN_WIDTH_FOR_ARTWORK && <DocumentArtwork size={112} />}
      </Row>
    </Hero>
  );
}
