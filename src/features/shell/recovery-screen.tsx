import { StatusBar } from 'expo-status-bar';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

interface RecoveryScreenProps {
  error: unknown;
  hasRetried: boolean;
  onRetry: () => void;
  shareDatabaseFile: () => Promise<void>;
}

/** Drizzle wraps SQLite's error in one that quotes the whole query. */
function getRootCauseMessage(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? getRootCauseMessage(error.cause) : error.message;
}

/** Replaces the app when the database cannot be opened or migrated. No action here changes the database. */
export function RecoveryScreen({
  error,
  hasRetried,
  onRetry,
  shareDatabaseFile,
}: RecoveryScreenProps): ReactNode {
  const isSharing = useRef(false);
  const [hasShareFailed, setHasShareFailed] = useState(false);

  function saveCopy(): void {
    if (isSharing.current) return;
    isSharing.current = true;
    setHasShareFailed(false);
    void shareDatabaseFile()
      .catch(() => setHasShareFailed(true))
      .finally(() => (isSharing.current = false));
  }

  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon={DatabaseZap}
            title="Your games could not be opened"
            message="Nothing has been deleted. Check that your phone has free storage, then try again."
          >
            <Button label="Try again" onPress={onRetry} />
            <Button variant="text" icon={Share2} label="Save a copy of your data" onPress={saveCopy} />
            {hasShareFailed && (
              <Text role="alert" color="error" isCentered>
                The copy could not be saved. Free up some storage first.
              </Text>
            )}
          </EmptyState>
          {hasRetried && (
            <Notice
              icon={LifeBuoy}
              title="Still not opening?"
              message="Save a copy, restart your phone and update the app. As a last resort, reinstall the app and import a backup: that erases the games on this phone."
            />
          )}
          <Text selectable variant="caption" isCentered>
            Details: {getRootCauseMessage(error)}
          </Text>
        </ScrollView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
});
