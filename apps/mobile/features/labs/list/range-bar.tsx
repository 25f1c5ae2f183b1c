import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, usePalette } from '@/lib/theme';

import { getLabStatus } from '../lab-status';
import { STATUS_STYLES } from '../lab-status-badge';
import type { LabReading, ReferenceRange } from '../lab.types';

const BAND_START_PERCENT = 25;
const BAND_END_PERCENT = 75;
const MARKER_MARGIN_PERCENT = 3;
const MARKER_SIZE = 14;

/** Maps `value` onto the bar. A missing bound is replaced by one that only sets the scale. */
function getMarkerPercent(value: number, { refLow, refHigh }: ReferenceRange): number {
  const low = refLow ?? 0;
  const high = refHigh ?? low + Math.abs(low);
  const startPercent = refLow === null ? 0 : BAND_START_PERCENT;
  const percent =
    startPercent + ((value - low) / (high - low || 1)) * (BAND_END_PERCENT - startPercent);
  return Math.min(Math.max(percent, MARKER_MARGIN_PERCENT), 100 - MARKER_MARGIN_PERCENT);
}

/** The position of a value relative to its range. Empty where the value has no flag. */
export function RangeBar({ reading }: { reading: LabReading }): ReactElement {
  const palette = usePalette();
  const status = getLabStatus(reading);
  if (reading.value === null || status === 'no_range' || status === 'not_comparable') {
    return <View style={styles.bar} />;
  }
  const startPercent = reading.refLow === null ? 0 : BAND_START_PERCENT;
  const endPercent = reading.refHigh === null ? 100 : BAND_END_PERCENT;
  return (
    <View aria-hidden style={[styles.bar, { direction: 'ltr' }]}>
      <View style={[styles.track, { width: '100%', backgroundColor: palette.hairline }]} />
      <View
        style={[
          styles.track,
          styles.band,
          {
            left: `${startPercent}%`,
            width: `${endPercent - startPercent}%`,
            backgroundColor: palette.primaryText,
          },
        ]}
      />
      <View
        style={[
          styles.marker,
          {
            left: `${getMarkerPercent(reading.value, reading)}%`,
            borderColor: palette.card,
            backgroundColor: palette.tones[STATUS_STYLES[status].tone].foreground,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Like the chart, the scale runs left to right in every language.
  bar: { flexGrow: 1, minWidth: 96, height: MARKER_SIZE },
  track: { position: 'absolute', top: 4, height: 6, borderRadius: RADII.full },
  band: { opacity: 0.3 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADII.full,
    borderWidth: 2,
    transform: [{ translateX: -MARKER_SIZE / 2 }],
  },
});
