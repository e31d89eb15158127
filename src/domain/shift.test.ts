import { buildRecording, pause, sit, skate } from '../../test/builders/game-builder';
import { calculateHeartRateDrop, calculateShifts } from './shift';

function calculateFirstShift(segments, targetShiftSec = 45) {
  const { intervals, samples } = buildRecording(...segments);
  return calculateShifts(intervals, samples, targetShiftSec)[0];
}

test('derives distance and speed from the speed column', () => {
  expect(calculateFirstShift([skate(40, { speedKmh: 18 })])).toMatchObject({
    distanceM: 200,
    avgSpeedKmh: 18,
  });
});

test('leaves unrecorded seconds out of durationSec', () => {
  const { samples } = buildRecording(skate(20), pause(100), skate(20));

  expect(calculateShifts([{ startSec: 0, endSec: 140 }], samples, null)[0].durationSec).toBe(40);
});

test.each([
  { delaySec: 19, expectedPeakHr: 190 },
  { delaySec: 20, expectedPeakHr: 170 },
])(
  'peakHr is $expectedPeakHr when 190 bpm comes $delaySec s after the shift',
  ({ delaySec, expectedPeakHr }) => {
    const shift = calculateFirstShift([skate(40, { bpm: 170 }), sit(delaySec), sit(5, { bpm: 190 })]);

    expect(shift.peakHr).toBe(expectedPeakHr);
  },
);

test('does not take peakHr from the next shift', () => {
  expect(calculateFirstShift([skate(40, { bpm: 170 }), sit(5), skate(40, { bpm: 190 })]).peakHr).toBe(170);
});

test.each([
  { benchSec: 59, expectedBpm: null },
  { benchSec: 60, expectedBpm: 130 },
])('hr60sAfter is $expectedBpm when the next shift starts after $benchSec s', ({ benchSec, expectedBpm }) => {
  expect(calculateFirstShift([skate(40), sit(benchSec), skate(40, { bpm: 130 })]).hr60sAfter).toBe(
    expectedBpm,
  );
});

test('hr60sAfter is null when the game ends sooner', () => {
  expect(calculateFirstShift([skate(40), sit(60)]).hr60sAfter).toBeNull();
});

test.each([29, 231])('treats %i bpm as missing', (bpm) => {
  expect(calculateFirstShift([skate(40, { bpm })]).peakHr).toBeNull();
});

test.each([
  { durationSec: 44, targetShiftSec: 45, expectedHit: false },
  { durationSec: 45, targetShiftSec: 45, expectedHit: true },
  { durationSec: 45, targetShiftSec: null, expectedHit: false },
])('targetHit is $expectedHit for $durationSec s against $targetShiftSec', (row) => {
  expect(calculateFirstShift([skate(row.durationSec)], row.targetShiftSec).targetHit).toBe(row.expectedHit);
});

test('counts a rising heart rate as a drop of 0', () => {
  expect(calculateHeartRateDrop({ peakHr: 150, hr60sAfter: 160 })).toBe(0);
});
