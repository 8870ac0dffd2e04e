import { useStores } from './useAppStore';
import { useOpenMap } from './useOpenMap';
import { useSubscriberGate } from './useSubscriberGate';

/** Starts a recording, by way of the paywall and the first-start battery warning where they apply. */
export function useStartRecording(): () => void {
  const { map, navigation, recording, settings } = useStores();
  const runAsSubscriber = useSubscriberGate();
  const openMap = useOpenMap();
  return () =>
    runAsSubscriber(() => {
      const { hasSeenBatteryWarning } = settings.getState().settings;
      if (hasSeenBatteryWarning) {
        recording.getState().startRecording();
      }
      // The card would cover the navigation panel, and the chip shows that the recording runs.
      const needsCard = !hasSeenBatteryWarning || navigation.getState().session === null;
      map.getState().setSelection(needsCard ? { kind: 'recording' } : null);
      openMap();
    });
}
