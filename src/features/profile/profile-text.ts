import { joinCaption } from '../../domain/format';
import type { Units } from '../../domain/preferences';
import { getMaxHeartRate, type ProfileValues } from '../../domain/profile';
import { CM_PER_INCH, KG_PER_POUND } from '../../domain/units';

export const INCHES_PER_FOOT = 12;
export const WEIGHT_UNITS = { metric: 'kg', imperial: 'lb' } as const;

export const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric', examples: 'kg, cm, km and km/h' },
  { value: 'imperial', label: 'Imperial', examples: 'lb, ft, mi and mph' },
] as const;

/** The height's text fields: centimetres in metric, feet and inches in imperial. */
export interface HeightText {
  height: string;
  inches: string;
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Returns null for blank `text`, and NaN unless it is a plain decimal with a point or a comma. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

export function formatWeightText(weightKg: number | null, units: Units): string {
  if (weightKg === null) return '';
  return String(roundToTenth(units === 'metric' ? weightKg : weightKg / KG_PER_POUND));
}

/** Returns kilograms, null or NaN, as parseDecimal does. */
export function parseWeightText(text: string, units: Units): number | null {
  const weight = parseDecimal(text);
  return weight === null || units === 'metric' ? weight : weight * KG_PER_POUND;
}

export function formatHeightText(heightCm: number | null, units: Units): HeightText {
  if (heightCm === null) return { height: '', inches: '' };
  if (units === 'metric') return { height: String(roundToTenth(heightCm)), inches: '' };
  const totalInches = roundToTenth(heightCm / CM_PER_INCH);
  return {
    height: String(Math.floor(totalInches / INCHES_PER_FOOT)),
    inches: String(roundToTenth(totalInches % INCHES_PER_FOOT)),
  };
}

/** Returns centimetres, null or NaN, as parseDecimal does. */
export function parseHeightText(text: HeightText, units: Units): number | null {
  const height = parseDecimal(text.height);
  if (units === 'metric') return height;
  const inches = parseDecimal(text.inches);
  if (height === null && inches === null) return null;
  return ((height ?? 0) * INCHES_PER_FOOT + (inches ?? 0)) * CM_PER_INCH;
}

/** Returns a caption such as "82 kg · 181 cm · age 34 · max 186 bpm", without the values that are missing. */
export function describeProfile(profile: ProfileValues, units: Units): string {
  const { weightKg, heightCm, age } = profile;
  const { height, inches } = formatHeightText(heightCm, units);
  const heightLabel = units === 'metric' ? `${height} cm` : `${height} ft ${inches} in`;
  const maxHr = getMaxHeartRate(profile);
  return joinCaption(
    weightKg === null ? null : `${formatWeightText(weightKg, units)} ${WEIGHT_UNITS[units]}`,
    heightCm === null ? null : heightLabel,
    age === null ? null : `age ${age}`,
    maxHr === null ? null : `max ${maxHr} bpm`,
  );
}
