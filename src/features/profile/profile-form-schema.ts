import { z } from 'zod';
import type { Units } from '../../domain/preferences';
import { PROFILE_LIMITS, profileValuesSchema, type ProfileValues } from '../../domain/profile';
import { CM_PER_INCH, KG_PER_POUND } from '../../domain/units';
import { getHeightCm, getWeightKg, type ProfileFormValues } from './profile-form-values';
import { INCHES_PER_FOOT, parseDecimal } from './profile-text';

export interface ProfileFormOutput {
  profile: ProfileValues;
  units: Units;
}

type FieldErrors = Partial<Record<keyof ProfileFormValues, string>>;

const { weightKg, heightCm, age, maxHr } = PROFILE_LIMITS;

function formatFeetAndInches(totalInches: number): string {
  return `${Math.floor(totalInches / INCHES_PER_FOOT)} ft ${totalInches % INCHES_PER_FOOT} in`;
}

// Imperial limits are rounded inwards, so that each limit in a message is itself accepted.
const WEIGHT_RANGES = {
  metric: `${weightKg.min} and ${weightKg.max} kg`,
  imperial: `${Math.ceil(weightKg.min / KG_PER_POUND)} and ${Math.floor(weightKg.max / KG_PER_POUND)} lb`,
};
const HEIGHT_RANGES = {
  metric: `${heightCm.min} and ${heightCm.max} cm`,
  imperial: [Math.ceil(heightCm.min / CM_PER_INCH), Math.floor(heightCm.max / CM_PER_INCH)]
    .map(formatFeetAndInches)
    .join(' and '),
};

/** Words the rules of profileValuesSchema for the player, in the units of the form. */
function findProfileErrors(profile: ProfileValues, units: Units): FieldErrors {
  function describeError(name: keyof ProfileValues, rangeMessage: string): string | undefined {
    if (Number.isNaN(profile[name])) return 'Enter just the number.';
    const issue = profileValuesSchema.shape[name].safeParse(profile[name]).error?.issues[0];
    if (!issue) return undefined;
    return issue.code === 'invalid_type' ? 'Enter a whole number.' : rangeMessage;
  }
  return {
    weight: describeError('weightKg', `Enter a weight between ${WEIGHT_RANGES[units]}.`),
    height: describeError('heightCm', `Enter a height between ${HEIGHT_RANGES[units]}.`),
    age: describeError('age', `Enter an age between ${age.min} and ${age.max}.`),
    maxHr: describeError('maxHr', `Enter a heart rate between ${maxHr.min} and ${maxHr.max} bpm.`),
  };
}

/** Catches "5.11" for 5 ft 11 in, and inches that belong in the feet. Inches alone may be any number. */
function findImperialHeightErrors(values: ProfileFormValues): FieldErrors {
  const feet = parseDecimal(values.height);
  const inches = parseDecimal(values.inches) ?? 0;
  if (!Number.isInteger(feet ?? 0)) return { height: 'Enter whole feet here, and the inches beside them.' };
  if (Number.isNaN(inches) || (feet && inches >= INCHES_PER_FOOT)) {
    return { height: undefined, inches: `Enter fewer than ${INCHES_PER_FOOT} inches.` };
  }
  return {};
}

/** Every field may be blank: a profile can be completed later. */
export const profileFormSchema = z
  .custom<ProfileFormValues>()
  .transform((values, context): ProfileFormOutput => {
    const { units } = values;
    const profile = {
      weightKg: getWeightKg(values),
      heightCm: getHeightCm(values),
      age: parseDecimal(values.age),
      sex: values.sex,
      maxHr: parseDecimal(values.maxHr),
    };
    const errors = {
      ...findProfileErrors(profile, units),
      ...(units === 'imperial' && findImperialHeightErrors(values)),
    };
    for (const [name, message] of Object.entries(errors)) {
      if (message) context.addIssue({ code: 'custom', path: [name], message });
    }
    return { profile, units };
  });
