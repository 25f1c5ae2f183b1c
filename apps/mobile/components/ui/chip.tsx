import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER, RADII, usePalette } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Omit for a chip that is a plain action. */
  isSelected?: boolean;
  role?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  role = 'radio',
  accessibilityLabel,
}: ChipProps): ReactElement {
  const palette = usePalette();
  const foreground = isSelected ? palette.page : palette.text;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: palette.text, borderColor: palette.text }
          : { backgroundColor: palette.card, borderColor: palette.hairline },
      ]}
    >
      {icon && <Icon name={icon} size={15} tint={foreground} />}
      <Text variant="label" style={{ color: foreground }}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of chips that scrolls to the edges of the screen. */
export function ChipScroller({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.full,
    borderWidth: 1,
    maxWidth: '100%',
  },
  scroller: { marginHorizontal: -GUTTER, flexGrow: 0 },
  scrollerContent: { paddingHorizontal: GUTTER, gap: 8 },
});
