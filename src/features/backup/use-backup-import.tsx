import { useDatabaseRefresh } from '../../data/use-database';
import { countHiddenGames } from '../../db/access';
import { useServices } from '../../services/services-context';
import { useFileTask } from '../file-task/file-task-provider';
import type { FileTask } from '../file-task/file-task-runner';
import { DeletedGamesSheet } from './deleted-games-sheet';
import { importBackup } from './import-backup';
import { ImportFailureSheet } from './import-failure-sheet';
import { ImportResultSheet } from './import-result-sheet';

function showFailure(error: unknown, task: FileTask): Promise<void> {
  return task.showSheet<void>((close) => <ImportFailureSheet error={error} onClose={close} />);
}

/** `startImport` opens the document picker. The import and its sheets outlive the calling screen. */
export function useBackupImport(): { startImport: () => void } {
  const services = useServices();
  const runTask = useFileTask();
  const refreshQueries = useDatabaseRefresh();

  async function importPickedFile(task: FileTask): Promise<void> {
    const file = await services.files.pickFile();
    if (!file) return;
    const result = await importBackup(services, file, {
      onProgress: task.showProgress('Importing your backup'),
      shouldKeepGames: (conflicts) =>
        task.showSheet<boolean>((answer, cancel) => (
          <DeletedGamesSheet conflicts={conflicts} onAnswer={answer} onCancel={cancel} />
        )),
    });
    refreshQueries();
    const hiddenGameCount = countHiddenGames(services.database);
    await task.showSheet<void>((close) => (
      <ImportResultSheet result={result} hiddenGameCount={hiddenGameCount} onClose={close} />
    ));
  }

  return { startImport: () => runTask(importPickedFile, showFailure) };
}
