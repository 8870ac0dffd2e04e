import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import type { MapOverlayProps } from '../../interfaces/MapRenderer';

export function MapOverlay(props: MapOverlayProps): ReactElement {
  const { mapRenderer } = useServices();
  return <mapRenderer.MapOverlay {...props} />;
}
