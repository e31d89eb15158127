export { OnboardingLayout as default } from '../../features/onboarding/onboarding-layout';

// Keeps the welcome under a deep-linked step, so that Back leads to it.
export const unstable_settings = { anchor: 'index' };
