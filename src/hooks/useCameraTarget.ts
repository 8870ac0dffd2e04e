import { useEffect, type RefObject } from 'react';
import type { EdgePadding, MapHandle } from '../interfaces/MapRenderer';
import { useStores } from './useAppStore';
import { useReducedMotion } from './useReducedMotion';

const CAMERA_MOVE_DURATION_MS = 500;

/** Makes the moves that the map store asks for, without rendering. */
export function useCameraTarget(mapRef: RefObject<MapHandle | null>, padding: EdgePadding): void {
  const { device, location, map } = useStores();
  const durationMs = useReducedMotion() ? 0 : CAMERA_MOVE_DURATION_MS;

  // A card that opens together with a move is measured only after it, and any card can cover the followed position.
  useEffect(() => {
    const { fittedTarget, isFollowing } = map.getState();
    const { fix } = location.getState();
    const target = isFollowing && fix ? { center: { lat: fix.lat, lon: fix.lon } } : fittedTarget;
    if (target) {
      mapRef.current?.moveCamera(target, { padding, durationMs });
    }
  }, [durationMs, location, map, mapRef, padding]);

  useEffect(() => {
    function applyCameraTarget(): void {
      const { cameraTarget, clearCameraTarget, isFollowing } = map.getState();
      if (cameraTarget && device.getState().isForeground) {
        clearCameraTarget();
        // The next fix would interrupt an animated zoom and leave the camera far out.
        const isImmediate = isFollowing && 'zoom' in cameraTarget;
        mapRef.current?.moveCamera(cameraTarget, {
          padding,
          durationMs: isImmediate ? 0 : durationMs,
        });
      }
    }
    applyCameraTarget();
    const subscriptions = [map.subscribe(applyCameraTarget), device.subscribe(applyCameraTarget)];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [device, durationMs, map, mapRef, padding]);
}
