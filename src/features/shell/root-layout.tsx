import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { useSetting } from '../../data/use-setting';
import { useColors } from '../../ui/use-colors';
import { FileTaskProvider } from '../file-task/file-task-provider';
import { HealthSyncProvider } from '../health-sync/health-sync-provider';
import { useEntitlementSync } from '../paywall/use-entitlement-sync';
import { WatchSyncProvider } from '../watch-sync/watch-sync-provider';
import { ScreenError } from './screen-error';

/** Clears the tab bar and a form's Save button. */
const TOAST_OFFSET = 84;

export function RootLayout(): ReactNode {
  useEntitlementSync();
  const isOnboardingComplete = useSetting('isOnboardingComplete');
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } };
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <ThemeProvider value={theme}>
        <StatusBar style="auto" />
        <WatchSyncProvider>
          <HealthSyncProvider>
            <FileTaskProvider>
              <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={ScreenError}>
                <Stack.Screen name="(tabs)" />
                <Stack.Protected guard={!isOnboardingComplete}>
                  <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
                </Stack.Protected>
                <Stack.Screen
                  name="paywall"
                  options={{
                    presentation: 'transparentModal',
                    animation: 'none',
                    contentStyle: { backgroundColor: 'transparent' },
                  }}
                />
              </Stack>
            </FileTaskProvider>
          </HealthSyncProvider>
        </WatchSyncProvider>
        <Toaster position="bottom-center" offset={insets.bottom + TOAST_OFFSET} />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
