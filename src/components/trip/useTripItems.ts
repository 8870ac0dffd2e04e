import { useMemo } from 'react';
import { listTripItems, type TripItem } from '../../domain/trip/tripItems';
import { useAppStore } from '../../hooks/useAppStore';

/** Every saved point, and every saved route with its whole geometry. */
export function useTripItems(): TripItem[] {
  const points = useAppStore('points', state => state.points);
  const { routes, loadRoute } = useAppStore('routes', state => state);
  return useMemo(
    () =>
      listTripItems(
        points,
        routes.flatMap(({ id }) => loadRoute(id) ?? []),
      ),
    [loadRoute, points, routes],
  );
}
