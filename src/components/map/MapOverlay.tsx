import { createContext, use, type ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import type { MapOverlayProps } from '../../interfaces/MapRenderer';

/** While false, a press on a feature goes to the map, as the ruler needs. */
export const FeaturesPressableContext = createContext(true);

export function MapOverlay({ onFeaturePress, ...props }: MapOverlayProps): ReactElement {
  const { mapRenderer } = useServices();
  const isPressable = use(FeaturesPressableContext);
  return (
    <mapRenderer.MapOverlay {...props} onFeaturePress={isPressable ? onFeaturePress : undefined} />
  );
}
