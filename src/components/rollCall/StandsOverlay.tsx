import { useMemo, type ReactElement } from 'react';
import { getActiveStand, getVisiblePosition } from '../../domain/buddies/member';
import { isAtStand } from '../../domain/buddies/rollCall';
import { createShortNameGetter } from '../../domain/buddies/shortName';
import { useBuddies } from '../../hooks/useBuddies';
import { useNowMs } from '../../hooks/useNowMs';
import { useTheme } from '../../hooks/useTheme';
import { MINUTE_MS } from '../../utils/formatTime';
import { createFeatureCollection, createPointFeature } from '../../utils/geoJson';
import { MapOverlay } from '../map/MapOverlay';
import { createDiscLayers, createLabelLayer } from '../map/overlayLayers';

/** The stands that buddies have checked in to and whose markers are elsewhere, as on the walk in. */
export function StandsOverlay(): ReactElement {
  const colors = useTheme().mapColors;
  const buddies = useBuddies();
  const nowMs = useNowMs(MINUTE_MS);
  const layers = useMemo(
    () => [
      ...createDiscLayers({ id: 'stands', colors, color: colors.buddy, radiusPx: 7 }),
      createLabelLayer({ id: 'stands-label', colors, offsetEm: 1.6 }),
    ],
    [colors],
  );
  const data = useMemo(() => {
    const getShortName = createShortNameGetter(buddies);
    const features = buddies.flatMap(buddy => {
      const stand = getActiveStand(buddy, nowMs);
      return stand && !isAtStand(getVisiblePosition(buddy, nowMs), stand)
        ? createPointFeature(stand, { label: `${stand.name} · ${getShortName(buddy)}` })
        : [];
    });
    return createFeatureCollection(features);
  }, [buddies, nowMs]);
  return <MapOverlay id="stands" data={data} layers={layers} />;
}
