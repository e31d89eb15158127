import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Radar from 'lucide-react-native/icons/radar';
import Trophy from 'lucide-react-native/icons/trophy';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/format';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';
import { useHiddenGameCount } from './use-pro-access';

export function ProFeatureList(): ReactNode {
  const colors = useColors();
  const hiddenGameCount = useHiddenGameCount();
  const historyCaption =
    hiddenGameCount > 0
      ? `${formatCount(hiddenGameCount, 'older game is', 'older games are')} waiting`
      : 'Not just the last three';
  const features = [
    { icon: InfinityIcon, title: 'Every game you have played', caption: historyCaption },
    { icon: Trophy, title: 'Seasons and trends', caption: 'Six trends, filtered by season' },
    { icon: Radar, title: 'Effort score and Compare', caption: 'Any two games side by side' },
    { icon: HeartPulse, title: 'Recovery coaching', caption: 'Work to rest, and calories' },
    { icon: Upload, title: 'Health Connect and CSV', caption: 'Your numbers, wherever you want them' },
  ];
  return (
    <View style={styles.list}>
      {features.map(({ icon, title, caption }) => (
        <View key={title} accessible style={styles.row}>
          <View style={[styles.iconTile, { backgroundColor: colors.primaryContainer }]}>
            <Icon icon={icon} color="primary" />
          </View>
          <View style={styles.text}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption">{caption}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  iconTile: { padding: 10, borderRadius: 12 },
  text: { flex: 1 },
});
