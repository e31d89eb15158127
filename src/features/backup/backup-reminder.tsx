import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useDatabaseQuery, useDatabaseWrite } from '../../data/use-database';
import type { Database } from '../../db/database';
import { countGamesReceivedAfter } from '../../db/export-queries';
import { readSetting, writeSetting } from '../../db/settings-repository';
import { formatCount } from '../../domain/format';
import { Button } from '../../ui/button';
import { Notice, NoticeButtons } from '../../ui/notice';
import { useBackupExport } from './use-backup-export';

const REMINDER_GAME_COUNT = 10;

/** Returns the number of games that are in no backup, or null while no reminder is due. */
function findUnsavedGameCount(database: Database): number | null {
  const sinceBackupCount = countGamesReceivedAfter(database, readSetting(database, 'lastBackupAt'));
  const sinceDismissalCount = countGamesReceivedAfter(
    database,
    readSetting(database, 'backupReminderDismissedAt'),
  );
  return Math.min(sinceBackupCount, sinceDismissalCount) >= REMINDER_GAME_COUNT ? sinceBackupCount : null;
}

export function BackupReminder(): ReactNode {
  const unsavedGameCount = useDatabaseQuery(['unsaved-game-count'], findUnsavedGameCount);
  const writeDatabase = useDatabaseWrite();
  const { startExport } = useBackupExport();

  function dismissReminder(): void {
    writeDatabase((database, now) => writeSetting(database, 'backupReminderDismissedAt', now));
  }

  if (unsavedGameCount === null) return null;
  return (
    <Notice
      icon={Archive}
      title="Time for a backup"
      message={`${formatCount(unsavedGameCount, 'game')} are only on this phone.`}
    >
      <NoticeButtons>
        <Button variant="text" label="Not now" onPress={dismissReminder} />
        <Button variant="text" label="Back up" onPress={startExport} />
      </NoticeButtons>
    </Notice>
  );
}
