import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useHealthRationale } from '../health-sync/use-health-rationale';
import { useProfileForm } from '../profile/use-profile-form';
import { ScreenError } from '../shell/screen-error';

/** Owns the profile form, so that stepping back keeps what the player typed. */
export function OnboardingLayout(): ReactNode {
  useHealthRationale();
  return (
    <FormProvider {...useProfileForm()}>
      <Stack
        screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
        unstable_screenErrorBoundary={ScreenError}
      />
    </FormProvider>
  );
}
