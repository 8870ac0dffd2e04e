import { useMemo } from 'react';
import type { Member } from '../domain/buddies/member';
import { selectMembers } from '../stores/buddies/memberStore';
import { useAppStore } from './useAppStore';

/** The members of the active group, the hunter included. */
export function useMembers(): Member[] {
  const activeGroupId = useAppStore('groups', state => state.activeGroupId);
  return useAppStore('members', state => selectMembers(state, activeGroupId));
}

/** The other members of the active group. */
export function useBuddies(): Member[] {
  const members = useMembers();
  const ownId = useAppStore('account', state => state.user?.id);
  return useMemo(() => members.filter(({ userId }) => userId !== ownId), [members, ownId]);
}

/** The buddies on the map: those of the active group, and any overdue in another. */
export function useMappedBuddies(): Member[] {
  const buddies = useBuddies();
  const overdueHunters = useAppStore('overdue', state => state.hunters);
  const ownId = useAppStore('account', state => state.user?.id);
  return useMemo(() => {
    const recordsByUserId = new Map(buddies.map(buddy => [buddy.userId, buddy]));
    // A hunter is visible in at most one group, and that group's record has the position.
    for (const hunter of overdueHunters) {
      if (hunter.userId !== ownId && (!hunter.isHidden || !recordsByUserId.has(hunter.userId))) {
        recordsByUserId.set(hunter.userId, hunter);
      }
    }
    return [...recordsByUserId.values()];
  }, [buddies, overdueHunters, ownId]);
}

/** Whether changes in the group reach this device now. */
export function useIsLive(): boolean {
  const isOnline = useAppStore('device', state => state.isOnline);
  return useAppStore('connection', state => state.status === 'live') && isOnline;
}
