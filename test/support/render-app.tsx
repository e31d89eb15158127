import { act, renderRouter } from 'expo-router/testing-library';
import { toast } from 'sonner-native';
import { AppProviders } from '../../src/features/shell/app-providers';

// Toasts are global and would show in the next test.
afterEach(() => act(() => void toast.dismiss()));

/** Runs timers and promises for `durationMs`. renderRouter turns on fake timers. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes at `url` and waits until the work at start has finished. */
export async function renderApp(services, url = '/') {
  const app = renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
  return app;
}
