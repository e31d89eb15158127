import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { StackScreen } from '../../ui/stack-screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { PRIVACY_POLICY } from './privacy-policy';

export function PrivacyScreen(): ReactNode {
  return (
    <StackScreen title="Privacy" subtitle={PRIVACY_POLICY.summary}>
      {PRIVACY_POLICY.sections.map(({ icon, title, paragraphs }) => (
        <Card key={title} style={styles.card}>
          <View style={styles.header}>
            <Icon icon={icon} color="primary" />
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
          </View>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
