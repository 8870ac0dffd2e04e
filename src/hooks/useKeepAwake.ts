import { useEffect } from 'react';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/**
 * Applies the Keep screen awake setting. A chart download also keeps it awake, as a lock would
 * suspend the download. The battery saver overrides both.
 */
export function useKeepAwake(): void {
  const { device } = useServices();
  const isEnabled = useAppStore('settings', state => state.settings.keepAwake);
  const isSavingPower = useAppStore('settings', state => state.settings.powerSavingMode);
  const isDownloading = useAppStore('charts', ({ regions }) =>
    regions.some(region => region.state === 'downloading'),
  );
  useEffect(
    () => device.setKeepAwake(!isSavingPower && (isEnabled || isDownloading)),
    [device, isDownloading, isEnabled, isSavingPower],
  );
}
