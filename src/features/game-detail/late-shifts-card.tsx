import type { ReactNode } from 'react';
import {
  calculateChangePercent,
  calculateGamePhases,
  MIN_PHASE_SHIFT_COUNT,
} from '../../domain/game-context';
import { GAME_METRICS } from '../../domain/game-metrics';
import type { Shift } from '../../domain/shift';
import { STEADY_LIMIT_PERCENT } from '../../domain/trend';
import { ChangeTable } from './change-table';
import { SectionCard } from './section-card';

const TITLE = 'Late against early';
const ROWS = [
  { key: 'avgSpeedKmh', metric: GAME_METRICS.speed, isHigherBetter: true },
  { key: 'avgShiftSec', metric: GAME_METRICS.shiftLength },
  { key: 'peakHr', metric: GAME_METRICS.heartRate, label: 'Peak' },
  { key: 'dropBpm', metric: GAME_METRICS.heartRate, label: 'Recovery', isHigherBetter: true },
] as const;

function describeSpeedChange(percent: number | null): string {
  if (percent === null) return 'against';
  if (Math.abs(percent) <= STEADY_LIMIT_PERCENT) return 'were about as fast as';
  return `were ${Math.abs(percent)}% ${percent > 0 ? 'faster' : 'slower'} than`;
}

export function LateShiftsCard({ shifts }: { shifts: readonly Shift[] }): ReactNode {
  const phases = calculateGamePhases(shifts);
  if (!phases)
    return <SectionCard title={TITLE} caption={`This needs ${MIN_PHASE_SHIFT_COUNT} shifts or more.`} />;

  const { early, late } = phases;
  const rows = ROWS.map(({ key, ...row }) => ({ ...row, baseline: early[key], value: late[key] }));
  const speedChange = describeSpeedChange(calculateChangePercent(late.avgSpeedKmh, early.avgSpeedKmh));
  return (
    <SectionCard
      title={TITLE}
      caption={`Your last ${late.shiftCount} shifts ${speedChange} your first ${early.shiftCount}`}
    >
      <ChangeTable baselineLabel="Early" valueLabel="Late" rows={rows} />
    </SectionCard>
  );
}
