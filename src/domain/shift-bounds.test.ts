import fc from 'fast-check';
import { buildRecording, pause, sit, skate } from '../../test/builders/game-builder';
import { areIntervalsValid } from './interval';
import { createShiftAt, getShiftBounds, listGaps, moveEdge, suggestMissedShift } from './shift-bounds';

const SHIFT = { startSec: 100, endSec: 150 };
const BOUNDS = { startSec: 80, endSec: 200 };

test.each([
  [0, { startSec: 0, endSec: 300 }],
  [1, { startSec: 150, endSec: 600 }],
])('bounds shift %i by its neighbours and the game', (index, expected) => {
  expect(getShiftBounds([SHIFT, { startSec: 300, endSec: 340 }], index, 600)).toEqual(expected);
});

test.each([
  ['startSec', 90.4, { startSec: 90, endSec: 150 }],
  ['startSec', 79, { startSec: 80, endSec: 150 }],
  ['startSec', 141, { startSec: 140, endSec: 150 }],
  ['endSec', 201, { startSec: 100, endSec: 200 }],
  ['endSec', 109, { startSec: 100, endSec: 110 }],
])('moves %s towards %d within the bounds and the 10 s minimum', (edge, second, expected) => {
  expect(moveEdge(SHIFT, edge, second, BOUNDS)).toEqual(expected);
});

test('lists gaps of 10 s or more, before the first and after the last shift too', () => {
  const shifts = [
    { startSec: 10, endSec: 50 },
    { startSec: 59, endSec: 100 },
  ];

  expect(listGaps(shifts, 300)).toEqual([
    { startSec: 0, endSec: 10 },
    { startSec: 100, endSec: 300 },
  ]);
});

test.each([
  [140.5, BOUNDS, { startSec: 118, endSec: 163 }],
  [0, BOUNDS, { startSec: 80, endSec: 125 }],
  [500, BOUNDS, { startSec: 155, endSec: 200 }],
  [90, { startSec: 80, endSec: 100 }, { startSec: 80, endSec: 100 }],
])('creates a shift near second %d inside %j', (second, gap, expected) => {
  expect(createShiftAt(second, gap)).toEqual(expected);
});

test('suggests the stretch with the most motion', () => {
  const { samples } = buildRecording(sit(300), skate(45), sit(255));
  const gaps = [
    { startSec: 0, endSec: 200 },
    { startSec: 250, endSec: 600 },
  ];

  expect(suggestMissedShift(samples, gaps)).toEqual({ startSec: 300, endSec: 345 });
});

test('does not count a pause as motion', () => {
  const { samples } = buildRecording(pause(100), sit(100), skate(45), sit(55));

  expect(suggestMissedShift(samples, [{ startSec: 0, endSec: 300 }])).toEqual({ startSec: 200, endSec: 245 });
});

describe('for any valid shifts', () => {
  const DURATION_SEC = 300;
  const anyShifts = fc
    .uniqueArray(fc.nat(DURATION_SEC), { minLength: 2, maxLength: 12 })
    .map((seconds) => seconds.sort((first, second) => first - second))
    .map((seconds) =>
      seconds.flatMap((endSec, index) => (index % 2 === 1 ? [{ startSec: seconds[index - 1], endSec }] : [])),
    );
  const anySecond = fc.double({ min: -50, max: DURATION_SEC + 50, noNaN: true });

  test('moving an edge keeps the intervals valid', () => {
    fc.assert(
      fc.property(
        anyShifts,
        fc.nat(),
        fc.constantFrom('startSec', 'endSec'),
        anySecond,
        (shifts, seed, edge, second) => {
          const index = seed % shifts.length;
          const movedShift = moveEdge(
            shifts[index],
            edge,
            second,
            getShiftBounds(shifts, index, DURATION_SEC),
          );

          expect(areIntervalsValid(shifts.with(index, movedShift), DURATION_SEC)).toBe(true);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });

  test('a shift created in a gap keeps the intervals valid', () => {
    fc.assert(
      fc.property(anyShifts, anySecond, (shifts, second) => {
        const addedShifts = listGaps(shifts, DURATION_SEC).map((gap) => createShiftAt(second, gap));
        const allShifts = [...shifts, ...addedShifts].sort((first, next) => first.startSec - next.startSec);

        expect(areIntervalsValid(allShifts, DURATION_SEC)).toBe(true);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
