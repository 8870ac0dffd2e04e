import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getVisiblePosition } from '../../domain/buddies/member';
import { useBuddies, useIsLive } from '../../hooks/useBuddies';
import { useNowMs } from '../../hooks/useNowMs';
import { MINUTE_MS } from '../../utils/formatTime';
import { MapChip } from '../map/MapChip';

export function VisibleCountChip(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buddies = useBuddies();
  const isLive = useIsLive();
  const nowMs = useNowMs(MINUTE_MS);
  const counts = {
    count: buddies.length,
    visibleCount: buddies.filter(buddy => getVisiblePosition(buddy, nowMs)).length,
  };
  return buddies.length === 0 ? null : (
    <MapChip
      icon={isLive ? 'account-group' : 'cloud-off-outline'}
      iconColor="safetyStrong"
      text={t(isLive ? 'buddies.visibleCount' : 'buddies.visibleCountOffline', counts)}
      onPress={() => navigation.navigate('Tabs', { screen: 'Buddies' })}
    />
  );
}
