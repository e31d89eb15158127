import { buildShifts } from '../../test/builders/shift-builder';
import { createCoaching } from './coaching';

const SHORT_BENCH = { restSec: 40, dropBpm: null };

function getTips(entries, targetShiftSec = null) {
  return createCoaching(buildShifts(entries), targetShiftSec).tips;
}

function withDrops(...dropsBpm) {
  return dropsBpm.map((dropBpm) => ({ dropBpm }));
}

function alternateShifts(longDropBpm, pairCount) {
  const pair = [
    { durationSec: 40, dropBpm: 36 },
    { durationSec: 80, dropBpm: longDropBpm },
  ];
  return Array(pairCount).fill(pair).flat();
}

test('returns null when no drop was measured', () => {
  expect(createCoaching(buildShifts(withDrops(null, null)), 45)).toBeNull();
});

test('states the mean drop of the measured rests', () => {
  expect(createCoaching(buildShifts(withDrops(20, null, 31)), null).summary).toBe(
    'Your heart rate fell 26 bpm in the first minute on the bench, on average over 2 rests.',
  );
});

test('does not call a single drop an average', () => {
  expect(createCoaching(buildShifts(withDrops(20)), null).summary).toBe(
    'Your heart rate fell 20 bpm in the first minute on the bench.',
  );
});

test.each([
  [30, /^That is a fast recovery/],
  [29, /^Sit tall/],
  [14, /^Change earlier/],
])('gives the general tip for a drop of %i bpm when nothing stands out', (dropBpm, expected) => {
  expect(getTips(withDrops(dropBpm))).toEqual([expect.stringMatching(expected)]);
});

test.each([
  [33, /^Recovery slowed from 38 bpm early on to 33 bpm late/],
  [34, /^That is a fast recovery/],
])('compares a late drop of %i bpm with an early one of 38', (lateDrop, expected) => {
  expect(getTips(withDrops(40, 36, 35, 35, lateDrop, lateDrop))).toEqual([expect.stringMatching(expected)]);
});

test.each([
  [31, 3, /^After shifts longer than 1:00 your heart rate fell 31 bpm, against 36 bpm/],
  [32, 3, /^That is a fast recovery/],
  [31, 2, /^That is a fast recovery/],
])('compares a drop of %i bpm after %i long shifts with 36 after short ones', (longDrop, count, expected) => {
  expect(getTips(alternateShifts(longDrop, count))).toEqual([expect.stringMatching(expected)]);
});

test.each([
  [3, /^You were back on the ice within a minute 3 times/],
  [2, /^That is a fast recovery/],
])('considers %i rests shorter than a minute', (count, expected) => {
  expect(getTips([...Array(count).fill(SHORT_BENCH), {}])).toEqual([expect.stringMatching(expected)]);
});

test.each([
  [55, /^Your average shift ran 10 s over your 45 s target/],
  [54, /^That is a fast recovery/],
])('compares an average shift of %i s with a 45 s target', (durationSec, expected) => {
  expect(getTips([{ durationSec }], 45)).toEqual([expect.stringMatching(expected)]);
});

test('keeps the first two of three tips', () => {
  const entries = [...withDrops(40, 40), ...Array(3).fill(SHORT_BENCH), ...withDrops(20, 20)];

  expect(getTips(entries, 30)).toEqual([
    expect.stringMatching(/^Recovery slowed/),
    expect.stringMatching(/^You were back/),
  ]);
});
