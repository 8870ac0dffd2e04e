import { ViewAnnotation } from '@maplibre/maplibre-react-native';
import { use, type ReactElement } from 'react';
import type { MapMarkerProps } from '../../interfaces/MapRenderer';
import { fromLonLat, toLonLat } from '../../utils/geoJson';
import { StyleRevisionContext } from './StyleRevisionContext';

export function NativeMapMarker({
  id,
  coordinate,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps): ReactElement | null {
  const styleRevision = use(StyleRevisionContext);
  // Android adds the markers' layer with the first marker, so it must follow the overlays' layers.
  if (styleRevision === 0) {
    return null;
  }
  return (
    <ViewAnnotation
      // Android keeps the marker's bitmap in the style, so a new style loses it.
      key={styleRevision}
      id={id}
      lngLat={toLonLat(coordinate)}
      draggable={onDragEnd !== undefined}
      onPress={event => {
        event.stopPropagation();
        onPress?.();
      }}
      onDragEnd={event => onDragEnd?.(fromLonLat(event.nativeEvent.lngLat))}
    >
      {children}
    </ViewAnnotation>
  );
}
