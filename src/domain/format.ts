import type { Units } from './preferences';
import { convertDistance, convertSpeed, DISTANCE_UNITS, METERS_PER_FOOT, SPEED_UNITS } from './units';

export const MISSING_VALUE = '—';

// toLocaleString would construct a format on every call, which on Hermes is a slow call into Java.
const INTEGER_FORMAT = new Intl.NumberFormat('en-US');

/** A formatted number and its unit, kept apart because screens set them in different type. */
export interface Measurement {
  value: string;
  unit?: string;
}

export function formatNumber(value: number | null, fractionDigits = 0): string {
  return value === null ? MISSING_VALUE : value.toFixed(fractionDigits);
}

/** Returns m:ss. Minutes go past 59, as on a hockey score sheet. */
export function formatDuration(durationSec: number | null): string {
  if (durationSec === null) return MISSING_VALUE;
  const roundedSec = Math.round(durationSec);
  return `${Math.floor(roundedSec / 60)}:${String(roundedSec % 60).padStart(2, '0')}`;
}

/** Returns `value` with thousands separators. */
export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

export function selectNounForm(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** Returns "1 game" or "3 games". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatInteger(count)} ${selectNounForm(count, singular, plural)}`;
}

/** Returns a duration in words for TalkBack, which reads "17:13" as a time of day. */
export function formatSpokenDuration(durationSec: number): string {
  const roundedSec = Math.round(durationSec);
  const seconds = formatCount(roundedSec % 60, 'second');
  return roundedSec < 60 ? seconds : `${formatCount(Math.floor(roundedSec / 60), 'minute')} ${seconds}`;
}

export function formatDistance(distanceM: number, units: Units): Measurement {
  return { value: formatNumber(convertDistance(distanceM, units), 1), unit: DISTANCE_UNITS[units] };
}

/** Returns metres or feet, for the distance of one shift. */
export function formatShortDistance(distanceM: number, units: Units): Measurement {
  return units === 'metric'
    ? { value: formatNumber(distanceM), unit: 'm' }
    : { value: formatNumber(distanceM / METERS_PER_FOOT), unit: 'ft' };
}

export function formatSpeed(speedKmh: number | null, units: Units): Measurement {
  if (speedKmh === null) return { value: MISSING_VALUE };
  return { value: formatNumber(convertSpeed(speedKmh, units), 1), unit: SPEED_UNITS[units] };
}

export function formatHeartRate(bpm: number | null): Measurement {
  return bpm === null ? { value: MISSING_VALUE } : { value: formatNumber(bpm), unit: 'bpm' };
}

export function joinMeasurement({ value, unit }: Measurement): string {
  return unit ? `${value} ${unit}` : value;
}

/** Joins the non-empty `parts` into one caption. */
export function joinCaption(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}
