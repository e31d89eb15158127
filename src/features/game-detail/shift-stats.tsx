import type { ReactNode } from 'react';
import { useUnits } from '../../data/use-setting';
import {
  formatDuration,
  formatHeartRate,
  formatShortDistance,
  formatSpeed,
  formatSpokenDuration,
} from '../../domain/format';
import type { Shift } from '../../domain/shift';
import { Stat, StatRow } from '../../ui/stat';

export function ShiftStats({ shift }: { shift: Shift }): ReactNode {
  const units = useUnits();
  return (
    <StatRow>
      <Stat
        variant="numeralSmall"
        label="Length"
        value={formatDuration(shift.durationSec)}
        spokenValue={formatSpokenDuration(shift.durationSec)}
      />
      <Stat variant="numeralSmall" label="Speed" {...formatSpeed(shift.avgSpeedKmh, units)} />
      <Stat variant="numeralSmall" label="Skated" {...formatShortDistance(shift.distanceM, units)} />
      <Stat variant="numeralSmall" label="Peak" {...formatHeartRate(shift.peakHr)} />
    </StatRow>
  );
}
