import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { CameraTarget, MapViewport } from '../domain/mapCamera';
import type { EdgePadding, MapHandle, MapViewProps } from '../interfaces/MapRenderer';
import { getProjectedCenter, unprojectOffset } from '../utils/mercator';
import type { PixelSize } from '../utils/pixelRectangle';
import { useStores } from './useAppStore';
import { getPaddingOffset } from './useMapLayout';
import { useReducedMotion } from './useReducedMotion';

const CAMERA_MOVE_DURATION_MS = 500;

interface CameraHandlers extends Pick<MapViewProps, 'onUserPan' | 'onViewportChange'> {
  onSizeChange(size: PixelSize): void;
}

/**
 * Makes the moves that the map store asks for, without rendering, and keeps the store's camera
 * centered on the part of the map that `padding` leaves uncovered. Pass the result to the map.
 */
export function useCameraTarget(
  mapRef: RefObject<MapHandle | null>,
  padding: EdgePadding,
): CameraHandlers {
  const { device, location, map } = useStores();
  const durationMs = useReducedMotion() ? 0 : CAMERA_MOVE_DURATION_MS;
  const [width, setWidth] = useState(0);
  /** The renderer keeps the padding of the last move. Null before the first. */
  const appliedPadding = useRef<EdgePadding | null>(null);
  const isPanning = useRef(false);

  const moveCamera = useCallback(
    (target: CameraTarget, moveDurationMs: number) => {
      if ('center' in target || 'bounds' in target) {
        appliedPadding.current = padding;
      }
      mapRef.current?.moveCamera(target, { padding, durationMs: moveDurationMs });
    },
    [mapRef, padding],
  );

  // A card that opens together with a move is measured only after it, and any card can cover the followed position.
  useEffect(() => {
    const { fittedTarget, isFollowing } = map.getState();
    const { fix } = location.getState();
    const target = isFollowing && fix ? { center: { lat: fix.lat, lon: fix.lon } } : fittedTarget;
    if (target) {
      moveCamera(target, durationMs);
    }
  }, [durationMs, location, map, moveCamera, width]);

  useEffect(() => {
    function applyCameraTarget(): void {
      const { cameraTarget, clearCameraTarget, isFollowing } = map.getState();
      if (cameraTarget && device.getState().isForeground) {
        clearCameraTarget();
        // The next fix would interrupt an animated zoom and leave the camera far out.
        const isImmediate = isFollowing && 'zoom' in cameraTarget;
        moveCamera(cameraTarget, isImmediate ? 0 : durationMs);
      }
    }
    applyCameraTarget();
    const subscriptions = [map.subscribe(applyCameraTarget), device.subscribe(applyCameraTarget)];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [device, durationMs, map, moveCamera]);

  /** Replaces the renderer's padding without moving the ground on screen. */
  function applyPadding(viewport: MapViewport): void {
    const viewCamera = { ...viewport, center: getProjectedCenter(viewport.bounds) };
    moveCamera({ center: unprojectOffset(viewCamera, getPaddingOffset(padding)) }, 0);
  }

  return {
    onUserPan() {
      isPanning.current = true;
      map.getState().stopFollowing();
    },
    onViewportChange(viewport) {
      const hasPanEnded = isPanning.current;
      isPanning.current = false;
      map.getState().setCamera(viewport);
      const { fittedTarget, isFollowing } = map.getState();
      const isPaddingStale = appliedPadding.current !== null && appliedPadding.current !== padding;
      if (hasPanEnded && isPaddingStale && !fittedTarget && !isFollowing) {
        applyPadding(viewport);
      }
    },
    onSizeChange(size) {
      // A hidden map measures 0.
      if (size.width === 0 || size.width === width) {
        return;
      }
      const state = map.getState();
      if (width > 0 && !state.isFollowing && !state.fittedTarget) {
        state.moveCamera({ center: state.camera.center });
      }
      setWidth(size.width);
    },
  };
}
