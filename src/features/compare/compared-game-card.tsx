import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { calculateEffortScore } from '../../domain/effort';
import { formatNumber } from '../../domain/format';
import type { Game } from '../../domain/game';
import { formatGameStart, getGameTitle } from '../../domain/game-labels';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Numeral } from '../../ui/stat';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';
import type { Side } from './compare-sides';

interface ComparedGameCardProps {
  game: Game;
  side: Side;
  onPress: () => void;
}

/** One game of the pair: its effort score, the legend of its radar line, and the button that replaces it. */
export function ComparedGameCard({ game, side, onPress }: ComparedGameCardProps): ReactNode {
  const colors = useColors();
  const title = getGameTitle(game);
  const effortScore = calculateEffortScore(game);
  const spokenEffort = effortScore === null ? 'no effort score' : `effort ${effortScore}`;
  return (
    <Card
      aria-label={`${side.label}: ${title}, ${formatGameStart(game, 'd MMMM yyyy')}, ${spokenEffort}`}
      accessibilityHint="Picks another game"
      onPress={onPress}
      style={styles.card}
    >
      <View>
        <View style={styles.titleRow}>
          <Text variant="button" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Icon icon={ChevronDown} size={20} />
        </View>
        <Text variant="caption">{formatGameStart(game, 'EEE d MMM yyyy')}</Text>
      </View>
      <View style={styles.score}>
        <Numeral variant="numeralMedium" color={side.color} value={formatNumber(effortScore)} unit="effort" />
        <Svg width={41} height={3} aria-hidden>
          <Line
            x1={0}
            x2={41}
            y1={1.5}
            y2={1.5}
            stroke={colors[side.color]}
            strokeWidth={3}
            strokeDasharray={side.isDashed ? [5, 4] : undefined}
          />
        </Svg>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-between', gap: SPACING.sm },
  titleRow: { flexDirection: 'row', gap: SPACING.xs },
  title: { flex: 1, minWidth: 0 },
  score: { gap: 2 },
});
