import { useStores } from './useAppStore';
import { useOpenMap } from './useOpenMap';
import { useSubscriberGate } from './useSubscriberGate';

/** Starts a recording, by way of the paywall and the first-start battery warning where they apply. */
export function useStartRecording(): () => void {
  const { map, recording, settings } = useStores();
  const runAsSubscriber = useSubscriberGate();
  const openMap = useOpenMap();
  return () =>
    runAsSubscriber(() => {
      if (settings.getState().settings.hasSeenBatteryWarning) {
        recording.getState().startRecording();
      }
      map.getState().setSelection({ kind: 'recording' });
      openMap();
    });
}
