import { toast } from 'sonner-native';
import { showToast } from './show-toast';

function getToastId(recordId: string): string {
  return `undo-${recordId}`;
}

/** Replaces the record's previous Undo, which would also revert this change or write to a deleted record. */
export function showUndoToast(recordId: string, message: string, undoChange: () => void): void {
  showToast(message, { id: getToastId(recordId), action: { label: 'Undo', onPress: undoChange } });
}

export function dismissUndoToast(recordId: string): void {
  toast.dismiss(getToastId(recordId));
}
