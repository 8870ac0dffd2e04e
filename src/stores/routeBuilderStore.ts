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
import type { DeviceStore } from './deviceStore';

export interface RouteBuilderState extends DraftHistory {
  legs: DraftLeg[];
  editDraft(edit: DraftEdit | { type: 'undo' }): void;
  /** Asks again for the legs that the server has not answered. */
  retrySnapping(): void;
}

export type RouteBuilderStore = StoreApi<RouteBuilderState>;

/** One for each opening of the builder. `route` is null for a new route. */
export function createRouteBuilderStore(
  services: Services,
  { device }: { device: DeviceStore },
  route: Route | null,
): RouteBuilderStore {
  const callApi = createApiClient(services);
  const requestedKeys = new Set<string>();
  let results = route ? getSavedLegResults(route) : {};

  const store = createStore<RouteBuilderState>((set, get) => ({
    draft: { waypoints: route?.waypoints ?? [], snapped: route?.snapped ?? true },
    earlierDrafts: [],
    legs: [],
    editDraft(edit) {
      updateLegs(reduceDraftHistory(get(), edit));
    },
    retrySnapping() {
      results = removeUnavailableResults(results);
      updateLegs(get());
    },
  }));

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
  }

  updateLegs(store.getState());
  return store;
}
