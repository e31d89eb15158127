export { RootLayout as default } from '../features/shell/root-layout';
export { ScreenError as ErrorBoundary } from '../features/shell/screen-error';

// Keeps the tabs under a deep-linked screen, so that Back leads into the app.
export const unstable_settings = { anchor: '(tabs)' };
