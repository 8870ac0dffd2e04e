import { useEffect, useState } from 'react';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/** The current time, refreshed every `intervalMs` while the app is in the foreground. */
export function useNowMs(intervalMs: number): number {
  const { clock } = useServices();
  const isForeground = useAppStore('device', state => state.isForeground);
  const [, setTickCount] = useState(0);
  useEffect(
    () =>
      isForeground
        ? clock.startInterval(() => setTickCount(count => count + 1), intervalMs)
        : undefined,
    [clock, intervalMs, isForeground],
  );
  return clock.getTimeMs();
}
