import { parseISO } from 'date-fns/parseISO';

import type { LabValue } from '../lab.types';

export const CHART_HEIGHT = 220;
export const PLOT_TOP = 6;
export const PLOT_BOTTOM = 190;
export const DATE_LABEL_WIDTH = 76;

const POINT_INSET = 20;
const VALUE_LABEL_HEIGHT = 18;
const DOMAIN_PADDING_RATIO = 0.12;

export interface ChartPoint {
  labValue: LabValue;
  x: number;
  y: number;
}

export interface ChartBand {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ChartLayout {
  /** Oldest first. */
  points: ChartPoint[];
  bands: ChartBand[];
  valueTicks: { value: number; y: number }[];
  dateTicks: ChartPoint[];
}

type Scale = (input: number) => number;

/** A domain of a single value maps to the middle of the output. */
function createScale(domain: [number, number], output: [number, number]): Scale {
  const span = domain[1] - domain[0];
  return (input) =>
    output[0] + (span === 0 ? 0.5 : (input - domain[0]) / span) * (output[1] - output[0]);
}

/** Keeps each candidate that is at least `minDistance` from all that were kept before it. */
function removeOverlaps<Tick>(
  candidates: Tick[],
  getPosition: (tick: Tick) => number,
  minDistance: number,
): Tick[] {
  const ticks: Tick[] = [];
  for (const candidate of candidates) {
    const position = getPosition(candidate);
    if (ticks.every((tick) => Math.abs(getPosition(tick) - position) >= minDistance)) {
      ticks.push(candidate);
    }
  }
  return ticks;
}

/** Laboratories print different ranges, so each point's own range applies halfway to the next. */
function createBands(points: ChartPoint[], plotWidth: number, scaleY: Scale): ChartBand[] {
  const bands: ChartBand[] = [];
  let startX = 0;
  for (const [index, { labValue, x }] of points.entries()) {
    const { refLow, refHigh } = labValue;
    const next = points[index + 1];
    if (next?.labValue.refLow === refLow && next.labValue.refHigh === refHigh) continue;
    const endX = next ? (x + next.x) / 2 : plotWidth;
    if (refLow !== null || refHigh !== null) {
      const topY = refHigh === null ? PLOT_TOP : scaleY(refHigh);
      const bottomY = refLow === null ? PLOT_BOTTOM : scaleY(refLow);
      bands.push({ x: startX, y: topY, width: endX - startX, height: bottomY - topY });
    }
    startX = endX;
  }
  return bands;
}

/** `labValues` must be sorted newest first. Text results get no point. */
export function createChartLayout(labValues: LabValue[], plotWidth: number): ChartLayout {
  const samples = labValues
    .flatMap((labValue) => {
      const { value, takenAt } = labValue;
      return value === null ? [] : [{ labValue, value, time: parseISO(takenAt).getTime() }];
    })
    .reverse();
  const listBounds = (source: typeof samples): number[] =>
    source
      .flatMap(({ labValue }) => [labValue.refLow, labValue.refHigh])
      .filter((bound) => bound !== null);

  const times = samples.map(({ time }) => time);
  const values = samples.map(({ value }) => value);
  const hasOpenLowerBound = samples.some(
    ({ labValue }) => labValue.refLow === null && labValue.refHigh !== null,
  );
  const domainValues = [...values, ...listBounds(samples), ...(hasOpenLowerBound ? [0] : [])];
  const [minValue, maxValue] = [Math.min(...domainValues), Math.max(...domainValues)];
  const padding = (maxValue - minValue) * DOMAIN_PADDING_RATIO;
  const scaleY = createScale([minValue - padding, maxValue + padding], [PLOT_BOTTOM, PLOT_TOP]);
  const scaleX = createScale(
    [Math.min(...times), Math.max(...times)],
    [POINT_INSET, plotWidth - POINT_INSET],
  );

  const points = samples.map(({ labValue, value, time }) => ({
    labValue,
    x: scaleX(time),
    y: scaleY(value),
  }));
  const tickValues = [...listBounds(samples.slice(-1)), Math.max(...values), Math.min(...values)];
  return {
    points,
    bands: createBands(points, plotWidth, scaleY),
    valueTicks: removeOverlaps(
      tickValues.map((value) => ({ value, y: scaleY(value) })),
      ({ y }) => y,
      VALUE_LABEL_HEIGHT,
    ),
    dateTicks: removeOverlaps([...points.slice(-1), ...points], ({ x }) => x, DATE_LABEL_WIDTH),
  };
}

export function findNearestPoint(points: ChartPoint[], x: number, y: number): ChartPoint | null {
  const getDistance = (point: ChartPoint): number => Math.hypot(point.x - x, point.y - y);
  return points.reduce<ChartPoint | null>(
    (nearest, point) => (nearest && getDistance(nearest) < getDistance(point) ? nearest : point),
    null,
  );
}
