import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that closes the screen, or opens History when a deep link left no screen under it. */
export function useNavigateBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    // Unlike router.back, goBack takes effect at once, so a second press in one frame finds the screen unfocused.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  }, [navigation]);
}
