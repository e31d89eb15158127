import type { Units } from './preferences';

const METERS_PER_MILE = 1609.344;
export const METERS_PER_FOOT = 0.3048;
export const KG_PER_POUND = 0.45359237;
export const CM_PER_INCH = 2.54;

export const DISTANCE_UNITS = { metric: 'km', imperial: 'mi' } as const;
export const SPEED_UNITS = { metric: 'km/h', imperial: 'mph' } as const;

/** Returns kilometres or miles. */
export function convertDistance(distanceM: number, units: Units): number {
  return distanceM / (units === 'metric' ? 1000 : METERS_PER_MILE);
}

/** Returns km/h or mph. */
export function convertSpeed(speedKmh: number, units: Units): number {
  return convertDistance(speedKmh * 1000, units);
}
