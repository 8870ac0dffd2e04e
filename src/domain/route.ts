import type { Coordinate } from '../utils/geodesy';

export interface Waypoint extends Coordinate {
  /** The saved point that this waypoint was made from. */
  pointId: string | null;
  name: string | null;
}

export interface RouteWaypoint extends Waypoint {
  /** The index of this waypoint's vertex in `Route.geometry`. It never decreases along the route. */
  geometryIndex: number;
  /** Whether the leg that ends here is straight although snapping was requested. */
  isFallbackLeg: boolean;
}

export interface Route {
  id: string;
  name: string;
  /** At least two: the first and the last vertex of `geometry`. */
  waypoints: RouteWaypoint[];
  snapped: boolean;
  geometry: Coordinate[];
  distanceM: number;
  notes: string | null;
  createdAt: number;
  updatedAt: number;
}

/** What a list shows of a route. Its size does not depend on the geometry's. */
export interface RouteSummary extends Omit<Route, 'waypoints' | 'geometry'> {
  waypointCount: number;
  previewPath: Coordinate[];
}
