import type { ReactNode } from 'react';
import type { Game } from '../../domain/game';
import { AverageCard } from './average-card';
import { CaloriesTile } from './calories-tile';
import { EffortCard } from './effort-card';
import type { GameDetail } from './game-gate';
import { LateShiftsCard } from './late-shifts-card';
import { RecoveryCard } from './recovery-card';
import { TileRow } from './section-card';
import { WorkToRestTile } from './work-to-rest-tile';

export function ProSections({
  detail,
  previousGames,
}: {
  detail: GameDetail;
  previousGames: readonly Game[];
}): ReactNode {
  return (
    <>
      <EffortCard game={detail.game} previousGames={previousGames} />
      <TileRow>
        <WorkToRestTile summary={detail.game.summary} />
        <CaloriesTile detail={detail} />
      </TileRow>
      <RecoveryCard detail={detail} />
      <AverageCard game={detail.game} previousGames={previousGames} />
      <LateShiftsCard shifts={detail.shifts} />
    </>
  );
}
