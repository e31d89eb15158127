import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Field, fieldStyles, type FieldProps } from './field';
import { Text } from './text';
import { SPACING, TYPOGRAPHY } from './tokens';
import { useColors } from './use-colors';

interface TextFieldProps<Values extends FieldValues, Output>
  extends Omit<FieldProps, 'error'>, TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  unit?: string;
  /** Turns the keyboard's action key into Next, which keeps the keyboard open. */
  onNext?: () => void;
}

/** A text input bound to a react-hook-form field. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  unit,
  onNext,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <View
        style={[
          fieldStyles.control,
          { backgroundColor: colors.surface, borderColor: error ? colors.error : validBorderColor },
        ]}
      >
        <TextInput
          ref={ref}
          aria-label={unit ? `${label}, ${unit}` : label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          style={[
            TYPOGRAPHY.body,
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.textPrimary },
          ]}
          {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
          {...inputProps}
        />
        {unit && <Text color="textSecondary">{unit}</Text>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The control's border shows focus, so the input needs no outline.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
