import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field, type FieldProps } from './field';
import { Text } from './text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';

/** A longer label may not fit a third of the row, so its option is sized by its text. */
const MAX_EQUAL_WIDTH_LABEL_LENGTH = 8;

interface SegmentedControlProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice among a few short options, which wrap when they do not fit. */
export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  ...field
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const hasEqualWidths = options.every(({ label }) => label.length <= MAX_EQUAL_WIDTH_LABEL_LENGTH);
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                hasEqualWidths && styles.equalWidth,
                isSelected
                  ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
                  : { backgroundColor: colors.surface, borderColor: colors.outline },
              ]}
            >
              <Text variant="bodyStrong" color={isSelected ? 'primary' : 'textPrimary'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    minWidth: 96,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
  equalWidth: { flexBasis: '30%' },
});
