import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

interface SectionCardProps {
  title: string;
  caption?: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function SectionCard({ title, caption, trailing, children }: SectionCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.text}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {caption && <Text variant="caption">{caption}</Text>}
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

/** The last child of a SectionCard, which leads to the rest of its rows. */
export function MoreButton(props: { label: string; onPress: () => void }): ReactNode {
  return <Button variant="text" style={styles.more} {...props} />;
}

/** Cards of equal width and height, side by side. */
export function TileRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.tiles}>{children}</View>;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  more: { marginVertical: -SPACING.sm },
  tiles: { flexDirection: 'row', gap: SPACING.md },
});
