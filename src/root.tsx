import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { Startup, type StartupProps } from './features/shell/startup';

const routes = require.context('./app');

export function App(props: StartupProps): ReactNode {
  return (
    <Startup {...props}>
      <ExpoRoot context={routes} />
    </Startup>
  );
}
