import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSetting } from '../../data/use-setting';
import { useHealthRationale } from '../health-sync/use-health-rationale';
import { TabError } from './screen-error';
import { TabBar, TABS } from './tab-bar';

function AppTabs(): ReactNode {
  useHealthRationale();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      unstable_screenErrorBoundary={TabError}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

/** The tabs lie under every deep-linked screen, so redirecting here lets Back lead from any of them to onboarding. */
export function TabsLayout(): ReactNode {
  return useSetting('isOnboardingComplete') ? <AppTabs /> : <Redirect href="/onboarding" />;
}
