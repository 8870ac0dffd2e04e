import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Route } from '../domain/route';
import { MAX_WAYPOINT_COUNT } from '../domain/routeDraft';
import { joinLegs } from '../domain/routeLegs';
import { createRouteBuilderStore, type RouteBuilderState } from '../stores/routeBuilderStore';
import { watchStore } from '../stores/watchStore';
import { useStores } from './useAppStore';
import { useServices } from './useServices';

export interface RouteBuilder extends Omit<RouteBuilderState, 'earlierDrafts' | 'isRestored'> {
  name: string;
  distanceM: number;
  canUndo: boolean;
  hasChanges: boolean;
  /** The waypoint that a tap on the map moves. Any edit clears it. */
  selectedIndex: number | null;
  setSelectedIndex(index: number | null): void;
  setName(name: string): void;
  /** Returns the route's id, or null when the write failed. */
  saveRoute(): string | null;
}

/** `route` is null for a new route. */
export function useRouteBuilder(route: Route | null): RouteBuilder {
  const { t } = useTranslation();
  const services = useServices();
  const { device, notices, routes } = useStores();
  const [store] = useState(() => createRouteBuilderStore(services, { device, notices }, route));
  const { draft, earlierDrafts, legs, isRestored, closeDraft, editDraft, retrySnapping } =
    useStore(store);
  const [initialName] = useState(
    () =>
      route?.name ??
      t('routes.builder.defaultName', { number: routes.getState().routes.length + 1 }),
  );
  const [name, setName] = useState(initialName);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const shape = useMemo(() => joinLegs(draft.waypoints, legs), [draft, legs]);

  useEffect(
    () => watchStore(device, state => state.isOnline, retrySnapping),
    [device, retrySnapping],
  );

  useEffect(() => {
    if (isRestored) {
      notices.getState().showNotice(t('routes.builder.draftRestored'));
    }
  }, [isRestored, notices, t]);

  return {
    draft,
    legs,
    name,
    distanceM: shape.distanceM,
    canUndo: earlierDrafts.length > 0,
    hasChanges: earlierDrafts.length > 0 || name !== initialName,
    selectedIndex,
    setSelectedIndex,
    setName,
    retrySnapping,
    closeDraft,
    editDraft(edit) {
      setSelectedIndex(null);
      if (edit.type === 'append' && draft.waypoints.length >= MAX_WAYPOINT_COUNT) {
        notices
          .getState()
          .showNotice(t('routes.builder.waypointLimit', { limit: MAX_WAYPOINT_COUNT }));
      } else {
        editDraft(edit);
      }
    },
    saveRoute() {
      return routes
        .getState()
        .saveRoute(
          { ...shape, name, snapped: draft.snapped, notes: route?.notes ?? null },
          route?.id,
        );
    },
  };
}
