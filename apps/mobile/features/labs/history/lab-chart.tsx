import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect } from 'react-native-svg';

import { Text } from '@/components/ui';
import { useFormatter } from '@/lib/i18n';
import { usePalette } from '@/lib/theme';

import { isOutsideRange } from '../lab-status';
import { formatLabNumber, formatResult } from '../lab-text';
import type { LabValue } from '../lab.types';
import {
  CHART_HEIGHT,
  createChartLayout,
  DATE_LABEL_WIDTH,
  findNearestPoint,
  PLOT_BOTTOM,
  type ChartLayout,
} from './chart-layout';
import { ChartMarker } from './chart-marker';

const MARKER_SIZE = 9;
const DENSE_MARKER_SIZE = 3.5;
/** Above this count, only values outside their range get a marker. */
const MAX_SPARSE_POINT_COUNT = 24;
const AXIS_CHARACTER_WIDTH = 8;
const AXIS_GAP = 6;

interface LabChartProps {
  /** Newest first, with at least one number. */
  labValues: LabValue[];
  selectedId: string | null;
  onSelect: (labValueId: string) => void;
}

interface PlotProps {
  layout: ChartLayout;
  width: number;
  selectedId: string | null;
}

function Plot({ layout, width, selectedId }: PlotProps): ReactElement {
  const palette = usePalette();
  const { points, bands, valueTicks } = layout;
  const isDense = points.length > MAX_SPARSE_POINT_COUNT;
  const markedPoints = isDense ? points.filter(({ labValue }) => isOutsideRange(labValue)) : points;
  const selectedPoint = points.find(({ labValue }) => labValue.id === selectedId);
  return (
    <Svg width={width} height={CHART_HEIGHT} pointerEvents="none">
      {valueTicks.map(({ y }) => (
        <Line
          key={y}
          x1={0}
          x2={width}
          y1={y}
          y2={y}
          stroke={palette.hairline}
          strokeDasharray="3 4"
        />
      ))}
      {bands.map((band, index) => (
        <Rect
          key={index}
          {...band}
          rx={bands.length === 1 ? 8 : 0}
          fill={palette.primaryText}
          fillOpacity={0.1}
        />
      ))}
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={palette.primaryText}
        strokeWidth={isDense ? 1.25 : 3}
        strokeLinejoin="round"
      />
      {markedPoints.map((point) => (
        <ChartMarker
          key={point.labValue.id}
          point={point}
          size={isDense ? DENSE_MARKER_SIZE : MARKER_SIZE}
        />
      ))}
      {selectedPoint && (
        <>
          <Circle
            cx={selectedPoint.x}
            cy={selectedPoint.y}
            r={15}
            fill={palette.text}
            fillOpacity={0.14}
          />
          {isDense && <ChartMarker point={selectedPoint} size={MARKER_SIZE} />}
        </>
      )}
    </Svg>
  );
}

/** A line chart on a time axis. A tap selects the nearest point. */
export function LabChart({ labValues, selectedId, onSelect }: LabChartProps): ReactElement {
  const { t } = useTranslation('labs');
  const formatter = useFormatter();
  const { formatDate } = formatter;
  const [plotWidth, setPlotWidth] = useState(0);
  const layout = useMemo(() => createChartLayout(labValues, plotWidth), [labValues, plotWidth]);
  const first = layout.points[0]?.labValue;
  const last = layout.points.at(-1)?.labValue;
  if (!first || !last) throw new Error('LabChart needs at least one numeric value in labValues');

  const dateStyle =
    differenceInMonths(parseISO(last.takenAt), parseISO(first.takenAt)) < 11
      ? 'dayMonth'
      : 'shortMonthYear';
  const valueLabels = layout.valueTicks.map(({ value, y }) => ({
    text: formatLabNumber(value, formatter),
    y,
  }));
  const axisWidth =
    Math.max(...valueLabels.map(({ text }) => text.length)) * AXIS_CHARACTER_WIDTH + 2;
  const summary = t('history.chartSummary', {
    total: layout.points.length,
    outsideTotal: labValues.filter(isOutsideRange).length,
    firstValue: formatResult(first),
    firstDate: formatDate(first.takenAt, 'long'),
    lastValue: formatResult(last),
    lastDate: formatDate(last.takenAt, 'long'),
  });

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent): void {
    const point = findNearestPoint(layout.points, nativeEvent.locationX, nativeEvent.locationY);
    if (point) onSelect(point.labValue.id);
  }

  return (
    <View accessible role="img" aria-label={summary} style={[styles.chart, { direction: 'ltr' }]}>
      <View style={{ width: axisWidth }}>
        {valueLabels.map(({ text, y }) => (
          <Text
            key={y}
            {...AXIS_LABEL_PROPS}
            language="en"
            style={[styles.valueLabel, { top: y - 9 }]}
          >
            {text}
          </Text>
        ))}
      </View>
      <View
        testID="chart-plot"
        pointerEvents="box-only"
        style={styles.plot}
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={selectNearestPoint}
      >
        {plotWidth > 0 && <Plot layout={layout} width={plotWidth} selectedId={selectedId} />}
        {plotWidth > 0 &&
          layout.dateTicks.map(({ labValue, x }) => (
            <Text
              key={labValue.id}
              {...AXIS_LABEL_PROPS}
              isCentered
              style={[styles.dateLabel, { left: x - DATE_LABEL_WIDTH / 2 }]}
            >
              {formatDate(labValue.takenAt, dateStyle)}
            </Text>
          ))}
      </View>
    </View>
  );
}

/** Axis labels have fixed positions; the list below the chart has the same data in scalable text. */
const AXIS_LABEL_PROPS = {
  variant: 'caption',
  color: 'secondary',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1,
} as const;

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: AXIS_GAP, height: CHART_HEIGHT },
  plot: { flex: 1 },
  valueLabel: { position: 'absolute', width: '100%', fontSize: 12, textAlign: 'right' },
  dateLabel: { position: 'absolute', top: PLOT_BOTTOM + 8, width: DATE_LABEL_WIDTH, fontSize: 12 },
});
