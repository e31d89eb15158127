import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { SEASON_TYPES } from '../../domain/season';
import { DateField } from '../../ui/date-field';
import { FormScreen } from '../../ui/form-screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { TextField } from '../../ui/text-field';
import { seasonFormSchema, type SeasonFormValues } from './season-form-schema';
import { SEASON_TYPE_LABELS } from './season-labels';

const TYPE_OPTIONS = SEASON_TYPES.map((value) => ({ value, label: SEASON_TYPE_LABELS[value] }));

interface SeasonFormProps {
  title: string;
  defaultValues: SeasonFormValues;
  onSave: (values: SeasonFormValues) => boolean;
}

export function SeasonForm({ title, defaultValues, onSave }: SeasonFormProps): ReactNode {
  const form = useForm({ defaultValues, resolver: zodResolver(seasonFormSchema) });
  const { control } = form;
  const type = useController({ control, name: 'type' });
  const startDate = useController({ control, name: 'startDate', rules: { deps: 'endDate' } });
  const endDate = useController({ control, name: 'endDate' });
  return (
    <FormScreen title={title} form={form} onSave={onSave}>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="For example, Winter League"
        autoCapitalize="words"
      />
      <SegmentedControl
        label="Type"
        options={TYPE_OPTIONS}
        value={type.field.value}
        onChange={type.field.onChange}
      />
      <DateField
        label="Start date"
        value={startDate.field.value}
        initialDate={startDate.field.value}
        onChange={startDate.field.onChange}
      />
      <DateField
        label="End date"
        hint="Optional. New games within these dates join this season. Games you already have stay where they are."
        error={endDate.fieldState.error?.message}
        value={endDate.field.value}
        initialDate={endDate.field.value ?? startDate.field.value}
        onChange={endDate.field.onChange}
        onClear={() => endDate.field.onChange(null)}
      />
    </FormScreen>
  );
}
