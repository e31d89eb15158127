import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, ListSection } from '../../ui/list';
import { SPACING } from '../../ui/tokens';
import { PurchaseControls } from '../paywall/purchase-controls';
import { openPaywall } from '../paywall/use-pro-access';

export function UnlockSection(): ReactNode {
  return (
    <ListSection title="Pro">
      <ListRow
        icon={LockOpen}
        title="Pay once, keep every game"
        subtitle="Seasons, trends, effort, calories and more"
        onPress={openPaywall}
      />
      <View style={styles.controls}>
        <PurchaseControls />
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACING.xs, paddingTop: SPACING.xs } });
