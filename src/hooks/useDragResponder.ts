import { useRef } from 'react';
import type { GestureResponderHandlers } from 'react-native';

/** Receives the distance from where the touch began. */
type DragListener = (deltaX: number, deltaY: number) => void;

/** View props for a drag. `startDrag` gets the touch's x within the view and returns the drag's listener. */
export function useDragResponder(
  startDrag: (localX: number) => DragListener,
): GestureResponderHandlers {
  const drag = useRef<{ pageX: number; pageY: number; listener: DragListener }>(null);
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY, locationX } }) {
      drag.current = { pageX, pageY, listener: startDrag(locationX) };
      // Keeps a native scroll view on Android from taking the touch.
      return true;
    },
    onResponderMove({ nativeEvent: { pageX, pageY } }) {
      drag.current?.listener(pageX - drag.current.pageX, pageY - drag.current.pageY);
    },
  };
}
