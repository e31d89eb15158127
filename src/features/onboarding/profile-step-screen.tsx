import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '../../ui/button';
import { ProfileFields } from '../profile/profile-fields';
import type { ProfileFormOutput } from '../profile/profile-form-schema';
import { useProfileSave, type ProfileForm } from '../profile/use-profile-form';
import { StepScreen } from './step-screen';

function openPairingStep(): void {
  Keyboard.dismiss();
  router.navigate('/onboarding/pairing');
}

export function ProfileStepScreen(): ReactNode {
  const form: ProfileForm = useFormContext();
  const saveProfileForm = useProfileSave();

  function saveAndContinue(output: ProfileFormOutput): void {
    if (saveProfileForm(output)) openPairingStep();
  }

  return (
    <StepScreen
      stepNumber={1}
      title="About you"
      subtitle="Height sets your stride for speed and distance. Calories, part of Pro, need the rest too."
      onSkip={openPairingStep}
      footer={<Button label="Continue" onPress={() => void form.handleSubmit(saveAndContinue)()} />}
    >
      <ProfileFields form={form} />
    </StepScreen>
  );
}
