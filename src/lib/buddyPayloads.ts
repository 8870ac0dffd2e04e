import type { Member, SharedPosition, Stand } from '../domain/buddies/member';
import type { SosAlert } from '../domain/buddies/sosAlert';
import type { Fix } from '../domain/fix';
import type { Schemas } from './channelMessages';

/** The protocol requires an accuracy, and a small one would promise too much. */
const UNKNOWN_ACCURACY_M = 100;
const MAX_STAND_NAME_LENGTH = 60;

/** Converts an ISO time on the server's clock to milliseconds on this device's clock. */
export type ParseServerTime = (isoTime: string) => number;

export function parsePosition(
  { lat, lon, accuracyM, at, batteryLevel }: Schemas['PositionEvent'],
  parseTime: ParseServerTime,
): SharedPosition {
  return { lat, lon, accuracyM, timeMs: parseTime(at), batteryLevel };
}

function parseStand({ name, lat, lon, at }: Schemas['Stand'], parseTime: ParseServerTime): Stand {
  return { name, lat, lon, accuracyM: null, timeMs: parseTime(at) };
}

export function parseMember(
  member: Schemas['Member'] & Partial<Schemas['MemberSnapshot']>,
  parseTime: ParseServerTime,
): Member {
  const { userId, displayName, hidden, online, position, stand } = member;
  const { returnDeadline, overdue, checkedOutAt } = member;
  return {
    userId,
    displayName,
    isHidden: hidden,
    isOnline: online,
    position: position && !hidden ? parsePosition(position, parseTime) : null,
    stand: stand && !hidden ? parseStand(stand, parseTime) : null,
    deadlineMs: returnDeadline === null ? null : Date.parse(returnDeadline),
    isOverdue: overdue,
    checkedOutAtMs: checkedOutAt === null ? null : Date.parse(checkedOutAt),
  };
}

export function parseAlert(alert: Schemas['Alert'], parseTime: ParseServerTime): SosAlert {
  const { id, groupId, userId, displayName, lat, lon, accuracyM, at, fixAt, receipts } = alert;
  return {
    id,
    groupId,
    userId,
    displayName,
    timeMs: parseTime(at),
    serverTimeMs: Date.parse(at),
    position:
      lat === null || lon === null ? null : { lat, lon, accuracyM, timeMs: parseTime(fixAt ?? at) },
    receipts: receipts.map(({ onTheWay, ...receipt }) => ({ ...receipt, isOnTheWay: onTheWay })),
  };
}

export function createPositionPush(
  fix: Fix,
  nowMs: number,
  batteryLevel: number | null,
): Schemas['PositionPush'] {
  return {
    lat: fix.lat,
    lon: fix.lon,
    accuracyM: fix.accuracyM ?? UNKNOWN_ACCURACY_M,
    headingDeg: fix.courseDeg,
    at: new Date(fix.timeMs).toISOString(),
    fixAgeMs: Math.max(0, nowMs - fix.timeMs),
    batteryLevel,
  };
}

export function createStandRequest(
  { name, lat, lon, timeMs }: Stand,
  nowMs: number,
): Schemas['StandRequest'] {
  return {
    name: [...name].slice(0, MAX_STAND_NAME_LENGTH).join(''),
    lat,
    lon,
    ageMs: Math.max(0, nowMs - timeMs),
  };
}

export function createSosRequest(
  { id, timeMs, position }: SosAlert,
  nowMs: number,
): Schemas['SosRequest'] {
  return {
    id,
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    accuracyM: position?.accuracyM ?? null,
    at: new Date(timeMs).toISOString(),
    ageMs: Math.max(0, nowMs - timeMs),
    fixAgeMs: position && Math.max(0, nowMs - position.timeMs),
  };
}
