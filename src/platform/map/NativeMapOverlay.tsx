import { GeoJSONSource, Layer, type LayerProps } from '@maplibre/maplibre-react-native';
import { use, useMemo, type ReactElement } from 'react';
import type { MapOverlayProps } from '../../interfaces/MapRenderer';
import { findAnchorId } from '../../styles/map/overlayTiers';
import { fromLonLat } from '../../utils/geoJson';
import { StyleRevisionContext } from './StyleRevisionContext';

export function NativeMapOverlay({
  id,
  data,
  layers,
  onFeaturePress,
}: MapOverlayProps): ReactElement | null {
  const styleRevision = use(StyleRevisionContext);
  // `GeoJSONSource` would serialize an object at each render.
  const serializedData = useMemo(() => JSON.stringify(data), [data]);
  const layerElements = useMemo(
    () =>
      layers.map(layer => (
        <Layer key={layer.id} {...(layer as LayerProps)} beforeId={findAnchorId(layer)} />
      )),
    [layers],
  );
  if (styleRevision === 0) {
    return null;
  }
  return (
    <GeoJSONSource
      // After a style change Android restores sources in hash order; remounting restores tree order.
      key={styleRevision}
      id={id}
      data={serializedData}
      onPress={
        onFeaturePress &&
        (event => {
          event.stopPropagation();
          const { features, lngLat } = event.nativeEvent;
          onFeaturePress(features[0]?.properties ?? {}, fromLonLat(lngLat));
        })
      }
    >
      {layerElements}
    </GeoJSONSource>
  );
}
