import { useDatabaseWrite } from '../../data/use-database';
import { writeSetting } from '../../db/settings-repository';
import { useServices } from '../../services/services-context';
import { useFileTask } from '../file-task/file-task-provider';
import type { FileTask } from '../file-task/file-task-runner';
import { showExportFailure } from '../file-task/show-export-failure';
import { exportBackup } from './export-backup';
import { ExportResultSheet } from './export-result-sheet';

export function useBackupExport(): { startExport: () => void } {
  const services = useServices();
  const runTask = useFileTask();
  const writeDatabase = useDatabaseWrite();

  async function exportAndShare(task: FileTask): Promise<void> {
    const backup = await exportBackup(services, task.showProgress('Creating your backup'));
    let isSaved = false;
    while (!isSaved) {
      task.hideSheet();
      for (const part of backup.parts) await part.share();
      // Android does not report a cancelled share sheet, so only the player knows whether the file was saved.
      isSaved = await task.showSheet<boolean>((answer, cancel) => (
        <ExportResultSheet backup={backup} onAnswer={answer} onCancel={cancel} />
      ));
    }
    writeDatabase((database) => writeSetting(database, 'lastBackupAt', backup.completedAt));
  }

  return { startExport: () => runTask(exportAndShare, showExportFailure) };
}
