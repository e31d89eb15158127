import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDatabaseQuery, useDatabaseWrite } from '../../data/use-database';
import type { Database } from '../../db/database';
import { getHealthSyncCounts } from '../../db/health-sync-queries';
import { queueFailedItems } from '../../db/health-sync-repository';
import { formatCount, formatInteger } from '../../domain/format';
import { useServices } from '../../services/services-context';
import { ListRow } from '../../ui/list';
import { ProgressBar } from '../../ui/progress-bar';
import { SPACING } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';
import { HealthProblem } from './health-problem';
import { HEALTH_SYNC_QUERY_KEY, useHealthSync } from './health-sync-provider';
import { queuePastGames } from './health-sync-settings';
import type { HealthSyncProgress } from './run-health-sync';

const ROW = { icon: RefreshCw, title: 'Sync past games' };

function formatRatio(count: number, totalCount: number): string {
  return `${formatInteger(count)} of ${formatInteger(totalCount)}`;
}

function ProgressRow({ doneCount, totalCount }: HealthSyncProgress): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.progress}>
      <ListRow
        {...ROW}
        subtitle={`Syncing · ${formatRatio(doneCount, totalCount)} done`}
        trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
      />
      <ProgressBar label="Syncing games" fraction={doneCount / totalCount} />
    </View>
  );
}

/** "Sync past games" with its progress, and the games that are held up. */
export function PastGamesRows(): ReactNode {
  const { clock } = useServices();
  const writeDatabase = useDatabaseWrite();
  const { progress, requestSync } = useHealthSync();
  const { gameCount, sentCount, failedCount, retryingCount, deferredCount } = useDatabaseQuery(
    [HEALTH_SYNC_QUERY_KEY, 'counts'],
    (database) => getHealthSyncCounts(database, clock.getCurrentInstant()),
  );

  function queueAndSync(queueItems: (database: Database) => void): void {
    if (writeDatabase(queueItems)) requestSync();
  }

  if (progress) return <ProgressRow {...progress} />;
  return (
    <>
      {gameCount === 0 ? (
        <ListRow {...ROW} subtitle="No games yet" />
      ) : (
        <ListRow
          {...ROW}
          subtitle={`${formatRatio(sentCount, gameCount)} synced`}
          onPress={() => queueAndSync((database) => queuePastGames({ database, clock }))}
        />
      )}
      {failedCount > 0 && (
        <HealthProblem
          icon={CircleAlert}
          color="error"
          title={`${formatCount(failedCount, 'game')} could not be synced`}
          message="Health Connect failed three times. Nothing is lost on this phone."
          action={{ label: 'Try again', onPress: () => queueAndSync(queueFailedItems) }}
        />
      )}
      {retryingCount > 0 && (
        <HealthProblem
          icon={Clock}
          title={`${formatCount(retryingCount, 'game is', 'games are')} waiting`}
          message="Health Connect did not answer as it should. The app tries again in a few minutes."
        />
      )}
      {deferredCount > 0 && (
        <HealthProblem
          icon={Clock}
          title={`${formatCount(deferredCount, 'game is', 'games are')} dated in the future`}
          message="Your watch’s clock was ahead of this phone’s. A game syncs once its time has passed."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ progress: { paddingBottom: SPACING.md } });
