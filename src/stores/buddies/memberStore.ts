import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  applyHidden,
  applyPosition,
  mergeRoster,
  removeExpiredPositions,
  type Member,
} from '../../domain/buddies/member';
import type { Services } from '../../interfaces/Services';
import { parseMember, parsePosition } from '../../lib/buddyPayloads';
import type { Schemas } from '../../lib/channelMessages';
import { listMembersByGroupId, replaceMembers, saveMember } from '../../offline/memberRepository';
import { runWithoutDiskSync } from '../../offline/runWithoutDiskSync';
import type { NoticeStore } from '../noticeStore';
import { watchStore } from '../watchStore';
import type { ConnectionStore } from './connectionStore';
import type { GroupStore } from './groupStore';

export interface MemberState {
  /** Each list includes the hunter, and is in order of joining. */
  membersByGroupId: Record<string, Member[]>;
  /** Does nothing for an unknown member. */
  updateMember(
    groupId: string,
    userId: string | undefined,
    applyChange: (member: Member) => Member,
  ): void;
}

export type MemberStore = StoreApi<MemberState>;

const NO_MEMBERS: Member[] = [];

export function selectMembers(state: MemberState, groupId: string | null): Member[] {
  return state.membersByGroupId[groupId ?? ''] ?? NO_MEMBERS;
}

/** A hunter is listed once for each shared group. */
export function listAllMembers({ membersByGroupId }: MemberState): Member[] {
  return Object.values(membersByGroupId).flat();
}

export function selectMember(
  state: MemberState,
  groupId: string | null,
  userId: string | undefined,
): Member | undefined {
  return selectMembers(state, groupId).find(member => member.userId === userId);
}

export function createMemberStore(
  { clock, database }: Services,
  {
    connection,
    groups,
    notices,
  }: { connection: ConnectionStore; groups: GroupStore; notices: NoticeStore },
): MemberStore {
  const { attemptSave } = notices.getState();
  const { parseServerTime, watchEvent } = connection.getState();
  const store = createStore<MemberState>(() => ({
    membersByGroupId: listMembersByGroupId(database),
    updateMember,
  }));

  function setMembers(groupId: string, members: Member[]): void {
    store.setState(state => ({
      membersByGroupId: { ...state.membersByGroupId, [groupId]: members },
    }));
  }

  function replaceRoster(groupId: string, members: Member[]): void {
    attemptSave(() => replaceMembers(database, groupId, members));
    setMembers(groupId, members);
  }

  function updateMember(
    groupId: string,
    userId: string | undefined,
    applyChange: (member: Member) => Member,
  ): void {
    const members = selectMembers(store.getState(), groupId);
    const member = members.find(other => other.userId === userId);
    const updated = member && applyChange(member);
    if (updated && updated !== member) {
      attemptSave(() => saveMember(database, groupId, updated));
      setMembers(
        groupId,
        members.map(other => (other === member ? updated : other)),
      );
    }
  }

  function updatePosition(position: Schemas['PositionEvent'], groupId: string): void {
    // A full group sends more than one a second, and each sync would block the JavaScript thread.
    runWithoutDiskSync(database, () =>
      updateMember(groupId, position.userId, member =>
        applyPosition(member, parsePosition(position, parseServerTime)),
      ),
    );
  }

  watchEvent('join', ({ members }, groupId) =>
    replaceRoster(
      groupId,
      members.map(member => parseMember(member, parseServerTime)),
    ),
  );
  watchEvent('presence', ({ members }, groupId) => {
    const roster = members.map(member => parseMember(member, parseServerTime));
    replaceRoster(groupId, mergeRoster(selectMembers(store.getState(), groupId), roster));
  });
  watchEvent('position', updatePosition);
  // The position saved with the deadline, which outlives the one in the join reply.
  watchEvent(
    'return_overdue',
    ({ position }, groupId) => position && updatePosition(position, groupId),
  );
  watchEvent('hidden', ({ userId, hidden }, groupId) =>
    updateMember(groupId, userId, member => applyHidden(member, hidden)),
  );

  watchStore(
    groups,
    state => state.groups,
    currentGroups => {
      for (const [groupId, members] of Object.entries(store.getState().membersByGroupId)) {
        if (members.length > 0 && !currentGroups.some(({ id }) => id === groupId)) {
          replaceRoster(groupId, []);
        }
      }
    },
  );

  // Expired positions leave the disk at launch, even if this device never reconnects.
  for (const [groupId, members] of Object.entries(store.getState().membersByGroupId)) {
    members.forEach(({ userId }) =>
      updateMember(groupId, userId, member => removeExpiredPositions(member, clock.getTimeMs())),
    );
  }
  return store;
}
