import type { Units } from '../../domain/preferences';
import type { ProfileValues } from '../../domain/profile';
import {
  formatHeightText,
  formatWeightText,
  parseHeightText,
  parseWeightText,
  type HeightText,
} from './profile-text';

export interface ProfileFormValues extends HeightText {
  units: Units;
  weight: string;
  age: string;
  sex: ProfileValues['sex'];
  maxHr: string;
  /** The unrounded values behind the text. They stand until the text changes, so conversion never drifts. */
  exactWeightKg: number | null;
  exactHeightCm: number | null;
}

export function createFormValues(profile: ProfileValues, units: Units): ProfileFormValues {
  return {
    units,
    weight: formatWeightText(profile.weightKg, units),
    ...formatHeightText(profile.heightCm, units),
    age: String(profile.age ?? ''),
    sex: profile.sex,
    maxHr: String(profile.maxHr ?? ''),
    exactWeightKg: profile.weightKg,
    exactHeightCm: profile.heightCm,
  };
}

/** Returns null for a blank field and NaN for text that is not a number. */
export function getWeightKg({ weight, exactWeightKg, units }: ProfileFormValues): number | null {
  return weight === formatWeightText(exactWeightKg, units) ? exactWeightKg : parseWeightText(weight, units);
}

/** Returns null for blank fields and NaN for text that is not a number. */
export function getHeightCm(values: ProfileFormValues): number | null {
  const { height, inches } = formatHeightText(values.exactHeightCm, values.units);
  const isUnchanged = values.height === height && values.inches === inches;
  return isUnchanged ? values.exactHeightCm : parseHeightText(values, values.units);
}

/** Expresses weight and height in `units`. Text that is not a number stays as typed. */
export function convertFormValues(values: ProfileFormValues, units: Units): ProfileFormValues {
  const weightKg = getWeightKg(values);
  const heightCm = getHeightCm(values);
  return {
    ...values,
    units,
    ...(!Number.isNaN(weightKg) && { exactWeightKg: weightKg, weight: formatWeightText(weightKg, units) }),
    ...(!Number.isNaN(heightCm) && { exactHeightCm: heightCm, ...formatHeightText(heightCm, units) }),
  };
}
