import { formatLocalDate } from '../../domain/local-date';
import { useServices } from '../../services/services-context';

/** Returns the phone's current date as YYYY-MM-DD. */
export function useToday(): string {
  return formatLocalDate(useServices().clock.getCurrentInstant());
}
