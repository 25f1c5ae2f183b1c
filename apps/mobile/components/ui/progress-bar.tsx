import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, usePalette } from '@/lib/theme';

export function ProgressBar({ percent, label }: { percent: number; label: string }): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={{ height: 6, borderRadius: RADII.full, backgroundColor: palette.hairline }}
    >
      <View
        style={{
          height: 6,
          minWidth: 6,
          width: `${percent}%`,
          borderRadius: RADII.full,
          backgroundColor: palette.primaryText,
        }}
      />
    </View>
  );
}
