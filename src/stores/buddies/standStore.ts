import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Stand } from '../../domain/buddies/member';
import { findPayload, type OutboxPayloads } from '../../domain/buddies/outbox';
import { i18n } from '../../i18n/i18n';
import type { Services } from '../../interfaces/Services';
import { hasErrorCode } from '../../lib/apiError';
import { createStandRequest } from '../../lib/buddyPayloads';
import type { Coordinate } from '../../utils/geodesy';
import type { NoticeStore } from '../noticeStore';
import type { AccountStore } from './accountStore';
import { selectMember, type MemberStore } from './memberStore';
import type { OutboxStore } from './outboxStore';
import { selectVisibleGroupId, type SharingStore } from './sharingStore';

export interface StandState {
  /** The hunter's own check-in, queued or stored. It may have expired. */
  stand: Stand | null;
  /** Whether a change has yet to reach the server. */
  isPending: boolean;
  /** Does nothing unless the hunter is sharing. */
  checkIn(point: Coordinate & { name: string }): void;
  leaveStand(): void;
}

export type StandStore = StoreApi<StandState>;

interface Dependencies {
  account: AccountStore;
  members: MemberStore;
  notices: NoticeStore;
  outbox: OutboxStore;
  sharing: SharingStore;
}

export function createStandStore(
  { clock }: Services,
  { account, members, notices, outbox, sharing }: Dependencies,
): StandStore {
  const { callApi } = account.getState();
  const { enqueue, registerSender } = outbox.getState();
  const getVisibleGroupId = (): string | null => selectVisibleGroupId(sharing.getState());

  const store = createStore<StandState>(() => ({
    ...deriveStand(getVisibleGroupId()),
    checkIn({ name, lat, lon }) {
      const groupId = getVisibleGroupId();
      if (groupId !== null) {
        const stand = { name, lat, lon, accuracyM: null, timeMs: clock.getTimeMs() };
        enqueue('stand', { groupId, stand }, groupId);
      }
    },
    leaveStand: () => deleteStand(getVisibleGroupId()),
  }));

  function deriveStand(groupId: string | null): Pick<StandState, 'stand' | 'isPending'> {
    const queued = findPayload(outbox.getState().entries, 'stand', groupId ?? '');
    const stored = selectMember(members.getState(), groupId, account.getState().user?.id);
    return { stand: (queued ?? stored)?.stand ?? null, isPending: queued !== undefined };
  }

  /** Replaces a queued check-in too, which may be stored with only its acknowledgment lost. */
  function deleteStand(groupId: string | null): void {
    if (groupId !== null && deriveStand(groupId).stand) {
      enqueue('stand', { groupId, stand: null }, groupId);
    }
  }

  async function sendCheckIn(groupId: string, stand: Stand): Promise<void> {
    const { entries } = outbox.getState();
    // The server refuses a check-in before the unhide, and a later check-out would delete it.
    const isCheckOutQueued = findPayload(entries, 'return', groupId)?.change.type === 'checkOut';
    if (findPayload(entries, 'sharing') || isCheckOutQueued) {
      throw new Error('The check-in is deferred until the earlier outbox entries are sent.');
    }
    const body = createStandRequest(stand, clock.getTimeMs());
    await callApi(api =>
      api.PUT('/groups/{groupId}/stand', { params: { path: { groupId } }, body }),
    ).catch((error: unknown) => {
      if (hasErrorCode(error, 'member_hidden', 'invalid_request')) {
        notices.getState().showNotice(i18n.t('stand.refused'));
      }
      throw error;
    });
  }

  async function sendStand(payload: OutboxPayloads['stand']): Promise<void> {
    const { groupId } = payload;
    const stand = groupId === getVisibleGroupId() ? payload.stand : null;
    await (stand
      ? sendCheckIn(groupId, stand)
      : callApi(api => api.DELETE('/groups/{groupId}/stand', { params: { path: { groupId } } })));
    if (payload === findPayload(outbox.getState().entries, 'stand', groupId)) {
      members
        .getState()
        .updateMember(groupId, account.getState().user?.id, member => ({ ...member, stand }));
    }
  }

  registerSender('stand', {
    finalErrorCodes: ['group_not_found', 'invalid_request', 'member_hidden'],
    send: sendStand,
  });
  // The server never hears of a Hide that is undone offline, so the deletion is queued separately.
  sharing.subscribe((state, previousState) => {
    if (selectVisibleGroupId(state) !== selectVisibleGroupId(previousState)) {
      deleteStand(selectVisibleGroupId(previousState));
    }
  });
  [members, outbox, sharing].forEach(source =>
    source.subscribe(() => store.setState(deriveStand(getVisibleGroupId()))),
  );
  return store;
}
