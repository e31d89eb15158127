import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateCalories } from '../../domain/calories';
import { formatNumber } from '../../domain/format';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Stat } from '../../ui/stat';
import { Text } from '../../ui/text';
import type { GameDetail } from './game-gate';

function CompleteProfileTile(): ReactNode {
  return (
    <Card onPress={() => router.navigate('/profile')} style={styles.tile}>
      <View style={styles.header}>
        <Icon icon={Flame} color="effort" />
        <Icon icon={ChevronRight} size={20} color="primary" />
      </View>
      <Text variant="label" color="primary">
        Complete your profile to see calories
      </Text>
    </Card>
  );
}

export function CaloriesTile({ detail: { game, samples, shifts } }: { detail: GameDetail }): ReactNode {
  const { profileSnapshot, summary } = game;
  const kcal = useMemo(
    () => calculateCalories(shifts, samples, profileSnapshot),
    [shifts, samples, profileSnapshot],
  );
  if (kcal === null) return <CompleteProfileTile />;
  return (
    <Card style={styles.tile}>
      <View style={styles.header}>
        <Stat label="Calories" value={formatNumber(kcal)} unit="kcal" />
        <Icon icon={Flame} color="effort" />
      </View>
      <Text variant="caption">{`Estimated from your ${summary.avgHr === null ? 'weight and ice time' : 'heart rate and profile'}`}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'space-between' },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
});
