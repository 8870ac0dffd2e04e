import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Track } from '../../domain/track';
import { useAppStore } from '../../hooks/useAppStore';
import { useTrackGuidance } from '../../hooks/useTrackGuidance';
import { Button } from '../common/Button';

export function TrackGuidanceButtons({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation();
  const { canNavigate, followTrack } = useTrackGuidance();
  const loadTrackLine = useAppStore('tracks', state => state.loadTrackLine);
  const isDisabled = !canNavigate || track.sampleCount === 0;
  return (
    <>
      <Button
        isFlexible
        label={t('tracks.backtrack')}
        isDisabled={isDisabled}
        onPress={() => followTrack(track, loadTrackLine(track.id), 'back')}
      />
      <Button
        isFlexible
        variant="outlined"
        label={t('tracks.follow')}
        isDisabled={isDisabled}
        onPress={() => followTrack(track, loadTrackLine(track.id), 'forward')}
      />
    </>
  );
}
