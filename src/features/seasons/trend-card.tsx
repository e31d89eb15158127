import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../data/use-setting';
import { formatCount } from '../../domain/format';
import { formatMetric, formatSpokenMetric, type GameMetric } from '../../domain/game-metrics';
import { calculateTrend, MIN_TREND_GAME_COUNT, type Trend } from '../../domain/trend';
import { Card } from '../../ui/card';
import { Sparkline } from '../../ui/charts/sparkline';
import { Icon } from '../../ui/icon';
import { Numeral } from '../../ui/stat';
import { Text } from '../../ui/text';
import { SPACING, type ColorName } from '../../ui/tokens';

const DIRECTIONS = {
  improving: { label: 'Improving', icon: ArrowUpRight, color: 'success' },
  steady: { label: 'Steady', icon: ArrowRight, color: 'textSecondary' },
  declining: { label: 'Declining', icon: ArrowDownRight, color: 'error' },
} as const;

function formatTrend({ direction, changePercent }: Trend): string {
  const { label } = DIRECTIONS[direction];
  if (changePercent === null) return label;
  const roundedPercent = Math.round(Math.abs(changePercent));
  if (roundedPercent === 0) return label;
  return `${label} ${changePercent > 0 ? '+' : '−'}${roundedPercent}%`;
}

export interface TrendCardProps {
  metric: GameMetric;
  color: ColorName;
  /** Oldest first. */
  values: readonly number[];
}

export function TrendCard({ metric, color, values }: TrendCardProps): ReactNode {
  const units = useUnits();
  const latestValue = values.at(-1) ?? null;
  const trend = calculateTrend(values);
  const direction = trend && DIRECTIONS[trend.direction];
  const missingTrendReason =
    latestValue === null
      ? 'Not recorded in any game of this season'
      : `Trend in ${formatCount(MIN_TREND_GAME_COUNT - values.length, 'more game')}`;
  const caption = trend ? formatTrend(trend) : missingTrendReason;
  const spokenValue = formatSpokenMetric(metric, latestValue, units);
  return (
    <Card accessible aria-label={`${metric.label}: latest ${spokenValue}. ${caption}`} style={styles.card}>
      <View>
        <Text variant="caption">{metric.label}</Text>
        <Numeral {...formatMetric(metric, latestValue, units)} />
      </View>
      {values.length > 1 && (
        <Sparkline
          values={values}
          color={color}
          description={`${metric.label} over ${formatCount(values.length, 'game')}, from ${formatSpokenMetric(metric, values[0] ?? null, units)} to ${spokenValue}`}
        />
      )}
      <View style={styles.trend}>
        {direction && <Icon icon={direction.icon} size={16} color={direction.color} />}
        <Text variant={direction ? 'label' : 'caption'} color={direction?.color} style={styles.caption}>
          {caption}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%', gap: SPACING.xs },
  trend: { marginTop: 'auto', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  caption: { flex: 1 },
});
