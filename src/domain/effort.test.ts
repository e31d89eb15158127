import { buildProfile } from '../../test/builders/profile-builder';
import { calculateEffortAxes, calculateEffortScore } from './effort';

function buildGame(summary = {}, profile = {}) {
  return {
    summary: {
      shiftCount: 15,
      toiSec: 900,
      avgSpeedKmh: 12.5,
      distanceM: 3000,
      avgHr: 145,
      paceScore: 91,
      ...summary,
    },
    profileSnapshot: buildProfile({ maxHr: 200, ...profile }),
  };
}

test('scales each axis to 0–100', () => {
  expect(calculateEffortAxes(buildGame())).toEqual({
    timeOnIce: 75,
    speed: 50,
    distance: 60,
    heartRate: expect.closeTo(50),
    pace: 91,
  });
});

test('rounds the mean of the five axes', () => {
  // (75 + 50 + 60 + 50 + 91) / 5 = 65.2
  expect(calculateEffortScore(buildGame())).toBe(65);
});

test('caps each axis at 100', () => {
  const game = buildGame({ toiSec: 2400, avgSpeedKmh: 30, distanceM: 9000, avgHr: 199, paceScore: 100 });

  expect(calculateEffortScore(game)).toBe(100);
});

test.each([
  { avgHr: 90, expectedAxis: 0 },
  { avgHr: 100, expectedAxis: 0 },
  { avgHr: 190, expectedAxis: 100 },
])('the heart rate axis is $expectedAxis at $avgHr of 200 bpm', ({ avgHr, expectedAxis }) => {
  expect(calculateEffortAxes(buildGame({ avgHr })).heartRate).toBeCloseTo(expectedAxis);
});

test('uses 220 − age when maxHr is null', () => {
  // 144 / 180 = 80 %, two thirds of the way from 50 % to 95 %.
  expect(calculateEffortAxes(buildGame({ avgHr: 144 }, { maxHr: null, age: 40 })).heartRate).toBeCloseTo(
    66.67,
  );
});

test('has no heart rate axis without maxHr and age', () => {
  expect(calculateEffortAxes(buildGame({}, { maxHr: null, age: null })).heartRate).toBeNull();
});

test('leaves a missing axis out of the mean', () => {
  // (75 + 50 + 60 + 91) / 4
  expect(calculateEffortScore(buildGame({ avgHr: null }))).toBe(69);
});

test('returns null when shiftCount is 0', () => {
  expect(calculateEffortScore(buildGame({ shiftCount: 0 }))).toBeNull();
});
