import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRecordable } from '../../domain/fix';
import { useAppStore } from '../../hooks/useAppStore';
import { useElapsedTime } from '../../hooks/useElapsedTime';
import { useFormatters } from '../../hooks/useFormatters';
import { formatInteger } from '../../utils/formatDistance';
import { Figure, FigureRow } from '../common/Figure';
import { IconBadge } from '../common/IconBadge';
import { MapCard, MapCardHeader } from '../map/MapCard';
import { BatteryWarningCard } from './BatteryWarningCard';
import { RecordingActions } from './RecordingActions';

export function RecordingCard(): ReactElement {
  const { t } = useTranslation();
  const { measureDistance } = useFormatters();
  const elapsedTime = useElapsedTime();
  const track = useAppStore('recording', state => state.track);
  const setSelection = useAppStore('map', state => state.setSelection);
  const hasUsableFix = useAppStore(
    'location',
    ({ fix, isFixStale }) => fix !== null && !isFixStale && isRecordable(fix),
  );
  if (!track) {
    return <BatteryWarningCard />;
  }

  const isPaused = track.state === 'paused';
  return (
    <MapCard actions={<RecordingActions track={track} />}>
      <MapCardHeader
        leading={
          <IconBadge icon={isPaused ? 'pause' : 'record'} color="error" fill="errorContainer" />
        }
        title={t(isPaused ? 'tracks.paused' : 'tracks.recording')}
        subtitle={isPaused || hasUsableFix ? undefined : t('tracks.waitingForGps')}
        onClose={() => setSelection(null)}
      />
      <FigureRow>
        <Figure value={elapsedTime} caption={t('tracks.elapsed')} isDimmed={isPaused} />
        <Figure
          {...measureDistance(track.distanceM)}
          caption={t('tracks.distance')}
          isDimmed={isPaused}
        />
        <Figure
          value={formatInteger(track.sampleCount)}
          caption={t('tracks.sampleCount', { count: track.sampleCount })}
          isDimmed={isPaused}
        />
      </FigureRow>
    </MapCard>
  );
}
