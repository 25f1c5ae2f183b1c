import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button, Column, DocumentArtwork, Hero, Row, Text } from '@/components/ui';
import { useIsLargeText } from '@/lib/theme';

const MIN_WIDTH_FOR_ARTWORK = 350;

export function ReportsHero(): ReactElement {
  const { t } = useTranslation('reports');
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const action = { label: t('new.title'), onPress: () => router.push('/reports/new') };
  // With large text, the hero would push every report off the screen.
  if (isLargeText) return <Button {...action} />;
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
            {...action}
            style={{ marginTop: 8 }}
          />
        </Column>
        {width / fontScale >= MIN_WIDTH_FOR_ARTWORK && <DocumentArtwork size={112} />}
      </Row>
    </Hero>
  );
}
