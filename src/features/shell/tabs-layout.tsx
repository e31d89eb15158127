import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { ScreenError } from './screen-error';
import { TabBar, TABS } from './tab-bar';

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      unstable_screenErrorBoundary={ScreenError}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
