import type { ReactNode } from 'react';
import { useUnits } from '../../data/use-setting';
import type { SeasonTotals } from '../../db/season-queries';
import { formatCount, formatDistance, formatNumber } from '../../domain/format';
import { CountStat, Stat, StatRow } from '../../ui/stat';

function TotalTimeStat({ toiSec }: { toiSec: number }): ReactNode {
  const totalMinutes = Math.round(toiSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return <Stat label="On ice" value={formatNumber(minutes)} unit="min" />;
  return (
    <Stat
      label="On ice"
      value={`${hours}:${String(minutes).padStart(2, '0')}`}
      unit="h"
      spokenValue={`${formatCount(hours, 'hour')} ${formatCount(minutes, 'minute')}`}
    />
  );
}

export function SeasonTotalsRow({ totals }: { totals: SeasonTotals }): ReactNode {
  const units = useUnits();
  return (
    <StatRow>
      <CountStat count={totals.gameCount} singular="Game" />
      <TotalTimeStat toiSec={totals.toiSec} />
      <CountStat count={totals.shiftCount} singular="Shift" />
      <Stat label="Skated" {...formatDistance(totals.distanceM, units)} />
    </StatRow>
  );
}
