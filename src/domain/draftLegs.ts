import type { Coordinate } from '../utils/geodesy';
import type { Route } from './route';
import type { RouteDraft } from './routeDraft';
import { splitLegs, type RouteLeg } from './routeLegs';

export type FallbackReason =
  'noTrailNearby' | 'notConnected' | 'tooLong' | 'offline' | 'unavailable';

export type LegResult = { geometry: Coordinate[] } | { fallbackReason: FallbackReason };

/** By `LegRequest.key`. An answer belongs to its two ends, so a late one cannot alter another leg. */
export type LegResults = Record<string, LegResult>;

export interface LegRequest {
  key: string;
  start: Coordinate;
  end: Coordinate;
}

export interface DraftLeg extends RouteLeg, LegRequest {
  fallbackReason: FallbackReason | null;
  /** Whether the router has yet to answer. */
  isPending: boolean;
}

function listLegRequests({ waypoints, snapped }: RouteDraft): LegRequest[] {
  return waypoints.slice(1).map((end, index) => {
    const start = waypoints[index] ?? end;
    return { key: [snapped, start.lat, start.lon, end.lat, end.lon].join(), start, end };
  });
}

/** The legs of a saved or imported route keep their shape until one of their ends moves. */
export function getSavedLegResults(route: Route): LegResults {
  const legs = splitLegs(route);
  return Object.fromEntries(
    listLegRequests(route).flatMap(({ key }, index) => {
      const leg = legs[index];
      return leg && !leg.isFallback ? [[key, { geometry: leg.geometry }]] : [];
    }),
  );
}

export function getDraftLegs(
  draft: RouteDraft,
  results: LegResults,
  isOnline: boolean,
): DraftLeg[] {
  return listLegRequests(draft).map(request => {
    const result = results[request.key];
    if (result && 'geometry' in result) {
      return { ...request, ...result, isFallback: false, fallbackReason: null, isPending: false };
    }
    const isUnanswered = draft.snapped && !result;
    return {
      ...request,
      geometry: [request.start, request.end],
      isFallback: draft.snapped,
      fallbackReason: isUnanswered && !isOnline ? 'offline' : (result?.fallbackReason ?? null),
      isPending: isUnanswered && isOnline,
    };
  });
}

export function removeUnavailableResults(results: LegResults): LegResults {
  return Object.fromEntries(
    Object.entries(results).filter(
      ([, result]) => 'geometry' in result || result.fallbackReason !== 'unavailable',
    ),
  );
}
