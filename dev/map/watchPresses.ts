import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';

const LONG_PRESS_MS = 500;
const MOVE_TOLERANCE_PX = 8;

interface PressListeners {
  onPress(event: MapMouseEvent): void;
  onLongPress(point: [number, number]): void;
}

/** maplibre-gl has no long-press event. This one works for mouse and touch, and suppresses the click after it. */
export function watchPresses(map: MapLibreMap, { onPress, onLongPress }: PressListeners): void {
  const canvas = map.getCanvas();
  let timer: number | undefined;
  let origin: [number, number] = [0, 0];
  let isLongPress = false;

  const cancelTimer = (): void => window.clearTimeout(timer);

  canvas.addEventListener('pointerdown', event => {
    cancelTimer();
    isLongPress = false;
    origin = [event.offsetX, event.offsetY];
    if (event.isPrimary && event.button === 0) {
      timer = window.setTimeout(() => {
        isLongPress = true;
        onLongPress(origin);
      }, LONG_PRESS_MS);
    }
  });
  canvas.addEventListener('pointermove', event => {
    if (Math.hypot(event.offsetX - origin[0], event.offsetY - origin[1]) > MOVE_TOLERANCE_PX) {
      cancelTimer();
    }
  });
  for (const type of ['pointerup', 'pointercancel', 'pointerleave']) {
    canvas.addEventListener(type, cancelTimer);
  }
  map.on('remove', cancelTimer);
  map.on('click', event => {
    if (!isLongPress && event.originalEvent.target === canvas) {
      onPress(event);
    }
  });
}
