import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateEffortScore } from '../../domain/effort';
import {
  formatCount,
  formatDistance,
  formatDuration,
  formatSpokenDuration,
  joinCaption,
  joinMeasurement,
} from '../../domain/format';
import { getShiftIntervals, type Game } from '../../domain/game';
import { formatGameStart, getGameTitle } from '../../domain/game-labels';
import type { Units } from '../../domain/preferences';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ScoreRing } from '../../ui/score-ring';
import { ShiftStrip } from '../../ui/shift-strip';
import { CountStat, Stat } from '../../ui/stat';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

interface GameCardProps {
  game: Game;
  units: Units;
  isPro: boolean;
}

export const GameCard = memo(function GameCard({ game, units, isPro }: GameCardProps): ReactNode {
  const { toiSec, shiftCount, distanceM } = game.summary;
  const title = getGameTitle(game);
  const seasonName = isPro ? game.seasonName : null;
  const effortScore = isPro ? calculateEffortScore(game) : null;
  const distance = formatDistance(distanceM, units);
  const spokenParts = [
    title,
    formatGameStart(game, 'EEEE d MMMM'),
    seasonName,
    `${formatSpokenDuration(toiSec)} on ice`,
    formatCount(shiftCount, 'shift'),
    joinMeasurement(distance),
    effortScore !== null && `effort ${effortScore}`,
  ];
  return (
    <Card
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/game/${game.id}`)}
    >
      <View style={styles.row}>
        <View style={styles.column}>
          <Text variant="title" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {joinCaption(formatGameStart(game, 'EEE d MMM · HH:mm'), seasonName)}
          </Text>
        </View>
        {effortScore === null ? (
          <Icon icon={ChevronRight} size={20} />
        ) : (
          <ScoreRing score={effortScore} color="effort" size={44} />
        )}
      </View>
      <ShiftStrip shifts={getShiftIntervals(game)} durationSec={game.durationSec} />
      <View importantForAccessibility="no-hide-descendants" style={styles.row}>
        <View style={styles.column}>
          <Stat label="Time on ice" value={formatDuration(toiSec)} />
        </View>
        <View style={styles.column}>
          <CountStat count={shiftCount} singular="Shift" />
        </View>
        <View style={styles.column}>
          <Stat label="Distance" {...distance} />
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  column: { flex: 1 },
});
