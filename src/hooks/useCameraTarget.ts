import { useEffect, type RefObject } from 'react';
import type { EdgePadding, MapHandle } from '../interfaces/MapRenderer';
import { useStores } from './useAppStore';
import { useReducedMotion } from './useReducedMotion';

const CAMERA_MOVE_DURATION_MS = 500;

/** Makes the moves that the map store asks for, without rendering. */
export function useCameraTarget(mapRef: RefObject<MapHandle | null>, padding: EdgePadding): void {
  const { device, map } = useStores();
  const durationMs = useReducedMotion() ? 0 : CAMERA_MOVE_DURATION_MS;

  useEffect(() => {
    function applyCameraTarget(): void {
      const { cameraTarget, clearCameraTarget } = map.getState();
      if (cameraTarget && device.getState().isForeground) {
        clearCameraTarget();
        mapRef.current?.moveCamera(cameraTarget, { padding, durationMs });
      }
    }
    applyCameraTarget();
    const subscriptions = [map.subscribe(applyCameraTarget), device.subscribe(applyCameraTarget)];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [device, durationMs, map, mapRef, padding]);
}
