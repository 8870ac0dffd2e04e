import { useEffect, useRef, type RefObject } from 'react';
import type { CameraTarget } from '../domain/mapCamera';
import type { EdgePadding, MapHandle } from '../interfaces/MapRenderer';
import { useStores } from './useAppStore';
import { useReducedMotion } from './useReducedMotion';
import { useServices } from './useServices';

const CAMERA_MOVE_DURATION_MS = 500;
/** A card that opens together with a move is measured within this time. */
const LAYOUT_DELAY_MS = 1000;

/** Makes the moves that the map store asks for, without rendering. */
export function useCameraTarget(mapRef: RefObject<MapHandle | null>, padding: EdgePadding): void {
  const { device, map } = useStores();
  const durationMs = useReducedMotion() ? 0 : CAMERA_MOVE_DURATION_MS;
  const { clock } = useServices();
  const lastMove = useRef<{ target: CameraTarget; timeMs: number }>(null);

  useEffect(() => {
    const move = lastMove.current;
    if (move && 'bounds' in move.target && clock.getTimeMs() - move.timeMs < LAYOUT_DELAY_MS) {
      mapRef.current?.moveCamera(move.target, { padding, durationMs });
    }
  }, [clock, durationMs, mapRef, padding]);

  useEffect(() => {
    function applyCameraTarget(): void {
      const { cameraTarget, clearCameraTarget } = map.getState();
      if (cameraTarget && device.getState().isForeground) {
        clearCameraTarget();
        lastMove.current = { target: cameraTarget, timeMs: clock.getTimeMs() };
        mapRef.current?.moveCamera(cameraTarget, { padding, durationMs });
      }
    }
    applyCameraTarget();
    const subscriptions = [map.subscribe(applyCameraTarget), device.subscribe(applyCameraTarget)];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [clock, device, durationMs, map, mapRef, padding]);
}
