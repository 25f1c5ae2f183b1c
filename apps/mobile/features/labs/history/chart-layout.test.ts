import { createLabReading } from '@/test/lab-reading';

import { createChartLayout, findNearestPoint, PLOT_BOTTOM, PLOT_TOP } from './chart-layout';

const WIDTH = 300;

/** `overridesList` is oldest first. */
function createLayout(...overridesList) {
  return createChartLayout(overridesList.map(createLabReading).reverse(), WIDTH);
}

test('centres a single value without a range', () => {
  expect(createLayout({ refLow: null, refHigh: null })).toMatchObject({
    points: [{ x: WIDTH / 2, y: (PLOT_TOP + PLOT_BOTTOM) / 2 }],
    bands: [],
  });
});

test('spaces points by time', () => {
  const dates = ['2027-01-01', '2027-01-02', '2027-01-11'];
  const [first, second, third] = createLayout(...dates.map((takenAt) => ({ takenAt }))).points;
  expect((third.x - first.x) / (second.x - first.x)).toBeCloseTo(10);
});

test('draws no point for a text result', () => {
  expect(createLayout({}, { valueText: 'negativ', value: null }).points).toHaveLength(1);
});

test('draws <5 at its limit, never at 0', () => {
  const [limit, exact] = createLayout({ value: 5, comparator: '<' }, { value: 5 }).points;
  expect(limit.y).toBe(exact.y);
});

test('draws the band of each range that was printed', () => {
  const { bands } = createLayout(
    { takenAt: '2026-01-01' },
    { takenAt: '2027-01-01', refHigh: 110 },
  );
  expect(bands.map(({ x, width }) => [x, width])).toEqual([
    [0, WIDTH / 2],
    [WIDTH / 2, WIDTH / 2],
  ]);
});

test('finds the point nearest to a tap', () => {
  const { points } = createLayout({ takenAt: '2026-01-01' }, { takenAt: '2027-01-01' });
  expect(findNearestPoint(points, 100, 0)).toBe(points[0]);
});
