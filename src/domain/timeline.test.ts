import { buildRecording, pause, sit, skate } from '../../test/builders/game-builder';
import { downsampleHeartRate, downsampleMotion, hasHeartRate, listPauses } from './timeline';

function downsampleRecording(downsample, ...segments) {
  const { samples } = buildRecording(...segments);
  return downsample(samples, { startSec: 0, endSec: samples.heartRate.length });
}

test.each([3600, 14_400])('downsamples %i s of heart rate to 300 points', (durationSec) => {
  expect(downsampleRecording(downsampleHeartRate, sit(durationSec))).toHaveLength(300);
});

test('keeps a peak of one second in a 4-hour game', () => {
  const points = downsampleRecording(downsampleHeartRate, sit(7000), skate(1, { bpm: 191 }), sit(7399));

  expect(points).toContainEqual([7000, 191]);
});

test('keeps the points of a falling heart rate in time order', () => {
  const points = downsampleRecording(downsampleHeartRate, sit(1, { bpm: 180 }), sit(299, { bpm: 120 }));

  expect(points.slice(0, 2)).toEqual([
    [0, 180],
    [1, 120],
  ]);
});

test('leaves a gap where heart rate is missing', () => {
  const points = downsampleRecording(downsampleHeartRate, sit(100), sit(4, { bpm: null }), sit(196));

  expect(points.filter(([, bpm]) => bpm === null)).toEqual([
    [100, null],
    [102, null],
  ]);
});

test('averages motion over the recorded seconds of each bucket', () => {
  const points = downsampleRecording(downsampleMotion, sit(1), skate(2), pause(3), sit(294));

  expect(points.slice(0, 3)).toEqual([
    [1, 55],
    [3, 100],
    [5, null],
  ]);
});

test('lists unrecorded runs of 10 s or more as pauses', () => {
  const { samples } = buildRecording(sit(5), pause(9), sit(6), pause(10));

  expect(listPauses(samples)).toEqual([{ startSec: 20, endSec: 30 }]);
});

test.each([
  [30, true],
  [null, false],
  [255, false],
])('hasHeartRate for a reading of %s is %s', (bpm, expected) => {
  expect(hasHeartRate(buildRecording(sit(10, { bpm })).samples)).toBe(expected);
});
