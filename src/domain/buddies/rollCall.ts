import { HOUR_MS, MINUTE_MS } from '../../utils/formatTime';
import { getDistanceM, type Coordinate } from '../../utils/geodesy';
import { getActiveStand, getVisiblePosition, type Member } from './member';

export const DEADLINE_STEP_MS = 15 * MINUTE_MS;
const MAX_DEADLINE_OFFSET_MS = 48 * HOUR_MS;
/** The same as on the server. */
const CHECK_OUT_LIFETIME_MS = 12 * HOUR_MS;
/** Two hunters' points for one tree differ by their GPS errors. */
const SAME_STAND_RADIUS_M = 30;

export const ROLL_CALL_STATUSES = ['inWoods', 'out', 'unknown'] as const;
type RollCallStatus = (typeof ROLL_CALL_STATUSES)[number];

/** `deadlineMs` is on the server's clock. */
export type ReturnChange = { type: 'set'; deadlineMs: number } | { type: 'clear' | 'checkOut' };

/** Rounds up to a quarter hour that is 15 minutes to 48 hours after `nowMs`. */
export function clampDeadline(deadlineMs: number, nowMs: number): number {
  const boundedMs = Math.min(
    Math.max(deadlineMs, nowMs + DEADLINE_STEP_MS),
    nowMs + MAX_DEADLINE_OFFSET_MS,
  );
  return Math.ceil(boundedMs / DEADLINE_STEP_MS) * DEADLINE_STEP_MS;
}

/** What the server does with `change`. */
export function applyReturnChange(member: Member, change: ReturnChange, nowMs: number): Member {
  const cleared = { ...member, deadlineMs: null, isOverdue: false };
  switch (change.type) {
    case 'set':
      return member.deadlineMs === change.deadlineMs
        ? member
        : { ...cleared, deadlineMs: change.deadlineMs, checkedOutAtMs: null };
    case 'clear':
      return cleared;
    case 'checkOut':
      return { ...cleared, stand: null, checkedOutAtMs: nowMs };
  }
}

export function getRollCallStatus(member: Member, nowMs: number): RollCallStatus {
  if (member.checkedOutAtMs !== null && nowMs - member.checkedOutAtMs < CHECK_OUT_LIFETIME_MS) {
    return 'out';
  }
  return member.deadlineMs !== null || getVisiblePosition(member, nowMs) ? 'inWoods' : 'unknown';
}

export function isAtStand(stand: Coordinate | null, coordinate: Coordinate): boolean {
  return stand !== null && getDistanceM(stand, coordinate) <= SAME_STAND_RADIUS_M;
}

export function findOccupant(
  members: readonly Member[],
  coordinate: Coordinate,
  nowMs: number,
): Member | undefined {
  return members.find(member => isAtStand(getActiveStand(member, nowMs), coordinate));
}
