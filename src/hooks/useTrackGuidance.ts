import type { Track, TrackVertex } from '../domain/track';
import { splitIntoSegments } from '../domain/trackLine';
import { useStartNavigation } from './useStartNavigation';

interface TrackGuidance {
  canNavigate: boolean;
  followTrack(
    track: Pick<Track, 'id' | 'name'>,
    line: TrackVertex[],
    direction: 'forward' | 'back',
  ): void;
}

export function useTrackGuidance(): TrackGuidance {
  const { canNavigate, startNavigation } = useStartNavigation();
  return {
    canNavigate,
    followTrack({ id, name }, line, direction) {
      startNavigation({
        type: 'track',
        id,
        name,
        segments: splitIntoSegments(line),
        isReversed: direction === 'back',
      });
    },
  };
}
