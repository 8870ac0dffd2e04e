import { createDirectPlan, createRoutePlan, createTrackPlan } from '../domain/guidance/plan';
import type { NavigationSession, NavigationTarget } from '../domain/navigationSession';
import type { PointStore } from './pointStore';
import type { RouteStore } from './routeStore';

/** Returns null when the target no longer exists. */
export function resolveNavigationTarget(
  target: NavigationTarget,
  { points, routes }: { points: PointStore; routes: RouteStore },
): Pick<NavigationSession, 'name' | 'plan'> | null {
  switch (target.type) {
    case 'point': {
      const point = points.getState().points.find(({ id }) => id === target.id);
      return point ? { name: point.name, plan: createDirectPlan(point) } : null;
    }
    case 'route': {
      const route = routes.getState().loadRoute(target.id);
      return route && { name: route.name, plan: createRoutePlan(route) };
    }
    case 'place':
      return { name: target.name, plan: createDirectPlan(target.coordinate) };
    case 'track': {
      const segments = target.segments.filter(segment => segment.length > 0);
      return segments.length > 0
        ? { name: target.name, plan: createTrackPlan(segments, target.isReversed) }
        : null;
    }
    case 'buddy':
    case 'sos':
      return { name: target.name, plan: target.position && createDirectPlan(target.position) };
  }
}
