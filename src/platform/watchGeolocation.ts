import { Platform } from 'react-native';
import Geolocation, {
  type GeoError,
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';
import type { Unsubscribe } from '../interfaces/Clock';
import { hasElapsed } from '../utils/hasElapsed';

/** The time that Play Services' settings check, which precedes its updates, is allowed to take. */
const ANDROID_START_DURATION_MS = 5000;

interface Subscriber {
  onPosition(position: GeoPosition): void;
  onError(error: GeoError): void;
  options: GeoWatchOptions;
}

interface NativeWatcher {
  id: number;
  owner: Subscriber;
  startedAtMs: number;
  hasReported: boolean;
}

let subscriber: Subscriber | null = null;
let nativeWatcher: NativeWatcher | null = null;

function canStop({ hasReported, startedAtMs }: NativeWatcher): boolean {
  return (
    Platform.OS === 'ios' ||
    hasReported ||
    hasElapsed(ANDROID_START_DURATION_MS, startedAtMs, Date.now())
  );
}

function startNativeWatcher(owner: Subscriber): NativeWatcher {
  function handleEvent(): void {
    watcher.hasReported = true;
    updateNativeWatcher();
  }
  const id = Geolocation.watchPosition(
    position => {
      handleEvent();
      subscriber?.onPosition(position);
    },
    error => {
      handleEvent();
      subscriber?.onError(error);
    },
    owner.options,
  );
  const watcher = { id, owner, startedAtMs: Date.now(), hasReported: false };
  return watcher;
}

function updateNativeWatcher(): void {
  if (nativeWatcher && nativeWatcher.owner !== subscriber && canStop(nativeWatcher)) {
    Geolocation.clearWatch(nativeWatcher.id);
    nativeWatcher = null;
  }
  nativeWatcher ??= subscriber && startNativeWatcher(subscriber);
}

/**
 * `Geolocation.watchPosition` for one subscriber at a time. On Android a `clearWatch` that overtakes
 * the asynchronous start leaves the GPS on for good, so an early stop waits for the next event.
 */
export function watchGeolocation(
  onPosition: Subscriber['onPosition'],
  onError: Subscriber['onError'],
  options: GeoWatchOptions,
): Unsubscribe {
  subscriber = { onPosition, onError, options };
  updateNativeWatcher();
  return () => {
    subscriber = null;
    updateNativeWatcher();
  };
}
