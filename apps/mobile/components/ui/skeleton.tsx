import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { usePalette } from '@/lib/theme';

import { CardList } from './card';
import { Column, Row } from './layout';

const PULSE_DURATION_MS = 900;

function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }): ReactElement {
  return (
    <View style={{ width, height, borderRadius: 8, backgroundColor: usePalette().hairline }} />
  );
}

export function SkeletonList({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={pulseStyle}>
      <CardList>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <Row key={rowIndex} style={{ paddingVertical: 12 }}>
            <SkeletonBlock width={44} height={44} />
            <Column isFlexible gap={8}>
              <SkeletonBlock width="80%" height={12} />
              <SkeletonBlock width="50%" height={10} />
            </Column>
          </Row>
        ))}
      </CardList>
    </Animated.View>
  );
}
