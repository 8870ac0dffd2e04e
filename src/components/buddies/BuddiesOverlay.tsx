import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getActiveStand,
  getFirstName,
  getInitials,
  getVisiblePosition,
  isPositionStale,
  type SharedPosition,
} from '../../domain/buddies/member';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { useMappedBuddies } from '../../hooks/useBuddies';
import { useNowMs } from '../../hooks/useNowMs';
import { useTheme } from '../../hooks/useTheme';
import { formatAge, HOUR_MS } from '../../utils/formatTime';
import type { Coordinate } from '../../utils/geodesy';
import { createFeatureCollection, createPointFeature } from '../../utils/geoJson';
import { MapOverlay } from '../map/MapOverlay';
import { createBuddyLayers } from './buddyLayers';

const CLUSTER = { radiusPx: 44, maxZoom: 11 };
export const MARKER_AGE_INTERVAL_MS = 5000;

export function formatMarkerLabel(name: string, { timeMs }: SharedPosition, nowMs: number): string {
  return `${getFirstName(name)} · ${formatAge(nowMs - timeMs)}`;
}

export function BuddiesOverlay(): ReactElement {
  const { t } = useTranslation();
  const { map } = useStores();
  const colors = useTheme().mapColors;
  const buddies = useMappedBuddies();
  const buddyAlerts = useAppStore('sos', state => state.buddyAlerts);
  const nowMs = useNowMs(buddies.length > 0 ? MARKER_AGE_INTERVAL_MS : HOUR_MS);
  const layers = useMemo(() => createBuddyLayers(colors), [colors]);
  const data = useMemo(() => {
    const features = buddies.flatMap(buddy => {
      const position = getVisiblePosition(buddy, nowMs);
      // The SOS marker, which is never clustered, stands for its sender.
      if (!position || buddyAlerts.some(({ userId }) => userId === buddy.userId)) {
        return [];
      }
      const stand = getActiveStand(buddy, nowMs);
      const labelLines = [
        formatMarkerLabel(buddy.displayName, position, nowMs),
        ...(stand ? [t('stand.on', { name: stand.name })] : []),
      ];
      return createPointFeature(position, {
        id: buddy.userId,
        initials: getInitials(buddy.displayName),
        label: labelLines.join('\n'),
        isStale: isPositionStale(position, nowMs),
      });
    });
    return createFeatureCollection(features);
  }, [buddies, buddyAlerts, nowMs, t]);

  function handlePress({ id }: Record<string, unknown>, center: Coordinate): void {
    const { camera, moveCamera, setSelection } = map.getState();
    if (typeof id === 'string') {
      setSelection({ kind: 'buddy', id });
    } else {
      moveCamera({ center, zoom: camera.zoom + 2 });
    }
  }

  return (
    <MapOverlay
      id="buddies"
      data={data}
      layers={layers}
      cluster={CLUSTER}
      onFeaturePress={handlePress}
    />
  );
}
