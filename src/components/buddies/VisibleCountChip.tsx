import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getVisiblePosition, isPositionStale } from '../../domain/buddies/member';
import { useBuddies, useIsLive } from '../../hooks/useBuddies';
import { useNowMs } from '../../hooks/useNowMs';
import { SECOND_MS } from '../../utils/formatTime';
import { MapChip } from '../map/MapChip';

/** Counts only current positions: a buddy with a stale one may be anywhere. */
export function VisibleCountChip(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buddies = useBuddies();
  const isLive = useIsLive();
  const nowMs = useNowMs(5 * SECOND_MS);
  const currentPositions = buddies
    .map(buddy => getVisiblePosition(buddy, nowMs))
    .filter(position => position && !isPositionStale(position, nowMs));
  const counts = { count: buddies.length, visibleCount: currentPositions.length };
  return buddies.length === 0 ? null : (
    <MapChip
      icon={isLive ? 'account-group' : 'cloud-off-outline'}
      iconColor="safetyStrong"
      text={t(isLive ? 'buddies.visibleCount' : 'buddies.visibleCountOffline', counts)}
      onPress={() => navigation.navigate('Tabs', { screen: 'Buddies' }, { pop: true })}
    />
  );
}
