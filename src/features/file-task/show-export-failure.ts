import { showToast } from '../../ui/show-toast';

export function showExportFailure(): void {
  showToast('Could not export. Check that your phone has free storage, then try again.', { isError: true });
}
