import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDatabaseQuery } from '../../data/use-database';
import { useServices } from '../../services/services-context';
import { createPhoneStateMessage } from './phone-state';

/**
 * Sends the phone state when it changes and after each pairing check that finds the watch.
 * `connectedAtMs` is the time of that check, or null while the watch is not connected.
 */
export function usePhoneStateSync(connectedAtMs: number | null): void {
  const { watch } = useServices();
  const body = useDatabaseQuery(['phone-state'], (database) =>
    JSON.stringify(createPhoneStateMessage(database)),
  );
  // Mutations of one scope run in order, so an older state never overtakes a newer one.
  const { mutate: sendPhoneState } = useMutation({
    scope: { id: 'phone-state' },
    mutationFn: (message: string) => watch.sendPhoneState(message),
  });
  useEffect(() => {
    if (connectedAtMs !== null) sendPhoneState(body);
  }, [body, connectedAtMs, sendPhoneState]);
}
