import { router, type Href } from 'expo-router';
import { dismissUndoToast } from '../../ui/undo-toast';

function openEditor(gameId: string, href: Href): void {
  // An Undo would change the shifts under the editor, whose index and bounds refer to the current ones.
  dismissUndoToast(gameId);
  router.navigate(href);
}

export function openAdjustShift(gameId: string, index: number): void {
  openEditor(gameId, `/game/${gameId}/shift/${index + 1}`);
}

/** Opens the editor in the gap nearest to `nearSec`, or without it where the most motion is. */
export function openAddShift(gameId: string, nearSec?: number): void {
  openEditor(gameId, {
    pathname: `/game/${gameId}/shift/new`,
    params: nearSec === undefined ? {} : { nearSec },
  });
}
