import { useTranslation } from 'react-i18next';
import { getActiveStand, STAND_LIFETIME_MS, type Stand } from '../../domain/buddies/member';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsSharing } from '../../hooks/useSharingStatus';
import { formatDeadline } from '../../utils/formatDeadline';
import { preventLineBreaks } from '../../utils/lineBreaks';

/** The hunter's check-in, and a sentence on what the buddies see of it. */
export function useOwnStand(nowMs: number): { stand: Stand | null; status: string } {
  const { t } = useTranslation();
  const isSharing = useIsSharing();
  const isPending = useAppStore('stand', state => state.isPending);
  const stand = useAppStore('stand', state => getActiveStand(state, nowMs));
  if (stand) {
    const time = preventLineBreaks(formatDeadline(stand.timeMs + STAND_LIFETIME_MS, nowMs));
    return { stand, status: isPending ? t('stand.queued') : t('stand.stored', { time }) };
  }
  const hint = t(isPending ? 'stand.leaveQueued' : 'stand.chooseHint');
  return { stand, status: isSharing ? hint : t('stand.needsSharing') };
}
