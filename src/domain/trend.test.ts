import { calculateTrend } from './trend';

test.each([[[]], [[10]], [[10, 20, 30]]])('returns null for fewer than 4 values: %j', (values) => {
  expect(calculateTrend(values)).toBeNull();
});

test('compares the last 3 of 4 values with the first', () => {
  // (100 + 110 + 120) / 3 = 110 against 80.
  expect(calculateTrend([80, 100, 110, 120])).toEqual({ direction: 'improving', changePercent: 37.5 });
});

test('compares the last 3 of 5 values with the mean of the first 2', () => {
  // (70 + 80 + 90) / 3 = 80 against (90 + 110) / 2 = 100.
  expect(calculateTrend([90, 110, 70, 80, 90])).toEqual({ direction: 'declining', changePercent: -20 });
});

test('ignores the values before the last 6', () => {
  // (21 + 22 + 23) / 3 = 22 against (10 + 20 + 30) / 3 = 20.
  expect(calculateTrend([900, 10, 20, 30, 21, 22, 23])).toEqual({
    direction: 'improving',
    changePercent: 10,
  });
});

test.each([
  [1000, 1051, 'improving', 5.1],
  [1000, 1050, 'steady', 5],
  [1000, 1000, 'steady', 0],
  [1000, 950, 'steady', -5],
  [1000, 949, 'declining', -5.1],
])('classifies a change from %d to %d as %s', (earlier, recent, direction, changePercent) => {
  expect(calculateTrend([earlier, earlier, earlier, recent, recent, recent])).toEqual({
    direction,
    changePercent,
  });
});

test.each([
  [14, 14.7],
  [12, 11.4],
  [1, 1.05],
  [1, 0.95],
])('classifies exactly 5%% from %d to %d as steady despite floating-point error', (earlier, recent) => {
  expect(calculateTrend([earlier, recent, recent, recent]).direction).toBe('steady');
});

test('returns no percentage for a rise from 0', () => {
  expect(calculateTrend([0, 5, 5, 5])).toEqual({ direction: 'improving', changePercent: null });
});

test('classifies values that are all 0 as steady', () => {
  expect(calculateTrend([0, 0, 0, 0])).toEqual({ direction: 'steady', changePercent: 0 });
});
