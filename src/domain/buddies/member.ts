import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/formatTime';
import type { Coordinate } from '../../utils/geodesy';

const STALE_AFTER_MS = 5 * MINUTE_MS;
/** The same as on the server. */
const RETENTION_MS = DAY_MS;
export const STAND_LIFETIME_MS = 12 * HOUR_MS;

export interface SharedPosition extends Coordinate {
  accuracyM: number | null;
  /** The time of the fix, on this device's clock. */
  timeMs: number;
  /** 0 to 1. Only a shared fix has it. */
  batteryLevel?: number | null;
}

/** `timeMs` is the time of the check-in. */
export interface Stand extends SharedPosition {
  name: string;
}

export interface Member {
  userId: string;
  displayName: string;
  isHidden: boolean;
  isOnline: boolean;
  /** Always null while the member is hidden. */
  position: SharedPosition | null;
  /** Always null while the member is hidden. */
  stand: Stand | null;
  /** On the server's clock. */
  deadlineMs: number | null;
  isOverdue: boolean;
  /** On the server's clock. */
  checkedOutAtMs: number | null;
}

export function isPositionStale({ timeMs }: SharedPosition, nowMs: number): boolean {
  return nowMs - timeMs > STALE_AFTER_MS;
}

export function getActiveStand({ stand }: Pick<Member, 'stand'>, nowMs: number): Stand | null {
  return stand && nowMs - stand.timeMs < STAND_LIFETIME_MS ? stand : null;
}

/** An overdue hunter's position never expires: a search starts from it. */
function getRetainedPosition(
  { isOverdue, position }: Member,
  nowMs: number,
): SharedPosition | null {
  return position && (isOverdue || nowMs - position.timeMs < RETENTION_MS) ? position : null;
}

/** The last shared fix, or the stand if that fix is missing, or is stale and predates the check-in. */
export function getVisiblePosition(member: Member, nowMs: number): SharedPosition | null {
  const position = getRetainedPosition(member, nowMs);
  const stand = getActiveStand(member, nowMs);
  if (!position || !stand) {
    return position ?? stand;
  }
  return isPositionStale(position, nowMs) && position.timeMs < stand.timeMs ? stand : position;
}

/** Returns the same object when nothing has expired. */
export function removeExpiredPositions(member: Member, nowMs: number): Member {
  const position = getRetainedPosition(member, nowMs);
  const stand = getActiveStand(member, nowMs);
  return position === member.position && stand === member.stand
    ? member
    : { ...member, position, stand };
}

/** The newest of a hunter's shared positions and the position in that hunter's SOS. */
export function findLatestPosition(
  members: readonly Member[],
  hunter: { userId: string; position?: SharedPosition | null },
  nowMs: number,
): SharedPosition | null {
  const positions = members
    .filter(({ userId }) => userId === hunter.userId)
    .flatMap(member => getVisiblePosition(member, nowMs) ?? []);
  return positions.concat(hunter.position ?? []).sort((a, b) => b.timeMs - a.timeMs)[0] ?? null;
}

/** Returns the same object when the position is refused: the member is hidden, or has a later one. */
export function applyPosition(member: Member, position: SharedPosition): Member {
  const isOutdated = member.position !== null && position.timeMs < member.position.timeMs;
  return member.isHidden || isOutdated ? member : { ...member, position };
}

export function applyHidden(member: Member, isHidden: boolean): Member {
  return isHidden ? { ...member, isHidden, position: null, stand: null } : { ...member, isHidden };
}

/** A roster has no positions, so each member who is still visible keeps the known one. */
export function mergeRoster(known: readonly Member[], roster: readonly Member[]): Member[] {
  return roster.map(member => {
    const position = known.find(({ userId }) => userId === member.userId)?.position ?? null;
    return applyHidden({ ...member, position }, member.isHidden);
  });
}

/** "JR" for "Jo Ruiz", "JO" for "Jo". */
export function getInitials(displayName: string): string {
  const words = displayName.match(/[\p{L}\p{N}][\p{L}\p{N}'’]*/gu) ?? [];
  const letters = words.length > 1 ? words.map(word => [...word][0]) : [...(words[0] ?? '?')];
  return letters.slice(0, 2).join('').toUpperCase();
}

/** For where a whole name does not fit. */
export function getFirstName(displayName: string): string {
  return [...(displayName.split(' ')[0] ?? '')].slice(0, 14).join('');
}
