import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { RADIUS, SPACING } from './tokens';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a form control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={fieldStyles.field}>
      <Text variant="label" color="textSecondary" style={fieldStyles.text}>
        {label}
      </Text>
      {children}
      {(error ?? hint) && (
        <Text
          variant="caption"
          color={error ? 'error' : undefined}
          aria-live="polite"
          style={fieldStyles.text}
        >
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  field: { gap: 6 },
  text: { paddingHorizontal: SPACING.xs },
  control: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
});
