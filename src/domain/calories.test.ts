import { buildRecording, pause, sit, skate } from '../../test/builders/game-builder';
import { buildProfile } from '../../test/builders/profile-builder';
import { calculateCalories } from './calories';

/** The default profile is male, 75 kg and 35 years, so 1 MET is 1.25 kcal/min. */
function calculateKcal(segments, profile = {}) {
  const { intervals, samples } = buildRecording(...segments);
  return calculateCalories(intervals, samples, buildProfile(profile));
}

const HALF_MINUTE_AT_150 = skate(30, { bpm: 150 });

test('a male minute on ice at 150 bpm is 14.70 kcal', () => {
  expect(calculateKcal([skate(60, { bpm: 150 })])).toBeCloseTo(14.7);
});

test('a female minute on ice at 150 bpm is 9.88 kcal', () => {
  // (−20.4022 + 67.08 − 7.578 + 2.22) / 4.184
  expect(calculateKcal([skate(60, { bpm: 150 })], { sex: 'f', weightKg: 60, age: 30 })).toBeCloseTo(9.88);
});

test('applies the factor 0.6 to bench time only', () => {
  expect(calculateKcal([HALF_MINUTE_AT_150, sit(60, { bpm: 150 }), HALF_MINUTE_AT_150])).toBeCloseTo(
    14.7 + 8.82,
  );
});

test('never falls below 1 MET', () => {
  expect(calculateKcal([skate(60, { bpm: 50 })])).toBeCloseTo(1.25);
});

test('falls back to 8 MET on ice and 1.5 MET on the bench', () => {
  const segments = [skate(30, { bpm: null }), sit(60, { bpm: null }), skate(30, { bpm: null })];

  expect(calculateKcal(segments)).toBeCloseTo(10 + 1.875);
});

test('applies the fallback to just the time without heart rate', () => {
  expect(calculateKcal([skate(60, { bpm: 150 }), skate(60, { bpm: null })])).toBeCloseTo(14.7 + 10);
});

test.each([
  { name: 'a pause', rest: pause(120) },
  { name: 'a break', rest: sit(600) },
])('counts nothing for $name', ({ rest }) => {
  expect(calculateKcal([HALF_MINUTE_AT_150, rest, HALF_MINUTE_AT_150])).toBeCloseTo(14.7);
});

test.each(['weightKg', 'heightCm', 'age', 'sex'])('returns null when %s is null', (field) => {
  expect(calculateKcal([skate(60)], { [field]: null })).toBeNull();
});

test('returns null without a shift', () => {
  expect(calculateKcal([sit(60)])).toBeNull();
});
