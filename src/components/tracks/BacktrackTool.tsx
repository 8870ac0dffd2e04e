import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useRecordingBacktrack } from '../../hooks/useRecordingBacktrack';
import { useSavedTracks } from '../../hooks/useSavedTracks';
import { useTrackGuidance } from '../../hooks/useTrackGuidance';
import { ToolTile, type ToolProps } from '../map/ToolTile';

/** Backtracks the track being recorded, or else the last one that was. */
export function BacktrackTool({ onClose }: ToolProps): ReactElement | null {
  const { t } = useTranslation();
  const { canNavigate, followTrack } = useTrackGuidance();
  const backtrackRecording = useRecordingBacktrack();
  const loadTrackLine = useAppStore('tracks', state => state.loadTrackLine);
  const hasRecording = useAppStore('recording', state => (state.track?.sampleCount ?? 0) > 0);
  const lastTrack = useSavedTracks().find(track => track.isRecorded && track.sampleCount > 0);
  const savedTrack = hasRecording ? undefined : lastTrack;
  if (!hasRecording && !savedTrack) {
    return null;
  }

  function startBacktrack(): void {
    onClose();
    if (savedTrack) {
      followTrack(savedTrack, loadTrackLine(savedTrack.id), 'back');
    } else {
      backtrackRecording();
    }
  }

  return (
    <ToolTile
      icon="arrow-u-left-top"
      label={
        savedTrack ? t('tracks.backtrackNamed', { name: savedTrack.name }) : t('tracks.backtrack')
      }
      isDisabled={!canNavigate}
      onPress={startBacktrack}
    />
  );
}
