import { router } from 'expo-router';
import { useDatabaseQuery } from '../../data/use-database';
import { countHiddenGames, hasProAccess } from '../../db/access';

export function useIsPro(): boolean {
  return useDatabaseQuery(['pro-access'], hasProAccess);
}

export function useHiddenGameCount(): number {
  return useDatabaseQuery(['hidden-game-count'], countHiddenGames);
}

export function openPaywall(): void {
  router.navigate('/paywall');
}

/** Returns `action` for a pro player, and a function that opens the paywall for a free one. */
export function useProAction(action: () => void): () => void {
  return useIsPro() ? action : openPaywall;
}
