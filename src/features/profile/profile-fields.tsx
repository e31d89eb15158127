import { useEffect, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { EMPTY_PROFILE_VALUES, getMaxHeartRate, profileValuesSchema } from '../../domain/profile';
import { SegmentedControl } from '../../ui/segmented-control';
import { TextField } from '../../ui/text-field';
import { SPACING } from '../../ui/tokens';
import { parseDecimal, UNIT_OPTIONS, WEIGHT_UNITS } from './profile-text';
import { switchFormUnits, type ProfileForm } from './use-profile-form';

const SEX_OPTIONS = [
  { value: 'm', label: 'Male' },
  { value: 'f', label: 'Female' },
] as const;

const MEASUREMENT_FIELDS = ['weight', 'height', 'inches'] as const;

/** Keeps the label's line, so that the inches field is level with the feet field. */
const BLANK_LABEL = '\u00A0';

function getMaxHrPlaceholder(ageText: string): string {
  const age = profileValuesSchema.shape.age.safeParse(parseDecimal(ageText)).data ?? null;
  return String(getMaxHeartRate({ ...EMPTY_PROFILE_VALUES, age }) ?? '220 − age');
}

export function ProfileFields({ form }: { form: ProfileForm }): ReactNode {
  const { control, getFieldState, trigger } = form;
  const [units, ageText, heightText, inchesText] = useWatch({
    control,
    name: ['units', 'age', 'height', 'inches'],
  });
  const { field: sex } = useController({ control, name: 'sex' });
  const isMetric = units === 'metric';

  // An error that is showing depends on the units, and those of feet and inches on each other.
  useEffect(() => {
    const invalidFields = MEASUREMENT_FIELDS.filter((name) => getFieldState(name).invalid);
    if (invalidFields.length > 0) void trigger(invalidFields);
  }, [getFieldState, trigger, units, heightText, inchesText]);

  return (
    <View style={styles.fields}>
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={units}
        onChange={(value) => switchFormUnits(form, value)}
      />
      <View style={styles.row}>
        <View style={styles.cell}>
          <TextField
            control={control}
            name="weight"
            label="Weight"
            unit={WEIGHT_UNITS[units]}
            inputMode="decimal"
            onNext={() => form.setFocus('age')}
          />
        </View>
        <View style={styles.cell}>
          <TextField
            control={control}
            name="age"
            label="Age"
            unit="years"
            inputMode="numeric"
            onNext={() => form.setFocus('height')}
          />
        </View>
      </View>
      <View style={styles.row}>
        <View style={styles.cell}>
          <TextField
            control={control}
            name="height"
            label="Height"
            unit={isMetric ? 'cm' : 'ft'}
            inputMode={isMetric ? 'decimal' : 'numeric'}
            onNext={isMetric ? undefined : () => form.setFocus('inches')}
          />
        </View>
        {!isMetric && (
          <View style={styles.cell}>
            <TextField
              control={control}
              name="inches"
              label={BLANK_LABEL}
              aria-label="Height, in"
              unit="in"
              inputMode="decimal"
            />
          </View>
        )}
      </View>
      <SegmentedControl label="Sex" options={SEX_OPTIONS} value={sex.value} onChange={sex.onChange} />
      <TextField
        control={control}
        name="maxHr"
        label="Max heart rate (optional)"
        hint="Leave it empty to use 220 minus your age."
        unit="bpm"
        placeholder={getMaxHrPlaceholder(ageText)}
        inputMode="numeric"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1 },
});
