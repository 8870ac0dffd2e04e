import { useMemo } from 'react';
import {
  createAreaListEntry,
  filterByText,
  sortByDistance,
  type PointListEntry,
} from '../domain/pointList';
import type { RouteSummary } from '../domain/route';
import type { TrackSummary } from '../domain/track';
import type { Coordinate } from '../utils/geodesy';
import { useAppStore } from './useAppStore';
import { useSavedTracks } from './useSavedTracks';

export type OwnItem =
  | { kind: 'point'; record: PointListEntry }
  | { kind: 'route'; record: RouteSummary }
  | { kind: 'track'; record: TrackSummary };

/** The user's points and areas that match `text`, nearest first, then the routes and tracks. */
export function useOwnItemSearch(text: string, origin: Coordinate): OwnItem[] {
  const points = useAppStore('points', state => state.points);
  const areas = useAppStore('areas', state => state.areas);
  const routes = useAppStore('routes', state => state.routes);
  const tracks = useSavedTracks();
  const entries = useMemo(() => [...points, ...areas.map(createAreaListEntry)], [areas, points]);

  return useMemo(() => {
    if (text === '') {
      return [];
    }
    const nearestEntries = sortByDistance(filterByText(entries, text), origin);
    return [
      ...nearestEntries.map((record): OwnItem => ({ kind: 'point', record })),
      ...filterByText(routes, text).map((record): OwnItem => ({ kind: 'route', record })),
      ...filterByText(tracks, text).map((record): OwnItem => ({ kind: 'track', record })),
    ];
  }, [entries, origin, routes, text, tracks]);
}
