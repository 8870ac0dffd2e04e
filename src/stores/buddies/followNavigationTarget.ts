import { findLatestPosition, type SharedPosition } from '../../domain/buddies/member';
import type { Services } from '../../interfaces/Services';
import type { NavigationStore } from '../navigationStore';
import { listAllMembers, type MemberStore } from './memberStore';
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
    const allMembers = listAllMembers(members.getState());
    const hunters = type === 'sos' ? sos.getState().buddyAlerts : allMembers;
    const hunter = hunters.find(other => other.userId === userId);
    const position = type === 'sos' ? hunter?.position : null;
    return hunter && findLatestPosition(allMembers, { userId, position }, clock.getTimeMs());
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
