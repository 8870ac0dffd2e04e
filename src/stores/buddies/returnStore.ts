import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Member } from '../../domain/buddies/member';
import { findPayload } from '../../domain/buddies/outbox';
import { applyReturnChange, type ReturnChange } from '../../domain/buddies/rollCall';
import { i18n } from '../../i18n/i18n';
import type { Services } from '../../interfaces/Services';
import { hasErrorCode } from '../../lib/apiError';
import { sendReturnChange } from '../../lib/sendReturnChange';
import { createStoredValue } from '../../offline/storedValueRepository';
import type { NoticeStore } from '../noticeStore';
import type { AccountStore } from './accountStore';
import type { ConnectionStore } from './connectionStore';
import type { GroupStore } from './groupStore';
import { selectMember, type MemberStore } from './memberStore';
import type { OutboxStore } from './outboxStore';
import type { SharingStore } from './sharingStore';
import type { StandStore } from './standStore';

interface OwnReturn {
  /** The group that holds the deadline, also after a switch of groups. Without one, the active group. */
  groupId: string | null;
  /** The deadline that the server has. */
  storedDeadlineMs: number | null;
  queuedChange: ReturnChange | null;
  /** The deadline once `queuedChange` is applied. */
  deadlineMs: number | null;
  /** Whether the server has alerted the group. */
  isOverdue: boolean;
}

/** Deadlines are on the server's clock and never converted, so every phone shows the same time. */
export interface ReturnState extends OwnReturn {
  /** How far this device's clock was ahead of the server's at the last connection. */
  clockOffsetMs: number;
  /** Returns false, and changes nothing, when `deadlineMs` has passed. */
  setDeadline(deadlineMs: number): boolean;
  clearDeadline(): void;
  checkOut(): void;
}

export type ReturnStore = StoreApi<ReturnState>;

interface Dependencies {
  account: AccountStore;
  connection: ConnectionStore;
  groups: GroupStore;
  members: MemberStore;
  notices: NoticeStore;
  outbox: OutboxStore;
  sharing: SharingStore;
  stand: StandStore;
}

export function createReturnStore(
  { clock, database }: Services,
  { account, connection, groups, members, notices, outbox, sharing, stand }: Dependencies,
): ReturnStore {
  const storedOffset = createStoredValue<number>(database, 'clockOffsetMs');

  const store = createStore<ReturnState>((_, get) => ({
    ...deriveOwnReturn(),
    clockOffsetMs: storedOffset.read() ?? 0,
    setDeadline(deadlineMs) {
      const isFuture = deadlineMs > clock.getTimeMs() - get().clockOffsetMs;
      if (isFuture) {
        enqueueChange(get().groupId, { type: 'set', deadlineMs });
        sharing.getState().connect();
      }
      return isFuture;
    },
    clearDeadline: () => enqueueChange(get().groupId, { type: 'clear' }),
    checkOut() {
      stand.getState().leaveStand();
      new Set([get().groupId, groups.getState().activeGroupId]).forEach(groupId =>
        enqueueChange(groupId, { type: 'checkOut' }),
      );
    },
  }));

  function enqueueChange(groupId: string | null, change: ReturnChange): void {
    if (groupId !== null) {
      outbox.getState().enqueue('return', { groupId, change }, groupId);
    }
  }

  function findQueuedChange(groupId: string | null): ReturnChange | null {
    return findPayload(outbox.getState().entries, 'return', groupId ?? '')?.change ?? null;
  }

  function findOwnMember(groupId: string | null): Member | undefined {
    return selectMember(members.getState(), groupId, account.getState().user?.id);
  }

  function deriveOwnReturn(): OwnReturn {
    const { activeGroupId, groups: allGroups } = groups.getState();
    const groupId =
      allGroups.find(
        ({ id }) => findOwnMember(id)?.deadlineMs || findQueuedChange(id)?.type === 'set',
      )?.id ?? activeGroupId;
    const { deadlineMs: storedDeadlineMs = null, isOverdue = false } = findOwnMember(groupId) ?? {};
    const queuedChange = findQueuedChange(groupId);
    const queuedDeadlineMs = queuedChange?.type === 'set' ? queuedChange.deadlineMs : null;
    const deadlineMs = queuedChange ? queuedDeadlineMs : storedDeadlineMs;
    return { groupId, storedDeadlineMs, queuedChange, deadlineMs, isOverdue };
  }

  outbox.getState().registerSender('return', {
    finalErrorCodes: ['group_not_found', 'invalid_request'],
    async send({ groupId, change }) {
      const { callApi, user } = account.getState();
      await sendReturnChange(callApi, groupId, change).catch((error: unknown) => {
        if (hasErrorCode(error, 'invalid_request')) {
          notices.getState().showNotice(i18n.t('rollCall.refused'));
        }
        throw error;
      });
      // The socket may be closed, so the acknowledgment updates the roster too.
      if (change === findQueuedChange(groupId)) {
        members
          .getState()
          .updateMember(groupId, user?.id, member =>
            applyReturnChange(member, change, clock.getTimeMs()),
          );
      }
    },
  });
  connection.getState().watchEvent('join', ({ serverTime }) => {
    const clockOffsetMs = clock.getTimeMs() - Date.parse(serverTime);
    notices.getState().attemptSave(() => storedOffset.write(clockOffsetMs));
    store.setState({ clockOffsetMs });
  });
  [groups, members, outbox].forEach(source =>
    source.subscribe(() => store.setState(deriveOwnReturn())),
  );
  return store;
}
