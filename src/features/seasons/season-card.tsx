import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Season } from '../../domain/season';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { formatSeasonCaption } from './season-labels';
import { SeasonTotalsRow } from './season-totals-row';
import { useSeasonTotals } from './use-season-totals';

interface SeasonCardProps {
  season: Season;
  /** Whether a game played today joins this season. */
  isCurrent: boolean;
}

export function SeasonCard({ season, isCurrent }: SeasonCardProps): ReactNode {
  const totals = useSeasonTotals(season.id);
  return (
    <Card onPress={() => router.navigate(`/season/${season.id}`)}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="title" numberOfLines={2}>
            {season.name}
          </Text>
          <Text variant="caption">{formatSeasonCaption(season)}</Text>
        </View>
        {isCurrent && <Chip label="Current" isSelected />}
        <Icon icon={ChevronRight} size={20} />
      </View>
      {totals.gameCount > 0 ? (
        <SeasonTotalsRow totals={totals} />
      ) : (
        <Text color="textSecondary">No games yet. Tap to add some.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
