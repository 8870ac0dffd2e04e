import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OutboxEntry, OutboxKind, OutboxPayloads } from '../../domain/buddies/outbox';
import type { Services } from '../../interfaces/Services';
import { hasErrorCode, type ErrorCode } from '../../lib/apiError';
import { isAttemptDue, recordAttempt, type RetrySchedule } from '../../lib/retrySchedule';
import { listOutboxEntries, replaceOutboxEntries } from '../../offline/outboxRepository';
import type { DeviceStore } from '../deviceStore';
import type { LocationStore } from '../locationStore';
import type { NoticeStore } from '../noticeStore';
import { watchStore } from '../watchStore';
import type { AccountStore } from './accountStore';
import { createTicker } from './createTicker';

interface OutboxSender<Kind extends OutboxKind> {
  /** Must be idempotent: a retry does not wait for the previous attempt, whose timeout can stall. */
  send(payload: OutboxPayloads[Kind], attemptIndex: number): Promise<unknown>;
  /** The refusals that end the entry. Every other failure is retried without limit. */
  finalErrorCodes?: ErrorCode[];
}

export interface OutboxState {
  /** What the server has yet to acknowledge, oldest first. Look one up with `findPayload`. */
  entries: OutboxEntry[];
  registerSender<Kind extends OutboxKind>(kind: Kind, sender: OutboxSender<Kind>): void;
  enqueue<Kind extends OutboxKind>(kind: Kind, payload: OutboxPayloads[Kind], key?: string): void;
  discardEntries(isDiscarded: (entry: OutboxEntry) => boolean): void;
  /** Sends every entry now, whatever its backoff. */
  flushEntries(): void;
}

export type OutboxStore = StoreApi<OutboxState>;

interface Dependencies {
  account: AccountStore;
  device: DeviceStore;
  location: LocationStore;
  notices: NoticeStore;
}

export function createOutboxStore(
  { clock, database }: Services,
  { account, device, location, notices }: Dependencies,
): OutboxStore {
  const { saveWithRetry } = notices.getState();
  const senders = new Map<OutboxKind, OutboxSender<OutboxKind>>();
  let schedules = new WeakMap<OutboxEntry, RetrySchedule>();

  const store = createStore<OutboxState>((_, get) => ({
    entries: listOutboxEntries(database),
    registerSender(kind, sender) {
      senders.set(kind, sender);
    },
    enqueue(kind, payload, key = '') {
      const others = get().entries.filter(other => other.kind !== kind || other.key !== key);
      setEntries([...others, { kind, key, payload }]);
      sendDueEntries();
    },
    discardEntries: isDiscarded => setEntries(get().entries.filter(entry => !isDiscarded(entry))),
    flushEntries() {
      schedules = new WeakMap();
      sendDueEntries();
    },
  }));

  function writeEntries(): void {
    replaceOutboxEntries(database, store.getState().entries);
  }

  /** With a full disk the entries are still sent, from memory. */
  function setEntries(entries: OutboxEntry[]): void {
    store.setState({ entries });
    saveWithRetry(writeEntries);
  }

  async function sendEntry(entry: OutboxEntry, sender: OutboxSender<OutboxKind>): Promise<void> {
    const schedule = schedules.get(entry);
    schedules.set(entry, recordAttempt(schedule, clock.getTimeMs()));
    try {
      await sender.send(entry.payload, schedule?.attemptCount ?? 0);
    } catch (error) {
      if (!hasErrorCode(error, ...(sender.finalErrorCodes ?? []))) {
        return;
      }
    }
    store.getState().discardEntries(other => other === entry);
  }

  // The platform's connectivity report can be wrong, so it never holds an entry back.
  function sendDueEntries(): void {
    const { entries } = store.getState();
    const isActive = entries.length > 0 && account.getState().token !== null;
    setTicking(isActive);
    for (const entry of isActive ? entries : []) {
      const sender = senders.get(entry.kind);
      if (sender && isAttemptDue(schedules.get(entry), clock.getTimeMs())) {
        void sendEntry(entry, sender);
      }
    }
  }

  const setTicking = createTicker(clock, location, sendDueEntries);
  const { discardEntries, flushEntries } = store.getState();
  // An SOS is the phone's, whichever account signs in after a rejected token. Only sign-out drops it.
  watchStore(
    account,
    state => state.user?.id,
    userId => discardEntries(({ kind }) => userId === undefined || kind !== 'sos'),
  );
  watchStore(account, state => state.token, flushEntries);
  watchStore(
    device,
    state => state.isOnline,
    isOnline => isOnline && flushEntries(),
  );
  return store;
}
