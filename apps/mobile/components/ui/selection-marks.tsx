import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, usePalette } from '@/lib/theme';

import { Icon } from './icon';

interface SelectionMarkProps {
  isSelected: boolean;
  shape?: 'circle' | 'square';
}

/** The picture of a radio button or checkbox. Its parent is the control. */
export function SelectionMark({ isSelected, shape = 'circle' }: SelectionMarkProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.mark,
        { borderRadius: shape === 'circle' ? RADII.full : 7 },
        isSelected
          ? { borderColor: palette.primaryFill, backgroundColor: palette.primaryFill }
          : { borderColor: palette.controlBorder },
      ]}
    >
      {isSelected && <Icon name="checkmark" size={17} color="onPrimary" />}
    </View>
  );
}

/** The picture of a switch. Its parent is the control, so that the whole row is the target. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.track,
        {
          backgroundColor: isOn ? palette.primaryFill : palette.controlBorder,
          alignItems: isOn ? 'flex-end' : 'flex-start',
        },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: palette.onPrimary }]}>
        {isOn && <Icon name="checkmark" size={15} tint={palette.primaryFill} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 24, height: 24, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: RADII.full },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
