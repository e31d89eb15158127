import { router } from 'expo-router';

export function openAdjustShift(gameId: string, index: number): void {
  router.navigate(`/game/${gameId}/shift/${index + 1}`);
}

/** Opens the editor in the gap nearest to `nearSec`, or without it where the most motion is. */
export function openAddShift(gameId: string, nearSec?: number): void {
  router.navigate({
    pathname: `/game/${gameId}/shift/new`,
    params: nearSec === undefined ? {} : { nearSec },
  });
}
