import { toast } from 'sonner-native';
import { showToast } from '../../ui/show-toast';

function getToastId(gameId: string): string {
  return `undo-${gameId}`;
}

/** Replaces the game's previous Undo, which would also revert this change or write to a deleted game. */
export function showUndoToast(gameId: string, message: string, undoChange: () => void): void {
  showToast(message, { id: getToastId(gameId), action: { label: 'Undo', onPress: undoChange } });
}

export function dismissUndoToast(gameId: string): void {
  toast.dismiss(getToastId(gameId));
}
