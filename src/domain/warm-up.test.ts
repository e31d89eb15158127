import { readdirSync, readFileSync } from 'node:fs';
import { detectWarmUp, listOfferedWarmUpShifts } from './warm-up';

const FIXTURE_DIRECTORY = 'contract/games';

function readFixtureShifts(fileName) {
  return JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`, 'utf8')).shifts;
}

/** Returns intervals from alternating lengths in seconds: shift, rest, shift and so on. */
function buildIntervals(...lengthsSec) {
  let second = 0;
  return lengthsSec
    .map((lengthSec) => ({ startSec: second, endSec: (second += lengthSec) }))
    .filter((_, index) => index % 2 === 0);
}

const THREE_SHIFTS = [50, 120, 50, 120, 50];

test('finds the 5 minutes of warm-up in the engine output', () => {
  const warmUpShifts = detectWarmUp(readFixtureShifts('warm-up.json'));

  expect(warmUpShifts.at(0).startSec).toBeLessThan(10);
  expect(Math.abs(warmUpShifts.at(-1).endSec - 300)).toBeLessThan(10);
});

test.each(readdirSync(FIXTURE_DIRECTORY).filter((name) => !/analysis|warm-up/.test(name)))(
  'finds no warm-up in %s',
  (fileName) => {
    expect(detectWarmUp(readFixtureShifts(fileName))).toEqual([]);
  },
);

test.each([
  ['180 s of skating', [180, 60, ...THREE_SHIFTS], 1],
  ['179 s of skating', [179, 60, ...THREE_SHIFTS], 0],
  ['3 drills with stops of 59 s', [120, 59, 120, 59, 120, 60, ...THREE_SHIFTS], 3],
  ['2 drills with a stop of 60 s', [120, 60, 120, 60, ...THREE_SHIFTS], 0],
  ['skating for two thirds of the time', [60, 45, 60, 45, 60, 60, ...THREE_SHIFTS], 3],
  ['skating for less than two thirds of the time', [60, 45, 60, 46, 60, 60, ...THREE_SHIFTS], 0],
  ['3 times the median later shift', [270, 60, 90, 120, 90, 120, 90], 1],
  ['less than 3 times the median later shift', [269, 60, 90, 120, 90, 120, 90], 0],
  ['20 minutes', [1200, 60, ...THREE_SHIFTS], 1],
  ['more than 20 minutes', [1201, 60, ...THREE_SHIFTS], 0],
  ['only 2 later shifts', [300, 60, 50, 120, 50], 0],
  ['short rests all game', [180, 40, 180, 40, 180, 40, 180, 40, 180], 0],
])('counts the warm-up shifts for %s', (_, lengthsSec, expectedCount) => {
  expect(detectWarmUp(buildIntervals(...lengthsSec))).toHaveLength(expectedCount);
});

describe('listOfferedWarmUpShifts', () => {
  const detectedShifts = buildIntervals(300, 120, ...THREE_SHIFTS);
  const game = { detectedShifts, correctedShifts: null, isWarmUpOfferDismissed: false };

  test('still offers the warm-up after a later shift was corrected', () => {
    const correctedShifts = detectedShifts.slice(0, -1);

    expect(listOfferedWarmUpShifts({ ...game, correctedShifts })).toEqual([{ startSec: 0, endSec: 300 }]);
  });

  test('offers nothing after the warm-up was adjusted', () => {
    const correctedShifts = detectedShifts.with(0, { startSec: 20, endSec: 300 });

    expect(listOfferedWarmUpShifts({ ...game, correctedShifts })).toEqual([]);
  });

  test('offers nothing after a dismissal', () => {
    expect(listOfferedWarmUpShifts({ ...game, isWarmUpOfferDismissed: true })).toEqual([]);
  });
});
