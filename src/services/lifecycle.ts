import { AppState } from 'react-native';
import type { Subscription } from './subscription';

export interface Lifecycle {
  addForegroundListener(listener: () => void): Subscription;
}

export const deviceLifecycle: Lifecycle = {
  addForegroundListener: (listener) =>
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    }),
};
