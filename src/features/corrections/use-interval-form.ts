import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import type { Interval } from '../../domain/interval';

interface IntervalForm {
  form: UseFormReturn<{ interval: Interval }>;
  interval: Interval;
  changeInterval: (interval: Interval) => void;
}

/** Holds the edited interval in a form, so that FormScreen saves it once and asks before it discards it. */
export function useIntervalForm({ startSec, endSec }: Interval): IntervalForm {
  const form = useForm({ defaultValues: { interval: { startSec, endSec } } });
  return {
    form,
    interval: useWatch({ control: form.control, name: 'interval' }),
    changeInterval: (interval) => form.setValue('interval', interval, { shouldDirty: true }),
  };
}
