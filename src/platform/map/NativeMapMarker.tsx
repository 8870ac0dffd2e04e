import { ViewAnnotation } from '@maplibre/maplibre-react-native';
import type { ReactElement } from 'react';
import type { MapMarkerProps } from '../../interfaces/MapRenderer';
import { fromLonLat, toLonLat } from '../../utils/geoJson';

export function NativeMapMarker({
  id,
  coordinate,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps): ReactElement {
  return (
    <ViewAnnotation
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
