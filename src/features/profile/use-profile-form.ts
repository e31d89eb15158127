import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useDatabaseWrite } from '../../data/use-database';
import { useSetting, useUnits } from '../../data/use-setting';
import { savePreference, saveProfile } from '../../db/profile-repository';
import { readSetting } from '../../db/settings-repository';
import { getNextUpdatedAt } from '../../domain/instant';
import type { Units } from '../../domain/preferences';
import { profileValuesSchema } from '../../domain/profile';
import { profileFormSchema, type ProfileFormOutput } from './profile-form-schema';
import { convertFormValues, createFormValues, type ProfileFormValues } from './profile-form-values';

export type ProfileForm = UseFormReturn<ProfileFormValues, unknown, ProfileFormOutput>;

const CONVERTED_FIELDS = ['units', 'weight', 'height', 'inches', 'exactWeightKg', 'exactHeightCm'] as const;

export function switchFormUnits(form: ProfileForm, units: Units): void {
  if (form.getValues('units') === units) return;
  const values = convertFormValues(form.getValues(), units);
  CONVERTED_FIELDS.forEach((name) => form.setValue(name, values[name], { shouldDirty: true }));
}

export function useProfileForm(): ProfileForm {
  const profile = useSetting('profile');
  const units = useUnits();
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: createFormValues(profile, units),
    mode: 'onTouched',
  });
  // The watch can change the units while the form is open.
  useEffect(() => switchFormUnits(form, units), [form, units]);
  return form;
}

/** Returns a function that stores only what changed, so that an untouched form never wins against a backup. */
export function useProfileSave(): (output: ProfileFormOutput) => boolean {
  const writeDatabase = useDatabaseWrite();
  return ({ profile, units }) =>
    writeDatabase((database, now) => {
      const storedProfile = readSetting(database, 'profile');
      if (profileValuesSchema.keyof().options.some((name) => profile[name] !== storedProfile[name])) {
        saveProfile(database, { ...profile, updatedAt: getNextUpdatedAt(storedProfile.updatedAt, now) });
      }
      if (units !== readSetting(database, 'preferences').units.value) {
        savePreference(database, 'units', units, now);
      }
    });
}
