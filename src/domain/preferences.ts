import { z } from 'zod';
import { EPOCH, instantSchema } from './instant';

export const TARGET_SHIFT_OPTIONS_SEC = [30, 45, 60, 75, 90] as const;

export const targetShiftSecSchema = z.literal(TARGET_SHIFT_OPTIONS_SEC).nullable();

/** Both devices edit these, so each has its own `updatedAt`. */
export const preferencesSchema = z.object({
  units: z.object({ value: z.enum(['metric', 'imperial']), updatedAt: instantSchema }),
  targetShiftSec: z.object({ value: targetShiftSecSchema, updatedAt: instantSchema }),
  hapticOn: z.object({ value: z.boolean(), updatedAt: instantSchema }),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type Units = Preferences['units']['value'];

export const DEFAULT_PREFERENCES: Preferences = {
  units: { value: 'metric', updatedAt: EPOCH },
  targetShiftSec: { value: 45, updatedAt: EPOCH },
  hapticOn: { value: true, updatedAt: EPOCH },
};

/** Takes each preference from `incoming` only where it was changed later. */
export function mergePreferences(current: Preferences, incoming: Preferences): Preferences {
  function selectLater<Name extends keyof Preferences>(name: Name): Preferences[Name] {
    return incoming[name].updatedAt > current[name].updatedAt ? incoming[name] : current[name];
  }
  return {
    units: selectLater('units'),
    targetShiftSec: selectLater('targetShiftSec'),
    hapticOn: selectLater('hapticOn'),
  };
}
