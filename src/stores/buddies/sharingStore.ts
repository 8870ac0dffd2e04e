import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../interfaces/Services';
import { saveOutboxEntry } from '../../offline/outboxRepository';
import { runInTransaction } from '../../offline/runInTransaction';
import { createStoredValue } from '../../offline/storedValueRepository';
import type { NoticeStore } from '../noticeStore';
import { watchStore } from '../watchStore';
import type { AccountStore } from './accountStore';
import type { GroupStore } from './groupStore';
import type { OutboxStore } from './outboxStore';

interface SharingChoices {
  /** False after a sign-in or "Disconnect", because a connection keeps the GPS on. A hidden hunter stays connected. */
  isConnected: boolean;
  /** The group that the hunter has started to share with. Hide suspends it. */
  sharingGroupId: string | null;
  isHidden: boolean;
  hasSeenSafetyNotice: boolean;
  /** Orders the changes for the server, which refuses a delayed unhide. */
  sequence: number;
}

export interface SharingState extends SharingChoices {
  /** Shares with the active group. It applies no gate: screens call it through `useStartSharing`. */
  startSharing(): void;
  setHidden(isHidden: boolean): void;
  connect(): void;
  /** Also ends sharing and deletes the last position on the server. */
  disconnect(): void;
}

export type SharingStore = StoreApi<SharingState>;

const INITIAL_CHOICES: SharingChoices = {
  isConnected: false,
  sharingGroupId: null,
  isHidden: false,
  hasSeenSafetyNotice: false,
  sequence: 0,
};

/** The one group that may receive positions now. */
export function selectVisibleGroupId({ isHidden, sharingGroupId }: SharingChoices): string | null {
  return isHidden ? null : sharingGroupId;
}

interface Dependencies {
  account: AccountStore;
  groups: GroupStore;
  notices: NoticeStore;
  outbox: OutboxStore;
}

export function createSharingStore(
  { clock, database }: Services,
  { account, groups, notices, outbox }: Dependencies,
): SharingStore {
  const storedChoices = createStoredValue<SharingChoices>(database, 'sharing');

  const store = createStore<SharingState>((_, get) => ({
    ...(storedChoices.read() ?? INITIAL_CHOICES),
    startSharing() {
      const sharingGroupId = groups.getState().activeGroupId;
      applyChoices({
        sharingGroupId,
        isConnected: true,
        isHidden: false,
        hasSeenSafetyNotice: true,
      });
    },
    setHidden: isHidden => applyChoices({ isHidden }),
    connect: () => saveChoices({ isConnected: true }),
    disconnect() {
      // A device that never shared must not hide the hunter's other one.
      const updateChoices = get().sharingGroupId === null ? saveChoices : applyChoices;
      updateChoices({ isConnected: false, sharingGroupId: null });
    },
  }));

  function saveChoices(changes: Partial<SharingChoices>): void {
    notices.getState().attemptSave(() => storedChoices.write({ ...store.getState(), ...changes }));
    store.setState(changes);
  }

  /** Saves the changes and queues their effect for the server. */
  function applyChoices(changes: Partial<SharingChoices>): void {
    const sequence = Math.max(store.getState().sequence + 1, Math.floor(clock.getTimeMs()));
    const choices = { ...store.getState(), ...changes, sequence };
    const payload = { groupId: selectVisibleGroupId(choices), sequence };
    // One transaction, so that no kill leaves a stored choice that the server never learns of.
    notices.getState().attemptSave(() =>
      runInTransaction(database, () => {
        storedChoices.write(choices);
        saveOutboxEntry(database, { kind: 'sharing', key: '', payload });
      }),
    );
    outbox.getState().enqueue('sharing', payload);
    store.setState(choices);
  }

  watchStore(
    account,
    state => state.user?.id,
    () => saveChoices(INITIAL_CHOICES),
  );
  watchStore(
    groups,
    state => state.activeGroupId,
    activeGroupId => {
      const { sharingGroupId } = store.getState();
      // Sharing follows the hunter's own switch, but not the fallback after a group is gone.
      if (groups.getState().groups.some(({ id }) => id === sharingGroupId)) {
        applyChoices({ sharingGroupId: activeGroupId });
      } else {
        saveChoices({ sharingGroupId: null });
      }
    },
  );
  return store;
}
