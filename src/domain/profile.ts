import { z } from 'zod';
import { EPOCH, instantSchema } from './instant';

export const PROFILE_LIMITS = {
  weightKg: { min: 20, max: 250 },
  heightCm: { min: 100, max: 250 },
  age: { min: 5, max: 100 },
  maxHr: { min: 100, max: 230 },
} as const;

const { weightKg, heightCm, age, maxHr } = PROFILE_LIMITS;

/** Each value is null until the player enters it. */
export const profileValuesSchema = z.object({
  weightKg: z.number().min(weightKg.min).max(weightKg.max).nullable(),
  heightCm: z.number().min(heightCm.min).max(heightCm.max).nullable(),
  age: z.int().min(age.min).max(age.max).nullable(),
  sex: z.enum(['m', 'f']).nullable(),
  maxHr: z.int().min(maxHr.min).max(maxHr.max).nullable(),
});

export const profileSchema = profileValuesSchema.extend({ updatedAt: instantSchema });

export type ProfileValues = z.infer<typeof profileValuesSchema>;
export type Profile = z.infer<typeof profileSchema>;

export const EMPTY_PROFILE_VALUES: ProfileValues = {
  weightKg: null,
  heightCm: null,
  age: null,
  sex: null,
  maxHr: null,
};

export const EMPTY_PROFILE: Profile = { ...EMPTY_PROFILE_VALUES, updatedAt: EPOCH };

/** Returns the entered maximum heart rate, or 220 − age. */
export function getMaxHeartRate(profile: ProfileValues): number | null {
  return profile.maxHr ?? (profile.age === null ? null : 220 - profile.age);
}

/** Keeps every value that `snapshot` has, and takes the missing ones from `profile`. */
export function fillProfileSnapshot(snapshot: ProfileValues, profile: ProfileValues): ProfileValues {
  return {
    weightKg: snapshot.weightKg ?? profile.weightKg,
    heightCm: snapshot.heightCm ?? profile.heightCm,
    age: snapshot.age ?? profile.age,
    sex: snapshot.sex ?? profile.sex,
    maxHr: snapshot.maxHr ?? profile.maxHr,
  };
}
