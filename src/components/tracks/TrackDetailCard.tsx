import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createElevationProfile } from '../../domain/elevationProfile';
import type { Track, TrackVertex } from '../../domain/track';
import { useFormatters } from '../../hooks/useFormatters';
import { measureHeight } from '../../utils/formatDistance';
import { formatDate, measureDuration } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { Figure, FigureRow } from '../common/Figure';
import { Row } from '../common/Stack';
import { ExportButton } from '../files/ExportButton';
import { MapCard, MapCardHeader } from '../map/MapCard';
import { MapCardDetails } from '../map/MapCardDetails';
import { ElevationChart } from './ElevationChart';
import { TrackGuidanceButtons } from './TrackGuidanceButtons';

export function TrackDetailCard({
  track,
  line,
}: {
  track: Track;
  line: TrackVertex[];
}): ReactElement {
  const { t } = useTranslation();
  const { measureDistance, units } = useFormatters();
  const profile = useMemo(() => createElevationProfile(line), [line]);
  return (
    <MapCard
      actions={
        <Row>
          <TrackGuidanceButtons track={track} />
          <ExportButton kind="track" id={track.id} name={track.name} />
        </Row>
      }
    >
      <MapCardHeader
        hasDetails={!!profile || !!track.notes}
        title={track.name}
        subtitle={formatDate(track.startedAt)}
      />
      <FigureRow>
        <Figure isSmall {...measureDistance(track.distanceM)} caption={t('tracks.distance')} />
        {track.durationMs > 0 && (
          <Figure isSmall {...measureDuration(track.durationMs)} caption={t('tracks.duration')} />
        )}
        {profile && (
          <Figure isSmall {...measureHeight(profile.climbM, units)} caption={t('tracks.climb')} />
        )}
      </FigureRow>
      <MapCardDetails>
        {profile && <ElevationChart profile={profile} />}
        {track.notes && <AppText variant="label">{track.notes}</AppText>}
      </MapCardDetails>
    </MapCard>
  );
}
