import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Instant } from './instant';

/** Returns the YYYY-MM-DD of `time` in the phone's time zone. */
export function formatLocalDate(time: Date | Instant): string {
  return format(time, 'yyyy-MM-dd');
}

/** Returns "4 Oct 2026" for 2026-10-04, in every time zone. */
export function formatDateLabel(date: string): string {
  return format(parseISO(date), 'd MMM yyyy');
}
