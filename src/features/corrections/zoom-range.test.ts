import { getZoomRange } from './zoom-range';

const RANGE = { startSec: 140, endSec: 310 };

test.each([
  ['a minute around a shift', { startSec: 200, endSec: 250 }, RANGE],
  ['a quarter of a long shift around it', { startSec: 200, endSec: 600 }, { startSec: 100, endSec: 700 }],
  ['nothing outside the game', { startSec: 20, endSec: 980 }, { startSec: 0, endSec: 1000 }],
])('shows %s', (_, shift, expected) => {
  expect(getZoomRange(shift, 1000)).toEqual(expected);
});

test('keeps the current range while both edges are 15 s inside it', () => {
  expect(getZoomRange({ startSec: 155, endSec: 295 }, 1000, RANGE)).toBe(RANGE);
});

test('follows an edge that comes closer than 15 s to the border', () => {
  expect(getZoomRange({ startSec: 200, endSec: 296 }, 1000, RANGE)).toEqual({ startSec: 140, endSec: 356 });
});
