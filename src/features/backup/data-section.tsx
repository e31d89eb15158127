import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useSetting } from '../../data/use-setting';
import type { Instant } from '../../domain/instant';
import { useServices } from '../../services/services-context';
import { ListRow, ListSection } from '../../ui/list';
import { CsvExportRow } from '../csv-export/csv-export-row';
import { useBackupExport } from './use-backup-export';
import { useBackupImport } from './use-backup-import';

function describeLastBackup(lastBackupAt: Instant | null, now: Instant): string {
  if (lastBackupAt === null) return 'No backup yet';
  if (isSameDay(lastBackupAt, now)) return 'Last backup today';
  return `Last backup ${format(lastBackupAt, isSameYear(lastBackupAt, now) ? 'd MMM' : 'd MMM yyyy')}`;
}

/** The backup and CSV rows of Settings. */
export function DataSection(): ReactNode {
  const { clock } = useServices();
  const lastBackupAt = useSetting('lastBackupAt');
  const { startExport } = useBackupExport();
  const { startImport } = useBackupImport();
  return (
    <ListSection title="Your data stays on your devices">
      <ListRow
        icon={Archive}
        title="Export backup"
        subtitle={describeLastBackup(lastBackupAt, clock.getCurrentInstant())}
        onPress={startExport}
      />
      <ListRow
        icon={ArchiveRestore}
        title="Import backup"
        subtitle="Adds to the games you have"
        onPress={startImport}
      />
      <CsvExportRow />
    </ListSection>
  );
}
