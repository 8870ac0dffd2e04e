import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { isBatteryAtMost, LOW_BATTERY_PERCENT, toBatteryPercent } from '../../domain/battery';
import {
  getActiveStand,
  getVisiblePosition,
  isPositionStale,
  type Member,
  type SharedPosition,
} from '../../domain/buddies/member';
import { getRollCallStatus } from '../../domain/buddies/rollCall';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsLive } from '../../hooks/useBuddies';
import { formatDeadline } from '../../utils/formatDeadline';
import { formatAge } from '../../utils/formatTime';

interface BuddyStatus {
  position: SharedPosition | null;
  state: 'current' | 'stale' | 'hidden' | 'sos';
  text: string;
}

function describePosition(t: TFunction, buddy: Member, nowMs: number): string {
  const position = getVisiblePosition(buddy, nowMs);
  if (!position) {
    return t(buddy.isHidden ? 'buddies.member.hidden' : 'buddies.member.noPosition');
  }
  const age = formatAge(nowMs - position.timeMs);
  if (position === buddy.stand) {
    return t('stand.checkedIn', { age });
  }
  return t(isPositionStale(position, nowMs) ? 'buddies.member.lastSeen' : 'buddies.member.age', {
    age,
  });
}

function describeRollCall(t: TFunction, buddy: Member, nowMs: number): string | null {
  const { checkedOutAtMs, deadlineMs, isOverdue } = buddy;
  if (deadlineMs !== null) {
    const time = formatDeadline(deadlineMs, nowMs);
    return t(isOverdue ? 'rollCall.overdueSince' : 'rollCall.backBy', { time });
  }
  return checkedOutAtMs !== null && getRollCallStatus(buddy, nowMs) === 'out'
    ? t('rollCall.outSince', { time: formatDeadline(checkedOutAtMs, nowMs) })
    : null;
}

export function useBuddyStatus(buddy: Member, nowMs: number): BuddyStatus {
  const { t } = useTranslation();
  const isLive = useIsLive();
  const hasSos = useAppStore('sos', state =>
    state.buddyAlerts.some(({ userId }) => userId === buddy.userId),
  );
  const position = getVisiblePosition(buddy, nowMs);
  const stand = getActiveStand(buddy, nowMs);
  const level = position?.batteryLevel ?? null;
  const parts = [
    hasSos && t('sos.title'),
    stand && t('stand.on', { name: stand.name }),
    describePosition(t, buddy, nowMs),
    level !== null &&
      isBatteryAtMost(LOW_BATTERY_PERCENT, level) &&
      t('battery.level', { percent: toBatteryPercent(level) }),
    // Without a connection of its own, this device cannot tell whose phone is silent.
    isLive && !buddy.isOnline && !buddy.isHidden && t('buddies.member.silent'),
    describeRollCall(t, buddy, nowMs),
  ];
  const text = parts.filter(Boolean).join(' · ');
  if (hasSos) {
    return { position, state: 'sos', text };
  }
  if (buddy.isHidden) {
    return { position, state: 'hidden', text };
  }
  return {
    position,
    state: position && !isPositionStale(position, nowMs) ? 'current' : 'stale',
    text,
  };
}
