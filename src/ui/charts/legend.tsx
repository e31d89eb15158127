import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../text';
import { SPACING, type ColorName } from '../tokens';
import { useColors } from '../use-colors';

const SWATCHES = StyleSheet.create({
  block: { width: 8, height: 12, borderRadius: 2 },
  bar: { width: 12, height: 6 },
  line: { width: 14, height: 2 },
  hairline: { width: 14, height: 1 },
});

export interface LegendItem {
  label: string;
  color: ColorName;
  shape: keyof typeof SWATCHES;
}

/** Explains a chart's colours. TalkBack skips it, since the chart has its own description. */
export function Legend({ items }: { items: readonly (LegendItem | false)[] }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(
        (item) =>
          item && (
            <View key={item.label} style={styles.item}>
              <View style={[SWATCHES[item.shape], { backgroundColor: colors[item.color] }]} />
              <Text variant="caption">{item.label}</Text>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
