import { useMemo, type ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useStandOrPosition } from '../../hooks/useStandOrPosition';
import { useTheme } from '../../hooks/useTheme';
import { createCircleFeature } from '../../utils/circleFeature';
import { toMeters } from '../../utils/formatDistance';
import { projectCoordinate } from '../../utils/geodesy';
import { createFeatureCollection, createPointFeature } from '../../utils/geoJson';
import { MapOverlay } from '../map/MapOverlay';
import { createCasedLineLayers, createLabelLayer } from '../map/overlayLayers';

/** In yards or meters. */
const RING_RADII = [50, 100, 200, 300];
/** From further out, the labels would cover the rings. */
const MIN_LABEL_ZOOM = 14;

export function RangeRingsOverlay(): ReactElement {
  const { mapColors: colors } = useTheme();
  const { formatDistance, units } = useFormatters();
  const center = useStandOrPosition(
    useAppStore('settings', state => state.settings.showRangeRings),
  );

  const { rings, labels } = useMemo(() => {
    const circles = center
      ? RING_RADII.map(radius => ({ center, radiusM: toMeters(radius, units) }))
      : [];
    return {
      rings: createFeatureCollection(
        circles.map(circle => createCircleFeature(circle.center, circle.radiusM)),
      ),
      labels: createFeatureCollection(
        circles.map((circle, index) =>
          createPointFeature(projectCoordinate(circle.center, 0, circle.radiusM), {
            label: formatDistance(circle.radiusM),
            // Further out, the position marker covers the innermost ring.
            minZoom: index === 0 ? MIN_LABEL_ZOOM + 1 : MIN_LABEL_ZOOM,
          }),
        ),
      ),
    };
  }, [center, formatDistance, units]);
  const ringLayers = useMemo(
    () => createCasedLineLayers({ id: 'range-rings', colors, color: colors.band, widthPx: 1.5 }),
    [colors],
  );
  const labelLayers = useMemo(
    () => [
      createLabelLayer({
        id: 'range-ring-labels',
        colors,
        anchors: ['center'],
        filter: ['>=', ['zoom'], ['get', 'minZoom']],
      }),
    ],
    [colors],
  );

  return (
    <>
      <MapOverlay id="range-rings" data={rings} layers={ringLayers} />
      <MapOverlay id="range-ring-labels" data={labels} layers={labelLayers} />
    </>
  );
}
