import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../data/use-setting';
import { calculateChangePercent } from '../../domain/game-context';
import { formatSpokenMetric, type GameMetric } from '../../domain/game-metrics';
import { STEADY_LIMIT_PERCENT } from '../../domain/trend';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

/** The columns have fixed widths, which fit text up to this scale. */
const MAX_FONT_SCALE = 1.3;
const RISE = { icon: ArrowUpRight, color: 'success', sign: '+' } as const;
const FALL = { icon: ArrowDownRight, color: 'warning', sign: '−' } as const;

export interface ChangeRow {
  metric: GameMetric;
  /** Replaces the metric's label. */
  label?: string;
  baseline: number | null;
  value: number | null;
  /** Colours a clear change. A value such as shift length is better in neither direction. */
  isHigherBetter?: boolean;
}

interface ColumnLabels {
  baselineLabel: string;
  valueLabel: string;
}

function Change({ percent, isHigherBetter }: { percent: number; isHigherBetter?: boolean }): ReactNode {
  const isSteady = Math.abs(percent) <= STEADY_LIMIT_PERCENT;
  const direction = percent > 0 ? RISE : FALL;
  const color = isHigherBetter && !isSteady ? direction.color : 'textSecondary';
  return (
    <>
      <Icon icon={isSteady ? ArrowRight : direction.icon} size={14} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {percent === 0 ? '0%' : `${direction.sign}${Math.abs(percent)}%`}
      </Text>
    </>
  );
}

function Row({ row, baselineLabel, valueLabel }: ColumnLabels & { row: ChangeRow }): ReactNode {
  const colors = useColors();
  const units = useUnits();
  const { metric, label = metric.label, baseline, value, isHigherBetter } = row;
  if (baseline === null || value === null) return null;

  const percent = calculateChangePercent(value, baseline);
  const measurement = metric.formatValue(value, units);
  const spokenBaseline = `${baselineLabel}: ${formatSpokenMetric(metric, baseline, units)}`;
  const spokenValue = `${valueLabel}: ${formatSpokenMetric(metric, value, units)}`;
  const numeral = {
    variant: 'numeralSmall',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: styles.value,
  } as const;
  return (
    <View
      accessible
      aria-label={`${label}. ${spokenBaseline}. ${spokenValue}.`}
      style={[styles.row, styles.dataRow, { borderColor: colors.outline }]}
    >
      <View style={styles.label}>
        <Text variant="label">{label}</Text>
        {measurement.unit && <Text variant="caption">{measurement.unit}</Text>}
      </View>
      <Text {...numeral} color="textSecondary">
        {metric.formatValue(baseline, units).value}
      </Text>
      <Text {...numeral}>{measurement.value}</Text>
      <View style={styles.change}>
        {percent !== null && <Change percent={percent} isHigherBetter={isHigherBetter} />}
      </View>
    </View>
  );
}

/** A baseline, a value and the change, for each row that has both. */
export function ChangeTable({ rows, ...labels }: ColumnLabels & { rows: readonly ChangeRow[] }): ReactNode {
  const caption = { variant: 'caption', maxFontSizeMultiplier: MAX_FONT_SCALE, style: styles.value } as const;
  return (
    <View style={styles.table}>
      <View aria-hidden style={[styles.row, styles.header]}>
        <View style={styles.label} />
        <Text {...caption}>{labels.baselineLabel}</Text>
        <Text {...caption}>{labels.valueLabel}</Text>
        <View style={styles.change} />
      </View>
      {rows.map((row) => (
        <Row key={row.label ?? row.metric.label} row={row} {...labels} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { marginBottom: -SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  header: { paddingBottom: 6 },
  dataRow: { paddingVertical: 10, borderTopWidth: 1 },
  label: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  value: { minWidth: 62, textAlign: 'right' },
  change: { minWidth: 68, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
});
