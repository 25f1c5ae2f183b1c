import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components/ui';
import { useCreditBalance } from '@/features/account';
import { RADII, usePalette } from '@/lib/theme';

/** Below this window width, the profile's name needs the space of the word "credits". */
const MIN_WIDTH_FOR_FULL_LABEL = 360;

export function CreditChip(): ReactElement {
  const { t } = useTranslation('credits');
  const creditCount = useCreditBalance();
  const backgroundColor = usePalette().tones.primary.background;
  const { width, fontScale } = useWindowDimensions();
  const label = t('creditCount', { count: creditCount });
  return (
    <Touchable aria-label={label} onPress={() => router.push('/credits')}>
      <Row
        gap={5}
        style={{ backgroundColor, borderRadius: RADII.full, paddingHorizontal: 12, minHeight: 36 }}
      >
        <Icon name="ticket" size={16} color="primary" />
        <Text variant="label" weight={700} color="primary" maxFontSizeMultiplier={1.3}>
          {width / fontScale < MIN_WIDTH_FOR_FULL_LABEL ? creditCount : label}
        </Text>
      </Row>
    </Touchable>
  );
}
