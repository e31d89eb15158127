import { useRef } from 'react';
import { useDatabaseWrite } from '../../data/use-database';
import { updateGame } from '../../db/game-repository';
import { applyCorrection, type Correction } from '../../domain/corrections';
import type { Game } from '../../domain/game';
import type { Instant } from '../../domain/instant';
import { showUndoToast } from '../../ui/undo-toast';

/** Returns a function that stores a correction, shows `message` with Undo, and returns whether it succeeded. */
export function useCorrection(game: Game): (correction: Correction, message: string) => boolean {
  const writeDatabase = useDatabaseWrite();
  // A second press can arrive before the corrected game renders.
  const correctedVersion = useRef<Instant | null>(null);

  function saveShifts(correctedShifts: Game['correctedShifts']): boolean {
    return writeDatabase((database, now) => updateGame(database, game.id, { correctedShifts }, now));
  }

  return (correction, message) => {
    if (correctedVersion.current === game.updatedAt) return true;
    if (!saveShifts(applyCorrection(game, correction))) return false;
    correctedVersion.current = game.updatedAt;
    showUndoToast(game.id, message, () => saveShifts(game.correctedShifts));
    return true;
  };
}
