import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Lock from 'lucide-react-native/icons/lock';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Season } from '../../domain/season';
import { Chip } from '../../ui/chip';
import { SPACING } from '../../ui/tokens';
import { useIsPro, useProAction } from '../paywall/use-pro-access';
import { SeasonPickerSheet } from '../seasons/season-picker-sheet';

const ALL_GAMES_LABEL = 'All games';

interface HistoryFiltersProps {
  season: Season | undefined;
  onSelectSeason: (seasonId: string | null) => void;
}

export function HistoryFilters({ season, onSelectSeason }: HistoryFiltersProps): ReactNode {
  const isPro = useIsPro();
  const openCompare = useProAction(() => router.navigate('/compare'));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = season?.name ?? ALL_GAMES_LABEL;
  return (
    <View style={styles.row}>
      {isPro && (
        <Chip
          icon={Trophy}
          trailingIcon={ChevronDown}
          label={label}
          accessibilityLabel={`Season filter: ${label}`}
          isSelected={season !== undefined}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <View>
        <Chip
          icon={GitCompareArrows}
          trailingIcon={isPro ? undefined : Lock}
          label="Compare"
          onPress={openCompare}
        />
      </View>
      {isPickerOpen && (
        <SeasonPickerSheet
          title="Show games from"
          noSeasonLabel={ALL_GAMES_LABEL}
          selectedSeasonId={season?.id ?? null}
          onSelect={onSelectSeason}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, marginTop: -6, marginBottom: -10 },
});
