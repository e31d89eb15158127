import { showToast } from '../../ui/show-toast';

/** Replaces the game's previous Undo, which would also revert this change or write to a deleted game. */
export function showUndoToast(gameId: string, message: string, undoChange: () => void): void {
  showToast(message, { id: `undo-${gameId}`, action: { label: 'Undo', onPress: undoChange } });
}
