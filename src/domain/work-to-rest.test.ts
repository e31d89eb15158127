import { formatWorkToRest } from './work-to-rest';

test.each([
  [1000, 2440, '1 : 2.4'],
  [600, 600, '1 : 1.0'],
  [900, 600, '1.5 : 1'],
  [55, 0, null],
  [0, 120, null],
])('toiSec %i and benchSec %i give %s', (toiSec, benchSec, expected) => {
  expect(formatWorkToRest({ toiSec, benchSec })).toBe(expected);
});
