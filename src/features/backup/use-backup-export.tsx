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
    let isDone = false;
    while (!isDone) {
      task.hideSheet();
      for (const part of backup.parts) await part.share();
      writeDatabase((database) => writeSetting(database, 'lastBackupAt', backup.completedAt));
      isDone = await task.showSheet<boolean>((answer) => (
        <ExportResultSheet backup={backup} onShareAgain={() => answer(false)} onClose={() => answer(true)} />
      ));
    }
  }

  return { startExport: () => runTask(exportAndShare, showExportFailure) };
}
