import type { Coordinate } from '../utils/geodesy';
import type { Waypoint } from './route';

export const MAX_WAYPOINT_COUNT = 100;

export interface RouteDraft {
  waypoints: Waypoint[];
  snapped: boolean;
}

export interface DraftHistory {
  draft: RouteDraft;
  /** Oldest first. */
  earlierDrafts: RouteDraft[];
}

export type DraftEdit =
  | { type: 'append'; waypoint: Waypoint }
  | { type: 'move'; index: number; coordinate: Coordinate }
  | { type: 'remove'; index: number }
  | { type: 'setSnapped'; snapped: boolean };

export function createWaypoint(
  { lat, lon }: Coordinate,
  point?: { id: string; name: string },
): Waypoint {
  return { lat, lon, pointId: point?.id ?? null, name: point?.name ?? null };
}

/** A moved waypoint is no longer at its saved point. */
function moveWaypoint(waypoint: Waypoint, coordinate: Coordinate): Waypoint {
  return { ...createWaypoint(coordinate), name: waypoint.pointId ? null : waypoint.name };
}

function applyEdit(draft: RouteDraft, edit: DraftEdit): RouteDraft {
  const { waypoints } = draft;
  switch (edit.type) {
    case 'append':
      return { ...draft, waypoints: [...waypoints, edit.waypoint] };
    case 'move':
      return {
        ...draft,
        waypoints: waypoints.map((waypoint, index) =>
          index === edit.index ? moveWaypoint(waypoint, edit.coordinate) : waypoint,
        ),
      };
    case 'remove':
      return { ...draft, waypoints: waypoints.filter((_, index) => index !== edit.index) };
    case 'setSnapped':
      return { ...draft, snapped: edit.snapped };
  }
}

export function reduceDraftHistory(
  { draft, earlierDrafts }: DraftHistory,
  action: DraftEdit | { type: 'undo' },
): DraftHistory {
  return action.type === 'undo'
    ? {
        draft: earlierDrafts[earlierDrafts.length - 1] ?? draft,
        earlierDrafts: earlierDrafts.slice(0, -1),
      }
    : { draft: applyEdit(draft, action), earlierDrafts: [...earlierDrafts, draft] };
}
