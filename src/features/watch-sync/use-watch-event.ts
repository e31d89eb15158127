import { useEffect, useEffectEvent } from 'react';
import { useForegroundEffect } from '../../data/use-foreground-effect';
import { useServices } from '../../services/services-context';
import type { WatchEvent } from '../../services/watch-client';

/** Calls `callback` on `event`, and also at start and on foreground: events are lost while JavaScript is stopped. */
export function useWatchEvent(event: WatchEvent, callback: () => void): void {
  const { watch } = useServices();
  const onEvent = useEffectEvent(callback);
  useForegroundEffect(callback);
  useEffect(() => {
    const subscription = watch.addListener(event, () => onEvent());
    return () => subscription.remove();
  }, [watch, event]);
}
