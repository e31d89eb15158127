import { useServices } from '../../services/services-context';
import { showToast } from '../../ui/show-toast';
import { useFileTask } from '../file-task/file-task-provider';
import { showExportFailure } from '../file-task/show-export-failure';
import { openPaywall, useIsPro } from '../paywall/use-pro-access';
import { writeCsvFile } from './write-csv-file';

/** `exportCsv` shares the games of `seasonId`, or all games for null. A free player gets the paywall. */
export function useCsvExport(): { exportCsv: (seasonId: string | null) => void } {
  const services = useServices();
  const runTask = useFileTask();

  function exportCsv(seasonId: string | null): void {
    runTask(async (task) => {
      const file = await writeCsvFile(services, seasonId, task.showProgress('Creating your CSV file'));
      task.hideSheet();
      if (file) await file.share();
      else showToast('There are no games to export yet.', { isError: true });
    }, showExportFailure);
  }

  return { exportCsv: useIsPro() ? exportCsv : openPaywall };
}
