import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  getDraftLegs,
  getSavedLegResults,
  removeUnavailableResults,
  type DraftLeg,
  type LegRequest,
} from '../domain/draftLegs';
import type { Route } from '../domain/route';
import { reduceDraftHistory, type DraftEdit, type DraftHistory } from '../domain/routeDraft';
import type { Services } from '../interfaces/Services';
import { createApiClient } from '../lib/apiClient';
import { fetchSnappedLeg } from '../lib/fetchSnappedLeg';
import { createStoredRouteDraft } from '../offline/routeDraftRepository';
import type { DeviceStore } from './deviceStore';
import type { NoticeStore } from './noticeStore';

export interface RouteBuilderState extends DraftHistory {
  legs: DraftLeg[];
  /** Whether the builder opened on edits that a kill had interrupted. */
  isRestored: boolean;
  editDraft(edit: DraftEdit | { type: 'undo' }): void;
  /** Asks again for the legs that the server has not answered. */
  retrySnapping(): void;
  /** Call it after saving or discarding. It deletes the stored edits. */
  closeDraft(): void;
}

type RouteBuilderStore = StoreApi<RouteBuilderState>;

/** One for each opening of the builder. `route` is null for a new route. */
export function createRouteBuilderStore(
  services: Services,
  { device, notices }: { device: DeviceStore; notices: NoticeStore },
  route: Route | null,
): RouteBuilderStore {
  const callApi = createApiClient(services);
  const requestedKeys = new Set<string>();
  const routeId = route?.id ?? null;
  const storedDraft = createStoredRouteDraft(services.database);
  const stored = storedDraft.read();
  const restored = stored?.routeId === routeId ? stored : null;
  const savedDraft = { waypoints: route?.waypoints ?? [], snapped: route?.snapped ?? true };
  let results = { ...(route && getSavedLegResults(route)), ...restored?.results };
  let isClosed = false;

  const store = createStore<RouteBuilderState>((set, get) => ({
    draft: restored?.draft ?? savedDraft,
    earlierDrafts: restored ? [savedDraft] : [],
    legs: [],
    isRestored: restored !== null,
    editDraft(edit) {
      updateLegs(reduceDraftHistory(get(), edit));
      storeDraft();
    },
    retrySnapping() {
      results = removeUnavailableResults(results);
      updateLegs(get());
    },
    closeDraft() {
      isClosed = true;
      notices.getState().attemptSave(storedDraft.remove);
    },
  }));

  function storeDraft(): void {
    const { draft, earlierDrafts, legs } = store.getState();
    const snappedLegs = legs.filter(leg => !leg.isFallback);
    const legResults = Object.fromEntries(
      snappedLegs.map(({ key, geometry }) => [key, { geometry }]),
    );
    notices
      .getState()
      .attemptSave(() =>
        earlierDrafts.length > 0
          ? storedDraft.write({ routeId, draft, results: legResults })
          : storedDraft.remove(),
      );
  }

  function updateLegs({ draft, earlierDrafts }: DraftHistory): void {
    const legs = getDraftLegs(draft, results, device.getState().isOnline);
    store.setState({ draft, earlierDrafts, legs });
    legs
      .filter(leg => leg.isPending && !requestedKeys.has(leg.key))
      .forEach(leg => void snapLeg(leg));
  }

  async function snapLeg(request: LegRequest): Promise<void> {
    requestedKeys.add(request.key);
    const result = await fetchSnappedLeg(callApi, request);
    requestedKeys.delete(request.key);
    results = { ...results, [request.key]: result };
    updateLegs(store.getState());
    if (!isClosed) {
      storeDraft();
    }
  }

  updateLegs(store.getState());
  return store;
}
