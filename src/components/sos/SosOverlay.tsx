import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../domain/buddies/member';
import { createShortNameGetter } from '../../domain/buddies/shortName';
import { useAppStore } from '../../hooks/useAppStore';
import { useBuddies } from '../../hooks/useBuddies';
import { useLocatedAlerts } from '../../hooks/useLocatedAlerts';
import { useNowMs } from '../../hooks/useNowMs';
import { useTheme } from '../../hooks/useTheme';
import { HOUR_MS } from '../../utils/formatTime';
import {
  createFeatureCollection,
  createLineFeature,
  createPointFeature,
} from '../../utils/geoJson';
import { MARKER_AGE_INTERVAL_MS } from '../buddies/BuddiesOverlay';
import { formatMarkerLabel } from '../buddies/buddyFeatures';
import { createSosLayers } from '../buddies/buddyLayers';
import { useTextShift } from '../buddies/useTextShift';
import { MapOverlay } from '../map/MapOverlay';

const NO_BUDDIES: Member[] = [];

/** A marker for each buddy's SOS, and a line from the hunter to the selected one. */
export function SosOverlay(): ReactElement {
  const { t } = useTranslation();
  const colors = useTheme().mapColors;
  const alerts = useLocatedAlerts();
  const setSelection = useAppStore('map', state => state.setSelection);
  const selectedId = useAppStore('map', ({ selection }) =>
    selection?.kind === 'sos' ? selection.id : null,
  );
  const fix = useAppStore('location', state => (selectedId === null ? null : state.fix));
  const nowMs = useNowMs(alerts.length > 0 ? MARKER_AGE_INTERVAL_MS : HOUR_MS);
  const layers = useMemo(() => createSosLayers(colors), [colors]);
  const getTextShift = useTextShift(alerts.flatMap(({ position }) => position ?? []));
  // With no alert, a buddy's update must not give the map new data.
  const groupBuddies = useBuddies();
  const buddies = alerts.length > 0 ? groupBuddies : NO_BUDDIES;
  const data = useMemo(() => {
    const getShortName = createShortNameGetter(buddies);
    const features = alerts.flatMap(({ userId: id, displayName, position }) => {
      if (!position) {
        return [];
      }
      const name = getShortName({ userId: id, displayName });
      const textShift = getTextShift(position);
      const marker = createPointFeature(position, {
        id,
        title: t('sos.title'),
        ...(textShift && { textShift }),
        label: `${t('sos.title')} · ${formatMarkerLabel(name, position, nowMs)}`,
      });
      return fix && id === selectedId
        ? [createLineFeature([fix, position], { id }), marker]
        : [marker];
    });
    return createFeatureCollection(features);
  }, [alerts, buddies, fix, getTextShift, nowMs, selectedId, t]);
  return (
    <MapOverlay
      id="sos"
      data={data}
      layers={layers}
      onFeaturePress={({ id }) => setSelection({ kind: 'sos', id: String(id) })}
    />
  );
}
