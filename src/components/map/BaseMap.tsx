import { use, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toTileZoom } from '../../domain/chartCoverage';
import type { MapViewport } from '../../domain/mapCamera';
import type { BaseLayer } from '../../domain/settings';
import { useMapStyle } from '../../hooks/useMapStyle';
import { useServices } from '../../hooks/useServices';
import { useVisibleBaseLayer } from '../../hooks/useVisibleBaseLayer';
import type { MapViewProps } from '../../interfaces/MapRenderer';
import { getBoundingBox } from '../../utils/boundingBox';
import type { PixelSize } from '../../utils/pixelRectangle';
import { ChartOutlines } from '../charts/ChartOutlines';
import { NotDownloadedOverlay } from './NotDownloadedOverlay';
import { ScaleSubjectContext } from './ScaleSubjectContext';

export interface BaseMapProps extends Omit<MapViewProps, 'mapStyle'> {
  /** Replaces the layer that the user chose. */
  baseLayer?: BaseLayer;
  /** Outlines the downloaded regions at every zoom, not only from afar. */
  areChartsOutlined?: boolean;
  onSizeChange?(size: PixelSize): void;
}

/** Fills its parent. Its children are overlays and markers. */
export function BaseMap({
  baseLayer: layerOverride,
  areChartsOutlined,
  onSizeChange,
  onViewportChange,
  children,
  ...mapProps
}: BaseMapProps): ReactElement {
  const { mapRenderer } = useServices();
  const visibleLayer = useVisibleBaseLayer();
  const baseLayer = layerOverride ?? visibleLayer;
  const reportScaleSubject = use(ScaleSubjectContext);
  // Until the map reports its bounds its center stands in, so a launch inside a region requests no tile.
  const [viewport, setViewport] = useState<MapViewport>({
    ...mapProps.initialCamera,
    bounds: getBoundingBox([mapProps.initialCamera.center]),
  });
  const mapStyle = useMapStyle(baseLayer, viewport);
  useEffect(
    () => reportScaleSubject?.({ camera: viewport, baseLayer }),
    [baseLayer, reportScaleSubject, viewport],
  );

  return (
    <View style={styles.map} onLayout={event => onSizeChange?.(event.nativeEvent.layout)}>
      <mapRenderer.MapView
        {...mapProps}
        mapStyle={mapStyle}
        onViewportChange={nextViewport => {
          setViewport(nextViewport);
          onViewportChange?.(nextViewport);
        }}
      >
        <NotDownloadedOverlay viewport={viewport} />
        <ChartOutlines tileZoom={areChartsOutlined ? 0 : toTileZoom(viewport.zoom)} />
        {children}
      </mapRenderer.MapView>
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
