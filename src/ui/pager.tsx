import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from './icon-button';
import { Text } from './text';

interface PagerProps {
  /** Completes the button labels, as in "Next shift". */
  itemName: string;
  index: number;
  itemCount: number;
  title: string;
  caption: string;
  onSelect: (index: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** The title of the selected item, between buttons that select the previous and the next one. */
export function Pager({
  itemName,
  index,
  itemCount,
  title,
  caption,
  onSelect,
  style,
}: PagerProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${itemName}`}
        isDisabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <View accessible aria-live="polite" style={styles.text}>
        <Text variant="button" isCentered>
          {title}
        </Text>
        {caption !== '' && (
          <Text variant="caption" isCentered>
            {caption}
          </Text>
        )}
      </View>
      <IconButton
        icon={ChevronRight}
        label={`Next ${itemName}`}
        isDisabled={index === itemCount - 1}
        onPress={() => onSelect(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
