import { useEffect, useState } from 'react';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/** Null until it is known. Read again when charts change and on return from the system's storage settings. */
export function useFreeStorageBytes(): number | null {
  const { crashReporter, device } = useServices();
  const isForeground = useAppStore('device', state => state.isForeground);
  const regions = useAppStore('charts', state => state.regions);
  const [freeBytes, setFreeBytes] = useState<number | null>(null);
  useEffect(() => {
    device.getFreeStorageBytes().then(setFreeBytes, crashReporter.reportError);
  }, [crashReporter, device, isForeground, regions]);
  return freeBytes;
}
