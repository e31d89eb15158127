import type { AndroidNativeProps } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { formatLocalDate } from '../domain/local-date';

export interface DatePicker {
  /** Takes and returns YYYY-MM-DD. Resolves to null when the player cancels. */
  pickDate(initialDate: string): Promise<string | null>;
}

/** Android's calendar dialog, which works in the phone's time zone. */
export class AndroidDatePicker implements DatePicker {
  constructor(private readonly dialog: { open(props: AndroidNativeProps): void }) {}

  pickDate(initialDate: string): Promise<string | null> {
    return new Promise((resolve, reject) => {
      this.dialog.open({
        mode: 'date',
        value: parseISO(initialDate),
        onValueChange: (_event, date) => resolve(formatLocalDate(date)),
        onDismiss: () => resolve(null),
        onError: reject,
      });
    });
  }
}
