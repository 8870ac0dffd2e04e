import { useTranslation } from 'react-i18next';
import {
  getVisiblePosition,
  isPositionStale,
  type Member,
  type SharedPosition,
} from '../../domain/buddies/member';
import { useIsLive } from '../../hooks/useBuddies';
import { formatAge } from '../../utils/formatTime';

interface BuddyStatus {
  position: SharedPosition | null;
  state: 'current' | 'stale' | 'hidden';
  text: string;
}

export function useBuddyStatus(buddy: Member, nowMs: number): BuddyStatus {
  const { t } = useTranslation();
  const isLive = useIsLive();
  const position = getVisiblePosition(buddy, nowMs);
  if (buddy.isHidden) {
    return { position, state: 'hidden', text: t('buddies.member.hidden') };
  }
  const isStale = !position || isPositionStale(position, nowMs);
  const parts: string[] = [
    position
      ? t(isStale ? 'buddies.member.lastSeen' : 'buddies.member.age', {
          age: formatAge(nowMs - position.timeMs),
        })
      : t('buddies.member.noPosition'),
  ];
  // Without a connection of its own, this device cannot tell whose phone is silent.
  if (isLive && !buddy.isOnline) {
    parts.push(t('buddies.member.silent'));
  }
  return { position, state: isStale ? 'stale' : 'current', text: parts.join(' · ') };
}
