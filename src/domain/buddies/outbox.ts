import type { Stand } from './member';
import type { ReturnChange } from './rollCall';
import type { SosAlert } from './sosAlert';

/** What each kind of outbox entry holds. Entries are stored as JSON and outlive app updates. */
export interface OutboxPayloads {
  /** `groupId` is the one group that may see the hunter; null hides in all. */
  sharing: { groupId: string | null; sequence: number };
  /** Keyed by `groupId`. */
  return: { groupId: string; change: ReturnChange };
  /** Keyed by `groupId`. A null `stand` deletes the check-in. */
  stand: { groupId: string; stand: Stand | null };
  sos: SosAlert;
  sosReceipt: { groupId: string; alertId: string; isOnTheWay: boolean | null };
  sosResolution: { groupId: string; alertId: string };
}

export type OutboxKind = keyof OutboxPayloads;

export interface OutboxEntry<Kind extends OutboxKind = OutboxKind> {
  kind: Kind;
  /** A later entry with the same `kind` and `key` replaces this one. */
  key: string;
  payload: OutboxPayloads[Kind];
}

export function findPayload<Kind extends OutboxKind>(
  entries: readonly OutboxEntry[],
  kind: Kind,
  key = '',
): OutboxPayloads[Kind] | undefined {
  const entry = entries.find(other => other.kind === kind && other.key === key);
  return entry?.payload as OutboxPayloads[Kind] | undefined;
}
