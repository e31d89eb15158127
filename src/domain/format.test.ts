import {
  formatDistance,
  formatDuration,
  formatShortDistance,
  formatSpeed,
  formatSpokenDuration,
} from './format';

test.each([
  [0, '0:00'],
  [59.6, '1:00'],
  [1033, '17:13'],
  [3725, '62:05'],
  [null, '—'],
])('formats %p s as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

test('spells out a duration for TalkBack', () => {
  expect(formatSpokenDuration(61)).toBe('1 minute 1 second');
});

test('formats a game distance in miles', () => {
  expect(formatDistance(4828, 'imperial')).toEqual({ value: '3.0', unit: 'mi' });
});

test('formats a shift distance in feet', () => {
  expect(formatShortDistance(100, 'imperial')).toEqual({ value: '328', unit: 'ft' });
});

test('formats a speed in mph', () => {
  expect(formatSpeed(16.1, 'imperial')).toEqual({ value: '10.0', unit: 'mph' });
});

test('formats a missing speed without a unit', () => {
  expect(formatSpeed(null, 'metric')).toEqual({ value: '—' });
});
