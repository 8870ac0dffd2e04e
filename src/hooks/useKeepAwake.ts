import { useEffect } from 'react';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/** Applies the Keep screen awake setting. */
export function useKeepAwake(): void {
  const { device } = useServices();
  const isEnabled = useAppStore('settings', state => state.settings.keepAwake);
  useEffect(() => device.setKeepAwake(isEnabled), [device, isEnabled]);
}
