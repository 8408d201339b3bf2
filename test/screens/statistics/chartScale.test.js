import {
  createScale,
  getLabelIndexes,
  getTicks,
  padTimeSeries,
} from '../../../src/screens/statistics/chart/chartScale';

test.each([
  [0, [2, 1, 0]],
  [3, [4, 2, 0]],
  [5, [6, 3, 0]],
  [47, [50, 25, 0]],
  [88, [100, 50, 0]],
  [101, [200, 100, 0]],
  [1_000_000, [1_000_000, 500_000, 0]],
])('a peak of %d has round integer ticks', (peak, expected) => {
  expect(getTicks(peak)).toEqual(expected);
});

test.each([
  [30, 4, [0, 10, 19, 29]],
  [30, 3, [0, 15, 29]],
  [30, 0, [0, 29]],
  [7, 9, [0, 2, 4, 6]],
  [5, 4, [0, 2, 4]],
  [2, 4, [0, 1]],
])('%d points with a limit of %d labels are labeled evenly', (pointCount, labelCount, expected) => {
  expect(getLabelIndexes(pointCount, labelCount)).toEqual(expected);
});

test('a series of one day starts from zero on the day before', () => {
  const point = { date: '2027-01-01', clickCount: 3 };

  expect(padTimeSeries([point])).toEqual([{ date: '2026-12-31', clickCount: 0 }, point]);
});

test.each([
  [-40, 0],
  [120, 1],
  [900, 2],
])('a touch at x = %d selects point %d', (x, expected) => {
  expect(createScale(216, 3, 10).getNearestIndex(x)).toBe(expected);
});
