import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BaseMap } from '../components/map/BaseMap';
import { LayerControl } from '../components/map/LayerControl';
import { MapScreenFrame } from '../components/map/MapScreenFrame';
import { PointsOverlay } from '../components/map/PointsOverlay';
import { PositionOverlay } from '../components/map/PositionOverlay';
import { TrackDetailCard } from '../components/tracks/TrackDetailCard';
import { TrackEndsOverlay } from '../components/tracks/TrackEndsOverlay';
import { TrackLineOverlay } from '../components/tracks/TrackLineOverlay';
import { FIELD_ZOOM } from '../domain/mapCamera';
import { useAppStore, useStores } from '../hooks/useAppStore';
import { useFramingCamera } from '../hooks/useFramingCamera';
import { useSavedTracks } from '../hooks/useSavedTracks';

export function TrackDetailScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['TrackDetail']>): ReactElement {
  const { t } = useTranslation();
  const { trackId } = route.params;
  const { map } = useStores();
  const track = useSavedTracks().find(({ id }) => id === trackId);
  const loadTrackLine = useAppStore('tracks', state => state.loadTrackLine);
  const line = useMemo(() => loadTrackLine(trackId), [loadTrackLine, trackId]);
  const [initialCamera] = useState(() =>
    line[0] ? { center: line[0], zoom: FIELD_ZOOM, bearingDeg: 0 } : map.getState().camera,
  );
  const { mapRef, setPadding, setSize } = useFramingCamera(line);

  return (
    <MapScreenFrame
      title={t('tracks.detailTitle')}
      controls={<LayerControl />}
      card={track && <TrackDetailCard track={track} line={line} />}
      onPaddingChange={setPadding}
    >
      <BaseMap ref={mapRef} initialCamera={initialCamera} onSizeChange={setSize}>
        <TrackLineOverlay id="track" line={line} />
        <PointsOverlay />
        <TrackEndsOverlay line={line} />
        <PositionOverlay />
      </BaseMap>
    </MapScreenFrame>
  );
}
