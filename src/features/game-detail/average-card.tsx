import type { ReactNode } from 'react';
import type { Game } from '../../domain/game';
import { calculateAverage } from '../../domain/game-context';
import { GAME_METRICS } from '../../domain/game-metrics';
import { ChangeTable } from './change-table';
import { SectionCard } from './section-card';

const TITLE = 'Against your average';
const ROWS = [
  { metric: GAME_METRICS.timeOnIce, isHigherBetter: true },
  { metric: GAME_METRICS.shiftLength },
  { metric: GAME_METRICS.speed, isHigherBetter: true },
  { metric: GAME_METRICS.distance, isHigherBetter: true },
  { metric: GAME_METRICS.heartRate },
  { metric: GAME_METRICS.recovery, isHigherBetter: true },
];

export function AverageCard({
  game,
  previousGames,
}: {
  game: Game;
  previousGames: readonly Game[];
}): ReactNode {
  if (previousGames.length === 0) {
    return (
      <SectionCard title={TITLE} caption="This is your first game. The next one is measured against it." />
    );
  }
  const rows = ROWS.map((row) => ({
    ...row,
    baseline: calculateAverage(row.metric, previousGames),
    value: row.metric.getValue(game),
  }));
  const games = previousGames.length === 1 ? 'game' : `${previousGames.length} games`;
  return (
    <SectionCard title={TITLE} caption={`Measured against the ${games} before this one`}>
      <ChangeTable baselineLabel="Average" valueLabel="Game" rows={rows} />
    </SectionCard>
  );
}
