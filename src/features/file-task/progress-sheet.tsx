import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../domain/format';
import { Button } from '../../ui/button';
import { ProgressBar } from '../../ui/progress-bar';
import { Sheet } from '../../ui/sheet';
import { Numeral } from '../../ui/stat';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

/** Work that ends sooner shows no sheet, which would only flash. */
const SHOW_DELAY_MS = 300;

interface ProgressSheetProps {
  title: string;
  fraction: number;
  onCancel: () => void;
}

export function ProgressSheet({ title, fraction, onCancel }: ProgressSheetProps): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SHOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button variant="secondary" label="Cancel" onPress={onCancel} />}
    >
      <View style={styles.content}>
        <Numeral variant="numeralMedium" value={formatNumber(fraction * 100)} unit="%" />
        <ProgressBar label={title} fraction={fraction} />
        <Text color="textSecondary">Keep the app open until this finishes.</Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
