import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TrackSummary, TrackVertex } from '../domain/track';
import { createTrackLine } from '../domain/trackLine';
import type { Services } from '../interfaces/Services';
import { deleteTrack, findTrack, listSavedTracks, renameTrack } from '../offline/trackRepository';
import type { NavigationStore } from './navigationStore';
import type { NoticeStore } from './noticeStore';

export interface TrackState {
  /** Saved tracks, newest first. Null until `reloadTracks`: the map does not need them to start. */
  tracks: TrackSummary[] | null;
  reloadTracks(): void;
  loadTrackLine(id: string): TrackVertex[];
  renameTrack(id: string, name: string): boolean;
  deleteTrack(id: string): void;
}

export type TrackStore = StoreApi<TrackState>;

export function createTrackStore(
  { database }: Services,
  { navigation, notices }: { navigation: NavigationStore; notices: NoticeStore },
): TrackStore {
  const { attemptSave } = notices.getState();

  return createStore<TrackState>((set, get) => ({
    tracks: null,
    reloadTracks() {
      set({ tracks: listSavedTracks(database) });
    },
    loadTrackLine(id) {
      const track = findTrack(database, id);
      return track ? createTrackLine(track) : [];
    },
    renameTrack(id, name) {
      const isSaved = attemptSave(() => renameTrack(database, id, name));
      get().reloadTracks();
      return isSaved;
    },
    deleteTrack(id) {
      if (attemptSave(() => deleteTrack(database, id))) {
        navigation.getState().endNavigationTo('track', id);
        get().reloadTracks();
      }
    },
  }));
}
