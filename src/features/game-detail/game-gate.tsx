import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useDatabaseQuery } from '../../data/use-database';
import { getGameAccess } from '../../db/access';
import { findGame, findGameSamples } from '../../db/game-queries';
import { getShiftIntervals, type Game } from '../../domain/game';
import { decodeSamples, type EncodedSamples, type Samples } from '../../domain/samples';
import { calculateShifts, type Shift } from '../../domain/shift';
import { LockedScreen } from '../paywall/pro-gate';
import { NotFoundScreen } from '../shell/not-found-screen';

/** `samples` and `shifts` keep their identity until the game's shifts change, so charts can memoize on them. */
export interface GameDetail {
  game: Game;
  samples: Samples;
  shifts: Shift[];
}

interface GameGateProps {
  children: (detail: GameDetail) => ReactNode;
}

function DecodedGame({
  game,
  encodedSamples,
  children,
}: GameGateProps & { game: Game; encodedSamples: EncodedSamples }): ReactNode {
  const intervals = getShiftIntervals(game);
  const { targetShiftSec } = game;
  const samples = useMemo(() => decodeSamples(encodedSamples), [encodedSamples]);
  const shifts = useMemo(
    () => calculateShifts(intervals, samples, targetShiftSec),
    [intervals, samples, targetShiftSec],
  );
  return children({ game, samples, shifts });
}

function GameLoader({ gameId, children }: GameGateProps & { gameId: string }): ReactNode {
  const { game, encodedSamples } = useDatabaseQuery(['game-detail', gameId], (database) => ({
    game: findGame(database, gameId),
    encodedSamples: findGameSamples(database, gameId),
  }));
  if (!game || !encodedSamples) {
    return <NotFoundScreen title="Game not found" message="It was deleted, or it is not on this phone." />;
  }
  return (
    <DecodedGame game={game} encodedSamples={encodedSamples}>
      {children}
    </DecodedGame>
  );
}

/** Renders `children` for the game in the route's `id`, if it exists and the player may see it. */
export function GameGate({ children }: GameGateProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const access = useDatabaseQuery(['game-access', id], (database) => getGameAccess(database, id));
  // A new game can lock this one while it is open, which must not unmount a form with unsaved changes.
  const [openGameId, setOpenGameId] = useState<string | null>(null);
  if (access === 'visible' && openGameId !== id) setOpenGameId(id);

  if (access === 'locked' && openGameId !== id) {
    return (
      <LockedScreen
        title="Older game"
        message="This game is saved on your phone. Unlock Pro to open every game you have played."
      />
    );
  }
  return (
    <GameLoader key={id} gameId={id}>
      {children}
    </GameLoader>
  );
}
