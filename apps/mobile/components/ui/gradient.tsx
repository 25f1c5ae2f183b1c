import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { GRADIENT_COLORS, GUTTER, RADII } from '@/lib/theme';

/** Fills its parent, which must clip its overflow, with the brand gradient. */
export function GradientFill(): ReactElement {
  return (
    <LinearGradient
      colors={GRADIENT_COLORS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function Hero({
  children,
  style,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  return (
    <View style={[styles.hero, style]}>
      <GradientFill />
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    borderRadius: RADII.hero,
    padding: GUTTER,
    overflow: 'hidden',
    justifyContent: 'center',
    backgroundColor: GRADIENT_COLORS[1],
  },
});
