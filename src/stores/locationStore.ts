import { createStore, type StoreApi } from 'zustand/vanilla';
import { FIX_STALE_AFTER_MS, type Fix } from '../domain/fix';
import { createFixValidator } from '../domain/fixValidation';
import type { Unsubscribe } from '../interfaces/Clock';
import type { LocationError } from '../interfaces/LocationService';
import type { Services } from '../interfaces/Services';
import { hasElapsed } from '../utils/hasElapsed';
import type { DeviceStore } from './deviceStore';
import type { PermissionStore } from './permissionStore';
import type { SettingsStore } from './settingsStore';
import { watchStore } from './watchStore';

const FIX_INTERVAL_MS = 1000;
/** A late fix must still come within 15 s, and one missed fix must not reach `FIX_STALE_AFTER_MS`. */
const POWER_SAVING_FIX_INTERVAL_MS = 10_000;
const WATCHER_RETRY_DELAY_MS = 10_000;

/** An activity that needs fixes while the app is in the background. */
export type LocationUse = 'recording' | 'navigation' | 'group';

export interface LocationState {
  /** The last valid fix, however old. */
  fix: Fix | null;
  isFixStale: boolean;
  error: LocationError | null;
  uses: LocationUse[];
  /** Whether both the setting and the permission allow fixes in the background. */
  isBackgroundAllowed: boolean;
  setUse(use: LocationUse, isActive: boolean): void;
}

export type LocationStore = StoreApi<LocationState>;

interface Dependencies {
  device: DeviceStore;
  permissions: PermissionStore;
  settings: SettingsStore;
}

/** Null once the last fix is stale. */
export function selectCurrentFix({ fix, isFixStale }: LocationState): Fix | null {
  return isFixStale ? null : fix;
}

export function watchFixes(store: LocationStore, listener: (fix: Fix) => void): Unsubscribe {
  return watchStore(
    store,
    state => state.fix,
    fix => fix && listener(fix),
  );
}

/** Owns the app's one location watcher. */
export function createLocationStore(
  { clock, location }: Services,
  { device, permissions, settings }: Dependencies,
): LocationStore {
  const validateFix = createFixValidator();
  let stopWatcher: Unsubscribe | null = null;
  let cancelStaleTimeout: Unsubscribe | undefined;
  let cancelRetry: Unsubscribe | undefined;

  const store = createStore<LocationState>((set, get) => ({
    fix: null,
    isFixStale: false,
    error: null,
    uses: [],
    isBackgroundAllowed: false,
    setUse(use, isActive) {
      const { uses } = get();
      if (uses.includes(use) !== isActive) {
        set({ uses: isActive ? [...uses, use] : uses.filter(other => other !== use) });
        updateWatcher();
      }
    },
  }));

  function handleFix(reportedFix: Fix): void {
    const fix = validateFix(reportedFix, clock.getTimeMs());
    if (fix) {
      cancelRetry?.();
      cancelStaleTimeout?.();
      cancelStaleTimeout = clock.startTimeout(
        () => store.setState({ isFixStale: true }),
        FIX_STALE_AFTER_MS,
      );
      store.setState({ fix, isFixStale: false, error: null });
    }
  }

  function handleError(error: LocationError): void {
    store.setState({ error });
    if (error === 'permissionDenied') {
      void permissions.getState().refreshStatuses();
    }
    // A watcher that failed to start stays dead after the user fixes the cause.
    if (error !== 'unavailable') {
      cancelRetry?.();
      cancelRetry = clock.startTimeout(restartWatcher, WATCHER_RETRY_DELAY_MS);
    }
  }

  function clearWatcher(): void {
    stopWatcher?.();
    stopWatcher = null;
  }

  function restartWatcher(): void {
    clearWatcher();
    updateWatcher();
  }

  function updateWatcher(): void {
    const { statuses } = permissions.getState();
    const { fix, uses } = store.getState();
    const { backgroundTracking, powerSavingMode } = settings.getState().settings;
    const isBackgroundAllowed = backgroundTracking && statuses?.backgroundLocation === 'granted';
    const isNeeded = device.getState().isForeground || (isBackgroundAllowed && uses.length > 0);
    if (statuses?.location === 'granted' && isNeeded) {
      stopWatcher ??= location.watchPosition({
        intervalMs: powerSavingMode ? POWER_SAVING_FIX_INTERVAL_MS : FIX_INTERVAL_MS,
        onFix: handleFix,
        onError: handleError,
      });
    } else {
      clearWatcher();
    }
    // The stale timeout does not run while the app is suspended.
    const isExpired = fix !== null && hasElapsed(FIX_STALE_AFTER_MS, fix.timeMs, clock.getTimeMs());
    store.setState(state => ({ isBackgroundAllowed, isFixStale: state.fix === fix && isExpired }));
  }

  device.subscribe(updateWatcher);
  permissions.subscribe(updateWatcher);
  watchStore(settings, state => state.settings.backgroundTracking, updateWatcher);
  watchStore(settings, state => state.settings.powerSavingMode, restartWatcher);
  return store;
}
