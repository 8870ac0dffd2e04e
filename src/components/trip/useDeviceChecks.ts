import { useEffect, useState } from 'react';
import {
  checkBackground,
  checkBattery,
  checkLocation,
  checkNotifications,
  checkStorage,
  MIN_FREE_STORAGE_BYTES,
} from './deviceChecks';
import type { CheckResult } from '../../domain/trip/outcomes';
import { useAppStore } from '../../hooks/useAppStore';
import { useFreeStorageBytes } from '../../hooks/useFreeStorageBytes';
import { useLocationStatus } from '../../hooks/useLocationStatus';
import { useServices } from '../../hooks/useServices';
import type { BatteryState } from '../../interfaces/DeviceService';
import { formatBytes } from '../../utils/formatBytes';

export function useDeviceChecks(visitCount: number): CheckResult[] {
  const { crashReporter, device } = useServices();
  const statuses = useAppStore('permissions', state => state.statuses);
  const isTrackingEnabled = useAppStore('settings', state => state.settings.backgroundTracking);
  const areServicesOff = useLocationStatus() === 'servicesOff';
  const freeBytes = useFreeStorageBytes();
  const [battery, setBattery] = useState<BatteryState | null>(null);
  useEffect(() => {
    device.getBatteryState().then(setBattery, crashReporter.reportError);
  }, [crashReporter, device, visitCount]);

  return [
    { check: 'location', outcome: statuses ? checkLocation(statuses, areServicesOff) : 'checking' },
    {
      check: 'background',
      outcome: statuses ? checkBackground(statuses, isTrackingEnabled) : 'checking',
    },
    { check: 'notifications', outcome: statuses ? checkNotifications(statuses) : 'checking' },
    {
      check: 'battery',
      outcome: battery ? checkBattery(battery) : 'checking',
      values: { percentage: Math.round((battery?.level ?? 0) * 100) },
    },
    {
      check: 'storage',
      outcome: freeBytes === null ? 'checking' : checkStorage(freeBytes),
      values: { free: formatBytes(freeBytes ?? 0), required: formatBytes(MIN_FREE_STORAGE_BYTES) },
    },
  ];
}
