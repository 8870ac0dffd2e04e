import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clusterMarkers, getClusterCenter } from '../../domain/buddies/markerClusters';
import { getActiveStand, getVisiblePosition } from '../../domain/buddies/member';
import { createShortNameGetter } from '../../domain/buddies/shortName';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { useMappedBuddies } from '../../hooks/useBuddies';
import { useNowMs } from '../../hooks/useNowMs';
import { useTheme } from '../../hooks/useTheme';
import { HOUR_MS } from '../../utils/formatTime';
import { createFeatureCollection } from '../../utils/geoJson';
import { MapOverlay } from '../map/MapOverlay';
import { createBuddyFeatures, type BuddyMarker } from './buddyFeatures';
import { createBuddyLayers } from './buddyLayers';
import { useMarkerZoom, useTextShift } from './useTextShift';

export const MARKER_AGE_INTERVAL_MS = 5000;
/** A press lists the members of a cluster that is still whole at this zoom, and zooms in on any other. */
const MAX_EXPANSION_ZOOM = 15;
const EXPANSION_ZOOM_STEP = 2;

export function BuddiesOverlay(): ReactElement {
  const { t } = useTranslation();
  const { map } = useStores();
  const colors = useTheme().mapColors;
  const buddies = useMappedBuddies();
  const buddyAlerts = useAppStore('sos', state => state.buddyAlerts);
  const zoom = useMarkerZoom();
  const nowMs = useNowMs(buddies.length > 0 ? MARKER_AGE_INTERVAL_MS : HOUR_MS);
  const layers = useMemo(() => createBuddyLayers(colors), [colors]);
  const markers = useMemo(() => {
    const getShortName = createShortNameGetter(buddies);
    return buddies.flatMap((buddy): BuddyMarker[] => {
      const { userId, displayName } = buddy;
      const position = getVisiblePosition(buddy, nowMs);
      // The SOS marker, which is never clustered, stands for its sender.
      if (!position || buddyAlerts.some(alert => alert.userId === userId)) {
        return [];
      }
      const standName = getActiveStand(buddy, nowMs)?.name;
      return [{ ...position, userId, displayName, shortName: getShortName(buddy), standName }];
    });
  }, [buddies, buddyAlerts, nowMs]);
  const getTextShift = useTextShift(markers);
  const data = useMemo(
    () => createFeatureCollection(createBuddyFeatures(markers, { zoom, nowMs, t, getTextShift })),
    [getTextShift, markers, nowMs, t, zoom],
  );

  function handlePress({ id }: Record<string, unknown>): void {
    const { moveCamera, setSelection } = map.getState();
    const members = clusterMarkers(markers, zoom).find(cluster =>
      cluster.some(({ userId }) => userId === id),
    );
    if (!members) {
      return;
    }
    if (members.length === 1) {
      setSelection({ kind: 'buddy', id: members[0].userId });
      return;
    }
    const center = getClusterCenter(members, zoom);
    if (clusterMarkers(members, Math.max(zoom, MAX_EXPANSION_ZOOM)).length > 1) {
      moveCamera({ center, zoom: zoom + EXPANSION_ZOOM_STEP });
    } else {
      setSelection({ kind: 'buddyCluster', userIds: members.map(({ userId }) => userId) });
      moveCamera({ center });
    }
  }

  return <MapOverlay id="buddies" data={data} layers={layers} onFeaturePress={handlePress} />;
}
