import type { TFunction } from 'i18next';
import { isMovingTarget, type NavigationSession } from '../../domain/navigationSession';
import { formatAge } from '../../utils/formatTime';

function getStatus(
  t: TFunction,
  { target, plan, progress }: NavigationSession,
  nowMs: number,
): string {
  // A buddy may have left the position that the user arrived at, so its age always shows.
  if (isMovingTarget(target) && target.position) {
    return t('navigation.status.lastSeen', { age: formatAge(nowMs - target.position.timeMs) });
  }
  if (plan && progress.hasArrived) {
    return t('navigation.status.arrived');
  }
  if (target.type === 'track') {
    return t(target.isReversed ? 'navigation.status.backtrack' : 'navigation.status.follow');
  }
  return plan?.kind === 'route'
    ? t('navigation.status.waypoint', {
        number: progress.waypointIndex + 1,
        total: plan.waypoints.length,
      })
    : t('navigation.status.direct');
}

/** The two lines that head the navigation panel. */
export function describeSession(
  t: TFunction,
  session: NavigationSession,
  nowMs: number,
): { status: string; title: string } {
  const { name, plan, progress } = session;
  const title =
    plan?.kind === 'route'
      ? (plan.waypoints[progress.waypointIndex]?.name ??
        t('routes.waypointName', { number: progress.waypointIndex + 1 }))
      : name;
  return { status: getStatus(t, session, nowMs), title };
}
