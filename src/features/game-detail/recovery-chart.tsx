import { useMemo, type ReactNode } from 'react';
import type { BenchInsight } from '../../domain/recovery';
import { createBlockSeries, type Block } from '../../ui/charts/block-series';
import { Chart } from '../../ui/charts/chart';
import { Legend } from '../../ui/charts/legend';
import type { ColorName } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';
import { RECOVERY_COLORS } from './recovery-style';

const HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
const MAX_SLOT_WIDTH = 44;
const BAR_FRACTION = 0.78;
/** The drop that gives a recovery score of 100. A lower scale would make slow recoveries look tall. */
const MIN_SCALE_BPM = 40;

const GROUPS: readonly { label: string; color: ColorName; verdicts: BenchInsight['verdict'][] }[] = [
  { label: 'fast', color: RECOVERY_COLORS.fast, verdicts: ['fast'] },
  { label: 'moderate', color: RECOVERY_COLORS.moderate, verdicts: ['moderate'] },
  { label: 'slow', color: RECOVERY_COLORS.slow, verdicts: ['slow'] },
  { label: 'not measured', color: 'benchSegment', verdicts: ['short-bench', 'no-heart-rate'] },
];

function groupInsights(
  insights: readonly BenchInsight[],
): { label: string; color: ColorName; members: BenchInsight[] }[] {
  return GROUPS.flatMap(({ label, color, verdicts }) => {
    const members = insights.filter(({ verdict }) => verdicts.includes(verdict));
    return members.length === 0 ? [] : [{ label: `${members.length} ${label}`, color, members }];
  });
}

/** One bar for each bench period, as tall as its drop in heart rate. `insights` must be memoized. */
export function RecoveryChart({ insights }: { insights: readonly BenchInsight[] }): ReactNode {
  const colors = useColors();
  const groups = useMemo(() => groupInsights(insights), [insights]);
  const option = useMemo(() => {
    const scaleBpm = Math.max(MIN_SCALE_BPM, ...insights.map(({ dropBpm }) => dropBpm ?? 0));
    function placeBar({ shiftNumber, dropBpm }: BenchInsight, chartWidth: number): Block {
      const slotWidth = Math.min(MAX_SLOT_WIDTH, chartWidth / (insights.length - 1 + BAR_FRACTION));
      const height = Math.max(MIN_BAR_HEIGHT, (HEIGHT * (dropBpm ?? 0)) / scaleBpm);
      return {
        x: (shiftNumber - 1) * slotWidth,
        y: HEIGHT - height,
        width: BAR_FRACTION * slotWidth,
        height,
      };
    }
    const series = groups.map(({ members, color }) =>
      createBlockSeries((chartWidth) => members.map((insight) => placeBar(insight, chartWidth)), {
        color: colors[color],
        cornerRadius: 4,
      }),
    );
    return { series };
  }, [insights, groups, colors]);
  return (
    <>
      <Chart
        option={option}
        height={HEIGHT}
        description={`Fall in heart rate after each shift: ${groups.map(({ label }) => label).join(', ')}.`}
      />
      <Legend items={groups.map(({ label, color }) => ({ label, color, shape: 'block' }))} />
    </>
  );
}
