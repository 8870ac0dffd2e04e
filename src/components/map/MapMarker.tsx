import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import type { MapMarkerProps } from '../../interfaces/MapRenderer';

export function MapMarker(props: MapMarkerProps): ReactElement {
  const { mapRenderer } = useServices();
  return <mapRenderer.MapMarker {...props} />;
}
