import { HOUR_MS } from '../../utils/formatTime';
import { FIX_STALE_AFTER_MS, type Fix } from '../fix';
import type { SharedPosition } from './member';

/** After this, an alert that was left open no longer discloses where a hidden hunter is. */
const POSITION_WAIT_MS = HOUR_MS;

export interface SosReceipt {
  userId: string;
  displayName: string;
  isOnTheWay: boolean;
}

export interface SosAlert {
  id: string;
  groupId: string;
  userId: string;
  displayName: string;
  /** When the SOS was pressed, on this device's clock. */
  timeMs: number;
  /** The same moment on the server's clock, once the server has stored the alert. */
  serverTimeMs?: number;
  position: SharedPosition | null;
  /** The members who have seen it. */
  receipts: SosReceipt[];
}

export function toSharedPosition({ lat, lon, accuracyM, timeMs }: Fix): SharedPosition {
  return { lat, lon, accuracyM, timeMs };
}

/** False without a position, and for one that was already stale when the SOS was pressed. */
function hasCurrentPosition({ position, timeMs }: SosAlert): boolean {
  return position !== null && timeMs - position.timeMs < FIX_STALE_AFTER_MS;
}

export function isAwaitingPosition(alert: SosAlert, nowMs: number): boolean {
  return !hasCurrentPosition(alert) && nowMs - alert.timeMs < POSITION_WAIT_MS;
}

export function hasGainedPosition(previous: SosAlert, current: SosAlert): boolean {
  return previous.position === null
    ? current.position !== null
    : !hasCurrentPosition(previous) && hasCurrentPosition(current);
}

export function findReceipt(alert: SosAlert, userId: string | undefined): SosReceipt | undefined {
  return alert.receipts.find(receipt => receipt.userId === userId);
}

/** `timeMs` depends on the clock offset, whose estimate can change between two alerts. */
function getOrderingTimeMs({ serverTimeMs, timeMs }: SosAlert): number {
  return serverTimeMs ?? timeMs;
}

/** Newest first. A hunter's later SOS supersedes the earlier ones. */
export function listLatestAlerts(alerts: readonly SosAlert[]): SosAlert[] {
  const sorted = [...alerts].sort((a, b) => getOrderingTimeMs(b) - getOrderingTimeMs(a));
  return sorted.filter(alert => alert === sorted.find(({ userId }) => userId === alert.userId));
}
