import { getVisiblePosition, type SharedPosition } from '../../domain/buddies/member';
import type { Services } from '../../interfaces/Services';
import type { NavigationStore } from '../navigationStore';
import type { MemberStore } from './memberStore';
import type { SosStore } from './sosStore';

/** Keeps a navigation to a buddy or an SOS on the latest position. The target's `id` is a user id. */
export function followNavigationTarget(
  { clock }: Services,
  {
    members,
    navigation,
    sos,
  }: { members: MemberStore; navigation: NavigationStore; sos: SosStore },
): void {
  /** Undefined when the buddy has left or the SOS is resolved. */
  function findPosition(type: 'buddy' | 'sos', userId: string): SharedPosition | null | undefined {
    const memberships = Object.values(members.getState().membersByGroupId)
      .flat()
      .filter(member => member.userId === userId);
    const positions = memberships.flatMap(
      member => getVisiblePosition(member, clock.getTimeMs()) ?? [],
    );
    const alert = sos.getState().buddyAlerts.find(other => other.userId === userId);
    if (type === 'sos' ? !alert : memberships.length === 0) {
      return undefined;
    }
    if (type === 'sos' && alert?.position) {
      positions.push(alert.position);
    }
    return positions.sort((a, b) => b.timeMs - a.timeMs)[0] ?? null;
  }

  function updateTarget(): void {
    const { session, endNavigation, moveTarget } = navigation.getState();
    const target = session?.target;
    if (target?.type !== 'buddy' && target?.type !== 'sos') {
      return;
    }
    const position = findPosition(target.type, target.id);
    if (position === undefined) {
      endNavigation();
    } else if (position !== target.position) {
      moveTarget(position);
    }
  }

  updateTarget();
  members.subscribe(updateTarget);
  sos.subscribe(updateTarget);
}
