import { Marker } from 'maplibre-gl';
import { use, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarkerProps } from '../../src/interfaces/MapRenderer';
import { fromLonLat, toLonLat } from '../../src/utils/geoJson';
import { StyleComposerContext } from './StyleComposer';

export function BrowserMapMarker({
  coordinate,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps): ReactElement {
  const map = use(StyleComposerContext)?.map;
  const [marker] = useState(() => new Marker({ element: document.createElement('div') }));
  const handleDragEnd = useEffectEvent(() => onDragEnd?.(fromLonLat(marker.getLngLat().toArray())));
  const isDraggable = onDragEnd !== undefined;

  useEffect(() => {
    marker.setLngLat(toLonLat(coordinate));
  }, [marker, coordinate]);

  useEffect(() => {
    if (!map) {
      return;
    }
    marker.setDraggable(isDraggable).addTo(map);
    const subscription = marker.on('dragend', () => handleDragEnd());
    return () => {
      subscription.unsubscribe();
      marker.remove();
    };
  }, [marker, map, isDraggable]);

  return createPortal(<div onClick={onPress}>{children}</div>, marker.getElement());
}
