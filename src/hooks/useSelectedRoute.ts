import { useMemo } from 'react';
import type { Route } from '../domain/route';
import { useAppStore, useStores } from './useAppStore';

/** The route that the main map shows, read again after each change to it. */
export function useSelectedRoute(): Route | null {
  const { routes } = useStores();
  const id = useAppStore('map', ({ selection }) =>
    selection?.kind === 'route' ? selection.id : null,
  );
  const summary = useAppStore('routes', state => state.routes.find(route => route.id === id));
  return useMemo(
    () => (summary ? routes.getState().loadRoute(summary.id) : null),
    [routes, summary],
  );
}
