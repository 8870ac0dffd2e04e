import { createStore, type StoreApi } from 'zustand/vanilla';
import { EMPTY_LIVE_LINE, type LiveTrackLine } from '../domain/liveTrackLine';
import type { Track } from '../domain/track';
import { i18n } from '../i18n/i18n';
import type { Services } from '../interfaces/Services';
import { TrackRecorder } from '../offline/TrackRecorder';
import { deleteTrack, findTrack, findUnsavedTrackId } from '../offline/trackRepository';
import { formatClockTime } from '../utils/formatTime';
import { selectCurrentFix, watchFixes, type LocationStore } from './locationStore';
import type { NoticeStore } from './noticeStore';
import type { TrackStore } from './trackStore';

export interface RecordingState {
  /** Null when nothing is being recorded. */
  track: Track | null;
  line: LiveTrackLine;
  /** When `track.durationMs` was last brought up to date; null while paused. */
  countedUntilMs: number | null;
  /** Whether the line has a gap that the user has yet to be told of. */
  hasUnseenGap: boolean;
  startRecording(): void;
  pauseRecording(): void;
  resumeRecording(): void;
  /** Returns false when the write failed; the track then stays paused. */
  saveRecording(name: string): boolean;
  discardRecording(): void;
  dismissGap(): void;
}

export type RecordingStore = StoreApi<RecordingState>;

interface Dependencies {
  location: LocationStore;
  notices: NoticeStore;
  tracks: TrackStore;
}

export function createRecordingStore(
  { clock, database, generateId }: Services,
  { location, notices, tracks }: Dependencies,
): RecordingStore {
  const { attemptSave, saveWithRetry } = notices.getState();
  const interruptedTrackId = findUnsavedTrackId(database);
  const interruptedTrack =
    interruptedTrackId === null ? null : findTrack(database, interruptedTrackId);
  let recorder = interruptedTrack && new TrackRecorder(interruptedTrack);

  const store = createStore<RecordingState>((set, get) => ({
    track: null,
    line: EMPTY_LIVE_LINE,
    countedUntilMs: null,
    hasUnseenGap: false,
    startRecording() {
      const startedAt = clock.getTimeMs();
      recorder ??= new TrackRecorder({
        id: generateId(),
        name: i18n.t('tracks.defaultName', {
          time: formatClockTime(startedAt),
        }),
        notes: null,
        state: 'paused',
        startedAt,
        endedAt: null,
        distanceM: 0,
        durationMs: 0,
        sampleCount: 0,
        isRecorded: true,
        samples: [],
      });
      get().resumeRecording();
    },
    pauseRecording() {
      recorder?.pause(clock.getTimeMs());
      saveProgress();
    },
    resumeRecording() {
      recorder?.resume(clock.getTimeMs());
      const fix = selectCurrentFix(location.getState());
      if (fix) {
        recorder?.addFix(fix, clock.getTimeMs());
      }
      saveProgress();
    },
    saveRecording(name) {
      get().pauseRecording();
      const isSaved = attemptSave(() => recorder?.finish(database, name, clock.getTimeMs()));
      if (isSaved) {
        closeRecorder();
        tracks.getState().reloadTracks();
      }
      return isSaved;
    },
    discardRecording() {
      const { track } = get();
      if (track && attemptSave(() => deleteTrack(database, track.id))) {
        closeRecorder();
      }
    },
    dismissGap() {
      set({ hasUnseenGap: false });
    },
  }));

  function publishRecorder(): void {
    store.setState({
      track: recorder?.track ?? null,
      line: recorder?.line ?? EMPTY_LIVE_LINE,
      countedUntilMs: recorder?.countedUntilMs ?? null,
    });
    location.getState().setUse('recording', recorder?.track.state === 'recording');
  }

  function writeRecorder(): void {
    recorder?.save(database);
  }

  function saveProgress(): void {
    saveWithRetry(writeRecorder);
    publishRecorder();
  }

  function closeRecorder(): void {
    recorder = null;
    store.getState().dismissGap();
    publishRecorder();
  }

  publishRecorder();
  watchFixes(location, fix => {
    const vertices = recorder?.addFix(fix, clock.getTimeMs());
    if (vertices) {
      saveProgress();
    }
    if (vertices?.some(vertex => vertex.link === 'gap')) {
      store.setState({ hasUnseenGap: true });
    }
  });
  return store;
}
