import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_SHADOW, RADII, usePalette } from '@/lib/theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  segments: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segments wrap onto a second line where their labels do not fit on one. */
export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View role="tablist" style={[styles.control, { backgroundColor: palette.field }]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: palette.raised, boxShadow: CARD_SHADOW },
            ]}
          >
            <Text
              variant="caption"
              weight={isSelected ? 700 : 600}
              color={isSelected ? 'text' : 'secondary'}
              isCentered
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: RADII.control },
  segment: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 4, borderRadius: RADII.control - 3 },
});
