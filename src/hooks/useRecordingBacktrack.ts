import { useTranslation } from 'react-i18next';
import { trimToFirstPass } from '../domain/guidance/trimToFirstPass';
import { getAllVertices } from '../domain/liveTrackLine';
import { selectCurrentFix } from '../stores/locationStore';
import { useStores } from './useAppStore';
import { useTrackGuidance } from './useTrackGuidance';

/** Returns a function that starts guidance back to the start of the track being recorded. */
export function useRecordingBacktrack(): () => void {
  const { t } = useTranslation();
  const { location, recording } = useStores();
  const { followTrack } = useTrackGuidance();
  return () => {
    const { line, track } = recording.getState();
    const fix = selectCurrentFix(location.getState());
    const vertices = getAllVertices(line);
    if (track) {
      followTrack(
        { id: track.id, name: t('tracks.currentTrack') },
        fix ? trimToFirstPass(vertices, fix) : vertices,
        'back',
      );
    }
  };
}
