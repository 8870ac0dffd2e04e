import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Route, RouteSummary } from '../domain/route';
import type { Services } from '../interfaces/Services';
import {
  deleteRoute,
  findRoute,
  listRouteSummaries,
  renameRoute,
  saveRoute,
} from '../offline/routeRepository';
import type { NoticeStore } from './noticeStore';

export interface RouteState {
  routes: RouteSummary[];
  /** Reads the whole route, with its geometry, from the database. */
  loadRoute(id: string): Route | null;
  /** Updates the route with `id`, or adds one. Returns its id, or null when the write failed. */
  saveRoute(draft: Omit<Route, 'id' | 'createdAt' | 'updatedAt'>, id?: string): string | null;
  renameRoute(id: string, name: string): boolean;
  deleteRoute(id: string): void;
  reloadRoutes(): void;
}

export type RouteStore = StoreApi<RouteState>;

export function createRouteStore(
  { clock, database, generateId }: Services,
  { notices }: { notices: NoticeStore },
): RouteStore {
  function applyChange(write: () => void): boolean {
    const isSaved = notices.getState().attemptSave(write);
    store.getState().reloadRoutes();
    return isSaved;
  }

  const store = createStore<RouteState>((set, get) => ({
    routes: listRouteSummaries(database),
    loadRoute(id) {
      return findRoute(database, id);
    },
    saveRoute(draft, id = generateId()) {
      const updatedAt = clock.getTimeMs();
      const createdAt = get().routes.find(route => route.id === id)?.createdAt ?? updatedAt;
      return applyChange(() => saveRoute(database, { ...draft, id, createdAt, updatedAt }))
        ? id
        : null;
    },
    renameRoute(id, name) {
      return applyChange(() => renameRoute(database, id, name, clock.getTimeMs()));
    },
    deleteRoute(id) {
      applyChange(() => deleteRoute(database, id));
    },
    reloadRoutes() {
      set({ routes: listRouteSummaries(database) });
    },
  }));
  return store;
}
