import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDateLabel } from '../domain/local-date';
import { useServices } from '../services/services-context';
import { Field, fieldStyles, type FieldProps } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { showToast } from './show-toast';
import { Text } from './text';
import { SPACING } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';

interface DateFieldProps extends FieldProps {
  /** YYYY-MM-DD, as are `initialDate` and the argument of `onChange`. */
  value: string | null;
  /** Where the calendar opens. */
  initialDate: string;
  onChange: (date: string) => void;
  /** Makes the date optional. */
  onClear?: () => void;
}

export function DateField({ value, initialDate, onChange, onClear, ...field }: DateFieldProps): ReactNode {
  const colors = useColors();
  const { datePicker } = useServices();
  const valueLabel = value === null ? 'Not set' : formatDateLabel(value);

  async function pickDate(): Promise<void> {
    try {
      const date = await datePicker.pickDate(initialDate);
      if (date !== null) onChange(date);
    } catch {
      showToast('Could not open the calendar. Try again.', { isError: true });
    }
  }

  return (
    <Field {...field}>
      <View
        style={[
          fieldStyles.control,
          styles.control,
          { backgroundColor: colors.surface, borderColor: field.error ? colors.error : colors.outline },
        ]}
      >
        <Touchable aria-label={`${field.label}: ${valueLabel}`} onPress={pickDate} style={styles.button}>
          <Icon icon={Calendar} size={20} />
          <Text color={value === null ? 'textSecondary' : 'textPrimary'}>{valueLabel}</Text>
        </Touchable>
        {onClear && value !== null && (
          <IconButton
            icon={X}
            label={`Clear ${field.label.toLowerCase()}`}
            color="textSecondary"
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: 0 },
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
