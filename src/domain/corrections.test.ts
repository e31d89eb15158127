import fc from 'fast-check';
import { applyCorrection, isShiftCorrected } from './corrections';
import { areIntervalsValid } from './interval';

const FIRST = { startSec: 10, endSec: 60 };
const SECOND = { startSec: 200, endSec: 245 };
const THIRD = { startSec: 400, endSec: 470 };
const game = { durationSec: 600, detectedShifts: [FIRST, SECOND, THIRD], correctedShifts: null };

test('removes count shifts from index', () => {
  expect(applyCorrection(game, { type: 'remove', index: 0, count: 2 })).toEqual([THIRD]);
});

test('returns an empty list, not null, when every shift is removed', () => {
  expect(applyCorrection(game, { type: 'remove', index: 0, count: 3 })).toEqual([]);
});

test('merges a shift with the next, including the time between them', () => {
  expect(applyCorrection(game, { type: 'merge-with-next', index: 1 })).toEqual([
    FIRST,
    { startSec: 200, endSec: 470 },
  ]);
});

test('rejects merging the last shift', () => {
  expect(() => applyCorrection(game, { type: 'merge-with-next', index: 2 })).toThrow(
    'index must be 0 to 2, received 3',
  );
});

test('adjusts a shift until it touches both neighbours', () => {
  const interval = { startSec: 60, endSec: 400 };

  expect(applyCorrection(game, { type: 'adjust', index: 1, interval })).toEqual([FIRST, interval, THIRD]);
});

test.each([
  ['overlaps the previous shift', { startSec: 59, endSec: 245 }],
  ['overlaps the next shift', { startSec: 200, endSec: 401 }],
  ['is empty', { startSec: 200, endSec: 200 }],
])('rejects an adjusted shift that %s', (_, interval) => {
  expect(() => applyCorrection(game, { type: 'adjust', index: 1, interval })).toThrow(RangeError);
});

test('adds a shift in time order', () => {
  const interval = { startSec: 100, endSec: 140 };

  expect(applyCorrection(game, { type: 'add', interval })).toEqual([FIRST, interval, SECOND, THIRD]);
});

test('rejects an added shift that ends after durationSec', () => {
  const interval = { startSec: 560, endSec: 601 };

  expect(() => applyCorrection(game, { type: 'add', interval })).toThrow(RangeError);
});

test('applies a correction to the corrected shifts', () => {
  const correctedGame = { ...game, correctedShifts: [SECOND, THIRD] };

  expect(applyCorrection(correctedGame, { type: 'remove', index: 0, count: 1 })).toEqual([THIRD]);
});

test('returns null for a reset', () => {
  expect(applyCorrection({ ...game, correctedShifts: [THIRD] }, { type: 'reset' })).toBeNull();
});

test('returns null when a correction restores the detected shifts', () => {
  const correctedGame = { ...game, correctedShifts: [FIRST, THIRD] };

  expect(applyCorrection(correctedGame, { type: 'add', interval: { ...SECOND } })).toBeNull();
});

test.each([
  [{ startSec: 200, endSec: 245 }, false],
  [{ startSec: 200, endSec: 246 }, true],
])('isShiftCorrected(%j) is %s', (shift, expected) => {
  expect(isShiftCorrected(game, shift)).toBe(expected);
});

test('no sequence of arbitrary corrections produces invalid intervals', () => {
  const index = fc.integer({ min: -1, max: 5 });
  const interval = fc
    .tuple(fc.integer({ min: -20, max: 620 }), fc.integer({ min: -10, max: 120 }))
    .map(([startSec, lengthSec]) => ({ startSec, endSec: startSec + lengthSec }));
  const correction = fc.oneof(
    fc.record({ type: fc.constant('remove'), index, count: fc.nat(2) }),
    fc.record({ type: fc.constant('merge-with-next'), index }),
    fc.record({ type: fc.constant('adjust'), index, interval }),
    fc.record({ type: fc.constant('add'), interval }),
    fc.record({ type: fc.constant('reset') }),
  );

  fc.assert(
    fc.property(fc.array(correction, { maxLength: 20 }), (corrections) => {
      let correctedShifts = null;
      for (const nextCorrection of corrections) {
        try {
          correctedShifts = applyCorrection({ ...game, correctedShifts }, nextCorrection);
        } catch (error) {
          expect(error).toBeInstanceOf(RangeError);
        }
        expect(areIntervalsValid(correctedShifts ?? [], game.durationSec)).toBe(true);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
