import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  DEFAULT_CAMERA,
  FIELD_ZOOM,
  type CameraTarget,
  type MapCamera,
  type MapViewport,
} from '../domain/mapCamera';
import type { MapSelection } from '../domain/mapSelection';
import type { Services } from '../interfaces/Services';
import { createStoredValue } from '../offline/storedValueRepository';
import { isInsideBox } from '../utils/boundingBox';
import { getDistanceM, type BoundingBox, type Coordinate } from '../utils/geodesy';
import { watchFixes, type LocationStore } from './locationStore';
import type { NoticeStore } from './noticeStore';

/** While the camera follows the user, it is stored once in this distance and not at each fix. */
const CAMERA_SAVE_DISTANCE_M = 50;
/** Centering on something zooms in only from further out than this. */
const MIN_USEFUL_ZOOM = 11;

type MapModalName = 'layers' | 'saveRecording' | 'tools';

export interface MapState {
  /** Where the camera last came to rest. */
  camera: MapCamera;
  /** A move that the map has yet to make. */
  cameraTarget: CameraTarget | null;
  /** What the last move brought into view, until the user pans or the selection changes. */
  fittedTarget: CameraTarget | null;
  isFollowing: boolean;
  isHeadingUp: boolean;
  selection: MapSelection | null;
  /** Where the open point form would save its point. */
  draftCoordinate: Coordinate | null;
  /** The sheet or dialog that is open over a map. */
  modalName: MapModalName | null;
  setCamera(viewport: MapViewport): void;
  clearCameraTarget(): void;
  centerOn(coordinate: Coordinate): void;
  /** Centers on `coordinate` only when it is out of view. */
  revealCoordinate(coordinate: Coordinate): void;
  moveCamera(target: CameraTarget): void;
  /** From further out than `minZoom`, it also zooms in. */
  startFollowing(minZoom?: number): void;
  stopFollowing(): void;
  /** Turning it off also turns the map to north. */
  setHeadingUp(isHeadingUp: boolean): void;
  /** Has an effect only while the map follows the user heading up. */
  rotateToHeading(headingDeg: number | null): void;
  setSelection(selection: MapSelection | null): void;
  /** Also keeps a position in view, where the scent cone starts, from under the card. */
  openWindCard(): void;
  setDraftCoordinate(coordinate: Coordinate | null): void;
  setModalName(modalName: MapModalName | null): void;
}

export type MapStore = StoreApi<MapState>;

export function createMapStore(
  { database }: Services,
  { location, notices }: { location: LocationStore; notices: NoticeStore },
): MapStore {
  const storedCamera = createStoredValue<MapCamera>(database, 'camera');
  let savedCamera = storedCamera.read();
  let visibleBounds: BoundingBox | null = null;

  const store = createStore<MapState>((set, get) => ({
    camera: savedCamera ?? DEFAULT_CAMERA,
    cameraTarget: null,
    fittedTarget: null,
    isFollowing: savedCamera === null,
    isHeadingUp: false,
    selection: null,
    draftCoordinate: null,
    modalName: null,
    setCamera({ bounds, ...camera }) {
      visibleBounds = bounds;
      set({ camera });
      if (shouldSaveCamera(camera)) {
        savedCamera = camera;
        notices.getState().attemptSave(() => storedCamera.write(camera));
      }
    },
    clearCameraTarget() {
      set({ cameraTarget: null });
    },
    centerOn(coordinate) {
      get().moveCamera(createCenteredTarget(coordinate));
    },
    revealCoordinate(coordinate) {
      if (!visibleBounds || !isInsideBox(coordinate, visibleBounds)) {
        get().centerOn(coordinate);
      }
    },
    moveCamera(cameraTarget) {
      set({ cameraTarget, fittedTarget: cameraTarget, isFollowing: false });
    },
    startFollowing(minZoom) {
      const { fix } = location.getState();
      set({
        isFollowing: true,
        fittedTarget: null,
        cameraTarget: fix && createCenteredTarget(fix, minZoom),
      });
    },
    stopFollowing() {
      set({ isFollowing: false, fittedTarget: null });
    },
    setHeadingUp(isHeadingUp) {
      set({ isHeadingUp, cameraTarget: isHeadingUp ? null : { bearingDeg: 0 } });
    },
    rotateToHeading(bearingDeg) {
      const { cameraTarget, isFollowing, isHeadingUp } = get();
      const { fix } = location.getState();
      if (isFollowing && isHeadingUp && fix && bearingDeg !== null) {
        // A new move cancels the one under way, so it names the center too.
        set({
          cameraTarget: { ...cameraTarget, center: { lat: fix.lat, lon: fix.lon }, bearingDeg },
        });
      }
    },
    setSelection(selection) {
      set({ selection, fittedTarget: null });
    },
    openWindCard() {
      const { fix } = location.getState();
      get().setSelection({ kind: 'wind' });
      if (!get().isFollowing && fix && visibleBounds && isInsideBox(fix, visibleBounds)) {
        get().centerOn(fix);
      }
    },
    setDraftCoordinate(draftCoordinate) {
      set({ draftCoordinate });
    },
    setModalName(modalName) {
      set({ modalName });
    },
  }));

  function shouldSaveCamera(camera: MapCamera): boolean {
    if (!store.getState().isFollowing) {
      return true;
    }
    // The default view is not stored, so that a first launch without a fix still ends up following.
    if (savedCamera === null) {
      return location.getState().fix !== null;
    }
    return (
      camera.zoom !== savedCamera.zoom ||
      getDistanceM(camera.center, savedCamera.center) > CAMERA_SAVE_DISTANCE_M
    );
  }

  function createCenteredTarget({ lat, lon }: Coordinate, minZoom = MIN_USEFUL_ZOOM): CameraTarget {
    const center = { lat, lon };
    return store.getState().camera.zoom < minZoom
      ? { center, zoom: Math.max(minZoom, FIELD_ZOOM) }
      : { center };
  }

  let isFirstFix = true;
  watchFixes(location, fix => {
    if (store.getState().isFollowing) {
      // Later fixes leave the zoom to the user.
      const cameraTarget = isFirstFix
        ? createCenteredTarget(fix)
        : { ...store.getState().cameraTarget, center: { lat: fix.lat, lon: fix.lon } };
      store.setState({ cameraTarget });
    }
    isFirstFix = false;
  });
  return store;
}
