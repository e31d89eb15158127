import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../services/services-context';

/** Calls `callback` on mount and on each return to the foreground. */
export function useForegroundEffect(callback: () => void): void {
  const { lifecycle } = useServices();
  const onForeground = useEffectEvent(callback);
  useEffect(() => {
    onForeground();
    const subscription = lifecycle.addForegroundListener(() => onForeground());
    return () => subscription.remove();
  }, [lifecycle]);
}
