import { router } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useForegroundEffect } from '../../data/use-foreground-effect';
import { useServices } from '../../services/services-context';

/**
 * Opens the privacy screen when the player follows Health Connect's link to the app's privacy policy.
 * The tabs and onboarding each call it: in the root layout it would race the redirect between them.
 */
export function useHealthRationale(): void {
  const { health } = useServices();
  const showPolicyIfRequested = useCallback(() => {
    if (health.consumeRationaleRequest()) router.navigate('/privacy');
  }, [health]);

  useForegroundEffect(showPolicyIfRequested);
  useEffect(() => {
    const subscription = health.addRationaleListener(showPolicyIfRequested);
    return () => subscription.remove();
  }, [health, showPolicyIfRequested]);
}
