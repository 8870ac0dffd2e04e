import { useLayoutEffect } from 'react';
import type { TrackSummary } from '../domain/track';
import { useAppStore } from './useAppStore';

const NO_TRACKS: TrackSummary[] = [];

/** Loads the saved tracks on first use, before the screen is drawn. */
export function useSavedTracks(): TrackSummary[] {
  const tracks = useAppStore('tracks', state => state.tracks);
  const reloadTracks = useAppStore('tracks', state => state.reloadTracks);
  useLayoutEffect(() => {
    if (tracks === null) {
      reloadTracks();
    }
  }, [reloadTracks, tracks]);
  return tracks ?? NO_TRACKS;
}
