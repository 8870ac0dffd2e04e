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

/** Whether changes in the group reach this device now. */
export function useIsLive(): boolean {
  const isOnline = useAppStore('device', state => state.isOnline);
  return useAppStore('connection', state => state.status === 'live') && isOnline;
}
