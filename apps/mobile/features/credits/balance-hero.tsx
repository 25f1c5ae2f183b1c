import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Hero, Icon, Overline, Row, Text } from '@/components/ui';
import { useCreditBalance } from '@/features/account';
import { ARTWORK_COLORS, RADII, useIsLargeText } from '@/lib/theme';

export function BalanceHero(): ReactElement {
  const { t } = useTranslation('credits');
  const creditCount = useCreditBalance();
  const isLargeText = useIsLargeText();
  return (
    <Hero>
      <Row>
        <Column isFlexible>
          <Overline color="onPrimary">{t('balance')}</Overline>
          <Text testID="credit-balance" variant="display" color="onPrimary">
            {creditCount}
          </Text>
          <Text variant="caption" color="onPrimary">
            {t('creditValue')}
          </Text>
        </Column>
        {!isLargeText && (
          <Column
            align="center"
            justify="center"
            style={{
              width: 84,
              height: 84,
              borderRadius: RADII.full,
              backgroundColor: ARTWORK_COLORS.veil,
            }}
          >
            <Icon name="ticket" size={38} color="onPrimary" />
          </Column>
        )}
      </Row>
    </Hero>
  );
}
