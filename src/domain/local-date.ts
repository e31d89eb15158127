import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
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

/** Returns "4 Oct – 20 Dec 2026", with the year of `startDate` only when it differs. */
export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) return formatDateLabel(startDate);
  const start = parseISO(startDate);
  const startLabel = isSameYear(start, parseISO(endDate))
    ? format(start, 'd MMM')
    : formatDateLabel(startDate);
  return `${startLabel} – ${formatDateLabel(endDate)}`;
}
