import type { ReactElement } from 'react';
import { Circle, Polygon } from 'react-native-svg';

import { usePalette } from '@/lib/theme';

import { getLabStatus } from '../lab-status';
import { STATUS_STYLES } from '../lab-status-badge';
import type { ChartPoint } from './chart-layout';

/** A triangle outside the range, a diamond for a limit such as `<5`, otherwise a circle. */
export function ChartMarker({ point, size }: { point: ChartPoint; size: number }): ReactElement {
  const palette = usePalette();
  const { x, y, labValue } = point;
  const status = getLabStatus(labValue);

  if (status === 'low' || status === 'high') {
    const tipOffset = status === 'high' ? -size : size;
    const baseY = y - tipOffset * 0.7;
    return (
      <Polygon
        testID="chart-point"
        points={[x, y + tipOffset, x - size, baseY, x + size, baseY].join(' ')}
        fill={palette.tones[STATUS_STYLES[status].tone].foreground}
      />
    );
  }
  const radius = size * 0.6;
  const outline = { fill: palette.card, stroke: palette.primaryText, strokeWidth: size * 0.3 };
  return labValue.comparator ? (
    <Polygon
      testID="chart-point"
      points={[x, y - radius, x + radius, y, x, y + radius, x - radius, y].join(' ')}
      {...outline}
    />
  ) : (
    <Circle testID="chart-point" cx={x} cy={y} r={radius} {...outline} />
  );
}
