import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Services } from '../../services/services';
import { loadFonts } from '../../ui/load-fonts';
import { useColors } from '../../ui/use-colors';
import { AppProviders } from './app-providers';
import { RecoveryScreen } from './recovery-screen';

export interface StartupProps {
  /** Rejects when the database cannot be opened or migrated. */
  createServices: () => Promise<Services>;
  /** Shares a copy of the database file, without opening the database. */
  shareDatabaseFile: () => Promise<void>;
}

/** Shows `children` once the fonts are loaded and the services are ready, or the recovery screen. */
export function Startup({
  createServices,
  shareDatabaseFile,
  children,
}: StartupProps & { children: ReactNode }): ReactNode {
  const colors = useColors();
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState<PromiseSettledResult<Services> | null>(null);
  useEffect(() => {
    // If the fonts fail to load, the app runs with the system font.
    void Promise.allSettled([createServices(), loadFonts()]).then(([services]) => setResult(services));
  }, [createServices, attemptCount]);

  function retryStartup(): void {
    setResult(null);
    setAttemptCount(attemptCount + 1);
  }

  // The background stays behind `children`: the router renders nothing until it has the initial URL and the insets.
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {result === null && <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />}
      {result?.status === 'fulfilled' && <AppProviders services={result.value}>{children}</AppProviders>}
      {result?.status === 'rejected' && (
        <RecoveryScreen
          error={result.reason}
          hasRetried={attemptCount > 1}
          onRetry={retryStartup}
          shareDatabaseFile={shareDatabaseFile}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
