import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { ARTWORK_COLORS, RADII, useIsLargeText, usePalette, type Palette } from '@/lib/theme';

import { GradientFill } from './gradient';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

type ButtonVariant = 'gradient' | 'primary' | 'secondary' | 'text' | 'danger' | 'onHero';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  palette: Palette,
  variant: ButtonVariant,
): { background: string; foreground: string } {
  const filledColors = { background: palette.primaryFill, foreground: palette.onPrimary };
  return {
    gradient: filledColors,
    primary: filledColors,
    secondary: { background: palette.field, foreground: palette.text },
    text: { background: 'transparent', foreground: palette.primaryText },
    danger: palette.tones.danger,
    onHero: { background: ARTWORK_COLORS.paper, foreground: ARTWORK_COLORS.ink },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'gradient',
  size = 'regular',
  icon,
  accessibilityLabel,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactElement {
  const { background, foreground } = getButtonColors(usePalette(), variant);
  const isLargeText = useIsLargeText();
  const isCompact = size === 'compact' || variant === 'text';
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={accessibilityLabel}
      style={[
        styles.base,
        isCompact ? styles.compact : styles.regular,
        isLargeText && styles.compact,
        variant === 'text' && styles.text,
        variant === 'onHero' && styles.onHero,
        { backgroundColor: background },
        style,
      ]}
    >
      {variant === 'gradient' && <GradientFill />}
      <Row gap={isCompact ? 6 : 8} justify="center">
        {isLoading ? (
          <ActivityIndicator aria-hidden color={foreground} />
        ) : (
          icon && !isLargeText && <Icon name={icon} size={isCompact ? 17 : 20} tint={foreground} />
        )}
        <Text
          variant={isCompact ? 'body' : 'rowTitle'}
          weight={700}
          isCentered
          style={{ color: foreground }}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** `square` matches the height and radius of a `Button` beside it. */
  shape?: 'circle' | 'square';
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
  shape = 'circle',
}: IconButtonProps): ReactElement {
  const backgroundColor = usePalette().field;
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      aria-label={label}
      style={[styles[shape], { backgroundColor }]}
    >
      <Icon name={icon} size={21} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: { borderRadius: RADII.control, paddingVertical: 8, maxWidth: '100%', overflow: 'hidden' },
  regular: { minHeight: 54, paddingHorizontal: 20 },
  compact: { paddingHorizontal: 12 },
  text: { paddingHorizontal: 0, borderRadius: 0 },
  onHero: { borderRadius: RADII.full, paddingHorizontal: 16, alignSelf: 'flex-start' },
  circle: { borderRadius: RADII.full, alignItems: 'center' },
  square: { minWidth: 54, minHeight: 54, borderRadius: RADII.control, alignItems: 'center' },
});
