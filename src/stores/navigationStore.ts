import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Fix } from '../domain/fix';
import { advanceProgress, stepWaypoint } from '../domain/guidance/advanceProgress';
import { getGuidance, type Guidance } from '../domain/guidance/guidance';
import { hasSameShape } from '../domain/guidance/plan';
import { INITIAL_PROGRESS, isCheckpoint, type GuidanceProgress } from '../domain/guidance/progress';
import { appendRecentFix, getAverageSpeedMps } from '../domain/guidance/speed';
import {
  isMovingTarget,
  type NavigationSession,
  type NavigationTarget,
  type ReportedPosition,
} from '../domain/navigationSession';
import type { Services } from '../interfaces/Services';
import {
  deleteNavigationSession,
  readNavigationSession,
  saveNavigationProgress,
  saveNavigationSession,
} from '../offline/navigationRepository';
import { runWithoutDiskSync } from '../offline/runWithoutDiskSync';
import { selectCurrentFix, watchFixes, type LocationStore } from './locationStore';
import type { MapStore } from './mapStore';
import type { NoticeStore } from './noticeStore';
import type { PointStore } from './pointStore';
import { resolveNavigationTarget } from './resolveNavigationTarget';
import type { RouteStore } from './routeStore';
import { watchStore } from './watchStore';

export interface NavigationState {
  session: NavigationSession | null;
  /** From the last fix, however old; null without one or without a target position. */
  guidance: Guidance | null;
  /** Applies no gate: screens call it through `useStartNavigation`. */
  startNavigation(target: NavigationTarget): void;
  endNavigation(): void;
  /** Ends the navigation only if it leads to this target. */
  endNavigationTo(type: NavigationTarget['type'], id: string): void;
  /** Updates a buddy or SOS target. Null removes its position from the panel and the map. */
  moveTarget(position: ReportedPosition | null): void;
  stepWaypoint(step: 1 | -1): void;
}

export type NavigationStore = StoreApi<NavigationState>;

interface Dependencies {
  location: LocationStore;
  map: MapStore;
  notices: NoticeStore;
  points: PointStore;
  routes: RouteStore;
}

export function createNavigationStore(
  { clock, database, device }: Services,
  { location, map, notices, points, routes }: Dependencies,
): NavigationStore {
  const { attemptSave } = notices.getState();
  let recentFixes: Fix[] = [];

  const store = createStore<NavigationState>((set, get) => ({
    session: null,
    guidance: null,
    startNavigation(target) {
      const resolvedTarget = resolveNavigationTarget(target, { points, routes });
      if (resolvedTarget) {
        const session = {
          ...resolvedTarget,
          target,
          progress: INITIAL_PROGRESS,
          startedAt: clock.getTimeMs(),
        };
        attemptSave(() => saveNavigationSession(database, session));
        applyCurrentFix(session);
      }
    },
    endNavigation() {
      attemptSave(() => deleteNavigationSession(database));
      set({ session: null, guidance: null });
    },
    endNavigationTo(type, id) {
      const target = get().session?.target;
      if (target?.type === type && target.id === id) {
        get().endNavigation();
      }
    },
    moveTarget(position) {
      const target = get().session?.target;
      if (target && isMovingTarget(target)) {
        refreshTarget({ ...target, position });
      }
    },
    stepWaypoint(step) {
      const { session } = get();
      if (session?.plan) {
        setProgress(
          session,
          stepWaypoint(session.plan, session.progress, step, location.getState().fix),
        );
      }
    },
  }));

  function setProgress(session: NavigationSession, progress: GuidanceProgress): void {
    const { fix } = location.getState();
    if (isCheckpoint(session.progress, progress)) {
      // After a power loss, the next fixes recover an older checkpoint.
      attemptSave(() =>
        runWithoutDiskSync(database, () => saveNavigationProgress(database, progress)),
      );
    }
    store.setState({
      session: { ...session, progress },
      guidance:
        session.plan &&
        fix &&
        getGuidance(session.plan, progress, fix, getAverageSpeedMps(recentFixes)),
    });
  }

  function applyCurrentFix(session: NavigationSession, previous = session.progress): void {
    const fix = selectCurrentFix(location.getState());
    const progress = session.plan && fix ? advanceProgress(session.plan, previous, fix) : previous;
    if (
      progress.waypointIndex > previous.waypointIndex ||
      (progress.hasArrived && !session.progress.hasArrived)
    ) {
      device.vibrate();
    }
    setProgress(session, progress);
  }

  function refreshTarget(target = store.getState().session?.target): void {
    const { session, endNavigation } = store.getState();
    if (!session || !target) {
      return;
    }
    const resolvedTarget = resolveNavigationTarget(target, { points, routes });
    if (!resolvedTarget) {
      endNavigation();
      return;
    }
    const progress = hasSameShape(session.plan, resolvedTarget.plan)
      ? session.progress
      : INITIAL_PROGRESS;
    applyCurrentFix({ ...session, ...resolvedTarget, target }, progress);
  }

  watchStore(
    store,
    state => state.session !== null,
    isActive => location.getState().setUse('navigation', isActive),
  );
  watchStore(
    points,
    state => state.points,
    () => refreshTarget(),
  );
  watchStore(
    routes,
    state => state.routes,
    () => refreshTarget(),
  );
  watchFixes(location, fix => {
    recentFixes = appendRecentFix(recentFixes, fix);
    const { session } = store.getState();
    if (session) {
      applyCurrentFix(session);
    }
  });

  const storedSession = readNavigationSession(database);
  const restoredTarget =
    storedSession && resolveNavigationTarget(storedSession.target, { points, routes });
  store.setState({
    session: storedSession && restoredTarget && { ...storedSession, ...restoredTarget },
  });
  if (restoredTarget) {
    map.getState().startFollowing();
  }
  return store;
}
